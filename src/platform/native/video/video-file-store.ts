import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { AppError } from '@/core/errors';
import { getVideoFileName } from '@/core/export/file-name';
import type { VideoFileStore } from '@/core/export/types';

import { canReadPhotos, getPhotoPermission } from '../photos/photo-permission';

/** From Android 11, an app adds its own media to the library without a permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

// The path of the document directory changes with each iOS update, so only file names are stored.
function getVideoDirectory(): Directory {
  const directory = new Directory(Paths.document, 'exports');
  directory.create({ idempotent: true });
  return directory;
}

export function getVideoFile(fileName: string): File {
  return new File(getVideoDirectory(), fileName);
}

async function requestSavePermission(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
  if (canReadPhotos(await getPhotoPermission())) return true;
  return (await requestPermissionsAsync(true, ['photo'])).granted;
}

/** The receiving app shows the file's name. The copy stays until the next share, for late readers. */
async function createTitledCopy(source: File, title: string): Promise<File> {
  const directory = new Directory(Paths.cache, 'share-sheet');
  if (directory.exists) directory.delete();
  // Sharing is the way to get a video off a full phone, so it must not need space.
  if (Paths.availableDiskSpace < 2 * source.size) return source;
  directory.create();
  // The library leaves brackets in a path segment unescaped, and java.net.URI rejects them.
  const copy = new File(`${directory.uri}/${encodeURIComponent(getVideoFileName(title))}`);
  await source.copy(copy);
  return copy;
}

export function createVideoFileStore(): VideoFileStore {
  return {
    saveTarget: 'photos',
    canShare: true,
    getFreeByteCount: async () => Paths.availableDiskSpace,

    async listFiles() {
      const files = getVideoDirectory().list();
      return files.map(({ name, size }) => ({ fileName: name, byteCount: size ?? 0 }));
    },

    async getUri(fileName) {
      const file = getVideoFile(fileName);
      return file.exists ? file.uri : null;
    },

    async deleteFile(fileName) {
      const file = getVideoFile(fileName);
      if (file.exists) file.delete();
    },

    async saveVideo(localUri) {
      if (!(await requestSavePermission())) {
        throw new AppError('permissionDenied', 'adding to the photo library is not permitted');
      }
      try {
        await Asset.create(localUri);
      } catch (cause) {
        if (Paths.availableDiskSpace >= new File(localUri).size) throw cause;
        throw new AppError('storageFull', `no space for a copy of ${localUri}`, { cause });
      }
    },

    async shareVideo(localUri, title) {
      const { uri } = await createTitledCopy(new File(localUri), title);
      await shareAsync(uri, { dialogTitle: title, mimeType: 'video/mp4', UTI: 'public.mpeg-4' });
    },
  };
}
