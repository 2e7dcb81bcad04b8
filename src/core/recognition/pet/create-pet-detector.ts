import type { ModelContext } from '../person/detect-face-boxes';
import type { SubjectDetector } from '../types';
import { findHeads, type SearchPlan } from './find-heads';
import { createPetCandidate } from './pet-candidate';
import type { PetHead } from './pet-model';
import {
  FALLBACK_SEARCHES,
  PRIMARY_SEARCH,
  proposeHeads,
  SCREENING_SEARCH,
  THOROUGH_SEARCH,
} from './propose-heads';

const MAX_PHOTO_SIZE = 1280;
const THUMBNAIL_SIZE = 256;

const STANDARD_PLAN: SearchPlan = {
  searches: [PRIMARY_SEARCH, ...FALLBACK_SEARCHES],
  isExhaustive: false,
};
const THOROUGH_PLAN: SearchPlan = {
  searches: [...STANDARD_PLAN.searches, THOROUGH_SEARCH],
  isExhaustive: true,
};

const getProminence = ({ score, size }: PetHead) => score ** 6 * size;

export function createPetDetector(context: ModelContext): SubjectDetector {
  return async ({ effort }, loadPhoto) => {
    if (effort === 'screening') {
      const thumbnail = await loadPhoto(THUMBNAIL_SIZE);
      const proposals = await proposeHeads(context, thumbnail, SCREENING_SEARCH);
      if (proposals.length === 0) return { photoSize: thumbnail.originalSize, candidates: [] };
    }
    const photo = await loadPhoto(MAX_PHOTO_SIZE);
    const plan = effort === 'thorough' ? THOROUGH_PLAN : STANDARD_PLAN;
    const heads = await findHeads(context, photo, plan);
    return {
      photoSize: photo.originalSize,
      candidates: heads
        .sort((first, second) => getProminence(second) - getProminence(first))
        .map((head) => createPetCandidate(head, photo)),
    };
  };
}
