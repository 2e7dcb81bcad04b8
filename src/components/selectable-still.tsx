import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OPACITY, RADIUS, SPACING } from '@/constants/theme';
import type { StillPhoto } from '@/core/preview/still-thumbnail';
import type { SubjectType } from '@/core/project/schema';
import { useTheme } from '@/hooks/use-theme';
import { playHaptic } from '@/utils/haptics';

import { AlignedStill } from './aligned-still';
import { SelectionMark } from './selection-mark';
import { Touchable } from './touchable';

interface SelectableStillProps {
  readonly photo: StillPhoto;
  readonly subjectType: SubjectType;
  readonly label: string;
  readonly isSelected: boolean;
  readonly isDimmed?: boolean;
  onToggle(): void;
}

/** A grid cell that shows an aligned photo as a checkbox. */
export function SelectableStill({
  photo,
  subjectType,
  label,
  isSelected,
  isDimmed = false,
  onToggle,
}: SelectableStillProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => {
        playHaptic('selection');
        onToggle();
      }}
      style={[styles.cell, { backgroundColor: colors.surface }]}>
      <AlignedStill
        photo={photo}
        subjectType={subjectType}
        style={[styles.still, isDimmed && styles.dimmed]}
      />
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { aspectRatio: 3 / 4, margin: SPACING.xs, borderRadius: RADIUS.md },
  still: { flex: 1, borderRadius: RADIUS.md },
  dimmed: { opacity: OPACITY.disabled },
});
