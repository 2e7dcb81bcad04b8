import pLimit from 'p-limit';

import { AppError, getErrorCode, rejectOnAbort, throwIfAborted } from '../errors';
import {
  type AssetAvailability,
  type AvailabilitySource,
  readAvailability,
} from '../photo/availability';
import type { ImageContext } from '../preview/proxy';
import { getIncludedPhotos } from '../project/photos';
import { prepareComposition } from '../scene/prepare-composition';
import type { ExportJob } from './job';
import { buildExportPlan } from './plan';
import { createProgressReporter } from './progress';
import { type ExportRequest, type ExportSummary, summarizeExport } from './summary';
import { MAX_BITRATE_RATIO, type VideoFileStore, type VideoWriter } from './types';

/** Left free for the container, temporary files and the app's own records. */
const RESERVED_BYTE_COUNT = 10e6;
const DOWNLOAD_CONCURRENCY = 3;
/** Time to download a photo, in units of the time to draw and encode one. */
const DOWNLOAD_COST = 3;

export interface ExportContext extends ImageContext {
  readonly videoWriter: VideoWriter;
  readonly videoFileStore: VideoFileStore;
  readonly photoLibrary: AvailabilitySource & {
    downloadAsset(assetId: string): Promise<void>;
  };
}

export interface RunExportOptions {
  readonly request: ExportRequest;
  /** Unavailable photos that the user agreed to leave out. */
  readonly excludedAssetIds?: readonly string[];
  readonly signal: AbortSignal;
  /** Receives the job while it is `rendering`. */
  onUpdate(job: ExportJob): void;
}

type UpdateJob = (fields: Partial<ExportJob>) => void;

function getContentFields({ photos, durationMs }: ExportSummary) {
  return { photoCount: photos.length, durationMs, coverAssetId: photos[0]?.assetId ?? null };
}

export function createExportJob(id: string, request: ExportRequest): ExportJob {
  const { project } = request;
  const summary = summarizeExport(request);
  return {
    id,
    projectId: project.id,
    projectUpdatedAt: project.updatedAt,
    title: project.name,
    createdAt: new Date().toISOString(),
    ...summary.encoderSettings,
    signatureKind: summary.settings.signatureKind,
    bpm: project.timingMode === 'bpm' ? project.bpm : null,
    ...getContentFields(summary),
    state: 'queued',
    progress: 0,
    fileName: `${id}.mp4`,
    byteCount: 0,
  };
}

function requireAssets(unavailableAssetIds: string[], updateJob: UpdateJob): void {
  if (unavailableAssetIds.length === 0) return;
  updateJob({ unavailableAssetIds });
  throw new AppError('photoUnavailable', `${unavailableAssetIds.length} assets are unavailable`);
}

async function checkLimits(
  { videoWriter, videoFileStore }: ExportContext,
  { refusal, photos, durationMs, encoderSettings, maxByteCount }: ExportSummary,
  updateJob: UpdateJob,
): Promise<void> {
  if (refusal)
    throw new AppError(refusal, `cannot export ${photos.length} photos, ${durationMs} ms`);
  if (!(await videoWriter.canEncode(encoderSettings))) {
    throw new AppError('encoderUnsupported', `cannot encode ${JSON.stringify(encoderSettings)}`);
  }
  const requiredByteCount = maxByteCount * MAX_BITRATE_RATIO + RESERVED_BYTE_COUNT;
  const missingByteCount = requiredByteCount - (await videoFileStore.getFreeByteCount());
  if (missingByteCount > 0) {
    updateJob({ missingByteCount });
    throw new AppError('storageFull', `export requires ${missingByteCount} more free bytes`);
  }
}

/** Advances the job's progress from 0 to `endProgress`. */
async function downloadAssets(
  { photoLibrary }: ExportContext,
  assetIds: readonly string[],
  { signal, endProgress }: { signal: AbortSignal; endProgress: number },
  updateJob: UpdateJob,
): Promise<void> {
  const failedAssetIds: string[] = [];
  let remainingDownloadCount = assetIds.length;
  updateJob({ remainingDownloadCount });
  const runLimited = pLimit(DOWNLOAD_CONCURRENCY);
  const downloads = assetIds.map((assetId) =>
    runLimited(async () => {
      throwIfAborted(signal);
      await photoLibrary.downloadAsset(assetId).catch(() => failedAssetIds.push(assetId));
      remainingDownloadCount -= 1;
      const progress = endProgress * (1 - remainingDownloadCount / assetIds.length);
      updateJob({ remainingDownloadCount, progress });
    }),
  );
  await rejectOnAbort(Promise.all(downloads), signal);
  requireAssets(failedAssetIds, updateJob);
}

/** Returns the size of the finished file. */
async function renderVideo(
  context: ExportContext,
  fileName: string,
  { request, excludedAssetIds = [], signal }: RunExportOptions,
  updateJob: UpdateJob,
): Promise<number> {
  throwIfAborted(signal);
  const assetIds = getIncludedPhotos(request.project).map(({ assetId }) => assetId);
  const availability = await rejectOnAbort(
    readAvailability(context.photoLibrary, assetIds),
    signal,
  );
  for (const assetId of excludedAssetIds) availability.set(assetId, 'missing');
  const selectAssetIds = (value: AssetAvailability): string[] =>
    assetIds.filter((assetId) => availability.get(assetId) === value);
  requireAssets(selectAssetIds('inaccessible'), updateJob);

  const summary = summarizeExport(request, availability);
  const { photos, settings, encoderSettings } = summary;
  updateJob(getContentFields(summary));
  await checkLimits(context, summary, updateJob);

  const remoteAssetIds = selectAssetIds('remote');
  const downloadCost = remoteAssetIds.length * DOWNLOAD_COST;
  const endProgress = downloadCost / (downloadCost + photos.length);
  await downloadAssets(context, remoteAssetIds, { signal, endProgress }, updateJob);

  const project = { ...request.project, signatureKind: settings.signatureKind };
  const size = { width: encoderSettings.width, height: encoderSettings.height };
  const composition = await rejectOnAbort(
    prepareComposition(context, { project, photos, size }, signal),
    signal,
  );
  const plan = buildExportPlan(composition, project, encoderSettings);
  const onProgress = createProgressReporter(endProgress, updateJob);
  await context.videoWriter.writeVideo(plan, { fileName, signal, onProgress });

  const files = await context.videoFileStore.listFiles();
  const byteCount = files.find((file) => file.fileName === fileName)?.byteCount;
  throwIfAborted(signal);
  if (!byteCount) throw new AppError('encodingFailed', `file ${fileName} is absent or empty`);
  return byteCount;
}

/** Runs a `queued` job and returns it as `done`, `failed` or `cancelled`. Never rejects. */
export async function runExportJob(
  context: ExportContext,
  queuedJob: ExportJob,
  options: RunExportOptions,
): Promise<ExportJob> {
  const { signal, onUpdate } = options;
  let job = queuedJob;
  function updateJob(fields: Partial<ExportJob>): void {
    if (signal.aborted || job.state === 'done' || job.state === 'failed') return;
    job = { ...job, ...fields };
    onUpdate(job);
  }

  try {
    updateJob({ state: 'rendering' });
    const byteCount = await renderVideo(context, job.fileName, options, updateJob);
    job = { ...job, state: 'done', progress: 1, byteCount, remainingMs: undefined };
  } catch (error) {
    job = signal.aborted
      ? { ...job, state: 'cancelled' }
      : {
          ...job,
          state: 'failed',
          errorCode: getErrorCode(error) ?? 'encodingFailed',
          errorMessage: String(error),
        };
    // The outcome stands when the deletion fails: removing the job's record deletes the file again.
    await Promise.allSettled([context.videoFileStore.deleteFile(job.fileName)]);
  }
  return job;
}
