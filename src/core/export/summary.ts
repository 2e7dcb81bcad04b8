import {
  BITRATE_RANGE_MBPS,
  getEffectiveSettings,
  getPhotoLimit,
  type Tier,
} from '../entitlement/limits';
import type { AssetAvailability } from '../photo/availability';
import { type AlignedPhoto, countPhotosByStatus, isIncluded } from '../project/photos';
import type { Project } from '../project/schema';
import { getOutputSize } from '../scene/output-size';
import { canShowEveryPhoto } from '../timeline/timeline';
import { getDurationMs, getPhotoDurationMs, MAX_DURATION_MS } from '../timeline/timing';
import type { EncoderSettings, ExportSettings } from './types';

/** Each slot starts with a key frame, and H.264 cannot fit a recognisable photo in less. */
const MIN_SLOT_BITS_PER_PIXEL = 0.12;

/** The project holds the requested signature. */
export type RequestedSettings = Partial<Omit<ExportSettings, 'signatureKind'>>;

export interface ExportRequest {
  readonly project: Project;
  readonly tier: Tier;
  readonly requestedSettings: RequestedSettings;
}

/** What an export of a request contains. The screen shows it, and the job enforces it. */
export interface ExportSummary {
  readonly settings: ExportSettings;
  readonly encoderSettings: EncoderSettings;
  readonly photos: readonly AlignedPhoto[];
  readonly durationMs: number;
  /** Size of a file that uses the whole bitrate. */
  readonly maxByteCount: number;
  readonly pendingCount: number;
  readonly excludedCounts: Readonly<
    Record<'failed' | 'skipped' | 'missing' | 'inaccessible', number>
  >;
  readonly refusal: 'exportEmpty' | 'exportOverLimit' | 'exportTooLong' | null;
}

export function getEncoderSettings(
  { aspect }: Pick<Project, 'aspect'>,
  { resolution, fps, bitrateMbps }: ExportSettings,
): EncoderSettings {
  return { ...getOutputSize(aspect, resolution), fps, bitrateMbps };
}

/** Exceeds the minimum of `BITRATE_RANGE_MBPS` for short slots at a high resolution. */
export function getMinBitrateMbps(
  project: Project,
  resolution: ExportSettings['resolution'],
): number {
  const { width, height } = getOutputSize(project.aspect, resolution);
  const bitsPerMs = (MIN_SLOT_BITS_PER_PIXEL * width * height) / getPhotoDurationMs(project);
  return Math.max(BITRATE_RANGE_MBPS.min, Math.ceil(bitsPerMs / 1000));
}

function getRefusal(tier: Tier, photoCount: number, durationMs: number): ExportSummary['refusal'] {
  if (photoCount === 0) return 'exportEmpty';
  if (photoCount > getPhotoLimit(tier)) return 'exportOverLimit';
  return Math.round(durationMs) > MAX_DURATION_MS ? 'exportTooLong' : null;
}

/** An asset without an entry in `availability` counts as available. */
export function summarizeExport(
  { project, tier, requestedSettings }: ExportRequest,
  availability: ReadonlyMap<string, AssetAvailability> = new Map(),
): ExportSummary {
  const { fps } = requestedSettings;
  const tierSettings = getEffectiveSettings(tier, {
    ...requestedSettings,
    fps: fps && canShowEveryPhoto(project, fps) ? fps : undefined,
    signatureKind: project.signatureKind,
  });
  const minBitrateMbps = getMinBitrateMbps(project, tierSettings.resolution);
  const bitrateMbps = Math.max(tierSettings.bitrateMbps, minBitrateMbps);
  const settings = { ...tierSettings, bitrateMbps };
  const absentCounts = { missing: 0, inaccessible: 0 };
  const presentPhotos = [];
  for (const photo of project.photos) {
    const value = photo.alignStatus === 'skipped' ? undefined : availability.get(photo.assetId);
    if (value === 'missing' || value === 'inaccessible') absentCounts[value] += 1;
    else presentPhotos.push(photo);
  }
  const { pending, failed, skipped } = countPhotosByStatus(presentPhotos);
  const photos = presentPhotos.filter(isIncluded);
  const durationMs = getDurationMs(project, photos.length);
  return {
    settings,
    encoderSettings: getEncoderSettings(project, settings),
    photos,
    durationMs,
    maxByteCount: Math.ceil((settings.bitrateMbps * 1000 * durationMs) / 8),
    pendingCount: pending,
    excludedCounts: { failed, skipped, ...absentCounts },
    refusal: getRefusal(tier, photos.length, durationMs),
  };
}
