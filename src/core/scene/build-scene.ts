import { isIncluded } from '../project/photos';
import type { Still } from '../timeline/timeline';
import { PULSE_SCALE } from '../timeline/timing';
import type { Composition } from './composition';
import { getAlignmentMatrix, getFillDistance, getFitMatrix, type Placement } from './placement';
import type { ImageLayer, ImageSource, Layer, Scene } from './types';

/** Number of earlier photos beneath the current one in the stacked background. */
const STACK_DEPTH = 8;

function getPlacement({ placements }: Composition, cyclicIndex: number): Placement {
  const placement = placements.at(cyclicIndex);
  if (!placement)
    throw new RangeError(`photoIndex must be below ${placements.length}, got ${cyclicIndex}`);
  return placement;
}

/** Returns the photo and its background from top to bottom, without layers that are fully hidden. */
function getPhotoLayers(composition: Composition, { photoIndex, isAccented }: Still): Layer[] {
  const { size, background, placements, gains } = composition;
  const maxDepth = background.type === 'stack' ? Math.min(STACK_DEPTH, placements.length - 1) : 0;
  const layers: Layer[] = [];
  for (let depth = 0; depth <= maxDepth; depth++) {
    const { photo, center } = getPlacement(composition, photoIndex - depth);
    const addImage = (variant: ImageSource['variant'], matrix: ImageLayer['matrix']): number =>
      layers.push({
        type: 'image',
        source: { assetId: photo.assetId, variant },
        matrix,
        gain: gains.get(photo.id),
      });
    if (isIncluded(photo)) {
      const anchorDistance =
        composition.anchorDistance * (isAccented && depth === 0 ? PULSE_SCALE : 1);
      addImage('photo', getAlignmentMatrix(photo, center, anchorDistance));
      if (anchorDistance >= getFillDistance(photo, center, size)) return layers;
    } else {
      addImage('photo', getFitMatrix(photo, size, 'contain'));
    }
    if (depth === maxDepth && background.type !== 'color')
      addImage('blur', getFitMatrix(photo, size, 'cover'));
  }
  if (background.type === 'color') {
    layers.push({
      type: 'fill',
      color: background.color,
      rect: { x: 0, y: 0, ...size },
      cornerRadius: 0,
    });
  }
  return layers;
}

/** The preview and the export both draw the result, so they agree. */
export function buildScene(composition: Composition, still: Still): Scene {
  const { photo } = getPlacement(composition, still.photoIndex);
  return {
    ...composition.size,
    layers: [
      ...getPhotoLayers(composition, still).reverse(),
      ...composition.getOverlayLayers(photo),
    ],
  };
}

export function getImageSources({ layers }: Scene): ImageSource[] {
  return layers.flatMap((layer) => (layer.type === 'image' ? [layer.source] : []));
}
