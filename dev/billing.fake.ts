import { addDays } from 'date-fns/addDays';
import { createStore, type StoreApi } from 'zustand';

import type { Entitlement } from '@/core/entitlement/cache';
import type { Product } from '@/core/entitlement/product';
import { AppError } from '@/core/errors';
import type { Billing } from '@/services/billing';

/** Currencies with 2, 0 and 3 decimals. */
export const CURRENCY_CODES = ['USD', 'EUR', 'JPY', 'KWD'] as const;

const STOREFRONTS = {
  USD: { locale: 'en-US', month: 4.99, year: 29.99 },
  EUR: { locale: 'de-DE', month: 5.99, year: 39.99 },
  JPY: { locale: 'ja-JP', month: 800, year: 5400 },
  KWD: { locale: 'en-KW', month: 1.499, year: 10.999 },
};

const TRIAL_DAY_COUNT = 7;
const PERIOD_DAY_COUNTS = { month: 30, year: 365 };

export interface FakeBillingState extends Entitlement {
  readonly isTrialEligible: boolean;
  readonly currencyCode: (typeof CURRENCY_CODES)[number];
  /** `cancelled` fails purchases, and `network` fails every call. */
  readonly failure: 'cancelled' | 'network' | null;
}

export interface FakeBilling extends Billing {
  readonly controls: StoreApi<FakeBillingState>;
}

const DEFAULT_BILLING_STATE: FakeBillingState = {
  tier: 'free',
  expiresAt: null,
  isTrialEligible: true,
  currencyCode: 'USD',
  failure: null,
};

function createProducts({ currencyCode, isTrialEligible }: FakeBillingState): Product[] {
  const { locale, ...prices } = STOREFRONTS[currencyCode];
  const priceFormat = new Intl.NumberFormat(locale, { style: 'currency', currency: currencyCode });
  return (['month', 'year'] as const).map((period) => ({
    id: `pro.${period}`,
    period,
    price: prices[period],
    currencyCode,
    priceText: priceFormat.format(prices[period]),
    trialDayCount: isTrialEligible ? TRIAL_DAY_COUNT : null,
  }));
}

/** Holds the subscription in memory. Every call first waits for `restoreControls`. */
export function createFakeBilling(
  initialState: Partial<FakeBillingState> = {},
  restoreControls?: (controls: StoreApi<FakeBillingState>) => Promise<void>,
): FakeBilling {
  const controls = createStore(() => ({ ...DEFAULT_BILLING_STATE, ...initialState }));
  const restoration = restoreControls?.(controls);

  async function requestState(): Promise<FakeBillingState> {
    await restoration;
    const state = controls.getState();
    if (state.failure === 'network') throw new AppError('billingUnreachable', 'failure is network');
    return state;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const { tier, expiresAt } = await requestState();
    const isExpired = expiresAt !== null && Date.parse(expiresAt) <= Date.now();
    return isExpired || tier === 'free' ? { tier: 'free', expiresAt: null } : { tier, expiresAt };
  }

  async function purchase(productId: string): Promise<Entitlement> {
    const state = await requestState();
    const product = createProducts(state).find(({ id }) => id === productId);
    if (!product) throw new RangeError(`unknown productId "${productId}"`);
    if (state.failure) throw new AppError('purchaseCancelled', 'failure is cancelled');
    const dayCount = product.trialDayCount ?? PERIOD_DAY_COUNTS[product.period];
    controls.setState({
      tier: product.trialDayCount ? 'trial' : 'pro',
      expiresAt: addDays(Date.now(), dayCount).toISOString(),
      isTrialEligible: false,
    });
    return getEntitlement();
  }

  return {
    controls,
    getProducts: async () => createProducts(await requestState()),
    purchase,
    restore: getEntitlement,
    getEntitlement,
  };
}
