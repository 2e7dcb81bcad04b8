import { normalizePoint } from '../../geometry/point';
import type { Point, Size } from '../../geometry/types';
import type { Candidate, DetectorContext, SubjectDetector } from '../types';
import { findMatches } from './find-matches';
import { getSpellings } from './fold-text';
import { listWords } from './list-words';
import { createPhotoReader, type PhotoReader } from './photo-reader';
import { getBoundingRect, getRegionCorners, getRegionPoint } from './region';
import { createPass, HIGH_CONTRAST } from './search-passes';
import type { Word } from './types';
import { validateSubjectText } from './validate-subject-text';

const IMAGE_SIZE = 2048;
/** On a smaller thumbnail the detector misses many distant signs. */
const THUMBNAIL_SIZE = 704;

/** The anchors are the midpoints of the left and right edges of the word's oriented box. */
function createCandidate({ region, text, confidence }: Word, imageSize: Size): Candidate {
  const getAnchor = (x: number): Point =>
    normalizePoint(getRegionPoint(region, [x, 0.5]), imageSize);
  const corners = getRegionCorners(region).map((corner) => normalizePoint(corner, imageSize));
  return { anchors: [getAnchor(0), getAnchor(1)], box: getBoundingRect(corners), confidence, text };
}

async function containsText(thumbnail: PhotoReader): Promise<boolean> {
  const pass = createPass(thumbnail.imageSize, THUMBNAIL_SIZE, HIGH_CONTRAST);
  const regions = await thumbnail.detectRegions(pass);
  await thumbnail.saveReading();
  return regions.length > 0;
}

async function findWords(reader: PhotoReader, text: string, isThorough: boolean): Promise<Word[]> {
  const matches = await findMatches(reader, getSpellings(text), isThorough);
  return matches.map((match) => ({ ...match, text }));
}

export function createTextDetector(context: DetectorContext): SubjectDetector {
  return async ({ assetId, subjectText, effort }, loadPhoto) => {
    const namespace = effort === 'screening' ? 'search' : 'detections';
    const createReader = (maxSize: number): Promise<PhotoReader> =>
      createPhotoReader(context, { namespace, assetId }, loadPhoto, maxSize);

    const isReadable =
      subjectText === null || validateSubjectText(subjectText).status === 'readable';
    if (effort === 'screening' || !isReadable) {
      const thumbnail = await createReader(THUMBNAIL_SIZE);
      if (!isReadable || !(await containsText(thumbnail)))
        return { photoSize: thumbnail.photoSize, candidates: [] };
    }

    const reader = await createReader(IMAGE_SIZE);
    const words = await (subjectText === null
      ? listWords(reader)
      : findWords(reader, subjectText, effort === 'thorough'));
    await reader.saveReading();
    return {
      photoSize: reader.photoSize,
      candidates: words.map((word) => createCandidate(word, reader.imageSize)),
    };
  };
}
