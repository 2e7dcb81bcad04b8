import { router } from 'expo-router';

import type { Project } from '@/core/project/schema';

/** Opens Review above the editor, when the choice needs manual markers. */
export function openManualReview(project: Project, photoIndex: number | null): void {
  const photo = photoIndex === null ? undefined : project.photos[photoIndex];
  if (photo) router.push(`/project/${project.id}/review?photoId=${photo.id}`);
}
