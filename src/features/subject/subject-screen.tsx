import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { LoadingState } from '@/components/loading-state';
import { ProjectGate } from '@/components/project-gate';
import { useStores } from '@/stores/stores-context';

import { ExistingProjectSubject } from './existing-project-subject';
import { NewProjectSubject } from './new-project-subject';

export function SubjectScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  const isSelectionLoaded = useStore(useStores().selection, (state) => state.isLoaded);
  if (projectId)
    return <ProjectGate>{(project) => <ExistingProjectSubject project={project} />}</ProjectGate>;
  return isSelectionLoaded ? <NewProjectSubject /> : <LoadingState />;
}
