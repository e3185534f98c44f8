import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { rebuildWorkspace } from '@/data/workspace';
import type { OpenProblem } from '@/domain/sql-connection';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { toast } from '@/ui/toast';
import { ImportFlow } from './import-flow';

interface Props {
  problem: OpenProblem | 'unknown';
  open: () => Promise<unknown>;
}

/** Like any screen it is empty while the app is locked, so it is no way round the lock. */
export function RecoveryScreen({ problem, open }: Props) {
  const { t } = useTranslation();
  const [importing, setImporting] = useState(false);
  const [erasing, setErasing] = useState(false);
  const recoverable = problem === 'unreadable' || problem === 'key-unreadable';

  async function erase() {
    const confirmed = await confirm({
      title: t('privacy.recovery.eraseTitle'),
      message: t('privacy.recovery.eraseMessage'),
      confirm: t('privacy.recovery.eraseConfirm'),
      destructive: true,
    });
    if (!confirmed) return;
    setErasing(true);
    await rebuildWorkspace().then(open, () => toast(t('privacy.recovery.eraseFailed')));
    setErasing(false);
  }

  if (importing) {
    return (
      <ImportFlow
        replaces="unreadable"
        onClose={() => setImporting(false)}
        replace={async (fill) => {
          await rebuildWorkspace(fill);
          await open();
          setImporting(false);
        }}
      />
    );
  }

  return (
    <Screen root title={t('common.appName')}>
      <EmptyState
        icon="warning"
        title={t(`privacy.open.${problem}`)}
        detail={recoverable ? t('privacy.recovery.advice') : undefined}
      />
      <Button label={t('common.retry')} onPress={open} disabled={erasing} testID="recovery-retry" />
      {recoverable && (
        <>
          <Button
            kind="secondary"
            label={t('privacy.import.title')}
            onPress={() => setImporting(true)}
            disabled={erasing}
            testID="recovery-import"
          />
          <Button
            kind="destructive"
            label={t('privacy.recovery.erase')}
            onPress={erase}
            disabled={erasing}
            testID="recovery-erase"
          />
        </>
      )}
    </Screen>
  );
}
