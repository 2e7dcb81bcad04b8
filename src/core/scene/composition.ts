import { getShortSide } from '../geometry/size';
import type { Size } from '../geometry/types';
import type { Background, Project, ProjectPhoto } from '../project/schema';
import { createOverlay, type Overlay } from '../signature/overlay';
import { type Placement, placePhotos } from './placement';
import type { Rasterizer } from './rasterizer';
import { getAutomaticSubjectSize } from './subject-size';

/** Everything that the stills of one video share. */
export interface Composition {
  readonly size: Size;
  readonly placements: readonly Placement[];
  /** Distance between the anchors in output pixels, without Pulse. */
  readonly anchorDistance: number;
  readonly background: Background;
  /** Exposure gain by photo id. */
  readonly gains: ReadonlyMap<string, number>;
  readonly getOverlayLayers: Overlay;
}

export interface CompositionInput {
  /** Its `signatureKind` must be the effective one for the tier. */
  readonly project: Project;
  readonly photos: readonly ProjectPhoto[];
  readonly size: Size;
}

export async function composeProject(
  rasterizer: Pick<Rasterizer, 'measureText'>,
  input: CompositionInput,
  gains: Composition['gains'] = new Map(),
): Promise<Composition> {
  const { project, photos, size } = input;
  const placements = placePhotos(project, photos, size);
  const subjectSize =
    project.framing.subjectSize ?? getAutomaticSubjectSize(project, placements, size);
  return {
    size,
    placements,
    anchorDistance: subjectSize * getShortSide(size),
    background: project.background,
    gains,
    getOverlayLayers: await createOverlay(rasterizer, project, photos, size),
  };
}
