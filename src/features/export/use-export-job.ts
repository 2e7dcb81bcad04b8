import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { type ExportJob, isJobActive } from '@/core/export/job';
import type { Project } from '@/core/project/schema';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStores } from '@/stores/stores-context';
import { playHaptic } from '@/utils/haptics';

import { describeFailure } from './wording';

interface ExportJobControls {
  /** The project's active or failed job, or the one that finished while the screen was open. */
  readonly job: ExportJob | undefined;
  /** `excludedAssetIds` stay excluded from later attempts on this screen. */
  startExport(excludedAssetIds?: readonly string[]): void;
}

/** A job continues when the screen closes, and then reports its outcome in a toast. */
export function useExportJob(
  { id: projectId, updatedAt }: Project,
  initialJobId: string | null,
): ExportJobControls {
  const exportStore = useStores().exports;
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [jobId, setJobId] = useState(initialJobId);
  const [excludedAssetIds, setExcludedAssetIds] = useState<readonly string[]>([]);
  // After an edit, Retry would bypass the wait for alignment and the review question.
  const isCurrentFailure = (item: ExportJob): boolean =>
    item.state === 'failed' && item.projectUpdatedAt === updatedAt;
  const job = useStore(
    exportStore,
    ({ jobs, videos }) =>
      jobs.find(
        (item) => item.projectId === projectId && (isJobActive(item) || isCurrentFailure(item)),
      ) ?? videos.find(({ id }) => id === jobId),
  );
  if (job && job.id !== jobId) setJobId(job.id);

  function reportOutcome(result: ExportJob): void {
    if (result.state === 'cancelled') return;
    setJobId(result.id);
    playHaptic(result.state === 'done' ? 'success' : 'warning');
    if (navigation.isFocused()) return;
    if (result.state === 'done') {
      const openVideo = (): void =>
        router.push(`/project/${projectId}/videos?exportId=${result.id}`);
      showToast('Your video is ready.', { label: 'View', onPress: openVideo });
    } else {
      showToast(describeFailure(result));
    }
  }

  return {
    job,
    startExport(assetIds = []) {
      const allAssetIds = [...excludedAssetIds, ...assetIds];
      if (assetIds.length > 0) setExcludedAssetIds(allAssetIds);
      void exportStore.getState().startExport(projectId, allAssetIds).then(reportOutcome);
    },
  };
}
