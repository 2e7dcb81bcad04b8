import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { formatCount } from '@/core/format-count';
import { skipPhotos } from '@/core/project/photo-edits';
import { useNavigate } from '@/hooks/use-navigate';
import { useProjectEditor } from '@/hooks/use-project-editor';

interface ReviewQuestionProps {
  readonly projectId: string;
  /** The photos that need review. */
  readonly photoIds: readonly string[];
  readonly hasOtherPhotos: boolean;
  onExport(): void;
  onClose(): void;
}

export function ReviewQuestion({
  projectId,
  photoIds,
  hasOtherPhotos,
  onExport,
  onClose,
}: ReviewQuestionProps): ReactElement {
  const { push } = useNavigate();
  const { editProject } = useProjectEditor(projectId);

  function exportOtherPhotos(): void {
    editProject((project) => skipPhotos(project, photoIds));
    onExport();
  }

  return (
    <ConfirmDialog
      title={`${formatCount(photoIds.length, 'photo needs', 'photos need')} a look`}
      message="Beatlock isn’t sure it found your subject, so the video may jump there."
      onClose={onClose}
      actions={[
        { label: 'Review', onPress: () => push(`/project/${projectId}/review`) },
        { label: 'Leave out', disabled: !hasOtherPhotos, onPress: exportOtherPhotos },
        { label: 'Include', onPress: onExport },
      ]}
    />
  );
}
