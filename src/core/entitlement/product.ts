export interface Product {
  readonly id: string;
  readonly period: 'month' | 'year';
  /** In major units of `currencyCode`, for example 4.99. */
  readonly price: number;
  /** ISO 4217. */
  readonly currencyCode: string;
  /** Formatted by the store for the user's locale. */
  readonly priceText: string;
  /** Null unless the store reports that this user is eligible for a free trial. */
  readonly trialDayCount: number | null;
}

/** Integer arithmetic keeps an exact 50% from rounding down to 49%. */
const convertToThousandths = (price: number): number => Math.round(price * 1000);

/** Returns the yearly plan's saving over 12 months, rounded down, or null unless it is positive. */
export function getYearlySavingPercent(products: readonly Product[]): number | null {
  const monthly = products.find(({ period }) => period === 'month');
  const yearly = products.find(({ period }) => period === 'year');
  if (!monthly || yearly?.currencyCode !== monthly.currencyCode) return null;
  const fullPrice = 12 * convertToThousandths(monthly.price);
  const percent = Math.floor((100 * (fullPrice - convertToThousandths(yearly.price))) / fullPrice);
  return percent > 0 ? percent : null;
}
