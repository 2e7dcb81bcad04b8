import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import type { ExportJob } from '@/core/export/job';
import { formatCount } from '@/core/format-count';

import { ExportHeader } from './export-header';
import { describeFailure } from './wording';

interface ExportFailureProps {
  readonly job: ExportJob;
  onRetry(excludedAssetIds?: readonly string[]): void;
  onDismiss(): unknown;
}

export function ExportFailure({ job, onRetry, onDismiss }: ExportFailureProps): ReactElement {
  const { unavailableAssetIds = [] } = job;
  const canExcludePhotos =
    unavailableAssetIds.length > 0 && unavailableAssetIds.length < job.photoCount;
  return (
    <Screen header={<ExportHeader projectId={job.projectId} />} isScrollable>
      <EmptyState
        icon={job.errorCode === 'storageFull' ? 'storage' : 'warning'}
        title="Your video wasn’t made"
        message={describeFailure(job)}
        action={{ label: 'Retry', onPress: () => onRetry() }}>
        {canExcludePhotos && (
          <Button
            label={`Export without ${formatCount(unavailableAssetIds.length, 'photo')}`}
            variant="plain"
            onPress={() => onRetry(unavailableAssetIds)}
          />
        )}
        <Button label="Change settings" variant="plain" onPress={onDismiss} />
      </EmptyState>
    </Screen>
  );
}
