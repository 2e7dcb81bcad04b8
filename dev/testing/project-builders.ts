import fc from 'fast-check';

import type { Anchors } from '@/core/geometry/types';
import { createProject, type ProjectSettings } from '@/core/project/create-project';
import { ASPECTS, type PhotoInput, type Project, type ProjectPhoto } from '@/core/project/schema';

export const LEVEL_ANCHORS: Anchors = [
  [0.4, 0.4],
  [0.6, 0.4],
];

export function createPhotoInputs(count: number, firstIndex = 0): PhotoInput[] {
  return Array.from({ length: count }, (_, index) => ({
    assetId: `asset-${firstIndex + index}`,
    width: 1200,
    height: 1600,
    takenAt: null,
    placeName: null,
  }));
}

/** Returns a project with an `auto` photo `photo-<index>` for each element of `photoFields`. */
export function buildProject(
  photoFields: number | readonly Partial<ProjectPhoto>[],
  settings: ProjectSettings = {},
): Project {
  const fields =
    typeof photoFields === 'number' ? Array.from({ length: photoFields }, () => ({})) : photoFields;
  const project = createProject(settings, createPhotoInputs(fields.length), () => 'project');
  const photos = project.photos.map((photo, index): ProjectPhoto => ({
    ...photo,
    id: `photo-${index}`,
    alignStatus: 'auto',
    anchors: LEVEL_ANCHORS,
    ...fields[index],
  }));
  return { ...project, photos };
}

const createNumberArbitrary = (min: number, max: number) =>
  fc.integer({ min: 0, max: 1000 }).map((value) => min + ((max - min) * value) / 1000);

export const timingArbitrary = fc.record(
  {
    timingMode: fc.constantFrom('ms', 'bpm'),
    msPerPhoto: fc.integer({ min: 40, max: 5000 }),
    bpm: fc.integer({ min: 400, max: 2400 }).map((value) => value / 10),
    beatDivision: fc.constantFrom('full', 'half', 'quarter'),
    pulse: fc.boolean(),
    repeatCount: fc.integer({ min: 1, max: 20 }),
  },
  { noNullPrototype: true },
);

export const photoGeometryArbitrary = fc.record({
  width: fc.integer({ min: 300, max: 8000 }),
  height: fc.integer({ min: 300, max: 8000 }),
  rotation: fc.constantFrom(0, 90, 180, 270),
  anchors: fc
    .tuple(
      createNumberArbitrary(0.3, 0.7),
      createNumberArbitrary(0.3, 0.7),
      createNumberArbitrary(0.02, 0.2),
      createNumberArbitrary(-Math.PI, Math.PI),
    )
    .map(([x, y, radius, angle]): Anchors => [
      [x - radius * Math.cos(angle), y - radius * Math.sin(angle)],
      [x + radius * Math.cos(angle), y + radius * Math.sin(angle)],
    ]),
});

const positionArbitrary = createNumberArbitrary(0.3, 0.6);

/** Every setting that changes a still. */
export const layoutArbitrary = fc.record({
  aspect: fc.constantFrom(...ASPECTS),
  pulse: fc.boolean(),
  background: fc.constantFrom(
    { type: 'blur' },
    { type: 'stack' },
    { type: 'color', color: '#2B7A78' },
  ),
  framing: fc.record({
    centerX: positionArbitrary,
    centerY: positionArbitrary,
    subjectSize: fc.option(createNumberArbitrary(0.05, 0.3), { freq: 3 }),
  }),
  motionPath: fc.array(fc.record({ x: positionArbitrary, y: positionArbitrary }), { maxLength: 4 }),
  signatureKind: fc.constantFrom('photoStory', 'details', 'none'),
  captionKind: fc.constantFrom('none', 'date', 'age', 'dayCount'),
  isExposureNormalized: fc.boolean(),
});
