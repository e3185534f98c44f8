import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/data/settings';
import { canAuthenticate } from '@/device/authentication';
import { useFormat } from '@/i18n/format';
import { Card, Row } from '@/ui/card';
import { Choices } from '@/ui/choices';
import { Notice } from '@/ui/notice';
import { SectionLabel, Text } from '@/ui/text';
import { turnLock } from './lock';

function LockSettings() {
  const { t } = useTranslation();
  const { lockEnabled, lockGraceSec } = useSettings();
  const possible = useQuery({
    queryKey: ['can-authenticate'],
    queryFn: canAuthenticate,
    enabled: lockEnabled,
  });
  const label = t('privacy.lock.title');
  const options = [
    { value: false, label: t('privacy.lock.off') },
    { value: true, label: t('privacy.lock.on') },
  ];
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <Card>
        <Text variant="caption">{t('privacy.lock.about', { seconds: lockGraceSec })}</Text>
        <Choices
          label={label}
          options={options}
          value={lockEnabled}
          onChange={(on) => on !== lockEnabled && turnLock(on).then(() => possible.refetch())}
          testID="lock"
        />
        {lockEnabled && possible.data === false && (
          <Notice icon="warning" text={t('privacy.lock.passcodeRemoved')} testID="lock-warning" />
        )}
      </Card>
    </>
  );
}

function BackupSettings() {
  const { t } = useTranslation();
  const format = useFormat();
  const lastBackupAt = useSettings((settings) => settings.lastBackupAt);
  return (
    <>
      <SectionLabel>{t('privacy.backup.title')}</SectionLabel>
      <Card divided>
        <Row
          icon="export"
          title={t('privacy.export.title')}
          detail={
            lastBackupAt
              ? t('privacy.backup.lastCreated', { date: format.instant(lastBackupAt) })
              : t('privacy.backup.neverCreated')
          }
          onPress={() => router.navigate('/settings/export')}
          testID="open-export"
        />
        <Row
          icon="import"
          title={t('privacy.import.title')}
          onPress={() => router.navigate('/settings/import')}
          testID="open-import"
        />
      </Card>
      <Notice icon="shield" text={t('privacy.backup.onlyCopy')} />
    </>
  );
}

export function PrivacySettings() {
  return (
    <>
      <LockSettings />
      <BackupSettings />
    </>
  );
}
