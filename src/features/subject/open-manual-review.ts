import { router } from 'expo-router';

import type { Project } from '@/core/project/schema';

/** Opens Review above the editor, when the choice needs manual markers. */
export function openManualReview(project: Project, photoIndex: number | null): void {
  const photo = photoIndex === null ? undefined : project.photos[photoIndex];
  if (!photo) return;
  // A marked face or pet can be the reference for the other photos. A word must be marked in each.
  if (project.subjectType === 'text') router.push(`/project/${project.id}/review`);
  else router.push(`/project/${project.id}/review?photoId=${photo.id}`);
}
