import { create } from 'zustand';
import { isOnline } from '@/device/network';
import { preferences } from '@/device/preferences';
import {
  accessOf,
  entitlementSchema,
  needsRecheck,
  NO_ENTITLEMENT,
  type Access,
  type Entitlement,
} from '@/domain/entitlement';
import { createLocalService } from './local-service';

export const entitlementService = createLocalService({ preferences, isOnline, clock: () => new Date() });

const LAST_VERIFIED_KEY = 'entitlement';

interface Subscription {
  entitlement: Entitlement;
  recheckFailed: boolean;
  /** As of the last `refreshAccess`. Writes ask `currentAccess`, which is exact. */
  access: Access;
}

export const useSubscription = create<Subscription>(() => ({
  entitlement: NO_ENTITLEMENT,
  recheckFailed: false,
  access: 'none',
}));

export function currentAccess(): Access {
  const { entitlement, recheckFailed } = useSubscription.getState();
  return accessOf(entitlement, new Date(), recheckFailed);
}

function adopt(entitlement: Entitlement, recheckFailed = false) {
  useSubscription.setState({
    entitlement,
    recheckFailed,
    access: accessOf(entitlement, new Date(), recheckFailed),
  });
}

function acceptVerified(entitlement: Entitlement) {
  adopt(entitlement);
  // If this copy is lost, the next launch is one check behind and Restore mends it.
  preferences.write(LAST_VERIFIED_KEY, entitlement).catch(() => undefined);
}

entitlementService.addListener(acceptVerified);

export async function loadSubscription(): Promise<void> {
  const stored = await preferences.read(LAST_VERIFIED_KEY).catch(() => null);
  adopt(entitlementSchema.safeParse(stored).data ?? NO_ENTITLEMENT);
}

/** Applies the passing of time: a lapse, and the silent re-check after 30 days. */
export async function refreshAccess(): Promise<void> {
  const { entitlement } = useSubscription.getState();
  useSubscription.setState({ access: currentAccess() });
  if (!needsRecheck(entitlement, new Date())) return;
  await entitlementService
    .getEntitlement()
    .then(acceptVerified, () => adopt(useSubscription.getState().entitlement, true));
}

export function useAccess(): Access {
  return useSubscription((subscription) => subscription.access);
}
