import { type ReactElement, useEffect, useState } from 'react';

import { EmptyState } from '@/components/empty-state';
import { ProjectGate } from '@/components/project-gate';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { getSubjectKey } from '@/core/project/alignment-edits';
import { isRecognizable, type RecognizableProject } from '@/core/recognition/queue/photo-detector';
import { useNavigate } from '@/hooks/use-navigate';
import { useServices } from '@/services/services-context';
import { useStores } from '@/stores/stores-context';

import { SCREEN_TITLE } from './find-texts';
import { ResultsView } from './results-view';
import { ScopeView } from './scope-view';
import type { SearchScope } from './search-scope';
import { createSearchStore, type SearchStore } from './search-store';

function SubjectSearch({ project }: { readonly project: RecognizableProject }): ReactElement {
  const services = useServices();
  const { recognition } = useStores();
  const [scope, setScope] = useState<SearchScope>({ album: null, days: null });
  const [search, setSearch] = useState<SearchStore | null>(null);

  useEffect(() => {
    search?.getState().resumeSearch();
    return search?.getState().pauseSearch;
  }, [search]);

  if (search) {
    return <ResultsView project={project} search={search} onChangeScope={() => setSearch(null)} />;
  }
  return (
    <ScopeView
      project={project}
      scope={scope}
      onChange={setScope}
      onSearch={() =>
        setSearch(createSearchStore(services, recognition.getState().recognizer, project, scope))
      }
    />
  );
}

export function FindScreen(): ReactElement {
  const { replace } = useNavigate();
  return (
    <ProjectGate>
      {(project) =>
        isRecognizable(project) ? (
          <SubjectSearch key={getSubjectKey(project)} project={project} />
        ) : (
          <Screen
            header={<ScreenHeader title={SCREEN_TITLE} fallbackHref={`/project/${project.id}`} />}>
            <EmptyState
              icon="search"
              title="Can’t search for this subject"
              message="Beatlock finds people, pets and words. For anything else, pick the photos yourself."
              action={{
                label: 'Add photos',
                onPress: () => replace(`/picker?projectId=${project.id}`),
              }}
            />
          </Screen>
        )
      }
    </ProjectGate>
  );
}
