import { createStore, type StoreApi } from 'zustand';

import {
  type CachedEntitlement,
  cachedEntitlementSchema,
  createCachedEntitlement,
  type Entitlement,
  getValidUntilMs,
  recordObservedTime,
} from '@/core/entitlement/cache';
import type { Tier } from '@/core/entitlement/limits';
import { createStoredValue } from '@/db/stored-value';
import type { Billing } from '@/services/billing';
import type { Services } from '@/services/services';

interface EntitlementState {
  readonly tier: Tier;
  /** End of the trial or of the paid period. */
  readonly expiresAt: string | null;
  /** Time at which `tier` becomes free unless a refresh succeeds. */
  readonly validUntilMs: number | null;
  /** Whether the cache has been read. It does not wait for the network. */
  readonly isLoaded: boolean;
  /** Never rejects: after a failure the cached tier applies. */
  refreshEntitlement(): Promise<void>;
  purchaseProduct(productId: string): Promise<Tier>;
  restorePurchases(): Promise<Tier>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

const FREE_STATE = { tier: 'free', expiresAt: null, validUntilMs: null } as const;

export function createEntitlementStore({
  billing,
  keyValueStore,
}: Pick<Services, 'billing' | 'keyValueStore'>): EntitlementStore {
  const storedCache = createStoredValue(keyValueStore, 'entitlement', cachedEntitlementSchema);
  let cache: CachedEntitlement | null = null;
  // A refresh applies its response only if no later request or transaction has been applied.
  let nextSequenceNumber = 0;
  let appliedSequenceNumber = -1;

  async function applyCache(nextCache: CachedEntitlement): Promise<void> {
    cache = recordObservedTime(nextCache, Date.now());
    const { tier, expiresAt } = cache;
    const validUntilMs = getValidUntilMs(cache, Date.now());
    store.setState(validUntilMs === null ? FREE_STATE : { tier, expiresAt, validUntilMs });
    await storedCache.write(cache);
  }

  async function applyResponse(entitlement: Entitlement, sequenceNumber: number): Promise<void> {
    if (sequenceNumber < appliedSequenceNumber) return;
    appliedSequenceNumber = sequenceNumber;
    await applyCache(createCachedEntitlement(entitlement, Date.now()));
  }

  async function loadCache(): Promise<void> {
    const loadedCache = await storedCache.read();
    if (billing && loadedCache) await applyCache(loadedCache);
    store.setState({ isLoaded: true });
  }

  async function refreshEntitlement(): Promise<void> {
    await loading;
    if (!billing) return;
    // A request that never settles must not keep an expired tier.
    if (cache) await applyCache(cache);
    const sequenceNumber = nextSequenceNumber++;
    try {
      await applyResponse(await billing.getEntitlement(), sequenceNumber);
    } catch (error) {
      console.warn('getEntitlement failed; the cached entitlement applies', error);
    }
  }

  async function runTransaction(
    request: (billing: Billing) => Promise<Entitlement>,
  ): Promise<Tier> {
    if (!billing) throw new Error('a purchase or restore requires services.billing, got null');
    await loading;
    const entitlement = await request(billing);
    await applyResponse(entitlement, nextSequenceNumber++);
    return store.getState().tier;
  }

  const store: EntitlementStore = createStore<EntitlementState>(() => ({
    ...FREE_STATE,
    isLoaded: false,
    refreshEntitlement,
    purchaseProduct: (productId) => runTransaction((service) => service.purchase(productId)),
    restorePurchases: () => runTransaction((service) => service.restore()),
  }));
  const loading = loadCache();
  void refreshEntitlement();
  return store;
}
