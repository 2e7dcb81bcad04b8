import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/constants/theme';
import type { LibraryAsset } from '@/services/photo-library';

import { CELL_MARGIN, PhotoCell } from './photo-cell';
import { useGridFocus } from './use-grid-focus';
import type { PhotoSelection } from './use-photo-selection';

const MIN_COLUMN_COUNT = 3;
const MIN_WIDE_CELL_SIZE = 150;

interface PhotoGridProps {
  readonly assets: readonly LibraryAsset[];
  readonly selection: PhotoSelection;
  onSelect(index: number, isRangeEnd: boolean): void;
  onEndReached(): void;
}

function numberAssets(assets: readonly LibraryAsset[], firstNumber: number): Map<string, number> {
  return new Map(assets.map(({ id }, index) => [id, firstNumber + index]));
}

export function PhotoGrid({
  assets,
  selection,
  onSelect,
  onEndReached,
}: PhotoGridProps): ReactElement {
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH.wide);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / MIN_WIDE_CELL_SIZE));
  const focus = useGridFocus(assets.length, columnCount);
  const selectionNumbers = numberAssets(selection.assets, selection.projectAssetIds.size + 1);

  return (
    <View role="group" aria-label="Photos" style={styles.clip}>
      <View style={styles.grid}>
        <FlashList
          data={assets}
          numColumns={columnCount}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={onEndReached}
          onEndReachedThreshold={2}
          onViewableItemsChanged={({ viewableItems }) =>
            focus.setFirstVisibleIndex(viewableItems[0]?.index ?? 0)
          }
          renderItem={({ item, index }) => (
            <PhotoCell
              asset={item}
              index={index}
              selectionNumber={selectionNumbers.get(item.id)}
              isInProject={selection.projectAssetIds.has(item.id)}
              tabIndex={focus.getTabIndex(index)}
              shouldFocus={index === focus.focusedIndex}
              onSelect={onSelect}
              onFocusChange={focus.setFocusedIndex}
            />
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: 'hidden' },
  grid: { flex: 1, marginHorizontal: -CELL_MARGIN },
});
