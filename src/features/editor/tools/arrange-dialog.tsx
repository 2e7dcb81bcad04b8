import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { ProgressBar } from '@/components/progress-bar';
import { loadAllStatistics } from '@/core/analysis/photo-statistics';
import { groupNearDuplicates } from '@/core/arrange/near-duplicates';
import { type PhotoOrder, sortPhotos } from '@/core/arrange/sort-photos';
import { keepBestPerPeriod, type Period, skipNearDuplicates } from '@/core/arrange/thin-photos';
import { formatCount } from '@/core/format-count';
import { unskipPhotos } from '@/core/project/photo-edits';
import { countPhotosByStatus, isIncluded } from '@/core/project/photos';
import { useShowToast } from '@/hooks/use-show-toast';
import { useServices } from '@/services/services-context';
import type { ProjectEdit } from '@/stores/project-autosave';
import { describeError } from '@/utils/describe-error';

import type { EditorProps } from '../editor-props';

type Thinning = Period | 'duplicates';

const ORDERS = [
  { order: 'date', label: 'By date', icon: 'calendar', message: 'Sorted by date.' },
  { order: 'reverse', label: 'Reverse', icon: 'swap', message: 'Order reversed.' },
  { order: 'shuffle', label: 'Shuffle', icon: 'shuffle', message: 'Photos shuffled.' },
] as const;

const THINNINGS: readonly { thinning: Thinning; label: string }[] = [
  { thinning: 'duplicates', label: 'Skip near-duplicates' },
  { thinning: 'day', label: 'Keep the best of each day' },
  { thinning: 'week', label: 'Keep the best of each week' },
  { thinning: 'month', label: 'Keep the best of each month' },
];

export function ArrangeDialog({
  project,
  photos,
  editor,
  onClose,
}: EditorProps & { onClose(): void }): ReactElement {
  const services = useServices();
  const showToast = useShowToast();
  const [activeThinning, setActiveThinning] = useState<Thinning | null>(null);
  const [progress, setProgress] = useState(0);
  const skippedCount = countPhotosByStatus(project.photos).skipped;

  function applyEdit(edit: ProjectEdit, message: string, unchangedMessage: string): void {
    onClose();
    if (editor.editWithUndoToast(edit, message) === 'unchanged') showToast(unchangedMessage);
  }

  const applyOrder = (order: PhotoOrder, message: string): void =>
    applyEdit(
      (current) => sortPhotos(current, order),
      message,
      'The photos are already in that order.',
    );

  const restoreSkipped = (): void =>
    applyEdit(
      (current) =>
        unskipPhotos(
          current,
          current.photos.map(({ id }) => id),
        ),
      `${formatCount(skippedCount, 'photo')} brought back.`,
      'No photo is skipped.',
    );

  const thinPhotos = useEffectEvent(async (thinning: Thinning, signal: AbortSignal) => {
    const onProgress = (fraction: number): void => setProgress(Math.floor(fraction * 100) / 100);
    const statistics = await loadAllStatistics(services, photos.filter(isIncluded), {
      signal,
      onProgress,
    });
    const groupIds =
      thinning === 'duplicates'
        ? await groupNearDuplicates(statistics, signal)
        : new Map<string, string>();
    const edit: ProjectEdit = (current) =>
      thinning === 'duplicates'
        ? skipNearDuplicates(current, statistics, groupIds)
        : keepBestPerPeriod(current, statistics, thinning);
    const thinnedCount = countPhotosByStatus(edit(project).photos).skipped - skippedCount;
    applyEdit(
      edit,
      `${formatCount(thinnedCount, 'photo')} skipped.`,
      thinning === 'duplicates'
        ? 'No near-duplicates found.'
        : `No two photos are from the same ${thinning}.`,
    );
  });

  useEffect(() => {
    if (!activeThinning) return;
    const controller = new AbortController();
    thinPhotos(activeThinning, controller.signal).catch((error: unknown) => {
      if (controller.signal.aborted) return;
      showToast(describeError(error));
      setActiveThinning(null);
    });
    return () => controller.abort();
  }, [activeThinning, showToast]);

  if (activeThinning) {
    return (
      <Dialog
        title="Arrange"
        message="Comparing photos…"
        onClose={onClose}
        footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}>
        <ProgressBar label="Comparing photos" fraction={progress} />
      </Dialog>
    );
  }
  return (
    <Dialog title="Arrange" onClose={onClose}>
      <ListGroup title="Order">
        {ORDERS.map(({ order, label, icon, message }) => (
          <ListRow
            key={order}
            icon={icon}
            label={label}
            onPress={() => applyOrder(order, message)}
          />
        ))}
      </ListGroup>
      <ListGroup title="Thin out" footer="The other photos are skipped, not removed.">
        {THINNINGS.map(({ thinning, label }) => (
          <ListRow key={thinning} label={label} onPress={() => setActiveThinning(thinning)} />
        ))}
      </ListGroup>
      {skippedCount > 0 && (
        <Button
          label={`Bring back ${formatCount(skippedCount, 'skipped photo')}`}
          variant="secondary"
          onPress={restoreSkipped}
        />
      )}
    </Dialog>
  );
}
