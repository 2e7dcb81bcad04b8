import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SPACING } from '@/constants/theme';
import { useAsyncValue } from '@/hooks/use-async-value';
import { useNavigate } from '@/hooks/use-navigate';
import { useShowToast } from '@/hooks/use-show-toast';
import { useServices } from '@/services/services-context';
import { useStores } from '@/stores/stores-context';
import { describeError } from '@/utils/describe-error';
import { formatByteCount } from '@/utils/format';

import { clearCache, measureStorageUsage } from './storage-usage';

const CATEGORIES = [
  {
    id: 'videos',
    label: 'Exported videos',
    message:
      'Videos you saved or shared stay where they are, and you can export any project again.',
  },
  {
    id: 'previews',
    label: 'Previews',
    message:
      'These small copies keep the editor fast. Beatlock makes them again when it needs them.',
  },
  {
    id: 'recognition',
    label: 'Recognition data',
    message:
      'This removes the faces, pets and words found in your photos, and the results of Find more. Each project keeps its subject and its alignment.',
  },
] as const;

type Category = (typeof CATEGORIES)[number];

export function StorageSection(): ReactElement {
  const services = useServices();
  const { push } = useNavigate();
  const showToast = useShowToast();
  const { videos, deleteExport } = useStore(useStores().exports);
  const usage = useAsyncValue(() => measureStorageUsage(services), useIsFocused());
  const [categoryToDelete, setCategoryToDelete] = useState<Category | null>(null);
  const byteCounts = usage.value && {
    ...usage.value,
    videos: videos.reduce((total, { byteCount }) => total + byteCount, 0),
  };

  async function deleteCategory({ id, label }: Category): Promise<void> {
    if (id === 'videos') await Promise.all(videos.map((video) => deleteExport(video.id)));
    else await clearCache(services, id);
    showToast(`${label} deleted.`);
  }

  function describeTotal(): string {
    if (!byteCounts) return usage.hasFailed ? 'Storage use couldn’t be measured.' : 'Measuring…';
    const total = Object.values(byteCounts).reduce((sum, byteCount) => sum + byteCount);
    return `${formatByteCount(total)} in all. Choose a row to free up space.`;
  }

  return (
    <>
      <ListGroup title="Storage" footer={describeTotal()}>
        {services.photoLibrary.importer && (
          <ListRow
            label="Added photos"
            value={byteCounts && formatByteCount(byteCounts.photos)}
            accessory="chevronRight"
            onPress={() => push('/settings/photos')}
          />
        )}
        {CATEGORIES.map((category) => {
          const isEmpty = byteCounts?.[category.id] === 0;
          return (
            <ListRow
              key={category.id}
              label={category.label}
              value={byteCounts && formatByteCount(byteCounts[category.id])}

              // The spacer keeps the values in one column.
              accessory={isEmpty ? <View style={{ width: SPACING.md }} /> : 'trash'}
              onPress={isEmpty ? undefined : () => setCategoryToDelete(category)}
            />
          );
        })}
      </ListGroup>
      {categoryToDelete && (
        <ConfirmDialog
          title={`Delete ${categoryToDelete.label.toLowerCase()}?`}
          message={categoryToDelete.message}
          actions={[
            {
              label: 'Delete',
              variant: 'destructive',
              onPress: () =>
                deleteCategory(categoryToDelete)
                  .catch((error: unknown) => showToast(describeError(error)))
                  .finally(usage.reload),
            },
          ]}
          onClose={() => setCategoryToDelete(null)}
        />
      )}
    </>
  );
}
