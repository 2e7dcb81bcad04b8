import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { EmptyState } from '@/components/empty-state';
import { ListGroup } from '@/components/list-group';
import { LoadingState } from '@/components/loading-state';
import { ProjectGate } from '@/components/project-gate';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useNavigate } from '@/hooks/use-navigate';
import { useStores } from '@/stores/stores-context';

import { useDeleteExport } from './use-delete-export';
import { VideoResult } from './video-result';
import { VideoRow } from './video-row';

/** The project's exported videos, or with `?exportId=` the player of one of them. */
function ProjectVideos({ projectId }: { readonly projectId: string }): ReactElement {
  const { exportId } = useLocalSearchParams<{ exportId?: string }>();
  const exportStore = useStores().exports;
  const { push, replace } = useNavigate();
  const deleteExport = useDeleteExport();
  const isLoaded = useStore(exportStore, (state) => state.isLoaded);
  const videos = useStore(exportStore, (state) => state.videos).filter(
    (job) => job.projectId === projectId,
  );
  const [jobIdToDelete, setJobIdToDelete] = useState<string | null>(null);
  const listHref = `/project/${projectId}/videos` as const;

  const openJob = videos.find(({ id }) => id === exportId);
  if (openJob) {
    return (
      <VideoResult
        job={openJob}
        header={<ScreenHeader title={openJob.title} dismissal="back" fallbackHref={listHref} />}
      />
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title="Exported videos"
          dismissal="back"
          fallbackHref={`/project/${projectId}`}
        />
      }
      isScrollable>
      {!isLoaded && <LoadingState />}
      {isLoaded && videos.length === 0 && (
        <EmptyState
          icon="film"
          title="No videos yet"
          message="Videos that you export from this project stay here."
          action={{
            label: 'Export a video',
            onPress: () => replace(`/project/${projectId}/export`),
          }}
        />
      )}
      {videos.length > 0 && (
        <ListGroup>
          {videos.map((job) => (
            <VideoRow
              key={job.id}
              job={job}
              onPlay={() => push(`${listHref}?exportId=${job.id}`)}
              onDelete={() => setJobIdToDelete(job.id)}
            />
          ))}
        </ListGroup>
      )}
      {jobIdToDelete !== null && (
        <ConfirmDialog
          title="Delete this video?"
          message="Your project, and copies that you saved or sent, stay as they are."
          actions={[
            { label: 'Delete', variant: 'destructive', onPress: () => deleteExport(jobIdToDelete) },
          ]}
          onClose={() => setJobIdToDelete(null)}
        />
      )}
    </Screen>
  );
}

export function VideosScreen(): ReactElement {
  return <ProjectGate>{(project) => <ProjectVideos projectId={project.id} />}</ProjectGate>;
}
