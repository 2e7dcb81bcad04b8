import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { LoadingState } from '@/components/loading-state';
import { ProjectGate } from '@/components/project-gate';
import { useNavigate } from '@/hooks/use-navigate';
import { useProjectEditor } from '@/hooks/use-project-editor';
import { playHaptic } from '@/utils/haptics';

import { CaptureView } from './capture-view';
import { FailureView } from './failure-view';
import { ListenLayout } from './listen-layout';
import { ResultView } from './result-view';
import { useListenSession } from './use-listen-session';

function ListenSession({ projectId }: { readonly projectId: string }): ReactElement {
  const { state, startCapture } = useListenSession();
  const { editWithUndoToast } = useProjectEditor(projectId);
  const { goBack } = useNavigate();
  const closeScreen = () => goBack(`/project/${projectId}`);

  function applyBpm(bpm: number): void {
    editWithUndoToast(
      (project) =>
        project.timingMode === 'bpm' && project.bpm === bpm
          ? project
          : { ...project, timingMode: 'bpm', bpm },
      `Tempo set to ${bpm} BPM.`,
    );
    playHaptic('success');
    closeScreen();
  }

  switch (state.status) {
    case 'checkingPermission':
      return (
        <ListenLayout onClose={closeScreen}>
          <LoadingState />
        </ListenLayout>
      );
    case 'needsPermission':
      return (
        <ListenLayout
          onClose={closeScreen}
          footer={<Button label="Continue" onPress={startCapture} />}>
          <EmptyState
            icon="microphone"
            title="Match your music"
            message="Play a song nearby or on this device. Beatlock uses the microphone for 10 seconds to find its tempo. The sound is never saved or sent anywhere."
          />
        </ListenLayout>
      );
    case 'capturing':
      return (
        <ListenLayout onClose={closeScreen}>
          <CaptureView elapsedMs={state.elapsedMs} levels={state.levels} />
        </ListenLayout>
      );
    case 'finished':
      return (
        <ResultView
          result={state.result}
          onApply={applyBpm}
          onRetry={startCapture}
          onClose={closeScreen}
        />
      );
    case 'failed':
      return <FailureView failure={state.failure} onRetry={startCapture} onClose={closeScreen} />;
  }
}

export function ListenScreen(): ReactElement {
  return <ProjectGate>{(project) => <ListenSession projectId={project.id} />}</ProjectGate>;
}
