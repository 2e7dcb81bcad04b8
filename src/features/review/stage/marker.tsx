import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { RADIUS } from '@/constants/theme';
import type { Point } from '@/core/geometry/types';
import { useTheme } from '@/hooks/use-theme';

import {
  getMarkerPosition,
  getVisibleIndices,
  MARKER_RADIUS,
  type MarkerIndex,
  nudgeMarker,
  selectMarker,
} from '../marker-draft';
import { SUBJECT_TEXTS } from '../review-texts';
import type { MarkerEditor } from '../use-marker-editor';

const BADGE_SIZE = 20;
const NUDGE_ACTIONS: readonly { name: string; label: string; offset: Point }[] = [
  { name: 'moveLeft', label: 'Move left', offset: [-5, 0] },
  { name: 'moveRight', label: 'Move right', offset: [5, 0] },
  { name: 'moveUp', label: 'Move up', offset: [0, -5] },
  { name: 'moveDown', label: 'Move down', offset: [0, 5] },
];

export function MarkerBadge({
  letter,
  center: [x, y],
}: {
  readonly letter: string;
  readonly center: Point;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { left: x - BADGE_SIZE / 2, top: y - BADGE_SIZE / 2, backgroundColor: colors.accent },
      ]}>
      <ThemedText variant="caption" weight="bold" color="onAccent" allowFontScaling={false}>
        {letter}
      </ThemedText>
    </View>
  );
}

/** StageGestures handles the pointer. The marker itself serves the keyboard and screen readers. */
export function Marker({
  editor: { context, draft, updateDraft },
  index,
}: {
  readonly editor: MarkerEditor;
  readonly index: MarkerIndex;
}): ReactElement {
  const { colors } = useTheme();
  const { markerLetters, markerNames } = SUBJECT_TEXTS[context.subjectType];
  const [x, y] = getMarkerPosition(draft, index);
  const isActive = draft.activeIndex === index;
  const outline = isActive ? `0 0 0 3px ${colors.accent}` : `0 0 0 1.5px ${colors.scrim}`;
  return (
    <View
      accessible
      role="button"
      tabIndex={0}
      aria-label={markerNames[index]}
      aria-pressed={isActive}
      accessibilityActions={NUDGE_ACTIONS.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const action = NUDGE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
        if (action) updateDraft((current) => nudgeMarker(current, action.offset, context, index));
      }}
      // A click also moves the focus, after the gesture has selected the marker.
      onFocus={() =>
        updateDraft((current) =>
          current.grabOffset ? current : selectMarker(current, index, context),
        )
      }
      style={[
        styles.marker,
        { transform: [{ translateX: x }, { translateY: y }] },
        !getVisibleIndices(draft, context).includes(index) && styles.hidden,
      ]}>
      <View style={[styles.ring, { borderColor: colors.onMedia, boxShadow: outline }]}>
        <View
          style={[
            styles.dot,
            { backgroundColor: colors.onMedia, boxShadow: `0 0 0 1px ${colors.scrim}` },
          ]}
        />
      </View>
      <MarkerBadge letter={markerLetters[index]} center={[MARKER_RADIUS, -16]} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -MARKER_RADIUS,
    top: -MARKER_RADIUS,
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
    borderRadius: RADIUS.full,
    outlineOffset: 4,
    cursor: 'pointer',
  },
  hidden: { opacity: 0, pointerEvents: 'none' },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderRadius: RADIUS.full,
  },
  dot: { width: 3, height: 3, borderRadius: RADIUS.full },
  badge: {
    position: 'absolute',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
