import { type ReactElement, useEffect, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { PhotoThumbnail } from '@/components/photo-thumbnail';
import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { LibraryAsset } from '@/services/photo-library';
import { formatDate } from '@/utils/format';

export const CELL_MARGIN = 1;

interface PhotoCellProps {
  readonly asset: LibraryAsset;
  readonly index: number;
  /** The photo's position in the video. Undefined when it is not selected. */
  readonly selectionNumber: number | undefined;
  readonly isInProject: boolean;
  readonly tabIndex: 0 | -1 | undefined;
  readonly shouldFocus: boolean;
  onSelect(index: number, isRangeEnd: boolean): void;
  onFocusChange(index: number | null): void;
}

function hasShiftKey({ nativeEvent }: GestureResponderEvent): boolean {
  return 'shiftKey' in nativeEvent && nativeEvent.shiftKey === true;
}

export function PhotoCell({
  asset,
  index,
  selectionNumber,
  isInProject,
  tabIndex,
  shouldFocus,
  onSelect,
  onFocusChange,
}: PhotoCellProps): ReactElement {
  const { colors } = useTheme();
  const viewRef = useRef<View>(null);
  const isSelected = selectionNumber !== undefined;
  const labelParts = [
    `Photo ${index + 1}`,
    asset.captureTimeMs !== null && formatDate(asset.captureTimeMs),
    isSelected && `number ${selectionNumber}`,
    isInProject && 'already in this project',
  ];

  useEffect(() => {
    if (!shouldFocus) return;
    const view = viewRef.current;
    view?.focus();
    // A recycled cell must not carry the focus to another photo.
    return () => queueMicrotask(() => view?.blur());
  }, [shouldFocus]);

  return (
    <Touchable
      ref={viewRef}
      role="checkbox"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected || isInProject}
      tabIndex={tabIndex}
      onPress={(event) => onSelect(index, hasShiftKey(event))}
      onLongPress={() => onSelect(index, true)}
      onFocus={() => onFocusChange(index)}
      onBlur={() => onFocusChange(null)}
      style={[styles.cell, { backgroundColor: colors.surface }]}>
      <View style={styles.content}>
        <PhotoThumbnail assetId={asset.id} style={[styles.content, isInProject && styles.dimmed]} />
        {isSelected && (
          <View style={[styles.content, styles.frame, { borderColor: colors.accent }]} />
        )}
        <View
          style={[
            styles.badge,
            { borderColor: colors.onMedia },
            isSelected && { backgroundColor: colors.accent },
            isInProject && { backgroundColor: colors.scrim },
          ]}>
          {isInProject && <Icon name="check" size={14} color="onMedia" />}
          {isSelected && (
            <ThemedText
              variant="footnote"
              weight="semibold"
              color="onAccent"
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
              isTabular>
              {selectionNumber}
            </ThemedText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { aspectRatio: 1, margin: CELL_MARGIN, outlineOffset: -6 },
  // Below the focus outline. Without pointer events, a browser starts no image drag or image menu.
  content: { position: 'absolute', inset: 0, zIndex: -1, pointerEvents: 'none' },
  dimmed: { opacity: 0.45 },
  frame: { borderWidth: 3 },
  badge: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: RADIUS.full,
    backgroundColor: 'rgba(0,0,0,0.22)',
  },
});
