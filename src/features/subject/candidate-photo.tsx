import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { GlassContainer } from '@/components/glass-container';
import { Icon } from '@/components/icon';
import { LoadingState } from '@/components/loading-state';
import { ThemedText } from '@/components/themed-text';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { fitRect } from '@/core/geometry/size';
import type { Size } from '@/core/geometry/types';
import { createImageScene } from '@/core/scene/image-scene';
import { useRasterImage } from '@/hooks/use-raster-image';
import { useServices } from '@/services/services-context';
import { describeError } from '@/utils/describe-error';

import { CandidateTarget } from './candidate-target';
import { getCandidateLabel } from './subject-texts';
import type { SubjectDraft } from './use-subject-draft';

interface CandidatePhotoProps {
  readonly assetId: string | undefined;
  readonly draft: SubjectDraft;
}

/** Shows the photo as large as the free space allows, with a target on each candidate. */
export function CandidatePhoto({ assetId, draft }: CandidatePhotoProps): ReactElement {
  const { SceneView } = useServices();
  const { image, error } = useRasterImage(assetId, 'photo');
  const [stageSize, setStageSize] = useState<Size>({ width: 240, height: 240 });
  const { x, y, width, height } = fitRect(image ?? stageSize, stageSize, 'contain');

  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setStageSize(nativeEvent.layout)
      }>
      {error ? (
        <>
          <Icon name="missingPhoto" size={36} color="textSecondary" />
          <ThemedText variant="subheadline" color="textSecondary" align="center">
            {describeError(error)}
          </ThemedText>
        </>
      ) : (
        !image && <LoadingState />
      )}
      {image && (
        <View
          role={draft.candidates.length > 0 ? 'radiogroup' : 'img'}
          aria-label={`Photo ${draft.photoIndex + 1}`}
          style={{ position: 'absolute', left: x, top: y, width, height }}>
          <View style={styles.photo}>
            <SceneView
              scene={createImageScene(image)}
              getImage={() => image}
              size={{ width, height }}
            />
          </View>
          {draft.search.isSearching && (
            <GlassContainer style={styles.spinner}>
              <ActivityIndicator aria-hidden color={COLORS.dark.onMedia} />
            </GlassContainer>
          )}
          {draft.candidates.map((candidate, index) => (
            <CandidateTarget
              key={index}
              label={getCandidateLabel(candidate, index)}
              box={candidate.box}
              photoSize={{ width, height }}
              isSelected={candidate === draft.selectedCandidate}
              onPress={() => draft.selectCandidate(candidate)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    minHeight: 150,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  spinner: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.full,
  },
  photo: { borderRadius: RADIUS.card, borderCurve: 'continuous', overflow: 'hidden' },
});
