import * as z from 'zod/mini';

import type { NumberRange } from '../math';

export const SCHEMA_VERSION = 1;
export const MS_PER_PHOTO_RANGE: NumberRange = { min: 40, max: 5000 };
export const BPM_RANGE: NumberRange = { min: 40, max: 240 };
export const REPEAT_COUNT_RANGE: NumberRange = { min: 1, max: 20 };
export const SUBJECT_SIZE_RANGE: NumberRange = { min: 0.01, max: 1.5 };
export const MAX_SUBJECT_TEXT_LENGTH = 40;
export const MAX_PROJECT_NAME_LENGTH = 80;
export const MAX_PROJECT_PHOTO_COUNT = 4000;
export const ASPECTS = ['9:16', '4:5', '1:1', '16:9'] as const;

const checkRange = ({ min, max }: NumberRange) => [z.gte(min), z.lte(max)];
const unitSchema = z.number().check(...checkRange({ min: 0, max: 1 }));
const pointSchema = z.readonly(z.tuple([z.number(), z.number()]));
const anchorsSchema = z
  .readonly(z.tuple([pointSchema, pointSchema]))
  .check(z.refine(([left, right]) => left[0] !== right[0] || left[1] !== right[1]));
const activeStatusSchema = z.enum(['pending', 'auto', 'needsReview', 'manual', 'failed']);

export const photoSchema = z.object({
  id: z.string(),
  assetId: z.string(),
  /** The revision that the anchors and the size refer to. Absent where assets never change. */
  assetRevision: z.optional(z.string()),
  /** Upright size of the original in pixels. */
  width: z.number().check(z.positive()),
  height: z.number().check(z.positive()),
  rotation: z.literal([0, 90, 180, 270]),
  alignStatus: z.union([activeStatusSchema, z.literal('skipped')]),
  /** Present while `alignStatus` is `skipped`. */
  statusBeforeSkip: z.optional(activeStatusSchema),
  /** Marks a `manual` photo from Accept all, which must not serve as an identity reference. */
  isBulkAccepted: z.optional(z.boolean()),
  /** Marks a `needsReview` photo whose anchors the user confirmed on an earlier `assetRevision`. */
  hasManualAnchors: z.optional(z.boolean()),
  anchors: z.nullable(anchorsSchema),
  /** Wall-clock time at the capture's location, without an offset: `2024-05-31T23:30:00`. */
  takenAt: z.nullable(z.string()),
  placeName: z.nullable(z.string()),
  /** Present while the size, `takenAt` or `placeName` is provisional. */
  isMetadataPending: z.optional(z.boolean()),
});

const subjectRefSchema = z.object({
  assetId: z.string(),
  anchors: anchorsSchema,
  /** Null when the user placed the markers where no candidate was detected. */
  embedding: z.nullable(z.array(z.number())),
  species: z.nullable(z.enum(['dog', 'cat'])),
  /** Present once the asset has a later revision than the one that `anchors` refer to. */
  hasStaleAnchors: z.optional(z.boolean()),
});

const backgroundSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('color'), color: z.string().check(z.regex(/^#[0-9a-f]{6}$/i)) }),
  z.object({ type: z.literal('blur') }),
  z.object({ type: z.literal('stack') }),
]);

export const projectSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  id: z.string(),
  name: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  subjectType: z.enum(['person', 'pet', 'text', 'custom']),
  subjectText: z.nullable(z.string()),
  subjectRef: z.nullable(subjectRefSchema),
  timingMode: z.enum(['ms', 'bpm']),
  msPerPhoto: z.int().check(...checkRange(MS_PER_PHOTO_RANGE)),
  bpm: z.number().check(...checkRange(BPM_RANGE)),
  beatDivision: z.enum(['full', 'half', 'quarter']),
  pulse: z.boolean(),
  repeatCount: z.int().check(...checkRange(REPEAT_COUNT_RANGE)),
  aspect: z.enum(ASPECTS),
  background: backgroundSchema,
  /** The anchors' midpoint in 0..1, and their distance as a share of the short side or null for automatic. */
  framing: z.object({
    centerX: unitSchema,
    centerY: unitSchema,
    subjectSize: z.nullable(z.number().check(...checkRange(SUBJECT_SIZE_RANGE))),
  }),
  motionPath: z.array(z.object({ x: unitSchema, y: unitSchema })),
  signatureKind: z.enum(['photoStory', 'details', 'none']),
  captionKind: z._default(z.enum(['none', 'date', 'age', 'dayCount']), 'none'),
  /** Origin of `age` and `dayCount` captions. Null means the date of the earliest photo. */
  captionStartDate: z._default(z.nullable(z.iso.date()), null),
  isExposureNormalized: z._default(z.boolean(), false),
  /** The array index is the photo's order in the video. */
  photos: z.array(photoSchema),
});

export type Project = z.infer<typeof projectSchema>;
export type ProjectPhoto = z.infer<typeof photoSchema>;
export type SubjectRef = z.infer<typeof subjectRefSchema>;
export type Background = z.infer<typeof backgroundSchema>;
export type AlignStatus = ProjectPhoto['alignStatus'];
export type Aspect = Project['aspect'];
export type Framing = Project['framing'];
export type SignatureKind = Project['signatureKind'];
export type SubjectType = Project['subjectType'];
export type Subject = Pick<Project, 'subjectType' | 'subjectText' | 'subjectRef'>;
export type Timing = Pick<
  Project,
  'timingMode' | 'msPerPhoto' | 'bpm' | 'beatDivision' | 'pulse' | 'repeatCount'
>;

/** What the library knows about a photo that is added to a project. */
export type PhotoInput = Pick<
  ProjectPhoto,
  'assetId' | 'width' | 'height' | 'takenAt' | 'placeName' | 'isMetadataPending'
>;
