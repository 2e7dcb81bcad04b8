import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { PhotoLimitDialog } from '@/components/photo-limit-dialog';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ThemedText } from '@/components/themed-text';
import { getPhotoLimit } from '@/core/entitlement/limits';
import { formatCount } from '@/core/format-count';
import type { RecognizableProject } from '@/core/recognition/queue/photo-detector';
import { addSearchMatches } from '@/core/search/add-search-matches';
import type { SearchAsset } from '@/core/search/search-library-by-subject';
import { useNavigate } from '@/hooks/use-navigate';
import { useProjectEditor } from '@/hooks/use-project-editor';
import { useTier } from '@/hooks/use-tier';
import { useServices } from '@/services/services-context';
import { readPhotoInputs } from '@/stores/photo-metadata';

import { SCREEN_TITLE } from './find-texts';
import { MatchGrid } from './match-grid';
import { SearchStatus } from './search-status';
import type { SearchStore } from './search-store';
import { useMatchSelection } from './use-match-selection';

interface ResultsViewProps {
  readonly project: RecognizableProject;
  readonly search: SearchStore;
  onChangeScope(): void;
}

const getSortTimeMs = ({ captureTimeMs }: SearchAsset): number =>
  captureTimeMs ?? Number.MAX_SAFE_INTEGER;

export function ResultsView({ project, search, onChangeScope }: ResultsViewProps): ReactElement {
  const services = useServices();
  const tier = useTier();
  const { goBack } = useNavigate();
  const { editWithUndoToast } = useProjectEditor(project.id);
  const matches = useStore(search, (state) => state.matches);
  const isDone = useStore(search, (state) => state.status === 'done');
  const [isLimitShown, setIsLimitShown] = useState(false);
  const photoLimit = getPhotoLimit(tier);
  const selection = useMatchSelection(Math.max(0, photoLimit - project.photos.length), () =>
    setIsLimitShown(true),
  );
  const selectedMatches = matches.filter(selection.isSelected);
  const selectedCount = selectedMatches.length;

  async function addSelection(): Promise<void> {
    const assets = selectedMatches
      .map(({ asset }) => asset)
      .sort((first, second) => getSortTimeMs(first) - getSortTimeMs(second));
    const inputs = await readPhotoInputs(services, assets);
    const outcome = editWithUndoToast(
      (current) => addSearchMatches(current, selectedMatches, inputs, services.createId),
      `Added ${formatCount(selectedCount, 'photo')}.`,
    );
    if (outcome === 'photoLimit') return;
    selection.deselectMatches(selectedMatches);
    goBack(`/project/${project.id}`);
  }

  function renderContent(): ReactElement {
    if (matches.length > 0)
      return <MatchGrid project={project} matches={matches} selection={selection} />;
    if (!isDone)
      return (
        <EmptyState
          icon="search"
          title="Nothing yet"
          message="Photos appear here as they’re found."
        />
      );
    return (
      <EmptyState
        icon="search"
        title="No more photos found"
        message="Try another album or other dates. Photos already in this project aren’t listed."
        action={{ label: 'Change search', onPress: onChangeScope }}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={SCREEN_TITLE}
          dismissal="back"
          unsavedInput={selectedCount > 0 && 'selection'}
          onDismiss={onChangeScope}>
          {tier === 'free' && (
            <ThemedText variant="headline" isTabular>
              {`${project.photos.length + selectedCount}/${photoLimit}`}
            </ThemedText>
          )}
        </ScreenHeader>
      }
      footer={
        matches.length > 0 && (
          <Button
            label={
              selectedCount > 0
                ? `Add ${formatCount(selectedCount, 'photo')}`
                : 'Select photos to add'
            }
            disabled={selectedCount === 0}
            onPress={addSelection}
          />
        )
      }>
      <SearchStatus search={search} />
      {renderContent()}
      {isLimitShown && <PhotoLimitDialog onClose={() => setIsLimitShown(false)} />}
    </Screen>
  );
}
