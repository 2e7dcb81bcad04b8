import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { ScreenHeader } from '@/components/screen-header';
import { ThemedText } from '@/components/themed-text';

import type { ReviewQueue } from './use-review-queue';

interface ReviewHeaderProps {
  readonly queue: ReviewQueue;
  /** The open photo's index in the project. */
  readonly photoIndex: number;
  onAcceptAll?(): void;
  onClose(): void;
}

export function ReviewHeader({
  queue: { photos, index },
  photoIndex,
  onAcceptAll,
  onClose,
}: ReviewHeaderProps): ReactElement {
  return (
    <ScreenHeader title="Review" onDismiss={onClose}>
      {onAcceptAll && <Button label="Accept all" variant="plain" isCompact onPress={onAcceptAll} />}
      <ThemedText variant="subheadline" color="textSecondary" isTabular>
        {photos.length > 1 ? `${index + 1} of ${photos.length}` : `Photo ${photoIndex + 1}`}
      </ThemedText>
    </ScreenHeader>
  );
}
