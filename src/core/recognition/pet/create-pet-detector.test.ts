import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeContext } from '../../../../dev/harness/create-node-context';
import { ROOT_DIRECTORY } from '../../../../dev/harness/environment';
import {
  getSamplePhotos,
  type SampleAlbumId,
  type SamplePhoto,
} from '../../../../dev/samples/sample-manifest';
import { createMemoryCacheStore } from '../../../../dev/testing/memory-cache-store';
import {
  createPhotoComposer,
  getEyeError,
  type LabelledPhoto,
} from '../../../../scripts/pet-accuracy/labelled-photos';
import { createSubjectRecognizer } from '../create-subject-recognizer';
import { CONFIDENCE_THRESHOLD, type DetectionRequest } from '../types';
import { matchPet } from './match-pet';

const MAX_EYE_ERROR = 0.1;

const directory = mkdtempSync(join(tmpdir(), 'pet-detector-'));
const composer = createPhotoComposer(directory);
let context: Awaited<ReturnType<typeof createNodeContext>>;

function getSample(albumId: SampleAlbumId, kind: SamplePhoto['kind'] = 'regular', index = 0) {
  const sample = getSamplePhotos(albumId).filter((photo) => photo.kind === kind)[index]!;
  const file = join(ROOT_DIRECTORY, `dev/samples/photos/${sample.id}.jpg`);
  return { ...sample, file } as LabelledPhoto;
}

async function detectPets(
  { file }: LabelledPhoto,
  effort: DetectionRequest['effort'] = 'standard',
) {
  const request = { assetId: file, subjectType: 'pet', subjectText: null, effort } as const;
  const recognizer = createSubjectRecognizer({ ...context, cacheStore: createMemoryCacheStore() });
  return (await recognizer.detect(request)).candidates;
}

async function expectOneCat(photo: LabelledPhoto) {
  const candidates = await detectPets(photo);
  expect(candidates).toMatchObject([{ species: 'cat' }]);
  expect(getEyeError(photo, candidates[0]!.anchors)).toBeLessThan(MAX_EYE_ERROR);
  return candidates[0]!;
}

jest.setTimeout(120_000);
beforeAll(async () => {
  context = await createNodeContext();
});
afterEach(() => expect(context.rasterizer.getLiveImageCount()).toBe(0));
afterAll(() => rmSync(directory, { recursive: true }));

test('follows a cat into a photo that also shows a person', async () => {
  const reference = await expectOneCat(getSample('pet'));
  const photo = await composer.joinPhotos(getSample('pet', 'regular', 1), getSample('person'));
  const match = matchPet([await expectOneCat(photo)], [reference]);
  expect(match?.confidence).toBeGreaterThanOrEqual(CONFIDENCE_THRESHOLD);
});

test('lists two cats, the larger one first, and flags them when they look alike', async () => {
  const photo = getSample('pet', 'twoCandidates');
  const candidates = await detectPets(photo);
  expect(candidates).toHaveLength(2);
  expect(getEyeError(photo, candidates[0]!.anchors)).toBeLessThan(MAX_EYE_ERROR);
  const match = matchPet(candidates, await detectPets(getSample('pet')));
  expect(match?.confidence).toBeLessThan(CONFIDENCE_THRESHOLD);
});

test.each([
  [90, true],
  [180, false],
  [270, true],
])('orders the eyes at %i degrees (automatic: %s)', async (degrees, isAutomatic) => {
  const { confidence } = await expectOneCat(await composer.rotatePhoto(getSample('pet'), degrees));
  expect(confidence >= CONFIDENCE_THRESHOLD).toBe(isAutomatic);
});

test('finds a distant cat', async () => {
  await expectOneCat(await composer.shrinkPhoto(getSample('pet')));
});

test('finds no pet in a portrait or a landscape', async () => {
  expect(await detectPets(getSample('person'))).toEqual([]);
  expect(await detectPets(getSample('pet', 'noSubject'))).toEqual([]);
});

test('screening rejects a landscape with one model run, and passes a cat', async () => {
  const runModel = jest.spyOn(context.modelRuntime, 'runModel');
  expect(await detectPets(getSample('pet', 'noSubject'), 'screening')).toEqual([]);
  expect(runModel).toHaveBeenCalledTimes(1);
  expect(await detectPets(getSample('pet'), 'screening')).toHaveLength(1);
});
