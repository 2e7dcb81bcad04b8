import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { EmptyState } from '@/components/empty-state';
import { LoadingState } from '@/components/loading-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { formatCount } from '@/core/format-count';
import { useAsyncValue } from '@/hooks/use-async-value';
import { useShowToast } from '@/hooks/use-show-toast';
import type { PhotoImporter } from '@/services/photo-library';
import { useServices } from '@/services/services-context';
import { useStores } from '@/stores/stores-context';
import { describeError } from '@/utils/describe-error';

import { AddedPhotoGrid } from './added-photo-grid';
import { createRemovalWarning } from './removal-warning';

/** Only a browser keeps its own copies of photos. */
export function AddedPhotosScreen(): ReactElement {
  const { importer } = useServices().photoLibrary;
  return importer ? <AddedPhotos importer={importer} /> : <Redirect href="/settings" />;
}

function AddedPhotos({ importer }: { readonly importer: PhotoImporter }): ReactElement {
  const { keyValueStore } = useServices();
  const { projects } = useStores();
  const showToast = useShowToast();
  const { value: assetIds, hasFailed, reload } = useAsyncValue(() => importer.listAssetIds());
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [warning, setWarning] = useState<string | null>(null);
  const selectionText = formatCount(selectedIds.size, 'photo');
  const hasSelection = selectedIds.size > 0;
  const showError = (error: unknown): void => showToast(describeError(error));

  async function confirmRemoval(): Promise<void> {
    await projects.getState().flushSaves();
    setWarning(await createRemovalWarning(keyValueStore, selectedIds));
  }

  async function removeSelection(): Promise<void> {
    setSelectedIds(new Set());
    await importer.removeAssets([...selectedIds]).finally(reload);
    showToast(`${selectionText} removed.`);
  }

  function renderContent(): ReactElement {
    if (hasFailed) {
      const action = { label: 'Retry', onPress: reload };
      return <EmptyState icon="warning" title="Photos couldn’t be loaded" action={action} />;
    }
    if (!assetIds) return <LoadingState />;
    if (assetIds.length === 0) {
      const message = 'Photos you add to a project are copied into this browser and appear here.';
      return <EmptyState icon="photos" title="No added photos" message={message} />;
    }
    return (
      <AddedPhotoGrid assetIds={assetIds} selectedIds={selectedIds} onChange={setSelectedIds} />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title="Added photos" dismissal="back" fallbackHref="/settings">
          {Boolean(assetIds?.length) && (
            <Button
              label={hasSelection ? 'Deselect' : 'Select all'}
              variant="secondary"
              isCompact
              onPress={() => setSelectedIds(new Set(hasSelection ? [] : assetIds))}
            />
          )}
        </ScreenHeader>
      }
      footer={
        Boolean(assetIds?.length) && (
          <Button
            label={hasSelection ? `Remove ${selectionText}` : 'Select photos to remove'}
            variant={hasSelection ? 'destructive' : 'secondary'}
            disabled={!hasSelection}
            onPress={() => confirmRemoval().catch(showError)}
          />
        )
      }>
      {renderContent()}
      {warning !== null && (
        <ConfirmDialog
          title={`Remove ${selectionText} from Beatlock?`}
          message={warning}
          actions={[
            {
              label: 'Remove',
              variant: 'destructive',
              onPress: () => removeSelection().catch(showError),
            },
          ]}
          onClose={() => setWarning(null)}
        />
      )}
    </Screen>
  );
}
