import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/empty-state';
import { ProjectGate } from '@/components/project-gate';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { formatCount } from '@/core/format-count';
import { acceptPhotos } from '@/core/project/alignment-edits';
import { countPhotosByStatus } from '@/core/project/photos';
import type { Project } from '@/core/project/schema';
import { useProjectEditor } from '@/hooks/use-project-editor';

import { AcceptAllGrid } from './accept-all-grid';
import { PhotoReview } from './photo-review';
import { useReviewQueue } from './use-review-queue';

const PENDING_STATE = {
  icon: 'clock',
  title: 'Still aligning',
  message: 'Photos that need a look will appear here.',
} as const;
const FINISHED_STATE = {
  icon: 'checkCircle',
  title: 'Nothing needs a look',
  message: 'To adjust any photo, tap it in the filmstrip.',
} as const;

function ProjectReview({
  project,
  photoId,
}: {
  readonly project: Project;
  readonly photoId?: string;
}): ReactElement {
  const { editWithUndoToast } = useProjectEditor(project.id);
  const queue = useReviewQueue(project, photoId);
  const [isGridOpen, setIsGridOpen] = useState(false);
  const photo = queue.photos[queue.index];
  const uncertainPhotos = queue.photos.filter(({ alignStatus }) => alignStatus === 'needsReview');
  const counts = countPhotosByStatus(project.photos);

  function acceptSelection(photoIds: readonly string[]): void {
    editWithUndoToast(
      (current) => acceptPhotos(current, photoIds),
      `${formatCount(photoIds.length, 'photo')} accepted.`,
    );
    if (photoIds.length === counts.needsReview + counts.failed) queue.closeReview();
    queue.restartQueue();
    setIsGridOpen(false);
  }

  if (isGridOpen && uncertainPhotos.length > 0) {
    return (
      <AcceptAllGrid
        project={project}
        photos={uncertainPhotos}
        onAccept={acceptSelection}
        onClose={() => setIsGridOpen(false)}
      />
    );
  }
  if (photo) {
    const canAcceptAll = queue.photos.length > 1 && uncertainPhotos.length > 0;
    return (
      <PhotoReview
        project={project}
        photo={photo}
        queue={queue}
        onAcceptAll={canAcceptAll ? () => setIsGridOpen(true) : undefined}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title="Review" onDismiss={queue.closeReview} />}>
      <EmptyState
        {...(counts.pending > 0 ? PENDING_STATE : FINISHED_STATE)}
        action={{ label: 'Done', onPress: queue.closeReview }}
      />
    </Screen>
  );
}

export function ReviewScreen(): ReactElement {
  const { photoId } = useLocalSearchParams<{ photoId?: string }>();
  return (
    <ProjectGate>
      {(project) => <ProjectReview key={photoId} project={project} photoId={photoId} />}
    </ProjectGate>
  );
}
