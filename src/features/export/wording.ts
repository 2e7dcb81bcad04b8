import { AppError } from '@/core/errors';
import type { ExportJob } from '@/core/export/job';
import type { ExportSummary } from '@/core/export/summary';
import { formatCount } from '@/core/format-count';
import { getShortSide } from '@/core/geometry/size';
import { describeError } from '@/utils/describe-error';
import { formatByteCount, formatDuration } from '@/utils/format';

export function formatResolution(shortSide: number): string {
  return shortSide === 2160 ? '4K' : `${shortSide}p`;
}

/** `1080p · 30 fps` */
export function describeFormat(job: ExportJob): string {
  return `${formatResolution(getShortSide(job))} · ${job.fps} fps`;
}

/** `0:08 · 4.2 MB` */
export function describeFile({ durationMs, byteCount }: ExportJob): string {
  return `${formatDuration(durationMs)} · ${formatByteCount(byteCount)}`;
}

/** `8 of 10 photos · 0:08 · up to 16 MB` */
export function describeContent(
  { photos, durationMs, maxByteCount }: ExportSummary,
  totalCount: number,
): string {
  const share = photos.length < totalCount ? `${photos.length.toLocaleString('en-US')} of ` : '';
  const size =
    photos.length > 0
      ? ` · ${formatDuration(durationMs)} · up to ${formatByteCount(maxByteCount)}`
      : '';
  return `${share}${formatCount(totalCount, 'photo')}${size}`;
}

/** `3 photos are left out: 2 not aligned, 1 skipped.` Returns null when every photo is in. */
export function describeExclusions({
  failed,
  skipped,
  missing,
  inaccessible,
}: ExportSummary['excludedCounts']): string | null {
  const reasons = [
    { count: failed, label: 'not aligned' },
    { count: skipped, label: 'skipped' },
    { count: missing, label: 'no longer in your library' },
    { count: inaccessible, label: 'not shared with Beatlock' },
  ].filter(({ count }) => count > 0);
  if (reasons.length === 0) return null;
  const subject = formatCount(failed + skipped + missing + inaccessible, 'photo is', 'photos are');
  const labels = reasons.map(({ count, label }) =>
    reasons.length > 1 ? `${count} ${label}` : label,
  );
  return `${subject} left out: ${labels.join(', ')}.`;
}

/** Rounds up coarsely, so that the text does not flicker. */
function describeRemainingTime(remainingMs: number): string {
  const amount =
    remainingMs > 55_000
      ? formatCount(Math.ceil(remainingMs / 60_000), 'minute')
      : formatCount(5 * Math.max(1, Math.ceil(remainingMs / 5000)), 'second');
  return `About ${amount} left`;
}

export function describeProgress({ state, remainingDownloadCount, remainingMs }: ExportJob): {
  title: string;
  message: string;
} {
  if (state === 'queued')
    return { title: 'Getting ready', message: 'Videos are made one at a time.' };
  if (remainingDownloadCount) {
    return {
      title: 'Downloading from iCloud',
      message: `${formatCount(remainingDownloadCount, 'photo')} left`,
    };
  }
  const message =
    remainingMs === undefined ? 'Keep Beatlock open.' : describeRemainingTime(remainingMs);
  return { title: 'Making your video', message };
}

export function describeFailure({
  errorCode = 'encodingFailed',
  missingByteCount,
  unavailableAssetIds,
}: ExportJob): string {
  if (missingByteCount) {
    return `Not enough space. Free up ${formatByteCount(missingByteCount)}, or choose a lower resolution.`;
  }
  if (unavailableAssetIds) {
    return `${formatCount(unavailableAssetIds.length, 'photo')} couldn’t be loaded. Check your connection and photo access.`;
  }
  return describeError(new AppError(errorCode, 'export failed'));
}
