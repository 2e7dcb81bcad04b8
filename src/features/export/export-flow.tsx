import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { summarizeExport } from '@/core/export/summary';
import { formatCount } from '@/core/format-count';
import type { Project } from '@/core/project/schema';
import { useAssetAvailability } from '@/hooks/use-asset-availability';
import { useHasModelError } from '@/hooks/use-has-model-error';
import { useTier } from '@/hooks/use-tier';
import { useStores } from '@/stores/stores-context';

import { ExportFailure } from './export-failure';
import { ExportForm } from './export-form';
import { ExportHeader } from './export-header';
import { ExportProgress } from './export-progress';
import { PhotoChooser } from './photo-chooser';
import { ReviewQuestion } from './review-question';
import { useAutomaticShare } from './use-automatic-share';
import { useDeleteExport } from './use-delete-export';
import { useEncoderSupport } from './use-encoder-support';
import { useExportJob } from './use-export-job';
import { VideoResult } from './video-result';
import { describeProgress } from './wording';

interface ExportFlowProps {
  readonly project: Project;
  /** Exports without a press, unless `initialJobId` is given, and then opens the share sheet. */
  readonly isSharing?: boolean;
  /** A finished job to show instead of the settings. */
  readonly initialJobId?: string | null;
}

/** Selects the step to show: settings, waiting for alignment, a question, progress or the outcome. */
export function ExportFlow({
  project,
  isSharing = false,
  initialJobId = null,
}: ExportFlowProps): ReactElement {
  const stores = useStores();
  const tier = useTier();
  const requestedSettings = useStore(stores.exports, (state) => state.requestedSettings);
  const hasModelError = useHasModelError(project.id);
  const availability = useAssetAvailability(project.photos);
  const summary = summarizeExport({ project, tier, requestedSettings }, availability);
  const isSupported = useEncoderSupport(project.aspect, summary.settings);
  const { job, startExport } = useExportJob(project, initialJobId);
  const deleteExport = useDeleteExport();
  const [isRequested, setIsRequested] = useState(isSharing);
  const [isChoosingPhotos, setIsChoosingPhotos] = useState(false);
  useAutomaticShare(isSharing ? job : undefined);

  const { photos, pendingCount, refusal } = summary;
  const isAligning = pendingCount > 0 && !hasModelError;
  const canExport =
    isSupported() && (refusal === null || (refusal === 'exportEmpty' && isAligning));
  const reviewPhotoIds = photos
    .filter((photo) => photo.alignStatus === 'needsReview')
    .map(({ id }) => id);
  if (isRequested && (job || !canExport)) setIsRequested(false);

  const shouldStart = isRequested && !isAligning && reviewPhotoIds.length === 0;
  const startRequestedExport = useEffectEvent(startExport);
  useEffect(() => {
    if (shouldStart) startRequestedExport();
  }, [shouldStart]);

  if (job?.state === 'done') {
    return (
      <VideoResult
        job={job}
        header={<ExportHeader projectId={project.id} title="Your video is ready" />}
      />
    );
  }
  if (job?.state === 'failed') {
    return <ExportFailure job={job} onRetry={startExport} onDismiss={() => deleteExport(job.id)} />;
  }
  if (job) {
    return (
      <ExportProgress
        projectId={project.id}
        fraction={job.progress}
        {...describeProgress(job)}
        onCancel={() => deleteExport(job.id)}
      />
    );
  }
  if (isRequested && isAligning) {
    return (
      <ExportProgress
        projectId={project.id}
        fraction={1 - pendingCount / project.photos.length}
        title="Aligning your photos"
        message={`${formatCount(pendingCount, 'photo')} left. Your export starts next.`}
        onCancel={() => setIsRequested(false)}
      />
    );
  }
  if (isChoosingPhotos) {
    return (
      <PhotoChooser project={project} photos={photos} onClose={() => setIsChoosingPhotos(false)} />
    );
  }
  return (
    <>
      <ExportForm
        project={project}
        summary={summary}
        isSupported={isSupported}
        canExport={canExport}
        onExport={() => setIsRequested(true)}
        onChoosePhotos={() => setIsChoosingPhotos(true)}
      />
      {isRequested && reviewPhotoIds.length > 0 && (
        <ReviewQuestion
          projectId={project.id}
          photoIds={reviewPhotoIds}
          hasOtherPhotos={reviewPhotoIds.length < photos.length}
          onExport={startExport}
          onClose={() => setIsRequested(false)}
        />
      )}
    </>
  );
}
