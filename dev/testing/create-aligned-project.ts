import { createProject, type ProjectSettings } from '@/core/project/create-project';
import type { Project, ProjectPhoto } from '@/core/project/schema';

/** Returns a project whose photos are all `manual`. */
export function createAlignedProject(
  photos: readonly Pick<ProjectPhoto, 'assetId' | 'width' | 'height' | 'anchors'>[],
  settings: ProjectSettings = {},
): Project {
  return {
    ...createProject({ repeatCount: 1, ...settings }, [], () => 'project'),
    photos: photos.map((photo, index) => ({
      id: `photo-${index}`,
      rotation: 0,
      alignStatus: 'manual',
      takenAt: null,
      placeName: null,
      ...photo,
    })),
  };
}
