import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import {
  CACHE_NAMESPACES,
  type CacheKey,
  type CacheNamespace,
  type CacheStore,
} from '@/core/cache-store';
import { formatRevision } from '@/core/photo/revision';

import { isStorageFull } from './is-storage-full';
import { getAssetRevision } from './photos/asset-revision';

/** Asset ids are URIs and variants contain the user's text, so neither is a valid file name. */
function getFileName(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}

function getNamespaceDirectory(namespace: CacheNamespace): Directory {
  return new Directory(Paths.cache, 'derived', namespace);
}

/** An edited photo keeps its id, so each of its revisions has its own entries. */
async function getEntryFile({ namespace, assetId, variant }: CacheKey): Promise<File> {
  const revision = await getAssetRevision(assetId);
  const entryName = revision ? `${formatRevision(revision)}/${variant}` : variant;
  const names = await Promise.all([getFileName(assetId), getFileName(entryName)]);
  return new File(getNamespaceDirectory(namespace), ...names);
}

/** Both systems exclude the cache directory from backups, so face data stays on the device. */
export function createCacheStore(): CacheStore {
  return {
    async read(key) {
      const file = await getEntryFile(key);
      if (!file.exists) return null;
      return file.bytes().catch((error: unknown) => {
        // The entry was evicted or deleted during the read.
        if (!file.exists) return null;
        throw error;
      });
    },

    async write(key, bytes) {
      const file = await getEntryFile(key);
      // The move is atomic, so a crash leaves no truncated entry.
      const partialFile = new File(`${file.uri}.partial`);
      try {
        partialFile.create({ intermediates: true, overwrite: true });
        partialFile.write(bytes);
        partialFile.moveSync(file, { overwrite: true });
      } catch (error) {
        if (partialFile.exists) partialFile.delete();
        if (!isStorageFull()) throw error;
      }
    },

    async deleteAssets(assetIds) {
      for (const assetId of assetIds) {
        const name = await getFileName(assetId);
        for (const namespace of CACHE_NAMESPACES) {
          const directory = new Directory(getNamespaceDirectory(namespace), name);
          if (directory.exists) directory.delete();
        }
      }
    },

    async clear(namespace) {
      const directory = getNamespaceDirectory(namespace);
      if (directory.exists) directory.delete();
    },

    async getByteCount(namespace) {
      const directory = getNamespaceDirectory(namespace);
      return directory.exists ? (directory.size ?? 0) : 0;
    },
  };
}
