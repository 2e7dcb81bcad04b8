import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { EmptyState } from '@/components/empty-state';
import { LoadingState } from '@/components/loading-state';
import { Screen } from '@/components/screen';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import type { Size } from '@/core/geometry/types';
import { saveManualAnchors } from '@/core/project/alignment-edits';
import { type AlignedPhoto, isIncluded } from '@/core/project/photos';
import type { Project, ProjectPhoto } from '@/core/project/schema';
import { useExitGuard } from '@/hooks/use-exit-guard';
import { useHasModelError } from '@/hooks/use-has-model-error';
import { useProjectEditor } from '@/hooks/use-project-editor';
import { useStores } from '@/stores/stores-context';
import { describeError } from '@/utils/describe-error';
import { playHaptic } from '@/utils/haptics';

import { HintBar } from './hint-bar';
import { canSaveDraft } from './marker-draft';
import { ReviewActions } from './review-actions';
import { ReviewHeader } from './review-header';
import { describeReviewReason } from './review-reason';
import { getHint } from './review-texts';
import { ReviewTools } from './review-tools';
import { ReviewStage } from './stage/review-stage';
import { mergeCandidates, useDetections } from './use-detections';
import { useMarkerEditor } from './use-marker-editor';
import { usePhotoImages } from './use-photo-images';
import type { ReviewQueue } from './use-review-queue';

interface PhotoReviewProps {
  readonly project: Project;
  readonly photo: ProjectPhoto;
  readonly queue: ReviewQueue;
  onAcceptAll?(): void;
}

/** The video loops, so its last photo precedes the first. */
function findPreviousPhoto({ photos }: Project, photo: ProjectPhoto): AlignedPhoto | undefined {
  const index = photos.indexOf(photo);
  return [...photos.slice(index + 1), ...photos.slice(0, index)].filter(isIncluded).at(-1);
}

export function PhotoReview({
  project,
  photo,
  queue,
  onAcceptAll,
}: PhotoReviewProps): ReactElement {
  const { recognition } = useStores();
  const hasModelError = useHasModelError(project.id) && photo.alignStatus === 'pending';
  const { editProject } = useProjectEditor(project.id);
  const [stageSize, setStageSize] = useState<Size>({ width: 1, height: 1 });
  const [isOverlayVisible, setIsOverlayVisible] = useState(false);
  const [unconfirmedExit, setUnconfirmedExit] = useState<(() => void) | null>(null);
  const { images, photoSize, error, retryLoading } = usePhotoImages(photo);
  const context = {
    photo: { ...photo, ...photoSize },
    subjectType: project.subjectType,
    stageSize,
  };
  const editor = useMarkerEditor(project.id, context);

  const detections = useDetections(project, photo);
  const previousPhoto = findPreviousPhoto(project, photo);
  const { draft } = editor;
  const canSave = images !== null && canSaveDraft(draft, context);
  const hasUnsavedMarkers = draft.isModified && canSave;

  function saveMarkers(exitPhoto = queue.finishPhoto): void {
    editProject((current) => saveManualAnchors(current, photo.id, draft.anchors, photoSize));
    playHaptic('success');
    exitPhoto();
  }

  function requestExit(exitPhoto: () => void): void {
    if (hasUnsavedMarkers) setUnconfirmedExit(() => exitPhoto);
    else exitPhoto();
  }

  const requestClose = (): void => requestExit(queue.closeReview);
  useExitGuard(hasUnsavedMarkers, requestClose);

  const isComplete =
    project.subjectType === 'custom' && !photo.anchors && draft.isPlacedByTaps && canSave;
  const handleCompletion = useEffectEvent(saveMarkers);
  useEffect(() => {
    if (isComplete) handleCompletion();
  }, [isComplete]);

  const header = (
    <ReviewHeader
      queue={queue}
      photoIndex={project.photos.indexOf(photo)}
      onAcceptAll={onAcceptAll && (() => requestExit(onAcceptAll))}
      onClose={requestClose}
    />
  );
  const placeholder = error ? (
    <EmptyState
      icon="missingPhoto"
      title="Can’t open this photo"
      message={describeError(error)}
      action={{ label: 'Retry', variant: 'secondary', onPress: retryLoading }}
    />
  ) : (
    <LoadingState />
  );

  return (
    <Screen width="full" header={header}>
      {hasModelError && (
        <Banner
          tone="error"
          message="Automatic alignment couldn’t start. You can place the markers yourself."
          action={{ label: 'Retry', onPress: () => recognition.getState().retryRecognition() }}
          style={styles.banner}
        />
      )}
      <View
        testID="review-stage"
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.width > 0 && layout.height > 0)
            setStageSize({ width: layout.width, height: layout.height });
        }}>
        {images ? (
          <ReviewStage
            editor={editor}
            images={images}
            candidates={mergeCandidates(detections)}
            previousPhoto={previousPhoto}
            isOverlayVisible={isOverlayVisible}
            isLocked={queue.isLocked}
          />
        ) : (
          placeholder
        )}
      </View>
      <View style={styles.controls}>
        <HintBar
          reason={error ? null : describeReviewReason(project, photo, detections)}
          hint={
            images
              ? getHint(draft, context, { hasGuide: Boolean(previousPhoto), hasModelError })
              : ''
          }
          queue={queue}
          onOpenIndex={(index) => requestExit(() => queue.openIndex(index))}
        />
        <ReviewTools
          projectId={project.id}
          editor={editor}
          hasPreviousPhoto={Boolean(previousPhoto)}
          isOverlayVisible={isOverlayVisible}
          onToggleOverlay={() => setIsOverlayVisible(!isOverlayVisible)}
        />
        <ReviewActions
          projectId={project.id}
          photo={photo}
          queue={queue}
          canSave={canSave}
          onSave={() => saveMarkers()}
        />
      </View>
      {unconfirmedExit && (
        <ConfirmDialog
          title="Save these markers?"
          message="You moved the markers on this photo."
          actions={[
            { label: 'Save markers', onPress: () => saveMarkers(unconfirmedExit) },
            { label: 'Discard', onPress: unconfirmedExit },
          ]}
          onClose={() => setUnconfirmedExit(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
  // With `hidden`, a browser would scroll the stage to a marker outside it that takes the focus.
  stage: { flex: 1, overflow: Platform.OS === 'web' ? ('clip' as 'hidden') : 'hidden' },
  controls: { width: '100%', maxWidth: MAX_CONTENT_WIDTH.column, alignSelf: 'center' },
});
