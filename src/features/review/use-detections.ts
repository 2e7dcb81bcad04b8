import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { getMidpoint } from '@/core/geometry/point';
import { areAnchorsValid } from '@/core/project/alignment-edits';
import type { ProjectPhoto, Subject } from '@/core/project/schema';
import { findCandidateAt } from '@/core/recognition/subject-ref';
import type { Candidate, Detection, DetectionRequest } from '@/core/recognition/types';
import { useStores } from '@/stores/stores-context';

const MAX_CANDIDATE_COUNT = 16;

/** Drops a candidate where an earlier detection already has one. */
export function mergeCandidates(detections: readonly Detection[]): Candidate[] {
  return detections
    .flatMap(({ candidates, photoSize }, index) =>
      candidates.filter(
        ({ anchors }) =>
          areAnchorsValid(anchors, photoSize) &&
          !detections
            .slice(0, index)
            .some((earlier) => findCandidateAt(earlier, getMidpoint(...anchors))),
      ),
    )
    .slice(0, MAX_CANDIDATE_COUNT);
}

/**
 * Returns the detection of the subject in `photo`, followed for a word by the detection of every
 * word. Review works without them, so a failure leaves the list empty.
 */
export function useDetections(
  { subjectType, subjectText }: Subject,
  { assetId, alignStatus }: ProjectPhoto,
): readonly Detection[] {
  const recognizer = useStore(useStores().recognition, (state) => state.recognizer);
  const [result, setResult] = useState<{ assetId: string; detections: Detection[] }>();

  useEffect(() => {
    if (subjectType === 'custom' || alignStatus === 'pending') return;
    // Recognition has cached the result of this effort.
    const effort =
      alignStatus === 'needsReview' || alignStatus === 'failed' ? 'thorough' : 'standard';
    const requests: DetectionRequest[] = [{ assetId, subjectType, subjectText, effort }];
    if (subjectType === 'text')
      requests.push({ assetId, subjectType, subjectText: null, effort: 'standard' });
    const controller = new AbortController();
    const { signal } = controller;
    Promise.all(requests.map((request) => recognizer.detect(request, signal))).then(
      (detections) => {
        if (!signal.aborted) setResult({ assetId, detections });
      },
      (error: unknown) => {
        if (!signal.aborted) console.warn(`detection failed for assetId ${assetId}`, error);
      },
    );
    return () => controller.abort();
  }, [alignStatus, assetId, recognizer, subjectText, subjectType]);

  return result?.assetId === assetId ? result.detections : [];
}
