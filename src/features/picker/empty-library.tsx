import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useServices } from '@/services/services-context';

import type { FileChooserKind } from './file-receiver-props';

export function EmptyLibrary({
  onOpenChooser,
}: {
  onOpenChooser(kind: FileChooserKind): void;
}): ReactElement {
  if (!useServices().photoLibrary.importer) {
    return (
      <EmptyState
        icon="photos"
        title="No photos yet"
        message="Photos that you take or save will appear here."
      />
    );
  }
  return (
    <EmptyState
      icon="addPhoto"
      title="Add your photos"
      message="Choose some, or drop photos and folders here. They stay on this device."
      action={{ label: 'Choose photos', onPress: () => onOpenChooser('files') }}>
      <Button label="Choose a folder" variant="plain" onPress={() => onOpenChooser('directory')} />
    </EmptyState>
  );
}
