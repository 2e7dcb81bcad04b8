import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Pill } from '@/components/pill';
import { SPACING } from '@/constants/theme';
import { isAutomatic, resetToAutomatic } from '@/core/project/alignment-edits';
import { useProjectEditor } from '@/hooks/use-project-editor';

import { canSaveDraft, createDraft, swapMarkers } from './marker-draft';
import type { MarkerEditor } from './use-marker-editor';

/** On a narrower window the three pills fit in one row only without their icons. */
const MIN_WIDTH_WITH_ICONS = 390;

interface ReviewToolsProps {
  readonly projectId: string;
  readonly editor: MarkerEditor;
  readonly hasPreviousPhoto: boolean;
  readonly isOverlayVisible: boolean;
  onToggleOverlay(): void;
}

export function ReviewTools({
  projectId,
  editor,
  hasPreviousPhoto,
  isOverlayVisible,
  onToggleOverlay,
}: ReviewToolsProps): ReactElement {
  const { editWithUndoToast } = useProjectEditor(projectId);
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS;
  const { context, draft, updateDraft, resetDraft } = editor;
  const { photo, subjectType } = context;
  const hasMarkers = canSaveDraft(draft, context);

  function restoreAutomatic(): void {
    resetDraft();
    if (isAutomatic(photo)) return;
    editWithUndoToast((project) => resetToAutomatic(project, [photo.id]), 'Back to automatic.');
  }

  return (
    <View style={styles.row}>
      <Pill
        label="Previous photo"
        icon={hasIcons ? 'layers' : undefined}
        isSelected={isOverlayVisible}
        disabled={!hasPreviousPhoto || !hasMarkers}
        onPress={onToggleOverlay}
      />
      <Pill
        label="Swap"
        icon={hasIcons ? 'swap' : undefined}
        disabled={!hasMarkers}
        onPress={() => updateDraft(swapMarkers)}
      />
      {subjectType === 'custom' ? (
        <Pill
          label="Start over"
          icon={hasIcons ? 'reset' : undefined}
          disabled={draft.unplacedIndex === 0}
          onPress={() => updateDraft(() => createDraft(context, null))}
        />
      ) : (
        <Pill
          label="Automatic"
          icon={hasIcons ? 'reset' : undefined}
          disabled={isAutomatic(photo) && !draft.isModified}
          onPress={restoreAutomatic}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
    paddingHorizontal: SPACING.xs,
  },
});
