import { cachedEntitlementSchema, createCachedEntitlement } from '@/core/entitlement/cache';
import type { Billing } from '@/services/billing';

import { createFakeBilling, CURRENCY_CODES, type FakeBillingState } from './billing.fake';

/** Each factory returns a Billing whose store is in the given state. Add a vendor's adapter here. */
const IMPLEMENTATIONS: Record<string, (state: Partial<FakeBillingState>) => Billing> = {
  fake: createFakeBilling,
};

const FREE_ENTITLEMENT = { tier: 'free', expiresAt: null };

async function purchaseFirstProduct(billing: Billing) {
  const [product] = await billing.getProducts();
  return billing.purchase(product!.id);
}

describe.each(Object.entries(IMPLEMENTATIONS))('Billing contract: %s', (_name, createBilling) => {
  test.each(CURRENCY_CODES)('lists a monthly and a yearly plan in %s', async (currencyCode) => {
    const products = await createBilling({ currencyCode }).getProducts();
    expect(products.map(({ period }) => period).sort()).toEqual(['month', 'year']);
    expect(new Set(products.map(({ id }) => id)).size).toBe(2);
    const format = new Intl.NumberFormat('en', { style: 'currency', currency: currencyCode });
    const extractDigits = (text: string) => text.replace(/\D/g, '');
    for (const product of products) {
      expect(product.currencyCode).toBe(currencyCode);
      expect(extractDigits(product.priceText)).toBe(extractDigits(format.format(product.price)));
    }
  });

  test.each([
    { isTrialEligible: true, trialDayCount: 7, tier: 'trial' },
    { isTrialEligible: false, trialDayCount: null, tier: 'pro' },
  ])('a purchase gives $tier when eligibility is $isTrialEligible', async (scenario) => {
    const billing = createBilling({ isTrialEligible: scenario.isTrialEligible });
    const getTrialDayCount = async () => (await billing.getProducts())[0]?.trialDayCount;
    expect(await getTrialDayCount()).toBe(scenario.trialDayCount);
    const entitlement = await purchaseFirstProduct(billing);
    const cache = cachedEntitlementSchema.parse(createCachedEntitlement(entitlement, Date.now()));
    expect(cache.tier).toBe(scenario.tier);
    expect(Date.parse(cache.expiresAt!)).toBeGreaterThan(Date.now());
    expect(await billing.getEntitlement()).toEqual(entitlement);
    expect(await getTrialDayCount()).toBeNull();
  });

  test('restores an active subscription, and the free tier without one', async () => {
    expect(await createBilling({ tier: 'pro' }).restore()).toMatchObject({ tier: 'pro' });
    expect(await createBilling({ tier: 'free' }).restore()).toEqual(FREE_ENTITLEMENT);
  });

  test('reports an expired subscription as free', async () => {
    const billing = createBilling({ tier: 'pro', expiresAt: '2020-01-01T00:00:00.000Z' });
    expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  test('a cancelled purchase rejects with purchaseCancelled and grants nothing', async () => {
    const billing = createBilling({ failure: 'cancelled' });
    await expect(purchaseFirstProduct(billing)).rejects.toHaveProperty('code', 'purchaseCancelled');
    expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  test.each(['getProducts', 'purchase', 'restore', 'getEntitlement'] as const)(
    '%s rejects with billingUnreachable when offline',
    async (methodName) => {
      const [product] = await createBilling({}).getProducts();
      const request = createBilling({ failure: 'network' })[methodName](product!.id);
      await expect(request).rejects.toHaveProperty('code', 'billingUnreachable');
    },
  );
});
