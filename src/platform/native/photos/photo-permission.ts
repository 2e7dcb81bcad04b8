import {
  getPermissionsAsync,
  type PermissionResponse,
  requestPermissionsAsync,
} from 'expo-media-library';

import type { PhotoPermission } from '@/services/photo-library';

function toPhotoPermission({ status, accessPrivileges }: PermissionResponse): PhotoPermission {
  return accessPrivileges === 'limited' ? 'limited' : status;
}

export async function getPhotoPermission(): Promise<PhotoPermission> {
  return toPhotoPermission(await getPermissionsAsync(false, ['photo']));
}

export async function requestPhotoPermission(): Promise<PhotoPermission> {
  return toPhotoPermission(await requestPermissionsAsync(false, ['photo']));
}

/** Check it before any other library call: on iOS, a fetch without it opens the system prompt. */
export function canReadPhotos(permission: PhotoPermission): boolean {
  return permission === 'granted' || permission === 'limited';
}
