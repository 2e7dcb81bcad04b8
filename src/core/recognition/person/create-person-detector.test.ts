import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';

import { createNodeContext } from '../../../../dev/harness/create-node-context';
import { ROOT_DIRECTORY } from '../../../../dev/harness/environment';
import { getSamplePhotos } from '../../../../dev/samples/sample-manifest';
import { getDistance } from '../../geometry/point';
import { createSubjectRecognizer } from '../create-subject-recognizer';
import { CONFIDENCE_THRESHOLD } from '../types';
import { matchPerson } from './match-person';

const directory = mkdtempSync(join(tmpdir(), 'person-detector-'));
const getSample = (kind) => getSamplePhotos('person').find((photo) => photo.kind === kind);
const getPath = ({ id }) => join(ROOT_DIRECTORY, `dev/samples/photos/${id}.jpg`);
let context;
let reference;

async function detectFaces(assetId, effort = 'standard') {
  const request = { assetId, subjectType: 'person', subjectText: null, effort };
  return (await createSubjectRecognizer(context).detect(request)).candidates;
}

function expectSubjectAt(candidates, expectedAnchors) {
  const { candidate, confidence } = matchPerson(candidates, [reference]);
  expect(confidence).toBeGreaterThanOrEqual(CONFIDENCE_THRESHOLD);
  for (const index of [0, 1]) {
    const error = getDistance(candidate.anchors[index], expectedAnchors[index]);
    expect(error / getDistance(...expectedAnchors)).toBeLessThan(0.08);
  }
}

jest.setTimeout(120_000);
beforeAll(async () => {
  context = await createNodeContext();
  [reference] = await detectFaces(getPath(getSample('regular')));
});
afterEach(() => expect(context.rasterizer.getLiveImageCount()).toBe(0));
afterAll(() => rmSync(directory, { recursive: true }));

it('tells the subject from a second person', async () => {
  const sample = getSample('twoCandidates');
  const candidates = await detectFaces(getPath(sample));
  expectSubjectAt(candidates, sample.anchors);
  const confidences = candidates.map(
    (candidate) => matchPerson([candidate], [reference]).confidence,
  );
  expect(confidences.map((confidence) => confidence >= CONFIDENCE_THRESHOLD).sort()).toEqual([
    false,
    true,
  ]);
});

it.each([1, 2, 3])('orders the eyes of a face after %i quarter turns', async (turnCount) => {
  const sample = getSample('regular');
  const path = join(directory, `${turnCount}.jpg`);
  await sharp(getPath(sample))
    .rotate(90 * turnCount)
    .resize(600)
    .toFile(path);
  let { anchors } = sample;
  for (let turnIndex = 0; turnIndex < turnCount; turnIndex++)
    anchors = anchors.map(([x, y]) => [1 - y, x]);
  expectSubjectAt(await detectFaces(path), anchors);
});

it('finds no face in a landscape, and screens it on a thumbnail', async () => {
  const path = getPath(getSample('noSubject'));
  const decodePhoto = jest.spyOn(context.rasterizer, 'decodePhoto');
  expect(await detectFaces(path, 'screening')).toEqual([]);
  expect(decodePhoto.mock.calls).toEqual([[path, 480]]);
  expect(await detectFaces(path, 'thorough')).toEqual([]);
});
