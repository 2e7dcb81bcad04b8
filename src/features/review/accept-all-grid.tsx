import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SelectableStill } from '@/components/selectable-still';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { formatCount } from '@/core/format-count';
import type { Project, ProjectPhoto } from '@/core/project/schema';
import { useIsWide } from '@/hooks/use-is-wide';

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
  const columnCount = useIsWide() ? 4 : 3;
  // A photo that is flagged while the grid is open starts unselected, because the user may not see it.
  const [initialIds] = useState(() => new Set(photos.map(({ id }) => id)));
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const acceptedIds = photos.map(({ id }) => id).filter((id) => selectedIds.has(id));

  function togglePhoto(photoId: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(photoId)) nextIds.add(photoId);
    setSelectedIds(nextIds);
  }

  function renderPhoto({ item: photo }: { item: ProjectPhoto }): ReactElement {
    const isSelected = selectedIds.has(photo.id);
    return (
      <SelectableStill
        photo={photo}
        subjectType={project.subjectType}
        label={`Photo ${project.photos.indexOf(photo) + 1}`}
        isSelected={isSelected}
        isDimmed={!isSelected}
        onToggle={() => togglePhoto(photo.id)}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Accept all"
          dismissal="back"
          unsavedInput={selectedIds !== initialIds && 'selection'}
          onDismiss={onClose}
        />
      }
      footer={
        <Button
          label={`Accept ${formatCount(acceptedIds.length, 'photo')}`}
          disabled={acceptedIds.length === 0}
          onPress={() => onAccept(acceptedIds)}
        />
      }>
      <ThemedText variant="subheadline" color="textSecondary" style={styles.hint}>
        Deselect any that look wrong.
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
});
