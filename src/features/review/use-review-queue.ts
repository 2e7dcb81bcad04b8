import { useEffect, useState } from 'react';

import type { Project, ProjectPhoto } from '@/core/project/schema';
import { useAssetAvailability } from '@/hooks/use-asset-availability';
import { useHasModelError } from '@/hooks/use-has-model-error';
import { useNavigate } from '@/hooks/use-navigate';

import { isManualSubject } from './review-reason';

const DOUBLE_TAP_TIMEOUT_MS = 350;

export interface ReviewQueue {
  readonly photos: readonly ProjectPhoto[];
  readonly index: number;
  /** True at first and just after `finishPhoto`, so that a double tap does not act on the new photo. */
  readonly isLocked: boolean;
  openIndex(index: number): void;
  /** Opens the next photo, or closes the screen after the last one. */
  finishPhoto(): void;
  /** Drops the photos that no longer need a look, and opens the first one that does. */
  restartQueue(): void;
  closeReview(): void;
}

/**
 * Lists the photos that need a look, or only `requestedPhotoId`. A photo that was opened keeps its
 * position whatever its status becomes, and newly flagged photos are appended.
 */
export function useReviewQueue(project: Project, requestedPhotoId?: string): ReviewQueue {
  const { goBack } = useNavigate();
  const hasModelError = useHasModelError(project.id);
  const availability = useAssetAvailability(project.photos);
  const photosById = new Map(project.photos.map((photo) => [photo.id, photo]));
  const [requestedPhoto] = useState(photosById.get(requestedPhotoId ?? ''));
  const [openedIds, setOpenedIds] = useState(new Set(requestedPhoto && [requestedPhoto.id]));
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isLocked, setIsLocked] = useState(true);

  function isQueued({ id, assetId, alignStatus }: ProjectPhoto): boolean {
    if (openedIds.has(id) || availability.get(assetId) === 'missing') return false;
    if (alignStatus === 'pending') return hasModelError;
    return alignStatus === 'needsReview' || alignStatus === 'failed';
  }

  // When no photo can be recognised, placing the markers of one leads on to the next.
  const isSinglePhoto = requestedPhoto && (!isManualSubject(project) || requestedPhoto.anchors);
  const photos = [
    ...[...openedIds].flatMap((id) => photosById.get(id) ?? []),
    ...(isSinglePhoto ? [] : project.photos.filter(isQueued)),
  ];
  const index = Math.min(selectedIndex, photos.length - 1);
  const currentId = photos[index]?.id;
  if (currentId && !openedIds.has(currentId)) setOpenedIds(new Set([...openedIds, currentId]));

  useEffect(() => {
    if (!isLocked) return;
    const timeout = setTimeout(() => setIsLocked(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isLocked]);

  const closeReview = (): void => goBack(`/project/${project.id}`);
  return {
    photos,
    index,
    isLocked,
    closeReview,
    openIndex: setSelectedIndex,
    finishPhoto() {
      setIsLocked(true);
      if (index + 1 < photos.length) setSelectedIndex(index + 1);
      else closeReview();
    },
    restartQueue() {
      setIsLocked(true);
      setOpenedIds(new Set());
      setSelectedIndex(0);
    },
  };
}
