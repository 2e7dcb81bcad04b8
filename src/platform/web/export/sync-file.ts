import { AppError } from '@/core/errors';

import { isQuotaError } from '../indexed-db';
import { getVideoDirectory } from './video-directory';

/** TypeScript declares this worker-only API in a library that conflicts with the DOM's. */
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{
    read(buffer: Uint8Array, options: { at: number }): number;
    write(buffer: Uint8Array, options: { at: number }): number;
    truncate(size: number): void;
    close(): void;
  }>;
}

export interface SyncFile {
  readBytes(position: number, byteCount: number): Uint8Array;
  /** Throws `storageFull`. */
  writeBytes(position: number, bytes: Uint8Array): void;
  close(): void;
}

function rethrowFileError(cause: unknown): never {
  throw isQuotaError(cause) ? new AppError('storageFull', 'quota is exceeded', { cause }) : cause;
}

/** Opens an empty file in the video directory, locked until `close`. Requires a worker. */
export async function createSyncFile(fileName: string): Promise<SyncFile> {
  const handle = await getVideoDirectory()
    .then((directory) => directory.getFileHandle(fileName, { create: true }))
    .then((fileHandle) => (fileHandle as WorkerFileHandle).createSyncAccessHandle())
    .catch(rethrowFileError);
  handle.truncate(0);
  return {
    readBytes(position, byteCount) {
      const bytes = new Uint8Array(byteCount);
      const readCount = handle.read(bytes, { at: position });
      if (readCount !== byteCount) throw new Error(`read ${readCount} of ${byteCount} bytes`);
      return bytes;
    },
    writeBytes(position, bytes) {
      try {
        const writtenCount = handle.write(bytes, { at: position });
        if (writtenCount !== bytes.length) {
          throw new AppError('storageFull', `wrote ${writtenCount} of ${bytes.length} bytes`);
        }
      } catch (error) {
        rethrowFileError(error);
      }
    },
    close: () => handle.close(),
  };
}
