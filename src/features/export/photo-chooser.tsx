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
import { RADIUS, SPACING } from '@/constants/theme';
import { FREE_PHOTO_LIMIT } from '@/core/entitlement/limits';
import { formatCount } from '@/core/format-count';
import { skipPhotos } from '@/core/project/photo-edits';
import { getPreviewPhotos } from '@/core/project/photos';
import type { Project, ProjectPhoto } from '@/core/project/schema';
import { useProjectEditor } from '@/hooks/use-project-editor';
import { useShowToast } from '@/hooks/use-show-toast';
import { useTheme } from '@/hooks/use-theme';
import { playHaptic } from '@/utils/haptics';

interface PhotoChooserProps {
  readonly project: Project;
  /** The photos that could be exported. */
  readonly photos: readonly ProjectPhoto[];
  onClose(): void;
}

/** Brings a project within the free limit by skipping photos, which is reversible. */
export function PhotoChooser({ project, photos, onClose }: PhotoChooserProps): ReactElement {
  const { colors } = useTheme();
  const showToast = useShowToast();
  const { editWithUndoToast } = useProjectEditor(project.id);
  const [selectedIds, setSelectedIds] = useState(() =>
    photos.slice(0, FREE_PHOTO_LIMIT).map(({ id }) => id),
  );

  function togglePhoto(photoId: string): void {
    playHaptic('selection');
    if (selectedIds.includes(photoId)) setSelectedIds(selectedIds.filter((id) => id !== photoId));
    else if (selectedIds.length < FREE_PHOTO_LIMIT) setSelectedIds([...selectedIds, photoId]);
    else showToast(`You have ${FREE_PHOTO_LIMIT} photos. Deselect one to add another.`);
  }

  function skipOtherPhotos(): void {
    const otherIds = getPreviewPhotos(project.photos)
      .map(({ id }) => id)
      .filter((id) => !selectedIds.includes(id));
    editWithUndoToast(
      (current) => skipPhotos(current, otherIds),
      `${formatCount(otherIds.length, 'photo')} skipped`,
    );
    onClose();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={`Choose ${FREE_PHOTO_LIMIT} photos`}
          dismissal="back"
          onDismiss={onClose}>
          <Button
            label="Clear"
            variant="plain"
            isCompact
            disabled={selectedIds.length === 0}
            onPress={() => setSelectedIds([])}
          />
          <ThemedText
            variant="headline"
            isTabular>{`${selectedIds.length}/${FREE_PHOTO_LIMIT}`}</ThemedText>
        </ScreenHeader>
      }
      footer={
        <>
          <ThemedText variant="footnote" color="textSecondary" align="center">
            The others are skipped. Nothing is deleted.
          </ThemedText>
          <Button
            label={`Use ${formatCount(selectedIds.length, 'photo')}`}
            disabled={selectedIds.length === 0}
            onPress={skipOtherPhotos}
          />
        </>
      }>
      <FlashList
        data={photos}
        numColumns={4}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.grid}
        renderItem={({ item: photo, index }) => {
          const isSelected = selectedIds.includes(photo.id);
          return (
            <Touchable
              role="checkbox"
              aria-label={`Photo ${index + 1}`}
              aria-checked={isSelected}
              onPress={() => togglePhoto(photo.id)}
              style={styles.cell}>
              <AlignedStill
                photo={photo}
                subjectType={project.subjectType}
                style={[styles.still, { backgroundColor: colors.surface }]}
              />
              <View
                style={[
                  styles.badge,
                  {
                    borderColor: colors.onMedia,
                    backgroundColor: isSelected ? colors.accent : colors.scrim,
                  },
                ]}>
                {isSelected && <Icon name="check" size={14} color="onAccent" />}
              </View>
            </Touchable>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.md - SPACING.xs },
  cell: { margin: SPACING.xs, borderRadius: RADIUS.sm },
  still: { width: '100%', aspectRatio: 3 / 4, borderRadius: RADIUS.sm },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.full,
  },
});
