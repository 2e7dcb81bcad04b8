import { movePhoto, removePhoto } from '@/core/project/photo-edits';
import { useKeyboardShortcuts } from '@/hooks/use-keyboard-shortcuts';

import type { EditorProps } from './editor-props';

export function useEditorShortcuts(
  { project, editor, preview }: EditorProps,
  selectedPhotoId: string | undefined,
  selectPhoto: (photoId: string | null) => void,
): void {
  function getCurrentIndex(): number {
    const photoId = selectedPhotoId ?? preview.getState().still?.photoId;
    return project.photos.findIndex(({ id }) => id === photoId);
  }

  function selectAdjacentPhoto(offset: number): void {
    const photo = project.photos[getCurrentIndex() + offset];
    if (photo) selectPhoto(photo.id);
  }

  function moveSelectedPhoto(offset: number): void {
    const targetIndex = getCurrentIndex() + offset;
    if (selectedPhotoId)
      editor.editProject((current) => movePhoto(current, selectedPhotoId, targetIndex));
  }

  function removeSelectedPhoto(): void {
    if (selectedPhotoId)
      editor.editWithUndoToast(
        (current) => removePhoto(current, selectedPhotoId),
        'Photo removed.',
      );
  }

  useKeyboardShortcuts({
    space: () => {
      selectPhoto(null);
      preview.getState().setPlaying(!preview.getState().isPlaying);
    },
    'mod+z': () => editor.stepHistory('undo'),
    'mod+shift+z': () => editor.stepHistory('redo'),
    'mod+y': () => editor.stepHistory('redo'),
    arrowleft: () => selectAdjacentPhoto(-1),
    arrowright: () => selectAdjacentPhoto(1),
    'shift+arrowleft': () => moveSelectedPhoto(-1),
    'shift+arrowright': () => moveSelectedPhoto(1),
    delete: removeSelectedPhoto,
    backspace: removeSelectedPhoto,
  });
}
