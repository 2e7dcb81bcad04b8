import { router, useNavigation, useNavigationContainerRef } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useNavigate } from '@/hooks/use-navigate';
import { useShowToast } from '@/hooks/use-show-toast';
import { useServices } from '@/services/services-context';
import { readPhotoInputs } from '@/stores/photo-metadata';
import { getSelectedAssets } from '@/stores/selection-store';
import { useStores } from '@/stores/stores-context';
import { describeError } from '@/utils/describe-error';

import { openManualReview } from './open-manual-review';
import { createUniqueName, suggestProjectName } from './project-name';
import { type SubjectChoice, SubjectChooser } from './subject-chooser';

/** Creates a project from the loaded selection. */
export function NewProjectSubject(): ReactElement {
  const services = useServices();
  const { projects, selection } = useStores();
  const navigation = useNavigation();
  const navigationContainer = useNavigationContainerRef();
  const { push, dismissTo } = useNavigate();
  const showToast = useShowToast();
  // A copy, because the selection is reset while this screen is still on display.
  const [assets] = useState(() => getSelectedAssets(selection.getState(), null));
  const isCreatedRef = useRef(false);

  async function createProject({ subject, manualPhotoIndex }: SubjectChoice): Promise<void> {
    const inputs = await readPhotoInputs(services, assets);
    if (isCreatedRef.current || !navigation.isFocused()) return;
    const name = createUniqueName(
      suggestProjectName(subject.subjectText, selection.getState()),
      projects.getState().summaries.map((summary) => summary.name),
    );
    const project = await projects.getState().createProject({ ...subject, name }, inputs);
    if (project === 'photoLimit') return push('/paywall?reason=photoLimit');
    isCreatedRef.current = true;
    // Back from the editor then leads to Projects.
    router.dismissTo('/');
    router.push(`/project/${project.id}`);
    // Review opens in a later task. Otherwise the browser's history gets no entry for the editor.
    const unsubscribe = navigationContainer.addListener('state', () => {
      unsubscribe();
      setTimeout(() => openManualReview(project, manualPhotoIndex));
    });
    selection.getState().resetSelection();
  }

  // The browser's Forward leads here after a project was created. A redirect would break its Back.
  if (assets.length === 0) {
    return (
      <Screen header={<ScreenHeader title="New project" dismissal="back" />}>
        <EmptyState
          icon="photos"
          title="No photos selected"
          message="Pick your photos first, then choose who or what stays in place."
          action={{ label: 'Pick photos', onPress: () => dismissTo('/picker') }}
        />
      </Screen>
    );
  }
  return (
    <SubjectChooser
      assetIds={assets.map(({ id }) => id)}
      currentSubject={null}
      fallbackHref="/picker"
      onChoose={(choice) =>
        createProject(choice).catch((error: unknown) => showToast(describeError(error)))
      }
    />
  );
}
