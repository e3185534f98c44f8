import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ProtocolList } from './protocol-parts';

export function LibraryScreen() {
  const { t } = useTranslation();
  return (
    <Screen root title={t('common.tabs.protocols')}>
      <ProtocolList onPick={({ id }) => router.navigate(`/protocols/${id}`)} />
      <Text variant="caption">{t('protocols.caution')}</Text>
    </Screen>
  );
}
