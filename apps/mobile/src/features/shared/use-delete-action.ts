import { useTranslation } from 'react-i18next';
import type { Store } from '@/data/store';
import { confirm } from '@/ui/confirm';
import { useCloseScreen } from '@/ui/leave-guard';
import type { HeaderAction } from '@/ui/screen';
import { useWrite } from './use-write';

interface Deletion {
  title: string;
  message: string;
  remove: (store: Store) => Promise<unknown>;
  testID: string;
}

/** Makes the header's Delete for the record on show: it asks, deletes and leaves. */
export function useDeleteAction(onDeleted?: () => void) {
  const close = useCloseScreen();
  const { t } = useTranslation();
  const { write } = useWrite();
  return ({ title, message, remove, testID }: Deletion): HeaderAction => ({
    icon: 'delete',
    label: t('common.delete'),
    testID,
    async onPress() {
      const confirmed = await confirm({ title, message, confirm: t('common.delete'), destructive: true });
      if (confirmed && (await write(remove))) (onDeleted ?? close)();
    },
  });
}
