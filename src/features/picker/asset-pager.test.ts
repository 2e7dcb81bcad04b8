import { createMemoryPhotoLibrary } from '../../../dev/testing/memory-photo-library';
import { createAssetPager, PAGE_SIZE } from './asset-pager';

function createPager(photoCount: number) {
  const listAssets = jest.fn(createMemoryPhotoLibrary(photoCount).listAssets);
  return {
    listAssets,
    pager: createAssetPager({ listAssets }, { albumId: null, order: 'newestFirst' }),
  };
}

test('a photo that is added between two pages repeats no other photo', async () => {
  const { listAssets, pager } = createPager(PAGE_SIZE + 5);
  await pager.getState().reloadPages();
  listAssets.mockImplementation(createMemoryPhotoLibrary(PAGE_SIZE + 6).listAssets);
  await Promise.all([pager.getState().loadNextPage(), pager.getState().loadNextPage()]);
  expect(listAssets).toHaveBeenCalledTimes(2);
  expect(pager.getState().assets).toHaveLength(PAGE_SIZE + 5);
  await pager.getState().reloadPages();
  expect(pager.getState()).toMatchObject({ status: 'complete', assets: { length: PAGE_SIZE + 6 } });
});

test('a page that arrives after a reload is ignored, and a failure keeps the loaded photos', async () => {
  const { listAssets, pager } = createPager(3 * PAGE_SIZE);
  await pager.getState().reloadPages();
  await Promise.all([pager.getState().loadNextPage(), pager.getState().reloadPages()]);
  listAssets.mockRejectedValueOnce(new Error('unavailable'));
  await pager.getState().loadNextPage();
  expect(pager.getState()).toMatchObject({ status: 'failed', assets: { length: PAGE_SIZE } });
});
