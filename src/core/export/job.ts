import * as z from 'zod/mini';

import type { ErrorCode } from '../errors';
import { projectSchema } from '../project/schema';

export const exportJobSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  /** `updatedAt` of the project that was exported. */
  projectUpdatedAt: z.iso.datetime(),
  title: z.string(),
  createdAt: z.iso.datetime(),
  width: z.int(),
  height: z.int(),
  fps: z.int(),
  bitrateMbps: z.number(),
  signatureKind: projectSchema.shape.signatureKind,
  /** Null when the timing is a time for each photo. */
  bpm: z.nullable(z.number()),
  photoCount: z.int(),
  durationMs: z.number(),
  coverAssetId: z.nullable(z.string()),
  state: z.enum(['queued', 'rendering', 'done', 'failed', 'cancelled']),
  /** In 0..1. It never decreases, and is 1 only in the state `done`. */
  progress: z.number(),
  /** Name in the VideoFileStore. A URI is never stored, because the app's directory moves on iOS. */
  fileName: z.string(),
  /** 0 until the state is `done`. */
  byteCount: z.int(),
  /** While `rendering`: the photos that are still to be downloaded, and the estimated time. */
  remainingDownloadCount: z.optional(z.int()),
  remainingMs: z.optional(z.number()),
  /** When `failed`: the cause, with the details of `storageFull` and `photoUnavailable`. */
  errorCode: z.optional(z.custom<ErrorCode>((value) => typeof value === 'string')),
  /** For programmers; no screen shows it. */
  errorMessage: z.optional(z.string()),
  missingByteCount: z.optional(z.number()),
  unavailableAssetIds: z.optional(z.array(z.string())),
});

export type ExportJob = Readonly<z.infer<typeof exportJobSchema>>;

export function isJobActive({ state }: ExportJob): boolean {
  return state === 'queued' || state === 'rendering';
}
