import { router } from 'expo-router';
import { currentAccess } from '@/data/billing/subscription';
import { isAllowed, type GatedAction, type GateReason } from '@/domain/gating';

/** The paywall opens on top of the work, which is still there when it closes. */
export function openPaywall(reason?: GateReason): void {
  router.navigate({ pathname: '/paywall', params: { reason } });
}

/** True if the action may go ahead; otherwise opens the paywall. */
export function passGate(action: GatedAction): boolean {
  const allowed = isAllowed(currentAccess(), action);
  if (!allowed) openPaywall(action.kind);
  return allowed;
}
