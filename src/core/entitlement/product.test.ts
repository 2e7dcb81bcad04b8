import { getYearlySavingPercent, type Product } from './product';

function createProduct(period: Product['period'], price: number, currencyCode = 'USD'): Product {
  return { id: period, period, price, currencyCode, priceText: '', trialDayCount: null };
}

test.each([
  ['JPY', 800, 5400, 43],
  ['USD', 4.99, 29.99, 49],
  ['USD', 4.99, 29.94, 50],
  ['USD', 10, 96, 20],
  ['KWD', 1.499, 10.999, 38],
  ['KWD', 1.005, 10.854, 10],
  ['USD', 4.99, 59.5, null],
  ['USD', 4.99, 59.88, null],
  ['USD', 4.99, 69.99, null],
  ['USD', 0, 0, null],
])('%s %d a month against %d a year saves %p percent', (currency, monthly, yearly, expected) => {
  const products = [
    createProduct('month', monthly, currency),
    createProduct('year', yearly, currency),
  ];
  expect(getYearlySavingPercent(products)).toBe(expected);
});

test('there is no saving without both plans in one currency', () => {
  const monthly = createProduct('month', 4.99);
  const yearly = createProduct('year', 19.99, 'EUR');
  for (const products of [[], [monthly], [yearly], [monthly, yearly]]) {
    expect(getYearlySavingPercent(products)).toBeNull();
  }
});
