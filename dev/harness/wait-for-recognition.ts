import type { Project } from '@/core/project/schema';
import type { ProjectStore } from '@/stores/project-store';
import type { RecognitionStore } from '@/stores/recognition-store';

/** Resolves to the loaded project once it has no pending photo. Rejects on a model error. */
export function waitForRecognition(
  { projects, recognition }: { projects: ProjectStore; recognition: RecognitionStore },
  projectId: string,
): Promise<Project> {
  return new Promise((resolve, reject) => {
    const subscriptions = [projects.subscribe(checkState), recognition.subscribe(checkState)];
    function checkState(): void {
      const project = projects.getState().projects[projectId];
      if (!project)
        reject(new RangeError(`projectId must name a loaded project, got ${projectId}`));
      else if (project.photos.every(({ alignStatus }) => alignStatus !== 'pending'))
        resolve(project);
      else if (recognition.getState().stoppedProjectIds.includes(projectId))
        reject(new Error('a model failed to load'));
      else return;
      for (const unsubscribe of subscriptions) unsubscribe();
    }
    checkState();
  });
}
