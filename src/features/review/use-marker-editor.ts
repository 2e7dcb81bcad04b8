import { useEffect, useState } from 'react';

import { useStores } from '@/stores/stores-context';

import { createDraft, type MarkerDraft } from './marker-draft';
import { recenterView, type ViewContext } from './viewport';

export interface MarkerEditor {
  readonly context: ViewContext;
  readonly draft: MarkerDraft;
  updateDraft(update: (draft: MarkerDraft) => MarkerDraft): void;
  resetDraft(): void;
}

/** The markers follow the stored photo until the user touches one of them. */
export function useMarkerEditor(projectId: string, context: ViewContext): MarkerEditor {
  const { recognition } = useStores();
  const { photo, stageSize } = context;
  const [editedDraft, setEditedDraft] = useState<MarkerDraft | null>(null);
  const [sourcePhoto, setSourcePhoto] = useState(photo);
  const [viewSize, setViewSize] = useState(stageSize);
  const isEditing = Boolean(editedDraft?.isModified || editedDraft?.grabOffset);

  if (photo.id !== sourcePhoto.id || (photo.anchors !== sourcePhoto.anchors && !isEditing)) {
    setSourcePhoto(photo);
    setEditedDraft(null);
  } else if (viewSize.width !== stageSize.width || viewSize.height !== stageSize.height) {
    setViewSize(stageSize);
    setEditedDraft(
      (current) => current && { ...current, view: recenterView(current.view, viewSize, stageSize) },
    );
  }

  useEffect(
    () => (isEditing ? recognition.getState().holdPhoto(projectId, photo.id) : undefined),
    [isEditing, photo.id, projectId, recognition],
  );

  return {
    context,
    draft: editedDraft ?? createDraft(context),
    updateDraft: (update) => setEditedDraft((current) => update(current ?? createDraft(context))),
    resetDraft: () => setEditedDraft(null),
  };
}
