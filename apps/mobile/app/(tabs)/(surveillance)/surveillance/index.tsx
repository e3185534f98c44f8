import { useTranslation } from 'react-i18next';
import { Screen } from '@/ui/screen';

export default function TabRoute() {
  return (
    <Screen root title={useTranslation().t('common.tabs.surveillance')}>
      {null}
    </Screen>
  );
}
