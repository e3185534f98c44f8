import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshAccess, useSubscription } from '@/data/billing/subscription';

const CHECK_EVERY_MS = 60_000;

/** Lets a subscription lapse at its moment, and be re-checked, while the app stays open. */
export function useAccessClock(): void {
  const expiresAt = useSubscription(({ entitlement }) => entitlement.expiresAt);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick() {
      clearTimeout(timer);
      void refreshAccess();
      const remaining = Date.parse(expiresAt ?? '') - Date.now();
      timer = setTimeout(tick, remaining > 0 ? Math.min(remaining, CHECK_EVERY_MS) : CHECK_EVERY_MS);
    }
    tick();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && tick());
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [expiresAt]);
}
