import { Asset, type Location } from 'expo-media-library';
import { getAssetInfoAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';

import { AppError } from '@/core/errors';
import { formatLocalTime, parseCaptureTime, toCoordinates } from '@/core/photo/metadata';
import type { AssetMetadata } from '@/services/photo-library';

import { classifyPhotoError, isRemoteAsset } from './asset-availability';

/** The largest UTC offset is 14 hours. */
const MAX_CLOCK_DIFFERENCE_MS = 15 * 60 * 60 * 1000;

/** A photo stays usable without its date or location. */
function omitUnreadableValue(error: unknown): null {
  console.warn('cannot read optional photo metadata', error);
  return null;
}

async function readExifTime(asset: Asset): Promise<string | null> {
  // getExif would download the original.
  if (await isRemoteAsset(asset)) return null;
  const exif = await asset.getExif();
  const tags = Platform.OS === 'ios' ? exif['{Exif}'] : exif;
  return parseCaptureTime(tags?.DateTimeOriginal, tags?.DateTimeDigitized);
}

/** The library stores an instant. Only EXIF has the wall-clock time at the capture's location. */
function selectCaptureTime(exifTime: string | null, creationTimeMs: number | null): string | null {
  if (creationTimeMs === null) return exifTime;
  // A larger difference means that the user corrected the date in the library.
  const isSameInstant =
    exifTime !== null &&
    Math.abs(Date.parse(`${exifTime}Z`) - creationTimeMs) < MAX_CLOCK_DIFFERENCE_MS;
  return isSameInstant ? exifTime : formatLocalTime(creationTimeMs);
}

async function readLocation(asset: Asset): Promise<Location | null> {
  if (Platform.OS === 'ios') return asset.getLocation();
  // Android redacts the location unless the original is requested, which only this call does.
  const mediaStoreId = asset.id.slice(asset.id.lastIndexOf('/') + 1);
  return (await getAssetInfoAsync(mediaStoreId)).location ?? null;
}

export async function getAssetMetadata(assetId: string): Promise<AssetMetadata> {
  try {
    const asset = new Asset(assetId);
    const shape = await asset.getShape();
    if (!shape) throw new AppError('photoUnreadable', `asset ${assetId} has no size`);
    const [creationTimeMs, exifTime, location] = await Promise.all([
      asset.getCreationTime(),
      readExifTime(asset).catch(omitUnreadableValue),
      readLocation(asset).catch(omitUnreadableValue),
    ]);
    return {
      width: shape.width,
      height: shape.height,
      takenAt: selectCaptureTime(exifTime, creationTimeMs ?? null),
      gps: toCoordinates(location?.latitude, location?.longitude),
    };
  } catch (cause) {
    throw await classifyPhotoError(assetId, cause);
  }
}
