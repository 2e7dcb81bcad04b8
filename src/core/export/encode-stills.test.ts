import { createTestServices } from '../../../dev/testing/create-test-services';
import { buildProject } from '../../../dev/testing/project-builders';
import { composeProject } from '../scene/composition';
import { encodeStills } from './encode-stills';
import { buildExportPlan } from './plan';

const SETTINGS = { width: 100, height: 100, fps: 30, bitrateMbps: 8 };

async function createEncoding(photoCount: number, settings, stillByteCount = 4) {
  const framing = { centerX: 0.5, centerY: 0.5, subjectSize: 0.1 };
  const project = buildProject(photoCount, { framing, repeatCount: 1, ...settings });
  const { rasterizer } = createTestServices();
  const liveImages = new Set();
  const createImage = async () => {
    const image = {
      width: 1,
      height: 1,
      dispose: () => expect(liveImages.delete(image)).toBe(true),
    };
    liveImages.add(image);
    return image;
  };
  const { renderPixels } = rasterizer;
  Object.assign(rasterizer, {
    createImage,
    decodePhoto: jest.fn(createImage),
    renderPixels: async (scene) =>
      scene.width === SETTINGS.width ? { data: { length: stillByteCount } } : renderPixels(scene),
  });
  const composition = await composeProject(rasterizer, {
    project,
    photos: project.photos,
    size: SETTINGS,
  });
  const plan = buildExportPlan(composition, project, SETTINGS);
  const runEncoding = (appendFrames = async () => undefined, signal = undefined) =>
    encodeStills(plan, { rasterizer, appendFrames, signal, onProgress: () => undefined });
  return { decodePhoto: rasterizer.decodePhoto, liveImages, runEncoding };
}

test('a photo is decoded at the size at which it is drawn', async () => {
  const framing = { centerX: 0.5, centerY: 0.5, subjectSize: 0.75 };
  const { decodePhoto, runEncoding } = await createEncoding(1, { framing });
  await runEncoding();
  // Anchors that are 240 px apart in a photo of 1600 px are drawn 75 px apart.
  expect(decodePhoto.mock.calls).toEqual([['asset-0', 500]]);
});

test('a repeating sequence that exceeds the cache still reuses the stills that fit', async () => {
  const { decodePhoto, runEncoding } = await createEncoding(5, { repeatCount: 3 }, 33e6);
  await runEncoding();
  expect(decodePhoto).toHaveBeenCalledTimes(5 + 2 + 2);
});

test('a stacked background holds nine photos and decodes one more for each still', async () => {
  const { decodePhoto, liveImages, runEncoding } = await createEncoding(20, {
    background: { type: 'stack' },
  });
  await runEncoding(async () => expect(liveImages.size).toBe(9 + 1));
  expect(decodePhoto).toHaveBeenCalledTimes(20 + 8);
  expect(liveImages.size).toBe(0);
});

test('the next still is drawn while the encoder works, and an encoder failure ends the loop', async () => {
  const { decodePhoto, liveImages, runEncoding } = await createEncoding(5, {});
  const appendFrames = jest.fn(async () => {
    await new Promise(setImmediate);
    throw new Error(`failed after ${decodePhoto.mock.calls.length} decodes`);
  });
  await expect(runEncoding(appendFrames)).rejects.toThrow('failed after 2 decodes');
  expect(appendFrames).toHaveBeenCalledTimes(1);
  expect(liveImages.size).toBe(0);
});

test('no image outlives a decoding failure or a cancellation', async () => {
  const { decodePhoto, liveImages, runEncoding } = await createEncoding(12, {
    background: { type: 'stack' },
  });
  await expect(
    runEncoding(async () => decodePhoto.mockRejectedValueOnce(new Error('corrupt'))),
  ).rejects.toThrow('corrupt');
  const controller = new AbortController();
  await expect(
    runEncoding(async () => controller.abort(), controller.signal),
  ).rejects.toMatchObject({ code: 'aborted' });
  expect(liveImages.size).toBe(0);
});
