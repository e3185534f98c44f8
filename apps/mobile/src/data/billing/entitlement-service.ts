import type { Entitlement } from '@/domain/entitlement';

export interface Product {
  id: string;
  period: 'monthly' | 'annual';
  /** As the store words it. Null where no payment is taken. */
  price: string | null;
}

export const STORE_FAILURES = ['offline', 'store-unavailable', 'user-cancelled'] as const;
export type StoreFailure = (typeof STORE_FAILURES)[number];

/** A call that fails with this leaves the entitlement unchanged. */
export class StoreError extends Error {
  constructor(readonly failure: StoreFailure) {
    super(`The store call failed: ${failure}`);
  }
}

/** All that the app knows of billing. An app store's billing goes behind this, in one adapter. */
export interface EntitlementService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Returns the function that removes the listener. */
  addListener(listener: (entitlement: Entitlement) => void): () => void;
}
