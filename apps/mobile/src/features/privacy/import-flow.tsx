import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readHeader } from '@/data/backup/header';
import { checkBackup, type CheckedBackup } from '@/data/backup/import';
import type { Counts } from '@/data/backup/tables';
import type { Store } from '@/data/store';
import { pickBackupFile } from '@/device/backup-files';
import { recordedHaptic } from '@/device/haptics';
import type { PickedFile } from '@/domain/backup';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { InlineError, Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { CountTable, JobProgress, PassphraseField } from './backup-parts';
import { useBackupJob } from './use-backup-job';

interface Props {
  replaces: Counts | 'unreadable';
  /** Runs `fill` on the store that is to hold the backup's records. */
  replace: (fill: (store: Store) => Promise<void>) => Promise<void>;
  /** For recovery, which has no navigator to go back in. */
  onClose?: () => void;
}

/** Choose a file, type its passphrase, compare the counts, confirm. */
export function ImportFlow({ replaces, replace, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const job = useBackupJob();
  const [file, setFile] = useState<PickedFile>();
  const [passphrase, setPassphrase] = useState('');
  const [backup, setBackup] = useState<CheckedBackup>();
  useEffect(() => file?.release, [file]);

  const choose = () =>
    job.run(async () => {
      const picked = await pickBackupFile();
      if (!picked) return;
      setBackup(undefined);
      setFile(undefined);
      try {
        await readHeader(picked);
        setFile(picked);
      } catch (error) {
        picked.release();
        throw error;
      }
    });

  const check = () =>
    job.run(async (onProgress) => {
      if (!file || !passphrase) return;
      setBackup(await checkBackup(file, passphrase, onProgress));
      setPassphrase('');
    });

  async function confirmAndReplace(checked: CheckedBackup) {
    const confirmed = await confirm({
      title: t('privacy.import.confirmTitle'),
      message: t('privacy.import.confirmMessage'),
      confirm: t('privacy.import.replace'),
      destructive: true,
    });
    if (!confirmed) return;
    await job.run(async (onProgress) => {
      onProgress('replace', 0);
      await replace((store) => checked.replace(store, onProgress));
      recordedHaptic();
      toast(t('privacy.import.done'));
    });
  }

  function nextStep() {
    if (!file) return { label: t('privacy.import.choose'), onPress: choose, testID: 'import-choose' };
    if (!backup) {
      return {
        label: t('privacy.import.check'),
        onPress: check,
        disabled: !passphrase,
        testID: 'import-check',
      };
    }
    const onPress = () => confirmAndReplace(backup);
    return { label: t('privacy.import.replace'), onPress, testID: 'import-replace' };
  }

  const footer = job.progress ? (
    <JobProgress progress={job.progress} onCancel={job.cancel} />
  ) : (
    <>
      <InlineError
        text={job.problem && t(`privacy.import.problems.${job.problem}`)}
        testID="backup-problem"
      />
      <Button {...nextStep()} />
    </>
  );

  return (
    <Screen
      title={t('privacy.import.title')}
      root={Boolean(onClose)}
      actions={
        onClose && [{ icon: 'close', label: t('common.close'), onPress: onClose, testID: 'import-close' }]
      }
      footer={footer}
    >
      {!backup && <Text>{t('privacy.import.about')}</Text>}
      {file && (
        <Card divided>
          <Row
            title={file.name}
            detail={t('privacy.import.chooseAnother')}
            onPress={choose}
            testID="import-file"
          />
        </Card>
      )}
      {file && !backup && (
        <Card>
          <PassphraseField
            label={t('privacy.backup.passphrase')}
            value={passphrase}
            onChangeText={setPassphrase}
            onSubmitEditing={check}
            returnKeyType="go"
            readOnly={Boolean(job.progress)}
            testID="import-passphrase"
          />
        </Card>
      )}
      {backup && (
        <>
          <Text>{t('privacy.import.createdAt', { date: format.instant(backup.createdAt) })}</Text>
          <CountTable backup={backup.counts} device={replaces === 'unreadable' ? undefined : replaces} />
          <Notice
            icon="warning"
            text={t(
              replaces === 'unreadable' ? 'privacy.import.replacesUnreadable' : 'privacy.import.replacesAll',
            )}
          />
        </>
      )}
    </Screen>
  );
}
