import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { HeaderAction } from '@/components/header-action';
import { Menu, type MenuItem } from '@/components/menu';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useNavigate } from '@/hooks/use-navigate';
import { useStores } from '@/stores/stores-context';

import type { EditorProps } from '../editor-props';

export function ProjectMenu({
  project,
  editor,
  onRename,
}: EditorProps & { onRename(): void }): ReactElement {
  const { push } = useNavigate();
  const isCompact = useIsCompact('width');
  const canRedo = useStore(useStores().projects, ({ histories }) =>
    Boolean(histories[project.id]?.redoStack.length),
  );
  const redoItem: MenuItem = {
    label: 'Redo',
    icon: 'redo',
    disabled: !canRedo,
    onPress: () => editor.stepHistory('redo'),
  };
  return (
    <Menu
      label="Project"
      items={[
        {
          label: 'Add photos',
          icon: 'addPhoto',
          onPress: () => push(`/picker?projectId=${project.id}`),
        },
        {
          label: 'Change subject',
          icon: 'crosshair',
          disabled: project.photos.length === 0,
          onPress: () => push(`/subject?projectId=${project.id}`),
        },
        {
          label: 'Exported videos',
          icon: 'film',
          onPress: () => push(`/project/${project.id}/videos`),
        },
        { label: 'Rename', icon: 'edit', onPress: onRename },
        ...(isCompact ? [redoItem] : []),
      ]}
      renderTrigger={(openMenu) => <HeaderAction icon="more" label="More" onPress={openMenu} />}
    />
  );
}
