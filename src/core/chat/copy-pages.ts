import { COPY_PAGE_SIZE } from './limits';
import type { CopyCursor, CopyPage, SharedCopy } from './records';

export function isOlderThan(copy: CopyCursor, cursor: CopyCursor): boolean {
  return copy.createdAt === cursor.createdAt
    ? copy.id < cursor.id
    : copy.createdAt < cursor.createdAt;
}

/** `copies` is the result of a query limited to COPY_PAGE_SIZE, newest first. */
export function createCopyPage(copies: SharedCopy[]): CopyPage {
  const lastCopy = copies[COPY_PAGE_SIZE - 1];
  return {
    copies,
    nextCursor: lastCopy ? { createdAt: lastCopy.createdAt, id: lastCopy.id } : null,
  };
}

/**
 * Replaces the head of `loaded` with `latestPage`, and keeps the older copies. Without an overlap,
 * unknown copies may lie between the two, so paging starts again from `latestPage`.
 */
export function mergeLatestPage(loaded: CopyPage | null, latestPage: CopyPage): CopyPage {
  const boundary = latestPage.nextCursor;
  const latestIds = new Set(latestPage.copies.map(({ id }) => id));
  if (!boundary || !loaded?.copies.some(({ id }) => latestIds.has(id))) return latestPage;
  const olderCopies = loaded.copies.filter((copy) => isOlderThan(copy, boundary));
  if (olderCopies.length === 0) return latestPage;
  return { copies: [...latestPage.copies, ...olderCopies], nextCursor: loaded.nextCursor };
}

/** Ignores `olderPage` when `cursor`, with which it was requested, is no longer the end of `loaded`. */
export function appendOlderPage(
  loaded: CopyPage,
  cursor: CopyCursor,
  olderPage: CopyPage,
): CopyPage {
  if (loaded.nextCursor?.id !== cursor.id) return loaded;
  return { copies: [...loaded.copies, ...olderPage.copies], nextCursor: olderPage.nextCursor };
}
