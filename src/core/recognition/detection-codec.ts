import { decodeJson, encodeJson } from '../json-bytes';
import type { Candidate, Detection } from './types';

type StoredCandidate = Omit<Candidate, 'embedding'> & { readonly embedding?: number[] };
type StoredDetection = Omit<Detection, 'candidates'> & { readonly candidates: StoredCandidate[] };

/** JSON prints the shortest decimal that reads back as the same number, so embeddings are exact. */
export function encodeDetection(detection: Detection): Uint8Array {
  const stored: StoredDetection = {
    ...detection,
    candidates: detection.candidates.map(({ embedding, ...candidate }) =>
      embedding ? { ...candidate, embedding: Array.from(embedding) } : candidate,
    ),
  };
  return encodeJson(stored);
}

export function decodeDetection(bytes: Uint8Array): Detection | null {
  const stored = decodeJson<StoredDetection>(bytes);
  if (!stored) return null;
  const candidates = stored.candidates.map(({ embedding, ...candidate }) =>
    embedding ? { ...candidate, embedding: Float32Array.from(embedding) } : candidate,
  );
  return { ...stored, candidates };
}
