import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlignedStill } from '@/components/aligned-still';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import { OPACITY, RADIUS, SPACING } from '@/constants/theme';
import { formatCount } from '@/core/format-count';
import type { Project, ProjectPhoto } from '@/core/project/schema';
import { useIsWide } from '@/hooks/use-is-wide';
import { useTheme } from '@/hooks/use-theme';
import { playHaptic } from '@/utils/haptics';

interface AcceptAllGridProps {
  readonly project: Project;
  readonly photos: readonly ProjectPhoto[];
  onAccept(photoIds: readonly string[]): void;
  onClose(): void;
}

export function AcceptAllGrid({
  project,
  photos,
  onAccept,
  onClose,
}: AcceptAllGridProps): ReactElement {
  const { colors } = useTheme();
  const columnCount = useIsWide() ? 4 : 3;
  // A photo that is flagged while the grid is open starts unticked, because the user may not see it.
  const [tickedIds, setTickedIds] = useState(() => new Set(photos.map(({ id }) => id)));
  const acceptedIds = photos.map(({ id }) => id).filter((id) => tickedIds.has(id));

  function togglePhoto(photoId: string): void {
    const nextIds = new Set(tickedIds);
    if (!nextIds.delete(photoId)) nextIds.add(photoId);
    playHaptic('selection');
    setTickedIds(nextIds);
  }

  function renderPhoto({ item: photo }: { item: ProjectPhoto }): ReactElement {
    const isTicked = tickedIds.has(photo.id);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isTicked}
        aria-label={`Photo ${project.photos.indexOf(photo) + 1}`}
        onPress={() => togglePhoto(photo.id)}
        style={[styles.cell, { backgroundColor: colors.surface }]}>
        <AlignedStill
          photo={photo}
          subjectType={project.subjectType}
          style={[styles.still, !isTicked && styles.unticked]}
        />
        <View
          style={[
            styles.tick,
            {
              borderColor: colors.onMedia,
              backgroundColor: isTicked ? colors.accent : colors.scrim,
            },
          ]}>
          {isTicked && <Icon name="check" size={14} color="onAccent" />}
        </View>
      </Touchable>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Accept all" dismissal="back" onDismiss={onClose} />}
      footer={
        <Button
          label={`Accept ${formatCount(acceptedIds.length, 'photo')}`}
          disabled={acceptedIds.length === 0}
          onPress={() => onAccept(acceptedIds)}
        />
      }>
      <ThemedText variant="subheadline" color="textSecondary" style={styles.hint}>
        Untick any that look wrong. You can fix those next.
      </ThemedText>
      <FlashList
        data={photos}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        renderItem={renderPhoto}
        contentContainerStyle={styles.grid}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  grid: { paddingHorizontal: SPACING.md - SPACING.xs },
  cell: { aspectRatio: 3 / 4, margin: SPACING.xs, borderRadius: RADIUS.md },
  still: { flex: 1, borderRadius: RADIUS.md },
  unticked: { opacity: OPACITY.disabled },
  tick: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.full,
  },
});
