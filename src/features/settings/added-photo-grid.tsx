import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoThumbnail } from '@/components/photo-thumbnail';
import { SelectionMark } from '@/components/selection-mark';
import { Touchable } from '@/components/touchable';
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
        return (
          <Touchable
            role="checkbox"
            aria-label={`Photo ${index + 1}`}
            aria-checked={isSelected}
            onPress={() => toggleAsset(assetId)}
            style={[styles.cell, { backgroundColor: colors.surface }]}>
            <PhotoThumbnail assetId={assetId} style={StyleSheet.absoluteFill} />
            <SelectionMark isSelected={isSelected} />
          </Touchable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { aspectRatio: 1, margin: 1 },
});
