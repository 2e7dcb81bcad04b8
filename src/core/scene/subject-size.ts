import { getShortSide } from '../geometry/size';
import type { Size } from '../geometry/types';
import { getQuantile } from '../math';
import { isIncluded } from '../project/photos';
import type { Project, ProjectPhoto } from '../project/schema';
import { PULSE_SCALE } from '../timeline/timing';
import { getAnchorDistance, getFillDistance, type Placement } from './placement';
import { getSafeArea } from './safe-area';

export const MAX_ENLARGEMENT = 4;

/** Lower bound of the subject's half width, as a share of the short side, for a centre at an edge. */
const MIN_HALF_WIDTH = 0.1;

/** Returns how far the head or word reaches from the anchors' midpoint, in anchor distances. */
function getHalfExtent({ subjectType, subjectText }: Project): Size {
  switch (subjectType) {
    case 'person':
      return { width: 1.4, height: 2 };
    case 'pet':
      return { width: 1.7, height: 1.9 };
    case 'text':
      return { width: 0.55, height: Math.max(0.3, 0.9 / (subjectText?.length ?? 1)) };
    case 'custom':
      return { width: 0.7, height: 0.7 };
  }
}

/** Returns the subject size at which the share `quantile` of the aligned photos leaves no border. */
export function getFillSubjectSize(
  placements: readonly Placement[],
  size: Size,
  quantile: number,
): number | null {
  const distances: number[] = [];
  for (const { photo, center } of placements) {
    if (isIncluded(photo)) distances.push(getFillDistance(photo, center, size));
  }
  return distances.length > 0 ? getQuantile(distances, quantile) / getShortSide(size) : null;
}

/** Fills the output with the median photo, as far as the subject stays inside the safe area. */
export function getAutomaticSubjectSize(
  project: Project,
  placements: readonly Placement[],
  size: Size,
): number {
  const extent = getHalfExtent(project);
  const area = getSafeArea(size);
  let maxDistance = Math.min(area.width, area.height);
  for (const { photo, center } of placements) {
    const spaceX = Math.min(center[0] - area.x, area.x + area.width - center[0]);
    const spaceY = Math.min(center[1] - area.y, area.y + area.height - center[1]);
    const isSideways = photo.rotation % 180 !== 0;
    maxDistance = Math.min(
      maxDistance,
      (isSideways ? spaceY : spaceX) / extent.width,
      (isSideways ? spaceX : spaceY) / extent.height,
    );
  }
  const maxSize = maxDistance / getShortSide(size) / (project.pulse ? PULSE_SCALE : 1);
  return Math.min(
    getFillSubjectSize(placements, size, 0.5) ?? Infinity,
    Math.max(maxSize, MIN_HALF_WIDTH / extent.width),
  );
}

/** Returns the photos that are enlarged more than `MAX_ENLARGEMENT` at `anchorDistance` pixels. */
export function findOverEnlargedPhotos(
  photos: readonly ProjectPhoto[],
  anchorDistance: number,
): ProjectPhoto[] {
  return photos.filter(
    (photo) => isIncluded(photo) && anchorDistance > MAX_ENLARGEMENT * getAnchorDistance(photo),
  );
}
