import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { ScreenHeader } from '@/components/screen-header';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useNavigate } from '@/hooks/use-navigate';
import { useStores } from '@/stores/stores-context';

import type { EditorProps } from './editor-props';

export function EditorHeader({ project, photos, editor }: EditorProps): ReactElement {
  const { push, dismissTo } = useNavigate();
  const isCompact = useIsCompact('width');
  const history = useStore(useStores().projects, (state) => state.histories[project.id]);
  return (
    <ScreenHeader title={project.name} dismissal="back" onDismiss={() => dismissTo('/')}>
      <IconButton
        icon="undo"
        label="Undo"
        disabled={!history?.undoStack.length}
        onPress={() => editor.stepHistory('undo')}
      />
      {/* On a narrow screen Redo is in the More menu, which leaves room for the title. */}
      {!isCompact && (
        <IconButton
          icon="redo"
          label="Redo"
          disabled={!history?.redoStack.length}
          onPress={() => editor.stepHistory('redo')}
        />
      )}
      <Button
        label="Export"
        isCompact
        disabled={photos.length === 0}
        onPress={() => push(`/project/${project.id}/export`)}
      />
    </ScreenHeader>
  );
}
