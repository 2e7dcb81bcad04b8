import { Paths } from 'expo-file-system';

const MIN_FREE_BYTE_COUNT = 32 * 1024 * 1024;

/** Explains a failed write: Expo's file errors have no code for a full disk. */
export function isStorageFull(): boolean {
  return Paths.availableDiskSpace < MIN_FREE_BYTE_COUNT;
}
