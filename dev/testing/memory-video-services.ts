import { throwIfAborted } from '@/core/errors';
import type { Services } from '@/services/services';

/** A writer that records a 1 MB file for each export, and the file store that lists them. */
export function createMemoryVideoServices(): Pick<Services, 'videoWriter' | 'videoFileStore'> {
  const fileNames = new Set<string>();
  return {
    videoWriter: {
      canEncode: async () => true,
      async writeVideo(_plan, { fileName, signal, onProgress }) {
        throwIfAborted(signal);
        fileNames.add(fileName);
        onProgress(1);
      },
    },
    videoFileStore: {
      saveTarget: 'photos',
      canShare: true,
      getFreeByteCount: async () => 64e9,
      listFiles: async () => [...fileNames].map((fileName) => ({ fileName, byteCount: 1e6 })),
      getUri: async (fileName) => (fileNames.has(fileName) ? `file:///${fileName}` : null),
      deleteFile: async (fileName) => void fileNames.delete(fileName),
      saveVideo: async () => undefined,
      shareVideo: async () => undefined,
    },
  };
}
