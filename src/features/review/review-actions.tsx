import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { skipPhotos, unskipPhotos } from '@/core/project/photo-edits';
import type { ProjectPhoto } from '@/core/project/schema';
import { useIsWide } from '@/hooks/use-is-wide';
import { useKeyboardShortcuts } from '@/hooks/use-keyboard-shortcuts';
import { useProjectEditor } from '@/hooks/use-project-editor';

import type { ReviewQueue } from './use-review-queue';

interface ReviewActionsProps {
  readonly projectId: string;
  readonly photo: ProjectPhoto;
  readonly queue: ReviewQueue;
  readonly canSave: boolean;
  onSave(): void;
}

export function ReviewActions({
  projectId,
  photo,
  queue,
  canSave,
  onSave,
}: ReviewActionsProps): ReactElement {
  const { editProject, editWithUndoToast } = useProjectEditor(projectId);
  const hasKeyboardHint = useIsWide() && Platform.OS === 'web';
  const isSkipped = photo.alignStatus === 'skipped';
  const isSaveEnabled = canSave && !queue.isLocked;

  function toggleSkipped(): void {
    if (isSkipped) editProject((project) => unskipPhotos(project, [photo.id]));
    else editWithUndoToast((project) => skipPhotos(project, [photo.id]), 'Photo skipped.');
    // A photo without anchors still needs its markers before it is in the video.
    if (!isSkipped || photo.anchors) queue.finishPhoto();
  }

  useKeyboardShortcuts({ enter: isSaveEnabled ? onSave : undefined });
  return (
    <View style={styles.container}>
      <View style={styles.buttons}>
        <Button
          label={isSkipped ? 'Include' : 'Skip'}
          variant="secondary"
          disabled={queue.isLocked}
          onPress={toggleSkipped}
          style={styles.skip}
        />
        <Button label="Save" disabled={!isSaveEnabled} onPress={onSave} style={styles.save} />
      </View>
      {hasKeyboardHint && (
        <ThemedText variant="footnote" color="textSecondary" align="center">
          1 and 2 pick a marker · Arrows move it, faster with Shift · + and − zoom · Enter saves
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.sm },
  buttons: { flexDirection: 'row', gap: 10 },
  skip: { flex: 1 },
  save: { flex: 2 },
});
