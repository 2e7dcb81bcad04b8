import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';

import { AppError, type ErrorCode } from '@/core/errors';
import type { AssetAvailability, PhotoPermission } from '@/services/photo-library';

import { getNativeErrorCode } from '../get-native-error-code';
import { canReadPhotos, getPhotoPermission } from './photo-permission';

const ERROR_CODES: Record<AssetAvailability, ErrorCode> = {
  available: 'photoUnreadable',
  remote: 'photoUnavailable',
  inaccessible: 'photoUnavailable',
  missing: 'photoMissing',
};

export async function isRemoteAsset(asset: Asset): Promise<boolean> {
  return Platform.OS === 'ios' && asset.getIsInCloud();
}

/** `isKnownLocal` skips the iCloud check, which opens the photo. */
export async function getAssetAvailability(
  assetId: string,
  permission: PhotoPermission,
  isKnownLocal = false,
): Promise<AssetAvailability> {
  if (!canReadPhotos(permission)) return 'inaccessible';
  try {
    const asset = new Asset(assetId);
    await asset.getShape();
    return !isKnownLocal && (await isRemoteAsset(asset)) ? 'remote' : 'available';
  } catch (error) {
    // Under limited access, a deleted photo and one outside the selection give the same error.
    const isNotFound = getNativeErrorCode(error) === 'ERR_ASSET_NOT_FOUND';
    return isNotFound && permission === 'granted' ? 'missing' : 'inaccessible';
  }
}

/** The system's errors do not tell a damaged photo from an absent one, so this asks the library. */
export async function classifyPhotoError(assetId: string, cause: unknown): Promise<AppError> {
  if (cause instanceof AppError) return cause;
  const availability = await getAssetAvailability(assetId, await getPhotoPermission());
  const message = `cannot read asset ${assetId}, which is ${availability}`;
  return new AppError(ERROR_CODES[availability], message, { cause });
}
