import { buildProject } from '../../../dev/testing/project-builders';
import { sortPhotos } from './sort-photos';
import { keepBestPerPeriod } from './thin-photos';

const getIndices = (photos) => photos.map(({ id }) => Number(id.replace('photo-', '')));
// 29 December 2024 is a Sunday.
const CAPTURE_TIMES = [
  '2024-12-30T23:30:00',
  null,
  '2024-12-30T00:30:00',
  '2025-01-01T10:00:00',
  '2024-12-29T10:00:00',
  null,
];
const project = buildProject(CAPTURE_TIMES.map((takenAt) => ({ takenAt })));
const statistics = new Map(
  [20, 5, 90, 40, 10, 5].map((sharpness, index) => [
    `photo-${index}`,
    { sharpness, subjectLuma: 120 },
  ]),
);
const getKeptIndices = ({ photos }) =>
  getIndices(photos.filter(({ alignStatus }) => alignStatus !== 'skipped'));

test('sorting by date puts undated photos last, and a shuffle always changes the order', () => {
  expect(getIndices(sortPhotos(project, 'date').photos)).toEqual([4, 2, 0, 3, 1, 5]);
  expect(getIndices(sortPhotos(buildProject(2), 'shuffle').photos)).toEqual([1, 0]);
});

test.each([
  ['day', [1, 2, 3, 4, 5]],
  ['week', [1, 2, 4, 5]],
  ['month', [1, 2, 3, 5]],
])('the sharpest photo of each %s and all undated photos are kept', (period, expectedIndices) => {
  const thinned = keepBestPerPeriod(project, statistics, period);
  expect(getKeptIndices(thinned)).toEqual(expectedIndices);
  expect(thinned.photos).toHaveLength(6);
});

test('a manual photo is preferred to a sharper automatic one', () => {
  const photos = project.photos.with(0, { ...project.photos[0], alignStatus: 'manual' });
  expect(getKeptIndices(keepBestPerPeriod({ ...project, photos }, statistics, 'day'))).toEqual([
    0, 1, 3, 4, 5,
  ]);
});
