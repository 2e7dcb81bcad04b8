import type { ExportJob } from './job';

/** Below 1 also after rounding to a whole percentage, because the file is not complete yet. */
const MAX_PROGRESS = 0.99;
const MIN_PROGRESS_STEP = 0.002;
/** Start-up dominates a shorter interval. */
const MIN_SAMPLE_MS = 1000;

/**
 * Returns an `onProgress` callback that maps the writer's 0..1 to `startProgress`..0.99 and
 * estimates the remaining time from the rate since the writer's first report.
 */
export function createProgressReporter(
  startProgress: number,
  onUpdate: (update: Pick<ExportJob, 'progress' | 'remainingMs'>) => void,
): (fraction: number) => void {
  let reportedProgress = startProgress;
  let firstReport: { timeMs: number; fraction: number } | undefined;
  return (fraction) => {
    const progress = startProgress + (MAX_PROGRESS - startProgress) * Math.min(1, fraction);
    if (progress < reportedProgress + MIN_PROGRESS_STEP) return;
    reportedProgress = progress;
    firstReport ??= { timeMs: Date.now(), fraction };
    const elapsedMs = Date.now() - firstReport.timeMs;
    const remainingMs = (elapsedMs * (1 - fraction)) / (fraction - firstReport.fraction);
    onUpdate({ progress, remainingMs: elapsedMs < MIN_SAMPLE_MS ? undefined : remainingMs });
  };
}
