import fc from 'fast-check';

import {
  createFaceCandidate,
  createScriptedRecognizer,
} from '../../../../dev/testing/scripted-recognizer';
import { AppError } from '../../errors';
import { createProject } from '../../project/create-project';
import { createSubjectRef } from '../subject-ref';
import { recognizePhotos } from './recognize-photos';

const SUBJECT = createFaceCandidate(0.25, [0, 0]);
const STRANGER = createFaceCandidate(0.75, [0.9, 0]);

/** Recognises `photos`, each `{ assetId, candidates, takenAt? }`. Returns results by asset id. */
async function recognizeProject(photos, settings) {
  const recognizer = createScriptedRecognizer(({ assetId, effort }) => {
    const { candidates } = photos.find((photo) => photo.assetId === assetId);
    return typeof candidates === 'function' ? candidates(effort) : candidates;
  });
  const ids = ['project', ...photos.map(({ assetId }) => assetId)];
  const project = createProject(settings, photos, () => ids.shift());
  const results = {};
  await recognizePhotos(recognizer, project, new Set(project.photos.map(({ id }) => id)), {
    signal: new AbortController().signal,
    onResult: (result) => (results[result.photoId] = result),
  });
  return results;
}

/** Returns the result for `candidates`, after the user tapped SUBJECT among `firstCandidates`. */
async function recognizeSecondPhoto(candidates, firstCandidates = [SUBJECT]) {
  const photos = [
    { assetId: 'first', candidates: firstCandidates },
    { assetId: 'second', candidates },
  ];
  const results = await recognizeProject(photos, {
    subjectRef: createSubjectRef('first', SUBJECT),
  });
  expect(results.first).toMatchObject({ alignStatus: 'auto', anchors: SUBJECT.anchors });
  return results.second;
}

it('follows a drifting embedding beside a constant second person, from any tap and in any order', async () => {
  const parent = createFaceCandidate(0.75, [1.2, 0.6]);
  const years = Array.from({ length: 16 }, (_, yearIndex) => ({
    assetId: `year-${yearIndex}`,
    takenAt: `${2005 + yearIndex}-06-01T12:00:00`,
    candidates: [parent, createFaceCandidate(0.25, [0.15 * yearIndex, 0])],
  }));
  const parentAlone = { assetId: 'parent', takenAt: '2013-07-01T12:00:00', candidates: [parent] };
  const shuffledPhotos = fc.shuffledSubarray([...years, parentAlone], {
    minLength: years.length + 1,
  });
  await fc.assert(
    fc.asyncProperty(shuffledPhotos, fc.constantFrom(...years), async (photos, tapped) => {
      const subjectRef = createSubjectRef(tapped.assetId, tapped.candidates[1]);
      const results = await recognizeProject(photos, { subjectRef });
      for (const { assetId } of years) {
        expect(results[assetId]).toMatchObject({ alignStatus: 'auto', anchors: SUBJECT.anchors });
      }
      expect(results.parent.alignStatus).toBe('needsReview');
    }),
    { seed: 1, numRuns: 20 },
  );
});

it.each([
  ['a stranger, even as the only face', [STRANGER]],
  [
    'two faces that match equally well',
    [createFaceCandidate(0.25, [0.3, 0]), createFaceCandidate(0.75, [0, 0.31])],
  ],
  ['an embedding of NaN', [createFaceCandidate(0.25, [NaN, 0])]],
  ['an embedding of another length', [createFaceCandidate(0.25, [0, 0, 0])]],
  ['a face without an embedding', [{ ...SUBJECT, embedding: undefined }]],
  ['an uncertain detection of the subject', [{ ...SUBJECT, confidence: 0.5 }]],
])('flags %s', async (_name, candidates) => {
  expect((await recognizeSecondPhoto(candidates)).alignStatus).toBe('needsReview');
});

it('flags a lookalike who was seen beside the subject', async () => {
  const sibling = createFaceCandidate(0.75, [0.35, 0]);
  expect((await recognizeSecondPhoto([sibling])).alignStatus).toBe('auto');
  expect((await recognizeSecondPhoto([sibling], [SUBJECT, sibling])).alignStatus).toBe(
    'needsReview',
  );
});

it('searches thoroughly only when the standard effort finds no match', async () => {
  const detectHiddenSubject = (effort) =>
    effort === 'thorough' ? [STRANGER, SUBJECT] : [STRANGER];
  expect(await recognizeSecondPhoto(detectHiddenSubject)).toMatchObject({
    alignStatus: 'auto',
    anchors: SUBJECT.anchors,
  });
  const detectSubject = jest.fn(() => [SUBJECT]);
  await recognizeSecondPhoto(detectSubject);
  expect(detectSubject.mock.calls).toEqual([['standard']]);
});

it('fails a photo without a face, and an unreadable one', async () => {
  const failure = { alignStatus: 'failed', anchors: null };
  expect(await recognizeSecondPhoto([])).toMatchObject(failure);
  const rejectPhoto = () => Promise.reject(new AppError('photoUnreadable', 'injected failure'));
  expect(await recognizeSecondPhoto(rejectPhoto)).toMatchObject({ ...failure, photoSize: null });
});

it.each([
  [1, 'auto'],
  [2, 'failed'],
])('after %i worker crashes on a photo gives %s', async (crashCount, expectedStatus) => {
  const logWarning = jest.spyOn(console, 'warn').mockImplementation();
  let attemptCount = 0;
  const result = await recognizeSecondPhoto(() => {
    if (attemptCount++ < crashCount) throw new AppError('workerCrashed', 'injected crash');
    return [SUBJECT];
  });
  logWarning.mockRestore();
  expect(result.alignStatus).toBe(expectedStatus);
});

it.each([
  [
    'takes the identity from a face under the markers',
    [SUBJECT],
    { alignStatus: 'auto', anchors: SUBJECT.anchors },
  ],
  ['flags every other photo when no face is there', [], { alignStatus: 'needsReview' }],
])('with a subjectRef that has no embedding, %s', async (_name, thoroughCandidates, expected) => {
  const photos = [
    { assetId: 'first', candidates: (effort) => (effort === 'thorough' ? thoroughCandidates : []) },
    { assetId: 'second', candidates: [STRANGER, SUBJECT] },
  ];
  const subjectRef = { ...createSubjectRef('first', SUBJECT), embedding: null };
  const results = await recognizeProject(photos, { subjectRef });
  expect(results.first.anchors).toEqual(SUBJECT.anchors);
  expect(results.second).toMatchObject(expected);
});

it('without a subjectRef follows the most prominent face of the first photo', async () => {
  const photos = [
    { assetId: 'first', candidates: [SUBJECT, STRANGER] },
    { assetId: 'second', candidates: [STRANGER, SUBJECT] },
  ];
  const results = await recognizeProject(photos, { subjectRef: null });
  expect(results.second).toMatchObject({ alignStatus: 'auto', anchors: SUBJECT.anchors });
});
