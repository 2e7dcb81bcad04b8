import { File, Paths } from 'expo-file-system';

import type { CacheKey } from '@/core/cache-store';

import { addMockAsset } from '../../../dev/testing/media-library-mock';
import { createCacheStore } from './cache-store';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm: string, text: string) =>
    jest.requireActual('node:crypto').hash(algorithm, text),
}));

const KEY: CacheKey = { namespace: 'detections', assetId: 'ph://A/L0/001', variant: '../咖啡 %' };
const store = createCacheStore();

afterEach(() => jest.restoreAllMocks());

test('stores a view with a byte offset exactly, and deletes by asset and by namespace', async () => {
  const otherAssetKey = { ...KEY, assetId: 'ph://B/L0/001' };
  const proxyKey: CacheKey = { ...KEY, namespace: 'proxies' };
  for (const key of [KEY, otherAssetKey, proxyKey]) await store.write(key, Uint8Array.of(9));
  await store.write(KEY, Uint8Array.of(1, 2, 3).subarray(1));
  expect(await store.read(KEY)).toEqual(Uint8Array.of(2, 3));
  expect(await store.getByteCount('detections')).toBe(3);

  await store.deleteAssets([KEY.assetId]);
  expect([await store.read(KEY), await store.read(proxyKey)]).toEqual([null, null]);
  expect(await store.read(otherAssetKey)).toEqual(Uint8Array.of(9));
  await store.clear('detections');
  expect(await store.getByteCount('detections')).toBe(0);
});

test.each([{ width: 2000 }, { modificationTime: 2 }])(
  'has no entry for a photo after its edit to %j',
  async (edit) => {
    const asset = addMockAsset({ modificationTime: 1 });
    const key: CacheKey = { namespace: 'proxies', assetId: asset.id, variant: '1280' };
    await store.write(key, Uint8Array.of(1));
    expect(await store.read(key)).toEqual(Uint8Array.of(1));
    Object.assign(asset, edit);
    expect(await store.read(key)).toBeNull();
  },
);

test('ignores a failed write only when the storage is full', async () => {
  jest.spyOn(File.prototype, 'moveSync').mockImplementation(() => {
    throw new Error('cannot move');
  });
  await expect(store.write(KEY, Uint8Array.of(1))).rejects.toThrow('cannot move');
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
  await store.write(KEY, Uint8Array.of(1));
  expect(await store.read(KEY)).toBeNull();
  expect(await store.getByteCount('detections')).toBe(0);
});
