import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeBilling } from '../../../dev/billing.fake';
import { createTestApp } from '../../../dev/testing/create-test-app';
import { pressControl } from '../../../dev/testing/press-control';
import { renderScreen } from '../../../dev/testing/render-screen';
import { PaywallScreen } from './paywall-screen';

async function renderPaywall(services: Parameters<typeof createTestApp>[0], query = '') {
  const app = await createTestApp(services);
  const view = await renderScreen(PaywallScreen, {
    app,
    route: 'paywall',
    url: `/paywall${query}`,
  });
  return { ...view, getTier: () => app.stores.entitlement.getState().tier };
}

test('names the limit, shows prices, saving and terms, and starts the trial', async () => {
  const legalLinks = [{ label: 'Terms of Use', url: 'https://example.com/terms' }];
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { getTier, getUrl } = await renderPaywall({ legalLinks }, '?reason=resolution');
  expect(
    screen.getByText('Exporting in 4K needs Pro. The trial doesn’t include it.'),
  ).toBeVisible();
  expect(screen.getByText('Save 49%')).toBeVisible();
  expect(screen.getByText(/^7 days free, then \$29\.99 a year\. Renews/)).toBeVisible();
  await pressControl('Terms of Use');
  expect(openUrl).toHaveBeenCalledWith('https://example.com/terms');
  await pressControl('Start 7-day free trial');
  expect([getTier(), getUrl()]).toEqual(['trial', '/']);
});

test('a cancelled purchase is quiet, and a network failure offers Retry', async () => {
  const billing = createFakeBilling({ isTrialEligible: false, failure: 'cancelled' });
  const purchase = jest.spyOn(billing, 'purchase');
  const { getTier, getUrl, stores } = await renderPaywall({ billing });
  expect(screen.queryByText(/trial|days free/i)).toBeNull();
  await fireEventAsync.press(screen.getByText('Monthly'));
  await pressControl('Subscribe');
  expect([screen.queryByRole('alert'), stores.toasts.getState().toast]).toEqual([null, null]);

  billing.controls.setState({ failure: 'network' });
  await pressControl('Subscribe');
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be reached/);
  expect([getTier(), getUrl()]).toEqual(['free', '/paywall']);

  billing.controls.setState({ failure: null });
  await pressControl('Retry');
  expect(purchase).toHaveBeenLastCalledWith('pro.month');
  expect(getTier()).toBe('pro');
});

test('a pending purchase blocks a second one and Restore', async () => {
  const purchase = jest.fn(() => new Promise<never>(() => {}));
  const restore = jest.fn();
  await renderPaywall({ billing: { ...createFakeBilling(), purchase, restore } });
  for (const name of [/free trial/, /free trial/, 'Restore']) await pressControl(name);
  expect(purchase).toHaveBeenCalledTimes(1);
  expect(restore).not.toHaveBeenCalled();
});

test('Restore reports a missing subscription and applies an existing one', async () => {
  const { billingControls, getTier } = await renderPaywall({});
  await pressControl('Restore');
  expect(screen.getByText(/No active subscription/)).toBeOnTheScreen();
  act(() => billingControls.setState({ tier: 'pro' }));
  await pressControl('Restore');
  expect(getTier()).toBe('pro');
});

test('plans that failed to load can be retried', async () => {
  const billing = createFakeBilling();
  jest.spyOn(billing, 'getProducts').mockRejectedValueOnce(new Error('offline'));
  await renderPaywall({ billing });
  await pressControl('Retry');
  expect(screen.getByText('$4.99 a month')).toBeVisible();
});

test('without Billing it offers no purchase, and no parameter grants a tier', async () => {
  const { getTier } = await renderPaywall({ billing: null }, '?reason=constructor&tier=pro');
  expect(screen.getByText(/Purchases are not available/)).toBeVisible();
  expect(screen.getAllByRole('button')).toHaveLength(1);
  expect(getTier()).toBe('free');
});
