import type { Entitlement } from '@/core/entitlement/cache';
import type { Billing } from '@/services/billing';
import type { KeyValueStore } from '@/services/key-value-store';

import { createFakeBilling } from '../../dev/billing.fake';
import { createMemoryKeyValueStore } from '../../dev/testing/memory-key-value-store';
import { createEntitlementStore } from './entitlement-store';

const START_TIME_MS = Date.UTC(2026, 0, 1);
const WEEK_MS = 7 * 86_400_000;
let keyValueStore: KeyValueStore;

const setElapsedMs = (elapsedMs: number) =>
  jest.spyOn(Date, 'now').mockReturnValue(START_TIME_MS + elapsedMs);
const flushPromises = () => new Promise(setImmediate);

async function launchStore(billing: Billing | null) {
  const store = createEntitlementStore({ billing, keyValueStore });
  await flushPromises();
  return store;
}

async function getOfflineTierAt(elapsedMs: number) {
  setElapsedMs(elapsedMs);
  return (await launchStore(createFakeBilling({ failure: 'network' }))).getState().tier;
}

beforeEach(() => {
  keyValueStore = createMemoryKeyValueStore();
  setElapsedMs(0);
  jest.spyOn(console, 'warn').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

test('offline launches keep the tier for 7 days, and a clock set back does not revive it', async () => {
  await launchStore(createFakeBilling({ tier: 'pro' }));
  expect(await getOfflineTierAt(WEEK_MS - 1)).toBe('pro');
  expect(await getOfflineTierAt(WEEK_MS)).toBe('free');
  expect(await getOfflineTierAt(1000)).toBe('free');
  expect((await launchStore(createFakeBilling({ tier: 'pro' }))).getState().tier).toBe('pro');
});

test('a response of the free tier replaces a cached Pro tier', async () => {
  await launchStore(createFakeBilling({ tier: 'pro' }));
  await launchStore(createFakeBilling());
  expect(await getOfflineTierAt(0)).toBe('free');
});

test('without Billing the cache is ignored', async () => {
  await launchStore(createFakeBilling({ tier: 'pro' }));
  expect((await launchStore(null)).getState()).toMatchObject({ tier: 'free', isLoaded: true });
});

test.each(['{', '{"tier":"pro"}'])('the invalid cache %s grants nothing', async (text) => {
  await keyValueStore.setItem('entitlement', text);
  expect(await getOfflineTierAt(0)).toBe('free');
});

test('a request that never settles neither delays the launch nor extends the cache', async () => {
  await launchStore(createFakeBilling({ tier: 'pro' }));
  const store = await launchStore({
    ...createFakeBilling(),
    getEntitlement: () => new Promise(() => {}),
  });
  expect(store.getState()).toMatchObject({ tier: 'pro', isLoaded: true });
  setElapsedMs(WEEK_MS);
  void store.getState().refreshEntitlement();
  await flushPromises();
  expect(store.getState().tier).toBe('free');
});

test('a refresh that started before a purchase finished does not revert it', async () => {
  let respond = (_entitlement: Entitlement) => {};
  const store = await launchStore({
    ...createFakeBilling({ isTrialEligible: false }),
    getEntitlement: () => new Promise((resolve) => (respond = resolve)),
  });
  await store.getState().purchaseProduct('pro.year');
  respond({ tier: 'free', expiresAt: null });
  await flushPromises();
  expect(store.getState().tier).toBe('pro');
});

test('a purchase applies when storage is full', async () => {
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('quota exceeded'));
  const store = await launchStore(createFakeBilling());
  expect(await store.getState().purchaseProduct('pro.month')).toBe('trial');
});
