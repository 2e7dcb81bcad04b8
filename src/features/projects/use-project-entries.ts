import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { READ_FAILURE_TEXTS } from '@/components/project-gate';
import type { ProjectSummary } from '@/core/project/summary';
import type { ProjectState } from '@/stores/project-store';
import { useStores } from '@/stores/stores-context';

export interface ProjectEntry {
  readonly id: string;
  readonly name: string;
  /** Null for a record that cannot be read. `name` and `failureMessage` then say why. */
  readonly summary: ProjectSummary | null;
  readonly failureMessage?: string;
}

function listEntries({ summaries, readFailures }: ProjectState): ProjectEntry[] {
  const unreadableEntries = Object.entries(readFailures)
    .filter(([, failure]) => failure !== 'notFound')
    .map(([id, failure]) => {
      const { title, message } = READ_FAILURE_TEXTS[failure];
      return { id, name: title, summary: null, failureMessage: message };
    });
  return [
    ...summaries.map((summary) => ({ id: summary.id, name: summary.name, summary })),
    ...unreadableEntries,
  ];
}

/**
 * Returns null while the list loads. The screen stays mounted under the editor, so it subscribes
 * only while it has focus: otherwise every step of a drag would render the list.
 */
export function useProjectEntries(): ProjectEntry[] | null {
  const { projects } = useStores();
  const isFocused = useIsFocused();
  const [state, setState] = useState(projects.getState);

  useEffect(() => {
    if (!isFocused) return;
    const readState = (): void => setState(projects.getState());
    readState();
    return projects.subscribe(readState);
  }, [projects, isFocused]);

  return state.isListLoaded ? listEntries(state) : null;
}
