import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openWorkspace } from '@/data/workspace';
import { OpenError } from '@/domain/sql-connection';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';

/** Shows its children once the store is open, or else why it is not. */
export function WorkspaceGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opening = useQuery({
    queryKey: ['open'],
    queryFn: () => openWorkspace().then(() => true),
    staleTime: 'static',
  });
  if (opening.data) return children;
  if (!opening.error) return null;
  const problem = opening.error instanceof OpenError ? opening.error.problem : 'unknown';
  return (
    <Screen root title={t('common.appName')}>
      <EmptyState icon="warning" title={t(`privacy.open.${problem}`)}>
        <Button label={t('common.retry')} onPress={opening.refetch} />
      </EmptyState>
    </Screen>
  );
}
