import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { PhotoThumbnail } from '@/components/photo-thumbnail';
import { Touchable } from '@/components/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';
import { useTheme } from '@/hooks/use-theme';

interface AddedPhotoGridProps {
  readonly assetIds: readonly string[];
  readonly selectedIds: ReadonlySet<string>;
  onChange(selectedIds: ReadonlySet<string>): void;
}

export function AddedPhotoGrid({
  assetIds,
  selectedIds,
  onChange,
}: AddedPhotoGridProps): ReactElement {
  const { colors } = useTheme();
  const columnCount = useIsWide() ? 5 : 3;

  function toggleAsset(assetId: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(assetId)) nextIds.add(assetId);
    onChange(nextIds);
  }

  return (
    <FlashList
      data={assetIds}
      extraData={selectedIds}
      numColumns={columnCount}
      keyExtractor={(assetId) => assetId}
      renderItem={({ item: assetId, index }) => {
        const isSelected = selectedIds.has(assetId);
        const markColor = isSelected ? colors.accent : colors.backdrop;
        return (
          <Touchable
            role="checkbox"
            aria-label={`Photo ${index + 1}`}
            aria-checked={isSelected}
            onPress={() => toggleAsset(assetId)}
            style={[styles.cell, { backgroundColor: colors.surface }]}>
            <PhotoThumbnail assetId={assetId} style={StyleSheet.absoluteFill} />
            <View
              style={[styles.mark, { backgroundColor: markColor, borderColor: colors.onMedia }]}>
              {isSelected && <Icon name="check" size={14} color="onAccent" />}
            </View>
          </Touchable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { aspectRatio: 1, alignItems: 'flex-end', margin: 1, padding: SPACING.sm },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.full,
  },
});
