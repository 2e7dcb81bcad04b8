import type { Entitlement } from '@/core/entitlement/cache';
import type { Product } from '@/core/entitlement/product';

/**
 * The subscription store, and the only source of the tier. See docs/billing.md.
 * Every method rejects with `billingUnreachable` when the store cannot be reached.
 */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Rejects with `purchaseCancelled` when the user closes the store's sheet. */
  purchase(productId: string): Promise<Entitlement>;
  /** Resolves to the free tier when the store account has no active subscription. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
