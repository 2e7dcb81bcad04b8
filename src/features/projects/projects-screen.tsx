import { FlashList } from '@shopify/flash-list';
import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { LoadingState } from '@/components/loading-state';
import { RenameProjectDialog } from '@/components/rename-project-dialog';
import { Screen } from '@/components/screen';
import { FLOATING_SHADOW, SPACING } from '@/constants/theme';
import { useNavigate } from '@/hooks/use-navigate';
import { useStores } from '@/stores/stores-context';

import { ProjectCard } from './project-card';
import { ProjectsHeader } from './projects-header';
import { useProjectActions } from './use-project-actions';
import { type ProjectEntry, useProjectEntries } from './use-project-entries';

const NEW_BUTTON_SIZE = 60;

export function ProjectsScreen(): ReactElement {
  const hasSeenWelcome = useStore(useStores().settings, (state) => state.hasSeenWelcome);
  if (!hasSeenWelcome) return <Redirect href="/welcome" />;
  return (
    <Screen header={<ProjectsHeader />} hasBottomInset={false}>
      <ProjectList />
    </Screen>
  );
}

function ProjectList(): ReactElement {
  const { push } = useNavigate();
  const entries = useProjectEntries();
  const { duplicateProject, deleteProject } = useProjectActions();
  const [entryToRename, setEntryToRename] = useState<ProjectEntry | null>(null);
  const [entryToDelete, setEntryToDelete] = useState<ProjectEntry | null>(null);
  const bottomOffset = useSafeAreaInsets().bottom + SPACING.lg;
  const openPicker = (): void => push('/picker');

  if (!entries) return <LoadingState />;
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="photos"
        title="No projects yet"
        message="Pick a few photos of one person, pet or word to make your first video."
        action={{ label: 'New project', icon: 'plus', onPress: openPicker }}
      />
    );
  }
  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={({ id }) => id}
        // A new or edited project moves to the top, where it must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottomOffset + NEW_BUTTON_SIZE + SPACING.sm }}
        renderItem={({ item }) => (
          <ProjectCard
            entry={item}
            onOpen={() => push(`/project/${item.id}`)}
            onRename={() => setEntryToRename(item)}
            onDuplicate={() => duplicateProject(item.id)}
            onDelete={() => setEntryToDelete(item)}
          />
        )}
      />
      <IconButton
        icon="plus"
        label="New project"
        variant="accent"
        size={NEW_BUTTON_SIZE}
        onPress={openPicker}
        style={[styles.newButton, { bottom: bottomOffset }]}
      />
      {entryToRename && (
        <RenameProjectDialog project={entryToRename} onClose={() => setEntryToRename(null)} />
      )}
      {entryToDelete && (
        <ConfirmDialog
          title={entryToDelete.summary ? `Delete “${entryToDelete.name}”?` : 'Delete this project?'}
          message="Its edits and exports are removed for good. Your photos and saved videos stay."
          actions={[
            {
              label: 'Delete',
              variant: 'destructive',
              onPress: () => deleteProject(entryToDelete.id),
            },
          ]}
          onClose={() => setEntryToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  newButton: { position: 'absolute', right: SPACING.lg, boxShadow: FLOATING_SHADOW },
});
