import { getPhotoLimit } from '@/core/entitlement/limits';
import { formatCount } from '@/core/format-count';
import type { Project } from '@/core/project/schema';
import type { ProjectEdit } from '@/stores/project-autosave';
import type { EditOutcome } from '@/stores/project-store';
import { useStores } from '@/stores/stores-context';

import { useNavigate } from './use-navigate';
import { useShowToast } from './use-show-toast';
import { useTier } from './use-tier';

export interface ProjectEditor {
  /** Edits with one `groupKey` are one undo step until `endEditGroup`. */
  editProject(edit: ProjectEdit, groupKey?: string): EditOutcome;
  setFields(fields: Partial<Project>, groupKey?: string): void;
  /** Shows `message` with Undo when the edit changes the project. */
  editWithUndoToast(edit: ProjectEdit, message: string): EditOutcome;
  endEditGroup(): void;
  stepHistory(direction: 'undo' | 'redo'): void;
}

/** Edits a loaded project, and tells the user when the photo limit refuses an edit. */
export function useProjectEditor(projectId: string): ProjectEditor {
  const { projects, toasts } = useStores();
  const showToast = useShowToast();
  const { push } = useNavigate();
  const tier = useTier();

  function reportOutcome(outcome: EditOutcome): EditOutcome {
    if (outcome !== 'photoLimit') return outcome;
    const limit = formatCount(getPhotoLimit(tier), 'photo');
    if (tier === 'free') {
      showToast(`Free projects hold up to ${limit}.`, {
        label: 'See Pro',
        onPress: () => push('/paywall?reason=photoLimit'),
      });
    } else {
      showToast(`A project holds up to ${limit}.`);
    }
    return outcome;
  }

  const editProject: ProjectEditor['editProject'] = (edit, groupKey) =>
    reportOutcome(projects.getState().editProject(projectId, edit, groupKey));
  const stepHistory: ProjectEditor['stepHistory'] = (direction) =>
    reportOutcome(projects.getState().stepHistory(projectId, direction));

  /** The toast closes at the next history change, after which its Undo would revert another edit. */
  function showUndoToast(message: string): void {
    showToast(message, { label: 'Undo', onPress: () => stepHistory('undo') });
    const { toast, dismissToast } = toasts.getState();
    const unsubscribe = projects.subscribe(({ histories }, previous) => {
      if (histories[projectId] === previous.histories[projectId]) return;
      unsubscribe();
      if (toasts.getState().toast === toast) dismissToast();
    });
  }

  return {
    editProject,
    stepHistory,
    setFields(fields, groupKey) {
      const names = Object.keys(fields) as (keyof Project)[];
      editProject(
        (project) =>
          names.every((name) => project[name] === fields[name])
            ? project
            : { ...project, ...fields },
        groupKey,
      );
    },
    editWithUndoToast(edit, message) {
      const outcome = editProject(edit);
      if (outcome === 'applied') showUndoToast(message);
      return outcome;
    },
    endEditGroup: () => projects.getState().endEditGroup(projectId),
  };
}
