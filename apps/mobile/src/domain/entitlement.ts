import { z } from 'zod/mini';

export const entitlementSchema = z.object({
  status: z.enum(['none', 'active', 'lapsed']),
  productId: z.nullable(z.string()),
  expiresAt: z.nullable(z.iso.datetime()),
  lastVerifiedAt: z.nullable(z.iso.datetime()),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  status: 'none',
  productId: null,
  expiresAt: null,
  lastVerifiedAt: null,
};

/** `unverified`: paid for, but past the offline trust period, and the silent re-check failed. */
export type Access = Entitlement['status'] | 'unverified';

const TRUST_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

export function needsRecheck({ status, lastVerifiedAt }: Entitlement, now: Date): boolean {
  if (status === 'none') return false;
  return lastVerifiedAt === null || now.getTime() - Date.parse(lastVerifiedAt) > TRUST_PERIOD_MS;
}

export function accessOf(entitlement: Entitlement, now: Date, recheckFailed: boolean): Access {
  if (entitlement.status !== 'active') return entitlement.status;
  if (entitlement.expiresAt !== null && now.getTime() >= Date.parse(entitlement.expiresAt)) return 'lapsed';
  return recheckFailed && needsRecheck(entitlement, now) ? 'unverified' : 'active';
}
