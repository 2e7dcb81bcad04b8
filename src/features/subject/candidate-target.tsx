import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import type { Rect, Size } from '@/core/geometry/types';
import { clampNumber } from '@/core/math';
import { useTheme } from '@/hooks/use-theme';

interface CandidateTargetProps {
  readonly label: string;
  /** In 0..1 of the photo. */
  readonly box: Rect;
  /** The photo's size on the screen. */
  readonly photoSize: Size;
  readonly isSelected: boolean;
  onPress(): void;
}

/** Pads an interval in 0..1 to a touch target, and keeps it inside `photoLength` points. */
function layOutAxis(
  start: number,
  length: number,
  photoLength: number,
): [offset: number, size: number] {
  const size = clampNumber(length * photoLength + SPACING.md, MIN_TARGET_SIZE, photoLength);
  return [clampNumber((start + length / 2) * photoLength - size / 2, 0, photoLength - size), size];
}

function getFrameStyle(box: Rect, photoSize: Size): ViewStyle {
  const [left, width] = layOutAxis(box.x, box.width, photoSize.width);
  const [top, height] = layOutAxis(box.y, box.height, photoSize.height);
  // A small candidate stays tappable inside a large one.
  return { left, top, width, height, zIndex: Math.round(photoSize.width - width) };
}

export function CandidateTarget({
  label,
  box,
  photoSize,
  isSelected,
  onPress,
}: CandidateTargetProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.frame, getFrameStyle(box, photoSize), { borderColor: colors.onMedia }]}>
      {isSelected && (
        <>
          <View style={[styles.selection, { borderColor: colors.accent }]} />
          <View
            style={[styles.badge, { backgroundColor: colors.accent, borderColor: colors.onMedia }]}>
            <Icon name="check" size={13} color="onAccent" />
          </View>
        </>
      )}
    </Touchable>
  );
}

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.card,
    boxShadow: '0 0 6px rgba(0,0,0,0.55)',
  },
  selection: { flex: 1, borderWidth: 3, borderRadius: RADIUS.card - BORDER_WIDTH },
  badge: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -SPACING.sm,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.full,
  },
});
