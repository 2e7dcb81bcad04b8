import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/icon';
import { Menu } from '@/components/menu';
import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useAlbums } from '@/hooks/use-albums';
import { useStores } from '@/stores/stores-context';

const LIBRARY_TITLE = 'Recents';
export const LIBRARY_VIEW = { album: null, order: 'newestFirst' } as const;

export function AlbumMenu(): ReactElement {
  const { selection } = useStores();
  const album = useStore(selection, (state) => state.album);
  const updateSelection = useStore(selection, (state) => state.updateSelection);
  const albums = useAlbums();
  const isAlbumDeleted = Boolean(album && albums?.every(({ id }) => id !== album.id));
  const currentTitle = album?.title ?? LIBRARY_TITLE;

  useEffect(() => {
    if (isAlbumDeleted) updateSelection(LIBRARY_VIEW);
  }, [isAlbumDeleted, updateSelection]);

  return (
    <Menu
      label="Albums"
      style={styles.menu}
      items={[
        { label: LIBRARY_TITLE, isSelected: !album, onPress: () => updateSelection(LIBRARY_VIEW) },
        ...(albums ?? []).map(({ id, title, assetCount, order }) => ({
          label: title,
          value: assetCount.toLocaleString('en-US'),
          isSelected: id === album?.id,
          onPress: () => updateSelection({ album: { id, title }, order: order ?? 'newestFirst' }),
        })),
      ]}
      renderTrigger={(openMenu) => (
        <Touchable aria-label={`Album: ${currentTitle}`} onPress={openMenu} style={styles.trigger}>
          <ThemedText variant="headline" numberOfLines={1} style={styles.title}>
            {currentTitle}
          </ThemedText>
          <Icon name="chevronDown" size={16} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  menu: { alignSelf: 'flex-start', maxWidth: '100%' },
  trigger: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  title: { flexShrink: 1 },
});
