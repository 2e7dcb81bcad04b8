import { getExposureGains } from '../analysis/exposure';
import { loadAllStatistics } from '../analysis/photo-statistics';
import type { ImageContext } from '../preview/proxy';
import { isIncluded } from '../project/photos';
import { composeProject, type Composition, type CompositionInput } from './composition';

/** Composes for export: unlike the preview, it waits until every exposure gain is known. */
export async function prepareComposition(
  context: ImageContext,
  input: CompositionInput,
  signal?: AbortSignal,
): Promise<Composition> {
  const measuredPhotos = input.project.isExposureNormalized ? input.photos.filter(isIncluded) : [];
  const statistics = await loadAllStatistics(context, measuredPhotos, { signal });
  return composeProject(context.rasterizer, input, getExposureGains(statistics));
}
