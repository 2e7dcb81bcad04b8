import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { Asset } from 'expo-media-library';
import pLimit from 'p-limit';
import { Platform, Image as ReactNativeImage } from 'react-native';

import { AppError } from '@/core/errors';
import { limitSize } from '@/core/geometry/size';
import type { Size } from '@/core/geometry/types';
import { exceedsPixelLimit } from '@/core/photo/metadata';

import { isStorageFull } from '../is-storage-full';
import type { PhotoDecoder } from '../skia/rasterizer';
import { classifyPhotoError } from './asset-availability';

/** Keeps a 12 MP photo whole, and limits one decoded image to 64 MB. */
const MAX_DECODED_SIZE = 4096;
const JPEG_QUALITY = 0.95;

/** Returns a URI that the system's image loaders can open. */
export type PhotoUriResolver = (assetId: string) => Promise<string>;

/** Registers a native object for release at the end of the decode. */
type ObjectTracker = <NativeObject extends { release(): void }>(
  object: NativeObject,
) => NativeObject;

type ImageLoader = (
  uri: string,
  maxSize: number,
  trackObject: ObjectTracker,
) => Promise<{ image: ImageRef; originalSize: Size }>;

function checkPixelCount({ width, height }: Size): void {
  if (exceedsPixelLimit({ width, height })) {
    throw new AppError('photoTooLarge', `the photo has ${width} x ${height} pixels`);
  }
}

const loadAndReduceImage: ImageLoader = async (uri, maxSize, trackObject) => {
  const context = trackObject(ImageManipulator.manipulate(uri));
  const original = trackObject(await context.renderAsync());
  const originalSize = { width: original.width, height: original.height };
  if (Math.max(original.width, original.height) <= maxSize)
    return { image: original, originalSize };
  context.resize(limitSize(originalSize, maxSize));
  return { image: trackObject(await context.renderAsync()), originalSize };
};

// expo-image also loads a library photo at full size on iOS, and then writes it to its disk cache.
const loadIosImage: ImageLoader = async (uri, maxSize, trackObject) => {
  const librarySize = uri.startsWith('ph://') ? await new Asset(uri).getShape() : null;
  if (librarySize) checkPixelCount(librarySize);
  return loadAndReduceImage(uri, maxSize, trackObject);
};

// Glide subsamples while it decodes. ImageManipulator would decode the full size and then alias.
const loadAndroidImage: ImageLoader = async (uri, maxSize, trackObject) => {
  const originalSize = await ReactNativeImage.getSize(uri);
  checkPixelCount(originalSize);
  const options = { maxWidth: maxSize, maxHeight: maxSize };
  const drawable = trackObject(await Image.loadAsync({ uri }, options));
  // The drawable of a GIF, APNG or animated WebP has no bitmap. Its URI gives the first frame.
  if (drawable.isAnimated) return loadAndReduceImage(uri, maxSize, trackObject);
  const image = trackObject(await trackObject(ImageManipulator.manipulate(drawable)).renderAsync());
  // getSize applies the orientation of some formats only. The decoded image is always upright.
  const { width, height } = originalSize;
  const isTransposed = width > height !== image.width > image.height;
  return { image, originalSize: isTransposed ? { width: height, height: width } : originalSize };
};

/** Skia reads neither HEIC nor library URIs, so the system decodes each photo to a JPEG first. */
export function createPhotoDecoder(resolvePhotoUri: PhotoUriResolver): PhotoDecoder {
  const loadImage = Platform.OS === 'ios' ? loadIosImage : loadAndroidImage;
  // A 48 MP photo takes 200 MB on iOS until it is reduced.
  const runExclusively = pLimit(1);

  const decodePhoto: PhotoDecoder = async (assetId, maxSize) => {
    const nativeObjects: { release(): void }[] = [];
    const trackObject: ObjectTracker = (object) => {
      nativeObjects.push(object);
      return object;
    };
    try {
      const decodedSize = Math.floor(Math.min(maxSize, MAX_DECODED_SIZE));
      const uri = await resolvePhotoUri(assetId);
      const { image, originalSize } = await loadImage(uri, decodedSize, trackObject);
      return { jpegBytes: await encodeJpeg(image), originalSize };
    } catch (cause) {
      if (isStorageFull())
        throw new AppError('storageFull', `cannot convert ${assetId}`, { cause });
      throw await classifyPhotoError(assetId, cause);
    } finally {
      for (const object of nativeObjects) object.release();
    }
  };

  return (assetId, maxSize) => runExclusively(decodePhoto, assetId, maxSize);
}

async function encodeJpeg(image: ImageRef): Promise<Uint8Array> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}
