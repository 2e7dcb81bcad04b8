import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { StoresContext } from '@/stores/stores-context';

import { createTestApp } from '../../dev/testing/create-test-app';
import { useEntitlementRefresh } from './use-entitlement-refresh';

afterEach(() => jest.useRealTimers());

test('the tier is refreshed on return to the foreground and ends at its expiry', async () => {
  const { stores, billingControls } = await createTestApp();
  jest.useFakeTimers();
  renderHook(useEntitlementRefresh, {
    wrapper: ({ children }) => <StoresContext value={stores}>{children}</StoresContext>,
  });
  const [, reportAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  const expiresAt = new Date(Date.now() + 60_000).toISOString();
  billingControls.setState({ tier: 'trial', expiresAt });

  await act(async () => reportAppState('active'));
  await act(() => jest.advanceTimersByTimeAsync(59_000));
  expect(stores.entitlement.getState().tier).toBe('trial');
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(stores.entitlement.getState().tier).toBe('free');
});
