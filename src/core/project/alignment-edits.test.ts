import fc from 'fast-check';

import {
  buildProject,
  createPhotoInputs,
  LEVEL_ANCHORS,
} from '../../../dev/testing/project-builders';
import { sortPhotos } from '../arrange/sort-photos';
import {
  acceptPhotos,
  applyRecognitionResults,
  changeSubject,
  getSubjectKey,
  saveManualAnchors,
} from './alignment-edits';
import { moveSubject } from './framing-edits';
import {
  addPhotos,
  movePhoto,
  removePhoto,
  rotatePhoto,
  skipPhotos,
  unskipPhotos,
} from './photo-edits';
import { projectSchema } from './schema';

const MANUAL_ANCHORS = [
  [0.123456789, 0.3],
  [0.7, 0.35],
];
const RESULTS = [
  { photoId: 'photo-1', alignStatus: 'auto', anchors: LEVEL_ANCHORS, photoSize: null },
];
const PENDING = { alignStatus: 'pending', anchors: null };

test('manual anchors are identical after any sequence of other edits and a round trip through JSON', () => {
  const editArbitrary = fc.constantFrom(
    (project) => ({ ...project, aspect: '16:9' }),
    (project) => moveSubject(project, 0.2, 0.9),
    (project) => rotatePhoto(project, 'photo-1'),
    (project) => movePhoto(project, 'photo-1', 2),
    (project) => sortPhotos(project, 'reverse'),
    (project) => skipPhotos(project, ['photo-1']),
    (project) => unskipPhotos(project, ['photo-1']),
    (project) => acceptPhotos(project, ['photo-1']),
    (project) => applyRecognitionResults(project, getSubjectKey(project), RESULTS),
    (project) => projectSchema.parse(JSON.parse(JSON.stringify(project))),
  );
  fc.assert(
    fc.property(fc.array(editArbitrary), (edits) => {
      const edited = edits.reduce(
        (project, edit) => edit(project),
        saveManualAnchors(buildProject(3), 'photo-1', MANUAL_ANCHORS),
      );
      const photo = unskipPhotos(edited, ['photo-1']).photos.find(({ id }) => id === 'photo-1');
      expect(photo).toMatchObject({ alignStatus: 'manual', anchors: MANUAL_ANCHORS });
    }),
    { seed: 1 },
  );
});

test.each([
  ['a skip', (project) => skipPhotos(project, ['photo-1'])],
  ['a removal', (project) => removePhoto(project, 'photo-1')],
  [
    'a change of subject',
    (project) =>
      changeSubject(project, { subjectType: 'pet', subjectText: null, subjectRef: null }),
  ],
])('a result that arrives after %s changes nothing', (_name, edit) => {
  const project = buildProject([PENDING, PENDING]);
  const edited = edit(project);
  expect(
    applyRecognitionResults(project, getSubjectKey(project), RESULTS).photos[1].alignStatus,
  ).toBe('auto');
  expect(applyRecognitionResults(edited, getSubjectKey(project), RESULTS)).toBe(edited);
});

test('saving markers resets the rotation, and coincident markers are refused', () => {
  const project = buildProject([{ rotation: 90 }]);
  expect(saveManualAnchors(project, 'photo-0', MANUAL_ANCHORS).photos[0].rotation).toBe(0);
  expect(() =>
    saveManualAnchors(project, 'photo-0', [
      [0.5, 0.5],
      [0.5001, 0.5],
    ]),
  ).toThrow(RangeError);
});

test('adding photos ignores assets that are present and stores no coordinates', () => {
  const inputs = createPhotoInputs(2).map((input) => ({
    ...input,
    gps: { latitude: 1, longitude: 2 },
  }));
  const project = addPhotos(buildProject(1), inputs, () => 'added');
  expect(project.photos.map(({ id }) => id)).toEqual(['photo-0', 'added']);
  expect(JSON.stringify(project)).not.toContain('latitude');
});
