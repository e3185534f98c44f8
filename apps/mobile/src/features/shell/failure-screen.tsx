import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';

/** Never shows or logs the error itself, which could hold patient data. */
export function FailureScreen({ retry }: { retry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Screen root title={t('common.appName')}>
      <EmptyState icon="warning" title={t('common.crashed')}>
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
