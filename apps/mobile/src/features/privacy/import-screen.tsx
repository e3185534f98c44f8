import { useTranslation } from 'react-i18next';
import { countRows } from '@/data/backup/tables';
import { currentStore, startAfresh, useStoreQuery } from '@/data/workspace';
import { UnavailableScreen } from '@/ui/states';
import { ImportFlow } from './import-flow';

export function ImportScreen() {
  const { t } = useTranslation();
  const counts = useStoreQuery(['row-counts'], (store) =>
    store.read((_db, connection) => countRows(connection)),
  );
  if (!counts.data) return <UnavailableScreen title={t('privacy.import.title')} query={counts} />;
  return <ImportFlow replaces={counts.data} replace={(fill) => fill(currentStore()).then(startAfresh)} />;
}
