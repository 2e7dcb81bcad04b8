/** The directory of exported videos in the origin private file system. */
export async function getVideoDirectory(): Promise<FileSystemDirectoryHandle> {
  const rootDirectory = await navigator.storage.getDirectory();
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
