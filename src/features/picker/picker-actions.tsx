import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { SPACING } from '@/constants/theme';
import { addPhotos } from '@/core/project/photo-edits';
import type { Project } from '@/core/project/schema';
import { useNavigate } from '@/hooks/use-navigate';
import { useServices } from '@/services/services-context';
import { readPhotoInputs } from '@/stores/photo-metadata';
import { useStores } from '@/stores/stores-context';
import { formatCount } from '@/utils/format';

import { useFacePrefetch } from './use-face-prefetch';
import type { PhotoSelection } from './use-photo-selection';

interface PickerActionsProps {
  readonly project: Project | null;
  readonly selection: PhotoSelection;
}

export function PickerActions({ project, selection }: PickerActionsProps): ReactElement {
  const services = useServices();
  const stores = useStores();
  const { push, replace, goBack } = useNavigate();
  const count = selection.assets.length;
  useFacePrefetch(project ? undefined : selection.assets[0]?.id);

  async function submitSelection(): Promise<void> {
    // The tier can have ended since the photos were selected.
    if (selection.totalCount > selection.limit) return selection.setIsLimitPromptOpen(true);
    stores.toasts.getState().dismissToast();
    if (!project) return push('/subject');
    const inputs = await readPhotoInputs(services, selection.assets);
    const outcome = stores.projects
      .getState()
      .editProject(project.id, (current) => addPhotos(current, inputs, services.createId));
    if (outcome === 'photoLimit') return selection.setIsLimitPromptOpen(true);
    stores.selection.getState().resetSelection();
    if (project.subjectType === 'custom') replace(`/project/${project.id}/review`);
    else goBack(`/project/${project.id}`);
  }

  const addLabel = count > 0 ? `Add ${formatCount(count, 'photo')}` : 'Add to project';
  return (
    <View style={styles.row}>
      {count > 0 && (
        <Button
          label="Clear"
          variant="secondary"
          onPress={selection.clearAssets}
          style={styles.clear}
        />
      )}
      <Button
        label={project ? addLabel : 'Next'}
        disabled={count === 0}
        onPress={submitSelection}
        style={styles.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: 480, alignSelf: 'center', flexDirection: 'row', gap: SPACING.sm },
  clear: { flex: 1 },
  submit: { flex: 2 },
});
