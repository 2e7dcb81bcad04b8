import fc from 'fast-check';

import {
  buildProject,
  layoutArbitrary,
  photoGeometryArbitrary,
} from '../../../dev/testing/project-builders';
import { invertMatrix, transformPoint } from '../geometry/matrix';
import { getDistance, getMidpoint } from '../geometry/point';
import { moveSubject } from '../project/framing-edits';
import { createMotionPath } from '../project/motion-path';
import { buildScene, getImageSources } from './build-scene';
import { composeProject } from './composition';
import { getOutputSize } from './output-size';
import { getSafeArea } from './safe-area';
import { findOverEnlargedPhotos, getFillSubjectSize } from './subject-size';

const rasterizer = { measureText: async (runs) => runs.map(() => 0.5) };
const composeAt1080 = (project) =>
  composeProject(rasterizer, {
    project,
    photos: project.photos,
    size: getOutputSize(project.aspect, 1080),
  });
const getPhotoLayer = ({ layers }) => layers.findLast(({ type }) => type === 'image');
const photosArbitrary = fc.array(photoGeometryArbitrary, { minLength: 1, maxLength: 12 });

function getOutputAnchors(composition, photoIndex, isAccented = false) {
  const { matrix } = getPhotoLayer(buildScene(composition, { photoIndex, isAccented }));
  return composition.placements[photoIndex].photo.anchors.map((anchor) =>
    transformPoint(matrix, anchor),
  );
}

function coversOutput(scene) {
  const inverse = invertMatrix(getPhotoLayer(scene).matrix);
  return [0, scene.width]
    .flatMap((x) => [0, scene.height].flatMap((y) => transformPoint(inverse, [x, y])))
    .every((value) => value > -1e-9 && value < 1 + 1e-9);
}

test('anchors land on their targets, turned by the rotation and scaled by Pulse', () =>
  fc.assert(
    fc.asyncProperty(
      photoGeometryArbitrary,
      layoutArbitrary,
      fc.boolean(),
      async (photo, layout, isAccented) => {
        const framing = { ...layout.framing, subjectSize: 0.2 };
        const composition = await composeAt1080(
          buildProject([photo], { ...layout, framing, motionPath: [] }),
        );
        const [left, right] = getOutputAnchors(composition, 0, isAccented);
        const [distance, angle] = [216 * (isAccented ? 1.06 : 1), (photo.rotation * Math.PI) / 180];
        const expectedCenter = [
          framing.centerX * composition.size.width,
          framing.centerY * composition.size.height,
        ];
        expect(getDistance(getMidpoint(left, right), expectedCenter)).toBeCloseTo(0);
        expect(right[0] - left[0]).toBeCloseTo(distance * Math.cos(angle));
        expect(right[1] - left[1]).toBeCloseTo(distance * Math.sin(angle));
      },
    ),
    { seed: 1 },
  ));

test('the automatic size keeps the head in the safe area at every path point and under Pulse', () =>
  fc.assert(
    fc.asyncProperty(photosArbitrary, layoutArbitrary, async (photos, layout) => {
      const framing = { ...layout.framing, subjectSize: null };
      const composition = await composeAt1080(
        buildProject(
          photos.map((photo) => ({ ...photo, rotation: 0 })),
          { ...layout, framing },
        ),
      );
      const area = getSafeArea(composition.size);
      const margins = photos.flatMap((_, index) => {
        const anchors = getOutputAnchors(composition, index, layout.pulse);
        const [[x, y], distance] = [getMidpoint(...anchors), getDistance(...anchors)];
        return [
          Math.min(x - area.x, area.x + area.width - x) - 1.4 * distance,
          Math.min(y - area.y, area.y + area.height - y) - 2 * distance,
        ];
      });
      expect(Math.min(...margins)).toBeGreaterThan(-0.01);
    }),
    { seed: 2, numRuns: 50 },
  ));

test('the fill size is the smallest that leaves no border in 90% of the photos', () =>
  fc.assert(
    fc.asyncProperty(photosArbitrary, layoutArbitrary, async (photos, layout) => {
      const composition = await composeAt1080(buildProject(photos, layout));
      const fillDistance = 1080 * getFillSubjectSize(composition.placements, composition.size, 0.9);
      const getFilledShare = (anchorDistance) =>
        photos.filter((_, photoIndex) =>
          coversOutput(
            buildScene({ ...composition, anchorDistance }, { photoIndex, isAccented: false }),
          ),
        ).length / photos.length;
      expect(getFilledShare(fillDistance)).toBeGreaterThanOrEqual(0.9);
      expect(getFilledShare(fillDistance * 0.999)).toBeLessThan(0.9);
    }),
    { seed: 3, numRuns: 50 },
  ));

test('a motion path is resampled by arc length in output pixels and moves with the subject', async () => {
  const motionPath = createMotionPath(
    [
      [0, 0],
      [108, 0],
      [108, 108],
    ],
    { width: 216, height: 384 },
  );
  const project = buildProject(5, { motionPath });
  const getCenters = async (source) =>
    (await composeAt1080(source)).placements.map(({ center }) => center.map(Math.round));
  expect(await getCenters(project)).toEqual([
    [0, 0],
    [270, 0],
    [540, 0],
    [540, 270],
    [540, 540],
  ]);
  expect((await getCenters(moveSubject(project, 0.6, 0.52)))[0]).toEqual([108, 192]);
  expect(
    createMotionPath(
      [
        [5, 5],
        [7, 6],
      ],
      { width: 216, height: 384 },
    ),
  ).toBeNull();
});

test('the stack draws the previous 8 photos in cyclic order, without Pulse, over the blur of the lowest', async () => {
  const framing = { centerX: 0.5, centerY: 0.5, subjectSize: 0.1 };
  const composition = await composeAt1080(
    buildProject(12, { framing, background: { type: 'stack' } }),
  );
  const scene = buildScene(composition, { photoIndex: 2, isAccented: true });
  expect(getImageSources(scene)).toEqual([
    { assetId: 'asset-6', variant: 'blur' },
    ...[6, 7, 8, 9, 10, 11, 0, 1, 2].map((index) => ({
      assetId: `asset-${index}`,
      variant: 'photo',
    })),
  ]);
  expect(scene.layers[9].matrix[0] / scene.layers[8].matrix[0]).toBeCloseTo(1.06);
});

test('a pending photo is centred and whole', async () => {
  const composition = await composeAt1080(
    buildProject([{ alignStatus: 'pending', anchors: null }]),
  );
  expect(
    getPhotoLayer(buildScene(composition, { photoIndex: 0, isAccented: false })).matrix,
  ).toEqual([1080, 0, 0, 1440, 0, 240]);
});

test('photos enlarged more than 4 times are found', () => {
  const { photos } = buildProject([{ width: 249 }, { width: 251 }]);
  expect(findOverEnlargedPhotos(photos, 200)).toEqual([photos[0]]);
});
