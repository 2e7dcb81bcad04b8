import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/theme';
import { multiplyMatrices, solveSimilarity } from '@/core/geometry/matrix';
import { getMidpoint } from '@/core/geometry/point';
import type { Matrix } from '@/core/geometry/types';
import type { AlignedPhoto } from '@/core/project/photos';
import { findCandidateAt } from '@/core/recognition/subject-ref';
import type { Candidate } from '@/core/recognition/types';
import { createImageScene } from '@/core/scene/image-scene';
import { buildStillScene } from '@/core/preview/still-thumbnail';
import { getAlignmentMatrix } from '@/core/scene/placement';
import { useRasterImage } from '@/hooks/use-raster-image';
import { useServices } from '@/services/services-context';

import {
  canSaveDraft,
  getMarkerPosition,
  MARKER_INDICES,
  type MarkerDraft,
  zoomOnMarker,
} from '../marker-draft';
import type { MarkerEditor } from '../use-marker-editor';
import type { PhotoImages } from '../use-photo-images';
import { getViewWidth } from '../viewport';
import { CandidateStrip } from './candidate-strip';
import { Marker } from './marker';
import { StageGestures } from './stage-gestures';
import { StageInsets } from './stage-insets';
import { useMarkerShortcuts } from './use-marker-shortcuts';

interface ReviewStageProps {
  readonly editor: MarkerEditor;
  readonly images: PhotoImages;
  readonly candidates: readonly Candidate[];
  readonly previousPhoto: AlignedPhoto | undefined;
  readonly isOverlayVisible: boolean;
  readonly isLocked: boolean;
}

/** Puts the anchors of `previousPhoto` on the markers, as the two photos coincide in the video. */
function getOverlayMatrix(previousPhoto: AlignedPhoto, draft: MarkerDraft): Matrix {
  return multiplyMatrices(
    solveSimilarity(
      [
        [0, 0],
        [1, 0],
      ],
      [getMarkerPosition(draft, 0), getMarkerPosition(draft, 1)],
    ),
    getAlignmentMatrix(previousPhoto, [0.5, 0], 1),
  );
}

export function ReviewStage({
  editor,
  images,
  candidates,
  previousPhoto,
  isOverlayVisible,
  isLocked,
}: ReviewStageProps): ReactElement {
  const { SceneView } = useServices();
  const { context, draft, updateDraft } = editor;
  const { photo, stageSize } = context;
  const previousImage = useRasterImage(previousPhoto?.assetId, 'photo').image;
  const previousStill =
    previousPhoto && previousImage ? { photo: previousPhoto, image: previousImage } : null;
  const markedCandidate =
    draft.unplacedIndex === null
      ? findCandidateAt({ candidates, photoSize: photo }, getMidpoint(...draft.anchors))
      : null;
  const otherCandidates = candidates.filter((candidate) => candidate !== markedCandidate);
  const isEnlarged = getViewWidth(draft.view) * PixelRatio.get() > images.photo.width;
  useMarkerShortcuts(editor);

  return (
    <>
      <StageGestures editor={editor} candidates={otherCandidates} isLocked={isLocked}>
        <SceneView
          scene={buildStillScene(photo, draft.view, stageSize)}
          getImage={({ variant }) => images[variant === 'photo' && isEnlarged ? 'detail' : variant]}
          size={stageSize}
        />
        {isOverlayVisible && previousStill && canSaveDraft(draft, context) && (
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            <SceneView
              scene={createImageScene(stageSize, getOverlayMatrix(previousStill.photo, draft))}
              getImage={() => previousStill.image}
              size={stageSize}
            />
          </View>
        )}
        {MARKER_INDICES.map((index) => (
          <Marker key={index} editor={editor} index={index} />
        ))}
      </StageGestures>
      <StageInsets editor={editor} images={images} previousStill={previousStill} />
      <View style={styles.toolbar}>
        {otherCandidates.length > 0 && (
          <CandidateStrip
            context={context}
            updateDraft={updateDraft}
            candidates={candidates}
            markedCandidate={markedCandidate}
          />
        )}
        <IconButton
          icon="zoomOut"
          label="Zoom out"
          variant="glass"
          size={36}
          onPress={() => updateDraft((current) => zoomOnMarker(current, -1, context))}
        />
        <IconButton
          icon="zoomIn"
          label="Zoom in"
          variant="glass"
          size={36}
          onPress={() => updateDraft((current) => zoomOnMarker(current, 1, context))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { opacity: 0.4 },
  toolbar: {
    position: 'absolute',
    left: 12,
    right: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
