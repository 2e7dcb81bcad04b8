import type { ReactElement } from 'react';

import { MAX_PROJECT_NAME_LENGTH, type Project } from '@/core/project/schema';
import { useProjectEditor } from '@/hooks/use-project-editor';
import { useStores } from '@/stores/stores-context';

import { PromptDialog } from './prompt-dialog';

interface RenameProjectDialogProps {
  readonly project: Pick<Project, 'id' | 'name'>;
  onClose(): void;
}

export function RenameProjectDialog({ project, onClose }: RenameProjectDialogProps): ReactElement {
  const { projects } = useStores();
  const editor = useProjectEditor(project.id);

  async function renameProject(name: string): Promise<void> {
    await projects.getState().loadProject(project.id);
    editor.setFields({ name });
  }

  return (
    <PromptDialog
      title="Rename project"
      label="Name"
      initialValue={project.name}
      inputProps={{ maxLength: MAX_PROJECT_NAME_LENGTH }}
      onSubmit={renameProject}
      onClose={onClose}
    />
  );
}
