import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SelectableStill } from '@/components/selectable-still';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { FREE_PHOTO_LIMIT } from '@/core/entitlement/limits';
import { formatCount } from '@/core/format-count';
import { skipPhotos } from '@/core/project/photo-edits';
import { getPreviewPhotos } from '@/core/project/photos';
import type { Project, ProjectPhoto } from '@/core/project/schema';
import { useProjectEditor } from '@/hooks/use-project-editor';
import { useShowToast } from '@/hooks/use-show-toast';

interface PhotoChooserProps {
  readonly project: Project;
  /** The photos that could be exported. */
  readonly photos: readonly ProjectPhoto[];
  onClose(): void;
}

/** Brings a project within the free limit by skipping photos, which is reversible. */
export function PhotoChooser({ project, photos, onClose }: PhotoChooserProps): ReactElement {
  const showToast = useShowToast();
  const { editWithUndoToast } = useProjectEditor(project.id);
  const [initialIds] = useState(() => photos.slice(0, FREE_PHOTO_LIMIT).map(({ id }) => id));
  const [selectedIds, setSelectedIds] = useState(initialIds);

  function togglePhoto(photoId: string): void {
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
      `${formatCount(otherIds.length, 'photo')} skipped.`,
    );
    onClose();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={`Choose ${FREE_PHOTO_LIMIT} photos`}
          dismissal="back"
          unsavedInput={selectedIds !== initialIds && selectedIds.length > 0 && 'selection'}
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
        renderItem={({ item: photo, index }) => (
          <SelectableStill
            photo={photo}
            subjectType={project.subjectType}
            label={`Photo ${index + 1}`}
            isSelected={selectedIds.includes(photo.id)}
            isDimmed={selectedIds.length === FREE_PHOTO_LIMIT && !selectedIds.includes(photo.id)}
            onToggle={() => togglePhoto(photo.id)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.md - SPACING.xs },
});
