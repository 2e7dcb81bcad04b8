import type { ReactElement } from 'react';

import { MAX_PROJECT_NAME_LENGTH, type Project } from '@/core/project/schema';
import { useProjectEditor } from '@/hooks/use-project-editor';
import { useStores } from '@/stores/stores-context';

import { PromptDialog } from './prompt-dialog';

interface RenameProjectDialogProps {
  readonly project: Pick<Project, 'id' | 'name'>;
  onClose(): void;
}

function validateName(name: string): string | null {
  return name.length > MAX_PROJECT_NAME_LENGTH
    ? `Use at most ${MAX_PROJECT_NAME_LENGTH} characters. An emoji counts as two or more.`
    : null;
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
      validate={validateName}
      onSubmit={renameProject}
      onClose={onClose}
    />
  );
}
