import { normalizePoint } from '../../geometry/point';
import type { Candidate, SubjectDetector } from '../types';
import { computeFaceEmbedding } from './compute-face-embedding';
import { detectFaceBoxes, type FaceBox, type ModelContext } from './detect-face-boxes';
import { createTileRegions, removeDuplicateFaces } from './face-regions';
import { locateLandmarks } from './locate-landmarks';

const MAX_PHOTO_SIZE = 1600;
const MIN_SCORE = 0.5;

export function createPersonDetector(context: ModelContext): SubjectDetector {
  return async (_request, loadPhoto) => {
    const photo = await loadPhoto(MAX_PHOTO_SIZE);
    const boxes: FaceBox[] = [];
    for (const region of [1, 0.45].flatMap((fraction) => createTileRegions(photo, fraction))) {
      boxes.push(...(await detectFaceBoxes(context, photo, region, MIN_SCORE)));
    }
    const candidates: Candidate[] = [];
    for (const box of removeDuplicateFaces(boxes)) {
      const face = await locateLandmarks(
        context,
        photo,
        await locateLandmarks(context, photo, box),
      );
      const [x, y] = normalizePoint(face.center, photo);
      const [width, height] = normalizePoint([face.size, face.size], photo);
      candidates.push({
        anchors: [normalizePoint(face.eyes[0], photo), normalizePoint(face.eyes[1], photo)],
        box: { x: x - width / 2, y: y - height / 2, width, height },
        confidence: face.score,
        embedding: await computeFaceEmbedding(context, photo, face),
      });
    }
    return { photoSize: photo.originalSize, candidates };
  };
}
