import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AlignedStill } from '@/components/aligned-still';
import { Pill } from '@/components/pill';
import { Touchable } from '@/components/touchable';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import type { Candidate } from '@/core/recognition/types';
import { useTheme } from '@/hooks/use-theme';
import { playHaptic } from '@/utils/haptics';

import { createDraft } from '../marker-draft';
import type { MarkerEditor } from '../use-marker-editor';

interface CandidateStripProps extends Pick<MarkerEditor, 'context' | 'updateDraft'> {
  readonly candidates: readonly Candidate[];
  readonly markedCandidate: Candidate | null;
}

/** Every detected face or word, including those outside the visible part of the photo. */
export function CandidateStrip({
  context,
  updateDraft,
  candidates,
  markedCandidate,
}: CandidateStripProps): ReactElement {
  const { colors } = useTheme();
  const { photo, subjectType } = context;

  function renderCandidate(candidate: Candidate, index: number): ReactElement {
    const { anchors, text } = candidate;
    const isSelected = candidate === markedCandidate;
    function selectCandidate(): void {
      playHaptic('selection');
      updateDraft(() => createDraft(context, anchors));
    }
    if (text) {
      return (
        <Pill
          key={index}
          label={text}
          accessibilityLabel={`Move markers to ${text}`}
          isSelected={isSelected}
          onPress={selectCandidate}
        />
      );
    }
    return (
      <Touchable
        key={index}
        aria-label={`Move markers to ${subjectType === 'pet' ? 'pet' : 'face'} ${index + 1}`}
        aria-pressed={isSelected}
        accessibilityState={{ selected: isSelected }}
        onPress={selectCandidate}
        style={[
          styles.face,
          {
            backgroundColor: colors.scrim,
            borderColor: isSelected ? colors.accent : colors.onMedia,
          },
        ]}>
        <AlignedStill
          photo={{ ...photo, anchors, rotation: 0 }}
          subjectType={subjectType}
          style={styles.still}
        />
      </Touchable>
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {candidates.map(renderCandidate)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginRight: 'auto', borderRadius: MIN_TARGET_SIZE / 2 },
  content: { gap: SPACING.sm },
  face: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    overflow: 'hidden',
    borderWidth: 2.5,
    borderRadius: RADIUS.full,
    outlineOffset: -2,
  },
  still: { flex: 1, transform: [{ scale: 1.5 }] },
});
