import fc from 'fast-check';

import { transformPoint } from '@/core/geometry/matrix';
import { getAngle, getDistance } from '@/core/geometry/point';
import type { Anchors, Point } from '@/core/geometry/types';
import { createProjectPhoto } from '@/core/project/photos';
import type { ProjectPhoto, SubjectType } from '@/core/project/schema';

import {
  applyTap,
  beginTouch,
  canSaveDraft,
  createDraft,
  dragMarker,
  getMarkerPosition,
  nudgeMarker,
  swapMarkers,
} from './marker-draft';
import { getPhotoPoint, panView, type ViewContext, zoomView } from './viewport';

const ANCHORS: Anchors = [
  [0.4, 0.4],
  [0.55, 0.45],
];
const ROTATIONS = [0, 90, 180, 270] as const;

function createContext(
  fields: Partial<ProjectPhoto>,
  subjectType: SubjectType = 'person',
): ViewContext {
  const input = { assetId: 'asset', width: 4000, height: 3000, takenAt: null, placeName: null };
  const photo = { ...createProjectPhoto('photo', input, subjectType), ...fields };
  return { photo, subjectType, stageSize: { width: 400, height: 500 } };
}

function expectSamePoint(actual: Point, expected: Point): void {
  expect(getDistance(actual, expected)).toBeLessThan(1e-6);
}

describe.each(ROTATIONS)('a photo with a rotation of %d degrees', (rotation) => {
  const context = createContext({ anchors: ANCHORS, rotation });

  it('is shown with that turn, and its markers stay on its anchors', () => {
    const draft = createDraft(context);
    const angle = getAngle(getMarkerPosition(draft, 0), getMarkerPosition(draft, 1));
    expect(Math.cos(angle - (rotation * Math.PI) / 180)).toBeCloseTo(1, 9);
    expect(draft.anchors).toBe(ANCHORS);
  });

  it('moves a nudged marker in the direction of the arrow on the screen', () => {
    const draft = createDraft(context);
    const [x, y] = getMarkerPosition(draft, 0);
    expectSamePoint(getMarkerPosition(nudgeMarker(draft, [10, 0], context), 0), [x + 10, y]);
  });

  it('gets level default markers that can be saved when it has no anchors', () => {
    const failedContext = createContext({ rotation });
    const draft = createDraft(failedContext);
    expect(getAngle(getMarkerPosition(draft, 0), getMarkerPosition(draft, 1))).toBeCloseTo(0);
    expect(canSaveDraft(draft, failedContext)).toBe(true);
  });
});

describe('a marker draft', () => {
  const context = createContext({ anchors: ANCHORS });
  const draft = createDraft(context);
  const [x, y] = getMarkerPosition(draft, 1);

  it('drags a marker from beside it without a jump', () => {
    const dragged = dragMarker(beginTouch(draft, [x + 10, y + 30], context), [x + 15, y + 30], 5);
    expectSamePoint(getMarkerPosition(dragged, 1), [x + 5, y]);
    expect(dragged.anchors[0]).toBe(ANCHORS[0]);
    expect(dragged.isTapCancelled).toBe(true);
  });

  it('keeps a dragged marker on the photo', () => {
    expect(dragMarker(beginTouch(draft, [x, y], context), [9000, 9000], 9000).anchors[1]).toEqual([
      1, 1,
    ]);
  });

  it('cannot be saved with coincident markers', () => {
    const dragged = dragMarker(beginTouch(draft, [x, y], context), getMarkerPosition(draft, 0), 96);
    expect(canSaveDraft(dragged, context)).toBe(false);
  });

  it('corrects the nearer marker with one tap, and moves both with two distant taps', () => {
    expectSamePoint(getMarkerPosition(applyTap(draft, [x + 30, y]), 1), [x + 30, y]);
    const moved = applyTap(applyTap(draft, [100, 390]), [130, 390]);
    expectSamePoint(getMarkerPosition(moved, 0), [100, 390]);
    expectSamePoint(getMarkerPosition(moved, 1), [130, 390]);
  });

  it('places one marker of Anything with a double tap', () => {
    const customContext = createContext({}, 'custom');
    const tapped = applyTap(applyTap(createDraft(customContext), [100, 250]), [102, 251]);
    expect(canSaveDraft(tapped, customContext)).toBe(false);
  });

  it('swaps the markers', () => {
    expect(swapMarkers(draft).anchors).toEqual([ANCHORS[1], ANCHORS[0]]);
  });

  it('keeps the photo under the centre of the stage after any pan and zoom', () => {
    const offset = fc.integer({ min: -5000, max: 5000 });
    const gesture = fc.tuple(offset, offset, fc.double({ min: 0.01, max: 100, noNaN: true }));
    fc.assert(
      fc.property(fc.array(gesture), (gestures) => {
        const view = gestures.reduce(
          (current, [offsetX, offsetY, factor]) =>
            zoomView(panView(current, [offsetX, offsetY], context), factor, [50, 50], context),
          draft.view,
        );
        expectSamePoint(transformPoint(view, getPhotoPoint(view, [200, 250])), [200, 250]);
      }),
      { seed: 1 },
    );
  });
});
