import type { CacheStore } from '../cache-store';
import type { Anchors, Rect, Size } from '../geometry/types';
import type { DecodedPhoto, Rasterizer } from '../scene/rasterizer';

/** A confidence below this value gives `needsReview`. */
export const CONFIDENCE_THRESHOLD = 0.6;

export type ModelName =
  'faceDetector' | 'faceMesh' | 'faceEmbedding' | 'pet' | 'textDetector' | 'textRecognizer';

export interface Tensor {
  readonly data: Float32Array | Int32Array | Uint8Array;
  readonly dims: readonly number[];
}

/** Image inputs are uint8 RGBA of shape [N, H, W, 4]: each graph normalises its own input. */
export interface ModelRuntime {
  /** Loads the model on first use. Rejects with `modelUnavailable` and loads again on the next call. */
  runModel(name: ModelName, inputs: Record<string, Tensor>): Promise<Record<string, Tensor>>;
}

/** One face, pet or word in a photo. Coordinates are in 0..1 of the upright photo. */
export interface Candidate {
  readonly anchors: Anchors;
  readonly box: Rect;
  /** Confidence in 0..1 that the anchors are right and, for text, that the word matches. */
  readonly confidence: number;
  /** Identity of a person or appearance of a pet. */
  readonly embedding?: Float32Array;
  readonly species?: 'dog' | 'cat';
  readonly text?: string;
}

export interface Detection {
  /** Upright size of the original photo. */
  readonly photoSize: Size;
  /** The best default choice comes first. */
  readonly candidates: readonly Candidate[];
}

export interface DetectionRequest {
  readonly assetId: string;
  readonly subjectType: 'person' | 'pet' | 'text';
  /** For `text`: the word to find, or null for every word that was read. */
  readonly subjectText: string | null;
  /**
   * `screening` rejects a photo cheaply on a thumbnail and otherwise equals `standard`.
   * `thorough` adds the slow passes, for a photo in which `standard` did not find the subject.
   */
  readonly effort: 'screening' | 'standard' | 'thorough';
}

export interface DetectorContext {
  readonly rasterizer: Rasterizer;
  readonly modelRuntime: ModelRuntime;
  readonly cacheStore: CacheStore;
}

/** Decodes the requested photo on first use. The recognizer disposes the image. */
export type PhotoLoader = (maxSize: number) => Promise<DecodedPhoto>;

export type SubjectDetector = (
  request: DetectionRequest,
  loadPhoto: PhotoLoader,
) => Promise<Detection>;

export interface SubjectMatch {
  readonly candidate: Candidate;
  /** Confidence in 0..1 that `candidate` is the subject and that its anchors are right. */
  readonly confidence: number;
}

/** A known appearance of the subject. */
export interface SubjectReference extends Pick<Candidate, 'embedding' | 'species'> {
  /** The other candidates in the same photo, which are therefore not the subject. */
  readonly otherCandidates?: readonly Candidate[];
}

/**
 * Selects the subject among `candidates`, or returns null when none can be it.
 * `references[0]` is the user's choice; the others were accepted in photos near in date.
 */
export type SubjectMatcher = (
  candidates: readonly Candidate[],
  references: readonly SubjectReference[],
) => SubjectMatch | null;

export interface SubjectRecognizer {
  /** Number of `detect` calls that run in parallel. */
  readonly concurrency: number;
  /** Results are cached, so a repeated request decodes nothing. */
  detect(request: DetectionRequest, signal?: AbortSignal): Promise<Detection>;
}

export interface RecognitionResult {
  readonly photoId: string;
  readonly alignStatus: 'auto' | 'needsReview' | 'failed';
  /** Null when `alignStatus` is `failed`. */
  readonly anchors: Anchors | null;
  /** Null when the photo could not be decoded. */
  readonly photoSize: Size | null;
  /** True when the photo failed with `photoUnavailable`, so a later attempt can succeed. */
  readonly isPhotoUnavailable?: boolean;
}
