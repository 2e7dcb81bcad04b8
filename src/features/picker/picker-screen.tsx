import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { LoadingState } from '@/components/loading-state';
import { PhotoPermissionPrompt } from '@/components/photo-permission-prompt';
import { ProjectGate } from '@/components/project-gate';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import type { Project } from '@/core/project/schema';
import { usePhotoPermission } from '@/hooks/use-photo-permission';
import { useStores } from '@/stores/stores-context';

import { LibraryFailure } from './library-failure';
import { PhotoPicker } from './photo-picker';

function PermissionGate({ project }: { readonly project: Project | null }): ReactElement {
  const { value: permission, hasFailed, reload } = usePhotoPermission();
  const isSelectionLoaded = useStore(useStores().selection, (state) => state.isLoaded);
  const needsPermission = permission === 'undetermined' || permission === 'denied';

  if (permission && !needsPermission && isSelectionLoaded) {
    return <PhotoPicker project={project} hasLimitedAccess={permission === 'limited'} />;
  }
  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader title="Photos" fallbackHref={project ? `/project/${project.id}` : '/'} />
      }>
      {needsPermission && <PhotoPermissionPrompt permission={permission} onChange={reload} />}
      {!needsPermission && (hasFailed ? <LibraryFailure onRetry={reload} /> : <LoadingState />)}
    </Screen>
  );
}

export function PickerScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  if (!projectId) return <PermissionGate project={null} />;
  return <ProjectGate>{(project) => <PermissionGate project={project} />}</ProjectGate>;
}
