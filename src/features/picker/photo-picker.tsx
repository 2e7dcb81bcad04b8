import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/banner';
import { DiscardDialog } from '@/components/discard-dialog';
import { PhotoLimitDialog } from '@/components/photo-limit-dialog';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import type { Project } from '@/core/project/schema';
import { useKeyboardShortcuts } from '@/hooks/use-keyboard-shortcuts';
import { useNavigate } from '@/hooks/use-navigate';
import { useShowToast } from '@/hooks/use-show-toast';
import { useTier } from '@/hooks/use-tier';
import { useServices } from '@/services/services-context';
import { useStores } from '@/stores/stores-context';
import { describeError } from '@/utils/describe-error';
import { formatCount } from '@/utils/format';

import { AlbumMenu, LIBRARY_VIEW } from './album-menu';
import { AlbumView, type RangeStep } from './album-view';
import { EmptyLibrary } from './empty-library';
import { FileReceiver } from './file-receiver';
import type { FileChooserKind, FileReceiverHandle } from './file-receiver-props';
import { ImportFailureDialog } from './import-failure-dialog';
import { ImportStatus } from './import-status';
import { PickerActions } from './picker-actions';
import { PickerToolbar } from './picker-toolbar';
import { usePhotoImport } from './use-photo-import';
import { usePhotoSelection } from './use-photo-selection';
import { usePinnedAssets } from './use-pinned-assets';

interface PhotoPickerProps {
  /** The project to add photos to. Null starts a new one. */
  readonly project: Project | null;
  readonly hasLimitedAccess: boolean;
}

export function PhotoPicker({ project, hasLimitedAccess }: PhotoPickerProps): ReactElement {
  const { photoLibrary } = useServices();
  const { album, order, updateSelection, resetSelection } = useStore(useStores().selection);
  const { goBack } = useNavigate();
  const showToast = useShowToast();
  const tier = useTier();
  const selection = usePhotoSelection(project);
  const { pinnedAssets, importCount, pinAssets } = usePinnedAssets();
  const photoImport = usePhotoImport((assets) => {
    pinAssets(assets);
    updateSelection(LIBRARY_VIEW);
    selection.selectAssets(assets);
  });
  const receiverRef = useRef<FileReceiverHandle>(null);
  const [rangeStep, setRangeStep] = useState<RangeStep>(null);
  const [isDiscarding, setIsDiscarding] = useState(false);

  useKeyboardShortcuts({ 'mod+a': selection.selectAll });

  const openChooser = (kind: FileChooserKind): void => receiverRef.current?.openChooser(kind);
  const manageAccess = (): Promise<void> =>
    photoLibrary.manageLimitedAccess().catch((error: unknown) => showToast(describeError(error)));

  function closePicker(): void {
    setIsDiscarding(false);
    resetSelection();
    goBack(project ? `/project/${project.id}` : '/');
  }

  const { assets, totalCount, limit } = selection;
  return (
    <Screen
      width="wide"
      header={
        <ScreenHeader
          title={<AlbumMenu />}

          // The selection is stored, so a reload or the browser's Back needs no question.
          onDismiss={assets.length > 0 ? () => setIsDiscarding(true) : closePicker}>
          <ThemedText variant="headline" aria-live="polite" isTabular>
            {tier === 'free' ? `${totalCount}/${limit}` : formatCount(totalCount, 'photo')}
          </ThemedText>
        </ScreenHeader>
      }
      footer={
        photoImport.progress ? (
          <ImportStatus {...photoImport.progress} onStop={photoImport.stopImport} />
        ) : (
          <PickerActions project={project} selection={selection} />
        )
      }>
      {hasLimitedAccess && (
        <Banner
          message="Beatlock sees only the photos you allowed."
          action={{ label: 'Manage', onPress: manageAccess }}
          style={styles.banner}
        />
      )}
      {rangeStep ? (
        <Banner
          icon="selectAll"
          message={`Tap the ${rangeStep} photo.`}
          action={{ label: 'Cancel', onPress: () => setRangeStep(null) }}
          style={styles.banner}
        />
      ) : (
        <PickerToolbar
          selection={selection}
          onOpenChooser={openChooser}
          onStartRange={() => setRangeStep('first')}
        />
      )}
      <AlbumView
        key={`${order}:${album?.id}:${importCount}`}
        query={{ albumId: album?.id ?? null, order }}
        pinnedAssets={!album && order === LIBRARY_VIEW.order ? pinnedAssets : []}
        selection={selection}
        rangeStep={rangeStep}
        emptyState={<EmptyLibrary onOpenChooser={openChooser} />}
        onRangeStepChange={setRangeStep}
      />
      <FileReceiver ref={receiverRef} onFiles={photoImport.importFiles} />
      {photoImport.failedResult ? (
        <ImportFailureDialog {...photoImport.failedResult} onClose={photoImport.dismissFailures} />
      ) : (
        selection.isLimitPromptOpen && (
          <PhotoLimitDialog onClose={() => selection.setIsLimitPromptOpen(false)} />
        )
      )}
      {isDiscarding && (
        <DiscardDialog
          unsavedInput="selection"
          onDiscard={closePicker}
          onCancel={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.md, marginBottom: SPACING.xs },
});
