import fc from 'fast-check';

import { appendOlderPage, createCopyPage, mergeLatestPage } from './copy-pages';
import { COPY_PAGE_SIZE } from './limits';
import type { CopyCursor, CopyPage, SharedCopy } from './records';

/** Newest first. Each run of three shares one `createdAt`. */
function createCopies(startIndex: number, copyCount: number): SharedCopy[] {
  return Array.from({ length: copyCount }, (_, offset) => {
    const index = startIndex + offset;
    const createdAt = new Date(Math.floor(index / 3)).toISOString();
    return { id: String(index).padStart(5, '0'), createdAt } as SharedCopy;
  }).reverse();
}

function queryPage(copies: SharedCopy[], cursor?: CopyCursor): CopyPage {
  return createCopyPage(
    copies.filter(({ id }) => !cursor || id < cursor.id).slice(0, COPY_PAGE_SIZE),
  );
}

test('the loaded copies are the newest ones without a gap, whatever arrives or is deleted', () => {
  const stepArbitrary = fc.record({
    addedCount: fc.nat(25),
    deletedIndex: fc.option(fc.nat(COPY_PAGE_SIZE - 1)),
    loadsOlder: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(stepArbitrary), (steps) => {
      let stored = createCopies(0, 15);
      let loaded = mergeLatestPage(null, queryPage(stored));
      steps.forEach(({ addedCount, deletedIndex, loadsOlder }, stepIndex) => {
        stored = stored.filter((_, index) => index !== deletedIndex);
        loaded = mergeLatestPage(loaded, queryPage(stored));
        stored = [...createCopies(100 * (stepIndex + 1), addedCount), ...stored];
        loaded = mergeLatestPage(loaded, queryPage(stored));
        const cursor = loaded.nextCursor;
        if (loadsOlder && cursor)
          loaded = appendOlderPage(loaded, cursor, queryPage(stored, cursor));
        expect(loaded.copies).toEqual(
          loaded.nextCursor ? stored.slice(0, loaded.copies.length) : stored,
        );
      });
    }),
    { seed: 7 },
  );
});

test('a new copy keeps the older pages, and a page for an outdated cursor is ignored', () => {
  const firstPage = queryPage(createCopies(0, 30));
  const cursor = firstPage.nextCursor!;
  const olderPage = queryPage(createCopies(0, 30), cursor);
  const loaded = appendOlderPage(firstPage, cursor, olderPage);
  expect(mergeLatestPage(loaded, queryPage(createCopies(0, 31))).copies).toHaveLength(31);
  expect(appendOlderPage(loaded, cursor, olderPage)).toBe(loaded);
});
