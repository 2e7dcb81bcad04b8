import { createImageCache } from './image-cache';

const IMAGE_BYTE_COUNT = 400;
const getSource = (index) => ({ assetId: `asset-${index}`, variant: 'photo' });
const flushPromises = () => new Promise(setImmediate);

function createCountingCache(imageBudget) {
  const counts = { loaded: 0, live: 0, maxLive: 0 };
  async function loadImage({ assetId }) {
    if (assetId === 'asset-corrupt') throw new Error('decode failed');
    counts.loaded++;
    counts.maxLive = Math.max(counts.maxLive, ++counts.live);
    return { width: 10, height: 10, dispose: () => counts.live-- };
  }
  return {
    counts,
    cache: createImageCache(loadImage, imageBudget * IMAGE_BYTE_COUNT, () => undefined),
  };
}

test('a repeating sequence that exceeds the budget still hits, within the budget', async () => {
  const { cache, counts } = createCountingCache(20);
  for (let slotIndex = 0; slotIndex < 90; slotIndex++) {
    cache.requestImages([0, 1, 2].map((offset) => getSource((slotIndex + offset) % 30)));
    await flushPromises();
    expect(cache.getImage(getSource(slotIndex % 30))).toBeDefined();
  }
  // LRU would load 92 images.
  expect(counts.loaded).toBeLessThan(60);
  expect(counts.maxLive).toBe(21);
});

test('a failed load settles, and a release disposes images that were still loading', async () => {
  const { cache, counts } = createCountingCache(20);
  cache.requestImages([getSource('corrupt'), getSource(0)]);
  await flushPromises();
  expect(cache.isSettled(getSource('corrupt'))).toBe(true);
  cache.requestImages([getSource(1)]);
  cache.releaseImages();
  await flushPromises();
  expect(counts).toMatchObject({ loaded: 2, live: 0 });
});
