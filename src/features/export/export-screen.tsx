import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { LoadingState } from '@/components/loading-state';
import { ProjectGate } from '@/components/project-gate';
import { Screen } from '@/components/screen';
import { findCurrentExport } from '@/core/export/current-export';
import type { Project } from '@/core/project/schema';
import { useAsyncValue } from '@/hooks/use-async-value';
import { useTier } from '@/hooks/use-tier';
import { useServices } from '@/services/services-context';
import { useStores } from '@/stores/stores-context';

import { ExportFlow } from './export-flow';
import { ExportHeader } from './export-header';

function ExportLoading({ project }: { readonly project: Project }): ReactElement {
  return (
    <Screen header={<ExportHeader projectId={project.id} />}>
      <LoadingState />
    </Screen>
  );
}

/** Shares the project's current export, and makes one first when there is none. */
function ShareFlow({ project }: { readonly project: Project }): ReactElement {
  const services = useServices();
  const tier = useTier();
  const videos = useStore(useStores().exports, (state) => state.videos);
  const { value: job, hasFailed } = useAsyncValue(() =>
    findCurrentExport(services, videos, project, tier),
  );
  if (job === undefined && !hasFailed) return <ExportLoading project={project} />;
  return <ExportFlow project={project} isSharing initialJobId={job?.id} />;
}

export function ExportScreen(): ReactElement {
  const { intent } = useLocalSearchParams<{ intent?: string }>();
  const isLoaded = useStore(useStores().exports, (state) => state.isLoaded);
  const Flow = intent === 'share' ? ShareFlow : ExportFlow;
  return (
    <ProjectGate>
      {(project) => (isLoaded ? <Flow project={project} /> : <ExportLoading project={project} />)}
    </ProjectGate>
  );
}
