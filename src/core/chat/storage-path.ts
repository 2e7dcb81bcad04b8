export interface StorageLocation {
  readonly chatId: string;
  readonly senderId: string;
  readonly copyId: string;
}

const STORAGE_PATH_PATTERN = /^chats\/([A-Za-z0-9-]+)\/([A-Za-z0-9-]+)\/([A-Za-z0-9-]+)\.mp4$/;

export function formatStoragePath({ chatId, senderId, copyId }: StorageLocation): string {
  return `chats/${chatId}/${senderId}/${copyId}.mp4`;
}

export function parseStoragePath(storagePath: string): StorageLocation | null {
  const [, chatId, senderId, copyId] = STORAGE_PATH_PATTERN.exec(storagePath) ?? [];
  return chatId && senderId && copyId ? { chatId, senderId, copyId } : null;
}
