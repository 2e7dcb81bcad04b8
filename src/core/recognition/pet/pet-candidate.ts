import { getAngle, getDistance, getMidpoint, normalizePoint } from '../../geometry/point';
import type { Point, Size } from '../../geometry/types';
import { clampNumber } from '../../math';
import { type Candidate, CONFIDENCE_THRESHOLD } from '../types';
import type { RefinedHead } from './refine-head';

/** The values of a measure that map to a confidence of `CONFIDENCE_THRESHOLD` and of 1. */
export interface ConfidenceScale {
  readonly threshold: number;
  readonly certain: number;
}

const HEAD_SCORE_SCALE: ConfidenceScale = { threshold: 0.45, certain: 0.9 };
const EYE_SCORE_SCALE: ConfidenceScale = { threshold: 0.35, certain: 0.8 };
const MIRROR_ERROR_SCALE: ConfidenceScale = { threshold: 0.1, certain: 0 };
const MIN_VISIBLE_EYE_SCORE = 0.1;
/** Eye distances over the head size. */
const EYE_DISTANCE_RATIO = { min: 0.12, typical: 0.34 };
const MAX_HEAD_BOX_CONFIDENCE = 0.3;

export function mapToConfidence(value: number, { threshold, certain }: ConfidenceScale): number {
  const fraction = (value - threshold) / (certain - threshold);
  return clampNumber(CONFIDENCE_THRESHOLD + (1 - CONFIDENCE_THRESHOLD) * fraction, 0, 1);
}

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

export function getHeadConfidence(head: RefinedHead): number {
  return Math.min(
    mapToConfidence(head.score, HEAD_SCORE_SCALE),
    mapToConfidence(head.eyeScore, EYE_SCORE_SCALE),
    mapToConfidence(head.mirrorError, MIRROR_ERROR_SCALE),
    hasVisibleEyes(head) ? 1 : MAX_HEAD_BOX_CONFIDENCE,
  );
}

export function createPetCandidate(head: RefinedHead, imageSize: Size): Candidate {
  const [leftEye, rightEye] = hasVisibleEyes(head) ? head.eyes : estimateEyesFromBox(head);
  const [centerX, centerY] = normalizePoint(head.center, imageSize);
  const [width, height] = normalizePoint([head.size, head.size], imageSize);
  return {
    anchors: [normalizePoint(leftEye, imageSize), normalizePoint(rightEye, imageSize)],
    box: { x: centerX - width / 2, y: centerY - height / 2, width, height },
    confidence: getHeadConfidence(head),
    embedding: head.embedding,
    species: head.dogProbability >= 0.5 ? 'dog' : 'cat',
  };
}
