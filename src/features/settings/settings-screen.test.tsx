import { screen } from '@testing-library/react-native';

import { CACHE_NAMESPACES } from '@/core/cache-store';

import { createTestApp } from '../../../dev/testing/create-test-app';
import { pressControl } from '../../../dev/testing/press-control';
import { renderScreen } from '../../../dev/testing/render-screen';
import { SettingsScreen } from './settings-screen';

test('deleting recognition data frees its storage and keeps the previews', async () => {
  const app = await createTestApp();
  const { cacheStore } = app.services;
  for (const namespace of CACHE_NAMESPACES) {
    await cacheStore.write({ namespace, assetId: 'asset-0', variant: '' }, new Uint8Array(1000));
  }
  await renderScreen(SettingsScreen, { app, route: 'settings' });
  expect(screen.queryByText('Added photos')).toBeNull();
  await pressControl('Recognition data, 2 KB');
  await pressControl('Delete');
  expect(await cacheStore.getByteCount('detections')).toBe(0);
  expect(await cacheStore.getByteCount('search')).toBe(0);
  expect(screen.getByText(/^3 KB in all/)).toBeVisible();
});
