import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import type { Project } from '@/core/project/schema';
import type { ProjectReadFailure } from '@/db/projects';
import { useNavigate } from '@/hooks/use-navigate';
import { useServices } from '@/services/services-context';
import { useStores } from '@/stores/stores-context';

import { EmptyState } from './empty-state';
import { LoadingState } from './loading-state';
import { Screen } from './screen';
import { ScreenHeader } from './screen-header';

export const READ_FAILURE_TEXTS: Record<ProjectReadFailure, { title: string; message: string }> = {
  notFound: {
    title: 'Project not found',
    message: 'It was deleted, or it was made on another device.',
  },
  corrupt: {
    title: 'This project can’t be opened',
    message: 'Its saved data is damaged. Your photos and other projects are safe.',
  },
  newerVersion: {
    title: 'Update Beatlock to open this',
    message: 'A newer version saved this project. It hasn’t been changed.',
  },
};

/** Loads the project of the route's `projectId` parameter and renders `children` with it. */
export function ProjectGate({
  children,
}: {
  children(project: Project): ReactElement;
}): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const { projects } = useStores();
  const { videoWriter } = useServices();
  const { dismissTo } = useNavigate();
  const project = useStore(projects, (state) => state.projects[projectId]);
  const failure = useStore(projects, (state) => state.readFailures[projectId]);

  useEffect(() => {
    void projects.getState().loadProject(projectId);
  }, [projects, projectId]);

  // An open project must stay exportable when the network drops.
  useEffect(() => void videoWriter.prepare?.(), [videoWriter]);

  if (project?.id === projectId) return children(project);
  return (
    <Screen header={<ScreenHeader dismissal="back" onDismiss={() => dismissTo('/')} />}>
      {failure ? (
        <EmptyState
          icon="film"
          {...READ_FAILURE_TEXTS[failure]}
          action={{ label: 'Go to projects', onPress: () => dismissTo('/') }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
