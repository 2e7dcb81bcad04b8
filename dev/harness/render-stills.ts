import { fromByteArray } from 'base64-js';

import { encodeStills } from '@/core/export/encode-stills';
import type { ExportJob } from '@/core/export/job';
import { buildExportPlan } from '@/core/export/plan';
import { getIncludedPhotos } from '@/core/project/photos';
import { prepareComposition } from '@/core/scene/prepare-composition';
import { convertToI420 } from '@/platform/web/export/i420';

import type { HarnessContext } from './expose-harness';

/** Draws the slots of an exported job again, as base64 I420: the reference for picture quality. */
export async function renderStills(
  { services, stores }: HarnessContext,
  job: ExportJob,
): Promise<{ planes: string; frameCount: number }[]> {
  const project = stores.projects.getState().projects[job.projectId];
  if (!project) throw new RangeError(`projectId ${job.projectId} is not loaded`);
  const { width, height, signatureKind } = job;
  const composition = await prepareComposition(services, {
    project: { ...project, signatureKind },
    photos: getIncludedPhotos(project),
    size: { width, height },
  });
  const stills: { planes: string; frameCount: number }[] = [];
  await encodeStills(buildExportPlan(composition, project, job), {
    rasterizer: services.rasterizer,
    onProgress: () => undefined,
    async appendFrames(pixels, frameCount) {
      const planes = new Uint8Array(width * height * 1.5);
      convertToI420(pixels, 'rgb', planes);
      stills.push({ planes: fromByteArray(planes), frameCount });
    },
  });
  return stills;
}
