import { useTranslation } from 'react-i18next';
import { Notice } from '@/ui/notice';

export function PrivacySettings() {
  const { t } = useTranslation();
  return <Notice icon="shield" text={t('settings.onDevice')} />;
}
