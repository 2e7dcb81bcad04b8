import { getAngle, getDistance, getMidpoint, normalizePoint } from '../../geometry/point';
import type { Point, Size } from '../../geometry/types';
import { type Candidate, CONFIDENCE_THRESHOLD } from '../types';
import { type ConfidenceScale, mapToConfidence } from './confidence-scale';
import type { RefinedHead } from './refine-head';

const HEAD_SCORE_SCALE: ConfidenceScale = { threshold: 0.7, certain: 0.95 };
const EYE_SCORE_SCALE: ConfidenceScale = { threshold: 0.6, certain: 0.85 };
const DISAGREEMENT_SCALE: ConfidenceScale = { threshold: 0.1, certain: 0 };
const MIN_VISIBLE_EYE_SCORE = 0.3;
/** Eye distances over the head size. */
const EYE_DISTANCE_RATIO = { min: 0.12, typical: 0.34 };
const REVIEW_CONFIDENCE = 0.5;
/** Levelling a pet that lies on its back turns the whole photo over, so the user decides. */
const MAX_AUTOMATIC_ROLL = 0.73 * Math.PI;

function hasVisibleEyes({ eyes, eyeScore, size }: RefinedHead): boolean {
  return eyeScore >= MIN_VISIBLE_EYE_SCORE && getDistance(...eyes) >= EYE_DISTANCE_RATIO.min * size;
}

function estimateEyesFromBox({ eyes, center, size }: RefinedHead): readonly [Point, Point] {
  const [x, y] = getMidpoint(center, getMidpoint(...eyes));
  const angle = getAngle(...eyes);
  const radius = (EYE_DISTANCE_RATIO.typical * size) / 2;
  const [offsetX, offsetY] = [radius * Math.cos(angle), radius * Math.sin(angle)];
  return [
    [x - offsetX, y - offsetY],
    [x + offsetX, y + offsetY],
  ];
}

function getEyeConfidence(head: RefinedHead): number {
  return Math.min(
    mapToConfidence(head.score, HEAD_SCORE_SCALE),
    mapToConfidence(head.eyeScore, EYE_SCORE_SCALE),
    mapToConfidence(head.eyeDisagreement, DISAGREEMENT_SCALE),
    hasVisibleEyes(head) ? 1 : REVIEW_CONFIDENCE,
  );
}

export function hasReliableEyes(head: RefinedHead): boolean {
  return getEyeConfidence(head) >= CONFIDENCE_THRESHOLD;
}

export function createPetCandidate(head: RefinedHead, imageSize: Size): Candidate {
  const [leftEye, rightEye] = hasVisibleEyes(head) ? head.eyes : estimateEyesFromBox(head);
  const [centerX, centerY] = normalizePoint(head.center, imageSize);
  const [width, height] = normalizePoint([head.size, head.size], imageSize);
  const isUpsideDown = Math.abs(getAngle(...head.eyes)) > MAX_AUTOMATIC_ROLL;
  return {
    anchors: [normalizePoint(leftEye, imageSize), normalizePoint(rightEye, imageSize)],
    box: { x: centerX - width / 2, y: centerY - height / 2, width, height },
    confidence: Math.min(getEyeConfidence(head), isUpsideDown ? REVIEW_CONFIDENCE : 1),
    embedding: head.embedding,
    species: head.dogProbability >= 0.5 ? 'dog' : 'cat',
  };
}
