import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '@/ui/states';

export default function NotFoundRoute() {
  return <UnavailableScreen title={useTranslation().t('common.appName')} />;
}
