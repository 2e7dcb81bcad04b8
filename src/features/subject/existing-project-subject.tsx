import { Redirect, router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { changeSubject, getSubjectKey } from '@/core/project/alignment-edits';
import type { Project } from '@/core/project/schema';
import { useProjectEditor } from '@/hooks/use-project-editor';
import { formatCount } from '@/utils/format';

import { openManualReview } from './open-manual-review';
import { type SubjectChoice, SubjectChooser } from './subject-chooser';

/** Changes the subject of `project`, after a confirmation when that discards manual alignments. */
export function ExistingProjectSubject({ project }: { readonly project: Project }): ReactElement {
  const { editWithUndoToast } = useProjectEditor(project.id);
  const [unconfirmedChoice, setUnconfirmedChoice] = useState<SubjectChoice | null>(null);
  const isAppliedRef = useRef(false);
  const manualCount = project.photos.filter(
    (photo) => (photo.statusBeforeSkip ?? photo.alignStatus) === 'manual',
  ).length;

  function applyChoice({ subject, manualPhotoIndex }: SubjectChoice): void {
    if (isAppliedRef.current) return;
    isAppliedRef.current = true;
    editWithUndoToast((current) => changeSubject(current, subject), 'Subject changed.');
    router.dismissTo(`/project/${project.id}`);
    openManualReview(project, manualPhotoIndex);
  }

  function handleChoice(choice: SubjectChoice): void {
    const isChange = getSubjectKey(choice.subject) !== getSubjectKey(project);
    if (isChange && manualCount > 0) setUnconfirmedChoice(choice);
    else applyChoice(choice);
  }

  if (project.photos.length === 0) return <Redirect href={`/picker?projectId=${project.id}`} />;
  const { subjectType, subjectText, subjectRef } = project;
  return (
    <>
      <SubjectChooser
        assetIds={project.photos.map(({ assetId }) => assetId)}
        currentSubject={{ subjectType, subjectText, subjectRef }}
        fallbackHref={`/project/${project.id}`}
        onChoose={handleChoice}
      />
      {unconfirmedChoice && (
        <ConfirmDialog
          title="Discard your manual alignments?"
          message={`You aligned ${formatCount(manualCount, 'photo')} yourself. A new subject starts every photo over.`}
          actions={[
            {
              label: 'Change subject',
              variant: 'destructive',
              onPress: () => applyChoice(unconfirmedChoice),
            },
          ]}
          onClose={() => setUnconfirmedChoice(null)}
        />
      )}
    </>
  );
}
