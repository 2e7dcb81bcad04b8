import type { Matrix, Size } from '../geometry/types';
import type { ProjectPhoto, SubjectType } from '../project/schema';
import { createBlurImage } from '../scene/blur';
import { getAlignmentMatrix, getFitMatrix } from '../scene/placement';
import type { Scene } from '../scene/types';
import { deriveFromProxy, type ImageContext } from './proxy';

const THUMBNAIL_SIZE: Size = { width: 192, height: 256 };

// Fixed, so that a change of the project's framing invalidates no thumbnail.
const SUBJECT_SIZES: Record<SubjectType, number> = {
  person: 0.22,
  pet: 0.24,
  text: 0.7,
  custom: 0.5,
};

export type StillPhoto = Pick<
  ProjectPhoto,
  'assetId' | 'assetRevision' | 'width' | 'height' | 'anchors' | 'rotation'
>;

/** Aligns the photo when it has anchors, and otherwise fills `size` with it. */
export function getStillMatrix(photo: StillPhoto, subjectType: SubjectType, size: Size): Matrix {
  const { anchors } = photo;
  if (!anchors) return getFitMatrix(photo, size, 'cover');
  return getAlignmentMatrix(
    { ...photo, anchors },
    [size.width / 2, size.height * 0.44],
    SUBJECT_SIZES[subjectType] * size.width,
  );
}

/** Returns the photo, transformed by `matrix`, over its blur. */
export function buildStillScene(photo: StillPhoto, matrix: Matrix, size: Size): Scene {
  const { assetId } = photo;
  const coverMatrix = getFitMatrix(photo, size, 'cover');
  return {
    ...size,
    layers: [
      { type: 'image', source: { assetId, variant: 'blur' }, matrix: coverMatrix },
      { type: 'image', source: { assetId, variant: 'photo' }, matrix },
    ],
  };
}

/** Identifies the thumbnail among those of the same asset. */
export function getThumbnailVariant(
  { width, height, anchors, rotation }: StillPhoto,
  subjectType: SubjectType,
): string {
  return [subjectType, width, height, rotation, ...(anchors?.flat() ?? [])].join('_');
}

/** Returns the aligned still of a photo as JPEG bytes. */
export function loadStillThumbnail(
  context: ImageContext,
  photo: StillPhoto,
  subjectType: SubjectType,
): Promise<Uint8Array> {
  const variant = getThumbnailVariant(photo, subjectType);
  return deriveFromProxy(
    context,
    { namespace: 'thumbnails', assetId: photo.assetId, variant },
    async (proxy) => {
      const images = { photo: proxy, blur: await createBlurImage(context.rasterizer, proxy) };
      try {
        const matrix = getStillMatrix(photo, subjectType, THUMBNAIL_SIZE);
        const scene = buildStillScene(photo, matrix, THUMBNAIL_SIZE);
        return await context.rasterizer.renderJpeg(scene, (source) => images[source.variant], 0.8);
      } finally {
        images.blur.dispose();
      }
    },
  );
}
