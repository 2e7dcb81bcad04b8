import type { Candidate, DetectionRequest, SubjectRecognizer } from '@/core/recognition/types';

export interface ScriptedRecognizer extends SubjectRecognizer {
  readonly requests: readonly DetectionRequest[];
}

/** A face whose eyes are centred on `centerX`. */
export function createFaceCandidate(centerX: number, embedding: readonly number[]): Candidate {
  return {
    anchors: [
      [centerX - 0.03125, 0.375],
      [centerX + 0.03125, 0.375],
    ],
    box: { x: centerX - 0.1, y: 0.3, width: 0.2, height: 0.25 },
    confidence: 0.9,
    embedding: Float32Array.from(embedding),
  };
}

/** A recognizer whose candidates, delays and failures the test decides. */
export function createScriptedRecognizer(
  getCandidates: (request: DetectionRequest) => Candidate[] | Promise<Candidate[]>,
  concurrency = 2,
): ScriptedRecognizer {
  const requests: DetectionRequest[] = [];
  return {
    concurrency,
    requests,
    async detect(request) {
      requests.push(request);
      return { photoSize: { width: 4000, height: 3000 }, candidates: await getCandidates(request) };
    },
  };
}
