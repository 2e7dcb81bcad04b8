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
  return new TextEncoder().encode(JSON.stringify(stored));
}

/** Returns null for a truncated entry, which a process that was killed in mid-write can leave. */
export function decodeDetection(bytes: Uint8Array): Detection | null {
  try {
    const stored: StoredDetection = JSON.parse(new TextDecoder().decode(bytes));
    const candidates = stored.candidates.map(({ embedding, ...candidate }) =>
      embedding ? { ...candidate, embedding: Float32Array.from(embedding) } : candidate,
    );
    return { ...stored, candidates };
  } catch {
    return null;
  }
}
