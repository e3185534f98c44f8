import { zodResolver } from '@hookform/resolvers/zod';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { exportBackup } from '@/data/backup/export';
import type { Counts } from '@/data/backup/tables';
import { currentStore } from '@/data/workspace';
import { writeBackupFile } from '@/device/backup-files';
import { randomBytes } from '@/device/random';
import { newPassphraseSchema } from '@/domain/backup';
import { saveSettings } from '@/features/settings/save-settings';
import { useErrorText } from '@/i18n/error-text';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useFieldChain } from '@/ui/field-chain';
import { InlineError, Notice } from '@/ui/notice';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { CountTable, JobProgress, PassphraseField } from './backup-parts';
import { whenUnlocked } from './lock';
import { useBackupJob } from './use-backup-job';

const FIELDS = ['passphrase', 'repeated'] as const;

export function ExportScreen() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const chain = useFieldChain(FIELDS);
  const job = useBackupJob();
  const [created, setCreated] = useState<{ name: string; counts: Counts }>();
  const form = useForm({
    defaultValues: { passphrase: '', repeated: '' },
    resolver: zodResolver(newPassphraseSchema),
  });

  const create = form.handleSubmit(({ passphrase }) =>
    job.run(async (onProgress) => {
      const now = new Date();
      const name = `gi-clinical-${lightFormat(now, 'yyyy-MM-dd-HHmm')}.gibackup`;
      const { written, share } = await writeBackupFile(name, (sink) =>
        exportBackup(currentStore(), { passphrase, sink, randomBytes, onProgress }),
      );
      await whenUnlocked();
      await share();
      await saveSettings({ lastBackupAt: now.toISOString() });
      form.reset();
      setCreated({ name, counts: written });
    }),
  );

  if (created) {
    return (
      <Screen
        title={t('privacy.export.title')}
        footer={<Button label={t('common.done')} onPress={goBack} testID="export-done" />}
      >
        <Notice icon="check" text={t('privacy.export.created', { name: created.name })} />
        <CountTable backup={created.counts} />
      </Screen>
    );
  }

  const footer = job.progress ? (
    <JobProgress progress={job.progress} onCancel={job.cancel} />
  ) : (
    <>
      <InlineError
        text={job.problem && t(`privacy.export.${job.problem === 'too-large' ? 'tooLarge' : 'failed'}`)}
        testID="backup-problem"
      />
      <Button icon="export" label={t('privacy.export.create')} onPress={create} testID="export-create" />
    </>
  );

  return (
    <Screen title={t('privacy.export.title')} footer={footer}>
      <Text>{t('privacy.export.about')}</Text>
      <Card>
        {FIELDS.map((name) => (
          <Controller
            key={name}
            control={form.control}
            name={name}
            render={({ field, fieldState }) => (
              <PassphraseField
                {...chain.link(name)}
                label={t(`privacy.backup.${name}`)}
                hint={name === 'passphrase' ? t('privacy.export.hint') : undefined}
                value={field.value}
                onChangeText={field.onChange}
                readOnly={Boolean(job.progress)}
                error={errorText(fieldState.error?.message)}
                testID={`export-${name}`}
              />
            )}
          />
        ))}
      </Card>
      <Notice icon="warning" text={t('privacy.export.noReset')} />
    </Screen>
  );
}
