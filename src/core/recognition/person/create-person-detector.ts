import { normalizePoint } from '../../geometry/point';
import type { RasterImage } from '../../scene/rasterizer';
import type { Candidate, SubjectDetector } from '../types';
import { computeFaceEmbedding } from './compute-face-embedding';
import type { ModelContext } from './detect-face-boxes';
import { containsFace, findFaces } from './find-faces';
import type { Face } from './locate-landmarks';

/** A face of a tenth of the long side then fills the identity model's input. */
const PHOTO_SIZE = 1500;
const SCREENING_SIZE = 480;

async function createCandidate(
  context: ModelContext,
  photo: RasterImage,
  face: Face,
): Promise<Candidate> {
  const [centerX, centerY] = normalizePoint(face.center, photo);
  const [width, height] = normalizePoint([face.size, face.size], photo);
  return {
    anchors: [normalizePoint(face.eyes[0], photo), normalizePoint(face.eyes[1], photo)],
    box: { x: centerX - width / 2, y: centerY - height / 2, width, height },
    confidence: face.score,
    embedding: await computeFaceEmbedding(context, photo, face),
  };
}

const getProminence = ({ size, score }: Face): number => size * score ** 2;

export function createPersonDetector(context: ModelContext): SubjectDetector {
  return async ({ effort }, loadPhoto) => {
    if (effort === 'screening') {
      const thumbnail = await loadPhoto(SCREENING_SIZE);
      const hasFace = await containsFace(context, thumbnail);
      if (!hasFace) return { photoSize: thumbnail.originalSize, candidates: [] };
    }
    const photo = await loadPhoto(PHOTO_SIZE);
    const faces = await findFaces(context, photo, effort === 'thorough');
    const candidates: Candidate[] = [];
    for (const face of faces.sort(
      (first, second) => getProminence(second) - getProminence(first),
    )) {
      candidates.push(await createCandidate(context, photo, face));
    }
    return { photoSize: photo.originalSize, candidates };
  };
}
