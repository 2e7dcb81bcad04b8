import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import { AppError, type ErrorCode } from '@/core/errors';

import { Asset, mockLibrary, resetMockLibrary } from '../../../../dev/testing/media-library-mock';
import { reportInterruption } from './report-interruption';
import { createVideoFileStore, getVideoFile } from './video-file-store';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const store = createVideoFileStore();
const file = getVideoFile('video.mp4');
const getFreeByteCount = jest.spyOn(Paths, 'availableDiskSpace', 'get');
const getVersion = jest.spyOn(Platform, 'Version', 'get');

beforeEach(() => {
  resetMockLibrary();
  file.write(new Uint8Array(100));
  getFreeByteCount.mockReturnValue(1e9);
  getVersion.mockReturnValue(29);
});

test('lists, finds and deletes a video', async () => {
  expect(await store.listFiles()).toEqual([{ fileName: 'video.mp4', byteCount: 100 }]);
  expect(await store.getUri('video.mp4')).toBe(file.uri);
  await store.deleteFile('video.mp4');
  await store.deleteFile('video.mp4');
  expect(await store.getUri('video.mp4')).toBeNull();
});

test('asks for the permission to save only where the system needs it', async () => {
  const saveVideo = () => store.saveVideo(file.uri, 'Title').catch(({ code }) => code);
  mockLibrary.permission = 'undetermined';
  await saveVideo();
  expect(mockLibrary).toMatchObject({ promptCount: 1, savedUris: [file.uri] });
  mockLibrary.permission = 'denied';
  expect(await saveVideo()).toBe('permissionDenied');
  getVersion.mockReturnValue(30);
  expect(await saveVideo()).toBe(Platform.OS === 'ios' ? 'permissionDenied' : undefined);
});

test('shares a copy named after the title', async () => {
  await store.shareVideo(file.uri, '../Léa [2024]');
  expect(shareAsync).toHaveBeenLastCalledWith(
    `${Paths.cache.uri}share-sheet/L%C3%A9a%20%5B2024%5D.mp4`,
    expect.objectContaining({ mimeType: 'video/mp4' }),
  );
});

test('explains a failed save on a full phone, and still shares', async () => {
  getFreeByteCount.mockReturnValue(50);
  jest.spyOn(Asset, 'create').mockRejectedValueOnce(new Error('cannot copy'));
  await expect(store.saveVideo(file.uri, 'Title')).rejects.toMatchObject({ code: 'storageFull' });
  await store.shareVideo(file.uri, 'Title');
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, expect.anything());
});

test.each([
  ['background', 'encodingFailed', 'interrupted'],
  ['background', 'storageFull', 'storageFull'],
  ['inactive', 'encodingFailed', 'encodingFailed'],
] as const)('after the %s state, reports %s as %s', async (state, cause: ErrorCode, code) => {
  const result = reportInterruption(async () => {
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
    throw new AppError(cause, 'injected');
  });
  await expect(result).rejects.toMatchObject({ code });
});
