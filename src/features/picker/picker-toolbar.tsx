import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { IconButton } from '@/components/icon-button';
import { Menu, type MenuItem } from '@/components/menu';
import { Pill } from '@/components/pill';
import { SPACING } from '@/constants/theme';
import { useShowToast } from '@/hooks/use-show-toast';
import { useServices } from '@/services/services-context';
import { useStores } from '@/stores/stores-context';
import { describeError } from '@/utils/describe-error';
import { formatCount } from '@/utils/format';

import type { FileChooserKind } from './file-receiver-props';
import type { PhotoSelection } from './use-photo-selection';

const ORDER_OPTIONS = [
  { order: 'newestFirst', label: 'Newest first' },
  { order: 'oldestFirst', label: 'Oldest first' },
] as const;

interface PickerToolbarProps {
  readonly selection: PhotoSelection;
  onOpenChooser(kind: FileChooserKind): void;
  onStartRange(): void;
}

export function PickerToolbar({
  selection,
  onOpenChooser,
  onStartRange,
}: PickerToolbarProps): ReactElement {
  const { importer } = useServices().photoLibrary;
  const { order: currentOrder, updateSelection } = useStore(useStores().selection);
  const showToast = useShowToast();
  const [isRemoving, setIsRemoving] = useState(false);

  function removeSelectedPhotos(): void {
    importer
      ?.removeAssets(selection.assets.map(({ id }) => id))
      .catch((error: unknown) => showToast(describeError(error)));
  }

  const importerItems: MenuItem[] = [
    { label: 'Add a folder', icon: 'folder', onPress: () => onOpenChooser('directory') },
    {
      label: 'Remove selected',
      icon: 'trash',
      isDestructive: true,
      disabled: selection.assets.length === 0,
      onPress: () => setIsRemoving(true),
    },
  ];

  return (
    <View style={styles.toolbar}>
      {importer && (
        <Pill
          label="Add photos"
          icon="plus"
          onPress={() => onOpenChooser('files')}
          style={styles.pill}
        />
      )}
      <Pill label="Select all" onPress={selection.selectAll} style={styles.pill} />
      <Menu
        label="Options"
        style={styles.menu}
        items={[
          { label: 'Select a range', icon: 'selectAll', onPress: onStartRange },
          ...ORDER_OPTIONS.map(({ order, label }) => ({
            label,
            isSelected: order === currentOrder,
            onPress: () => updateSelection({ order }),
          })),
          ...(importer ? importerItems : []),
        ]}
        renderTrigger={(openMenu) => <IconButton icon="more" label="Options" onPress={openMenu} />}
      />
      {isRemoving && (
        <ConfirmDialog
          title={`Remove ${formatCount(selection.assets.length, 'photo')} from Beatlock?`}
          message="Projects that use a removed photo leave it out. Your original files aren’t touched."
          actions={[{ label: 'Remove', variant: 'destructive', onPress: removeSelectedPhotos }]}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  pill: { flexShrink: 1 },
  menu: { marginLeft: 'auto' },
});
