import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Image as ReactNativeImage } from 'react-native';

import { limitSize } from '@/core/geometry/size';
import type { Size } from '@/core/geometry/types';

import {
  addMockAsset,
  Asset,
  mockLibrary,
  resetMockLibrary,
} from '../../../../dev/testing/media-library-mock';
import { createPhotoDecoder } from './photo-decoder';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const decodePhoto = createPhotoDecoder(async (assetId) => assetId);
const jpegFile = new File(Paths.cache, 'converted.jpg');
const liveObjects = new Set<object>();
let isDamaged = false;

function createNativeObject<Fields extends object>(fields: Fields) {
  liveObjects.add(fields);
  return { ...fields, release: () => expect(liveObjects.delete(fields)).toBe(true) };
}

/** The saved file holds the image's size as text. */
function createImage({ width, height }: Size) {
  if (isDamaged) throw new Error('cannot decode');
  const saveAsync = async () => {
    jpegFile.write(`${width}x${height}`);
    return jpegFile;
  };
  return createNativeObject({ width, height, saveAsync });
}

beforeEach(() => {
  resetMockLibrary();
  isDamaged = false;
  // The reported size ignores the orientation, as it can for HEIC.
  jest.spyOn(ReactNativeImage, 'getSize').mockImplementation(async (uri) => {
    const { width, height } = await new Asset(uri).getShape();
    return { width: height, height: width };
  });
  (Image.loadAsync as jest.Mock).mockImplementation(async ({ uri }, { maxWidth }) =>
    createImage(limitSize(await new Asset(uri).getShape(), maxWidth)),
  );
  (ImageManipulator.manipulate as jest.Mock).mockImplementation((source: string | Size) =>
    createNativeObject({
      resize: (size: Size) => (source = size),
      renderAsync: async () =>
        createImage(typeof source === 'string' ? await new Asset(source).getShape() : source),
    }),
  );
});

afterEach(() => {
  expect(liveObjects.size).toBe(0);
  expect(jpegFile.exists).toBe(false);
});

test('reduces photos one at a time, never enlarges, and reports the upright size', async () => {
  const originalSize = { width: 6000, height: 8000 };
  const large = addMockAsset(originalSize);
  const small = addMockAsset({ width: 400, height: 300 });
  const results = await Promise.all([
    decodePhoto(large.id, 1000),
    decodePhoto(large.id, Infinity),
    decodePhoto(small.id, 1000),
  ]);
  const sizes = results.map(({ jpegBytes }) => Buffer.from(jpegBytes).toString());
  expect(sizes).toEqual(['750x1000', '3072x4096', '400x300']);
  expect(results[0].originalSize).toEqual(originalSize);
});

test('reads the first frame of an animated photo', async () => {
  (Image.loadAsync as jest.Mock).mockImplementation(async () =>
    createNativeObject({ isAnimated: true }),
  );
  const originalSize = { width: 2000, height: 1000 };
  const result = await decodePhoto(addMockAsset(originalSize).id, 1000);
  expect(Buffer.from(result.jpegBytes).toString()).toBe('1000x500');
  expect(result.originalSize).toEqual(originalSize);
});

test('tells apart a huge, a deleted, a damaged and an inaccessible photo', async () => {
  const getErrorCode = (assetId: string) => decodePhoto(assetId, 1000).catch(({ code }) => code);
  const { id } = addMockAsset();
  const hugeAsset = addMockAsset({ width: 20_000, height: 13_000 });
  expect(await getErrorCode(hugeAsset.id)).toBe('photoTooLarge');
  expect(await getErrorCode(`${id}0`)).toBe('photoMissing');
  isDamaged = true;
  expect(await getErrorCode(id)).toBe('photoUnreadable');
  mockLibrary.permission = 'denied';
  expect(await getErrorCode(id)).toBe('photoUnavailable');
});
