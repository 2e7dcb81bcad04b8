import type { Tier } from '@/core/entitlement/limits';
import type { Services } from '@/services/services';
import { createStores, type Stores } from '@/stores/create-stores';

import { createFakeBilling, type FakeBilling } from '../billing.fake';
import { createTestServices } from './create-test-services';

export interface TestApp {
  readonly services: Services;
  readonly stores: Stores;
  readonly billingControls: FakeBilling['controls'];
}

/** Creates the real stores on in-memory services, and resolves once `tier` applies. */
export async function createTestApp({
  tier = 'free',
  ...overrides
}: Partial<Services> & { tier?: Tier } = {}): Promise<TestApp> {
  const billing = createFakeBilling({ tier });
  const services = createTestServices({ billing, ...overrides });
  const stores = createStores(services);
  await stores.entitlement.getState().refreshEntitlement();
  return { services, stores, billingControls: billing.controls };
}
