import { getShortSide } from '../geometry/size';
import type { Size } from '../geometry/types';
import { getCaptureRange } from '../project/capture-date';
import type { Project, ProjectPhoto } from '../project/schema';
import type { Rasterizer } from '../scene/rasterizer';
import { getSafeArea } from '../scene/safe-area';
import type { Layer } from '../scene/types';
import { CAPTION_CHARACTERS, formatCaption } from './caption-text';
import { createRunMeasurer, layoutLabel } from './label';
import { getSignatureLines } from './signature-text';

// Shares of the output's short side.
const SIGNATURE_FONT_SIZE = 0.03;
const CAPTION_FONT_SIZE = 0.044;
const INSET = 0.015;

/** Returns the signature and the photo's caption. */
export type Overlay = (photo: ProjectPhoto) => readonly Layer[];

/** The signature is at the bottom of the safe area and the caption at its top. */
export async function createOverlay(
  rasterizer: Pick<Rasterizer, 'measureText'>,
  project: Project,
  photos: readonly ProjectPhoto[],
  size: Size,
): Promise<Overlay> {
  const { captionKind } = project;
  const signatureLines = getSignatureLines(project, photos);
  const measureRun = await createRunMeasurer(rasterizer, [
    ...signatureLines.flatMap(({ runs }) => runs),
    { text: captionKind === 'none' ? '' : CAPTION_CHARACTERS, fontWeight: 'bold' },
  ]);
  const shortSide = getShortSide(size);
  const area = getSafeArea(size);
  const centerX = size.width / 2;
  const column = { centerX, maxWidth: 2 * (area.x + area.width - centerX) };
  const signatureLayers = layoutLabel(
    signatureLines,
    {
      ...column,
      edge: 'bottom',
      y: area.y + area.height - INSET * shortSide,
      fontSize: SIGNATURE_FONT_SIZE * shortSide,
    },
    measureRun,
  );
  const startDate = project.captionStartDate ?? getCaptureRange(photos)?.earliest;
  return ({ takenAt }) => {
    if (captionKind === 'none' || !takenAt || !startDate) return signatureLayers;
    const captionLayers = layoutLabel(
      [
        {
          runs: [{ text: formatCaption(captionKind, takenAt, startDate), fontWeight: 'bold' }],
          fontScale: 1,
        },
      ],
      {
        ...column,
        edge: 'top',
        y: area.y + INSET * shortSide,
        fontSize: CAPTION_FONT_SIZE * shortSide,
      },
      measureRun,
    );
    return [...signatureLayers, ...captionLayers];
  };
}
