import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from './confirm';

/** Asks before a changed form is left. Returns `leave`, which navigates without asking: for after a save. */
export function useLeaveGuard(changed: boolean): (navigate: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaving = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    const discard = () =>
      confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirm: t('common.discard.confirm'),
        cancel: t('common.discard.cancel'),
        destructive: true,
      });
    if (leaving.current || (await discard())) navigation.dispatch(data.action);
  });

  return (navigate) => {
    // A second tap on Save must not go back twice.
    if (leaving.current) return;
    leaving.current = true;
    navigate();
  };
}
