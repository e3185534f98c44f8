import { addMonths } from 'date-fns/addMonths';
import { entitlementSchema, NO_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import { STORE_FAILURES, StoreError, type EntitlementService, type Product } from './entitlement-service';

const PRODUCTS: Product[] = [
  { id: 'monthly', period: 'monthly', price: null },
  { id: 'annual', period: 'annual', price: null },
];
const MONTHS = { monthly: 1, annual: 12 };

const RECORD_KEY = 'local-store.entitlement';
/** Holds one of `STORE_FAILURES` to make every store call fail that way. */
export const FAILURE_KEY = 'local-store.failure';

export interface LocalServiceEnvironment {
  preferences: { read(key: string): Promise<unknown>; write(key: string, value: unknown): Promise<void> };
  isOnline(): Promise<boolean>;
  clock(): Date;
}

/** Keeps the entitlement on the device and takes no payment. */
export function createLocalService({
  preferences,
  isOnline,
  clock,
}: LocalServiceEnvironment): EntitlementService {
  const listeners = new Set<(entitlement: Entitlement) => void>();

  async function failIfSwitched() {
    const switched = await preferences.read(FAILURE_KEY);
    const failure = STORE_FAILURES.find((known) => known === switched);
    if (failure) throw new StoreError(failure);
  }

  async function storedRecord() {
    await failIfSwitched();
    return entitlementSchema.safeParse(await preferences.read(RECORD_KEY)).data ?? NO_ENTITLEMENT;
  }

  async function verify(record: Entitlement) {
    const verified = { ...record, lastVerifiedAt: clock().toISOString() };
    await preferences.write(RECORD_KEY, verified);
    for (const listener of listeners) listener(verified);
    return verified;
  }

  const getEntitlement = async () => verify(await storedRecord());

  return {
    getProducts: async () => PRODUCTS,
    async purchase(productId) {
      await failIfSwitched();
      if (!(await isOnline())) throw new StoreError('offline');
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (!product) throw new StoreError('store-unavailable');
      const expiresAt = addMonths(clock(), MONTHS[product.period]).toISOString();
      return verify({ status: 'active', productId, expiresAt, lastVerifiedAt: null });
    },
    restore: getEntitlement,
    getEntitlement,
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
