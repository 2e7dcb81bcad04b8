import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { AlignedStill } from '@/components/aligned-still';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { OPACITY, RADIUS, SPACING } from '@/constants/theme';
import type { ProjectPhoto, SubjectType } from '@/core/project/schema';
import { useTheme } from '@/hooks/use-theme';
import type { PreviewStore } from '@/stores/preview-store';
import { playHaptic } from '@/utils/haptics';

import { getItemOffset, HOLD_DURATION_MS, STILL_HEIGHT, STILL_WIDTH } from './metrics';
import type { PhotoStatus } from './photo-status';

interface FilmstripItemProps {
  readonly photo: ProjectPhoto;
  readonly subjectType: SubjectType;
  readonly status: PhotoStatus;
  /** Position in the strip, which differs from the project's order during a drag. */
  readonly index: number;
  readonly preview: PreviewStore;
  /** Undefined while no photo is selected: the border then follows the preview. */
  readonly isSelected: boolean | undefined;
  readonly isDragged: boolean;
  onSelect(photoId: string | null): void;
}

function FilmstripItemView({
  photo,
  subjectType,
  status,
  index,
  preview,
  isSelected,
  isDragged,
  onSelect,
}: FilmstripItemProps): ReactElement {
  const { colors } = useTheme();
  const isCurrent = useStore(preview, (state) => isSelected ?? state.still?.photoId === photo.id);
  const offset = getItemOffset(index);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: 160 }) }],
  }));

  function toggleSelection(): void {
    playHaptic('selection');
    onSelect(isSelected ? null : photo.id);
  }

  return (
    <Animated.View style={[styles.item, positionStyle, isDragged && styles.dimmed]}>
      <Touchable
        aria-label={`Photo ${index + 1}, ${status.label}`}
        aria-pressed={isSelected ?? false}
        accessibilityState={{ selected: isSelected }}
        onPress={toggleSelection}
        // A long press starts a drag. Handling it here suppresses the press at its end.
        delayLongPress={HOLD_DURATION_MS}
        onLongPress={() => undefined}
        style={[styles.still, { backgroundColor: colors.surface }]}>
        <AlignedStill
          photo={photo}
          subjectType={subjectType}
          style={[styles.still, status.isExcluded && styles.dimmed]}
        />
        {isCurrent && <View style={[styles.outline, { borderColor: colors.accentText }]} />}
        <View
          style={[
            styles.badge,
            { backgroundColor: colors[status.fill], borderColor: colors.background },
          ]}>
          <Icon name={status.icon} size={11} color="onBadge" />
        </View>
      </Touchable>
    </Animated.View>
  );
}

// The strip renders on every drag event, and creates its items in a loop.
export const FilmstripItem = memo(FilmstripItemView);

const styles = StyleSheet.create({
  item: { position: 'absolute', left: 0, top: SPACING.xs },
  still: { width: STILL_WIDTH, height: STILL_HEIGHT, borderRadius: RADIUS.sm },
  dimmed: { opacity: OPACITY.disabled },
  outline: {
    position: 'absolute',
    inset: -3,
    borderWidth: 2,
    borderRadius: RADIUS.sm + 3,
    pointerEvents: 'none',
  },
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.full,
  },
});
