import { router, useNavigation } from 'expo-router';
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

/** Closes this screen in its own stack, which the user may have left for another tab while a write finished. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : router.replace('/'));
}

/** Asks before a changed form is left. Returns `leave`, for after a save: it closes the form, or navigates, without asking. */
export function useLeaveGuard(changed: boolean): (navigate?: () => void) => void {
  const close = useCloseScreen();
  const navigation = useNavigation();
  const leaving = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    if (leaving.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (navigate = close) => {
    // A second tap on Save must not go back twice.
    if (leaving.current) return;
    leaving.current = true;
    navigate();
  };
}
