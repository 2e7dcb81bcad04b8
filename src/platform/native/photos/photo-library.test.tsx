import { Platform } from 'react-native';

import { formatLocalTime } from '@/core/photo/metadata';
import type { AssetQuery } from '@/services/photo-library';

import {
  addMockAsset,
  mockLibrary,
  resetMockLibrary,
} from '../../../../dev/testing/media-library-mock';
import { createPhotoLibrary } from './photo-library';

const FIRST_PAGE: AssetQuery = { albumId: null, offset: 0, limit: 10, order: 'newestFirst' };
const isIos = Platform.OS === 'ios';

jest.useFakeTimers();
beforeEach(() => resetMockLibrary());

test.each(['undetermined', 'denied', 'limited', 'granted'] as const)(
  'reports the %s permission',
  async (permission) => {
    mockLibrary.permission = permission;
    expect(await createPhotoLibrary().getPermission()).toBe(permission);
  },
);

test('opens no system prompt before the request, and observes the library after it', async () => {
  mockLibrary.permission = 'undetermined';
  const { id } = addMockAsset();
  const library = createPhotoLibrary();
  const listener = jest.fn();
  library.subscribeToChanges(listener);
  expect(await library.listAssets(FIRST_PAGE)).toEqual([]);
  expect(await library.listAlbums()).toEqual([]);
  expect(await library.getAvailability([id])).toEqual(['inaccessible']);
  expect(await library.getRevision?.(id)).toBeNull();
  expect(mockLibrary.promptCount).toBe(0);

  expect(await library.requestPermission()).toBe('granted');
  await jest.runAllTimersAsync();
  expect(listener).toHaveBeenCalledTimes(1);
  for (const sendEvent of [...mockLibrary.listeners, ...mockLibrary.listeners]) sendEvent();
  await jest.runAllTimersAsync();
  expect(listener).toHaveBeenCalledTimes(2);
});

test('pages photos by album, order and time range, without videos', async () => {
  for (const creationTime of [30, 10, 40, 20]) addMockAsset({ creationTime, albumId: 'Trip' });
  addMockAsset({ creationTime: 50 });
  addMockAsset({ creationTime: 60, mediaType: 'video', albumId: 'Videos' });
  const library = createPhotoLibrary();
  const listTimes = async (query: Partial<AssetQuery>) =>
    (await library.listAssets({ ...FIRST_PAGE, ...query })).map((asset) => asset.captureTimeMs);

  expect(await listTimes({ offset: 1, limit: 2 })).toEqual([40, 30]);
  expect(await listTimes({ albumId: 'Trip', order: 'oldestFirst' })).toEqual([10, 20, 30, 40]);
  expect(await listTimes({ timeRange: { startMs: 35.5, endMs: Infinity } })).toEqual([50, 40]);
  expect(await library.listAlbums()).toEqual([{ id: 'Trip', title: 'Trip', assetCount: 4 }]);
});

test('works under limited access, where an absent photo is not known to be deleted', async () => {
  const { id } = addMockAsset({ albumId: 'Trip' });
  const library = createPhotoLibrary();
  expect(await library.getAvailability([id, `${id}0`])).toEqual(['available', 'missing']);
  mockLibrary.permission = 'limited';
  expect(await library.getAvailability([id, `${id}0`])).toEqual(['available', 'inaccessible']);
  expect(await library.listAlbums()).toHaveLength(isIos ? 0 : 1);

  const listener = jest.fn();
  library.subscribeToChanges(listener);
  await library.manageLimitedAccess();
  await jest.runAllTimersAsync();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('keeps the wall-clock time of the capture, unless the user corrected the date', async () => {
  const location = { latitude: 1.87, longitude: -157.4 };
  const creationTime = Date.parse('2024-06-01T00:30:00+14:00');
  const asset = addMockAsset({ exifTime: '2024:06:01 00:30:00', creationTime, location });
  const library = createPhotoLibrary();
  expect(await library.getMetadata(asset.id)).toEqual({
    width: 3000,
    height: 4000,
    takenAt: '2024-06-01T00:30:00',
    gps: location,
  });
  asset.creationTime = Date.parse('1995-03-04T12:00:00Z');
  expect((await library.getMetadata(asset.id)).takenAt).toBe(formatLocalTime(asset.creationTime));
  expect(await library.getMetadata(addMockAsset().id)).toMatchObject({ takenAt: null, gps: null });
  await expect(library.getMetadata(`${asset.id}0`)).rejects.toMatchObject({ code: 'photoMissing' });
});

test('downloads a cloud photo only on request', async () => {
  const asset = addMockAsset({ isInCloud: isIos });
  const library = createPhotoLibrary();
  await library.getMetadata(asset.id);
  expect(await library.getAvailability([asset.id])).toEqual([isIos ? 'remote' : 'available']);
  await library.downloadAsset(asset.id);
  expect(await library.getAvailability([asset.id])).toEqual(['available']);

  mockLibrary.isOnline = false;
  const offlineDownload = library.downloadAsset(addMockAsset({ isInCloud: true }).id);
  await expect(offlineDownload).rejects.toMatchObject({ code: 'photoUnavailable' });
});
