import type { Project, ProjectPhoto } from '@/core/project/schema';
import type { ProjectEditor } from '@/hooks/use-project-editor';
import type { PreviewStore } from '@/stores/preview-store';

/** What the editor passes to its panels. */
export interface EditorProps {
  readonly project: Project;
  /** The photos that the preview plays. */
  readonly photos: readonly ProjectPhoto[];
  readonly editor: ProjectEditor;
  readonly preview: PreviewStore;
}
