import { getEffectiveSettings, getPhotoLimit, type Tier } from '../entitlement/limits';
import type { AssetAvailability } from '../photo/availability';
import { type AlignedPhoto, countPhotosByStatus, isIncluded } from '../project/photos';
import type { Project } from '../project/schema';
import { getOutputSize } from '../scene/output-size';
import { canShowEveryPhoto } from '../timeline/timeline';
import { getDurationMs, MAX_DURATION_MS } from '../timeline/timing';
import type { EncoderSettings, ExportSettings } from './types';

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
  const settings = getEffectiveSettings(tier, {
    ...requestedSettings,
    fps: fps && canShowEveryPhoto(project, fps) ? fps : undefined,
    signatureKind: project.signatureKind,
  });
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
