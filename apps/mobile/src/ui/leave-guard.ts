import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { t } from 'i18next';
import { useRef } from 'react';
import { confirm } from './confirm';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirm: t('common.discard.confirm'),
    cancel: t('common.discard.cancel'),
    destructive: true,
  });
}

/** Asks before a changed form is left. Returns `leave`, which navigates without asking: for after a save. */
export function useLeaveGuard(changed: boolean): (navigate: () => void) => void {
  const navigation = useNavigation();
  const leaving = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    if (leaving.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (navigate) => {
    // A second tap on Save must not go back twice.
    if (leaving.current) return;
    leaving.current = true;
    navigate();
  };
}
