import { AppError } from '@/core/errors';

/** A private window of Firefox or Safari has no origin private file system. */
export async function getVideoDirectory(): Promise<FileSystemDirectoryHandle> {
  const rootDirectory = await navigator.storage.getDirectory().catch((cause: unknown) => {
    throw new AppError('storageBlocked', `getDirectory failed: ${cause}`, { cause });
  });
  return rootDirectory.getDirectoryHandle('videos', { create: true });
}

/** Returns the name of the temporary file that holds the encoded segments of `fileName`. */
export function getSegmentFileName(fileName: string): string {
  return `${fileName}.segments`;
}

/** A rejection handler that turns NotFoundError into null. */
export function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

export async function removeVideoEntry(fileName: string): Promise<void> {
  await (await getVideoDirectory()).removeEntry(fileName).catch(ignoreNotFound);
}
