import type { Tier } from '../entitlement/limits';
import { readAvailability } from '../photo/availability';
import type { Project } from '../project/schema';
import type { ExportJob } from './job';
import type { ExportContext } from './run-export-job';
import { summarizeExport } from './summary';

/** Returns the first of `videos` with the pictures that an export of `project` would have now. */
export async function findCurrentExport(
  { photoLibrary, videoFileStore }: Pick<ExportContext, 'photoLibrary' | 'videoFileStore'>,
  videos: readonly ExportJob[],
  project: Project,
  tier: Tier,
): Promise<ExportJob | null> {
  const assetIds = project.photos.map(({ assetId }) => assetId);
  const { photos, pendingCount, settings } = summarizeExport(
    { project, tier, requestedSettings: {} },
    await readAvailability(photoLibrary, assetIds),
  );
  const job = videos.find(
    (video) =>
      video.projectId === project.id &&
      video.projectUpdatedAt === project.updatedAt &&
      // Recognition, the library and the tier change a video without changing `updatedAt`.
      video.photoCount === photos.length + pendingCount &&
      video.signatureKind === settings.signatureKind,
  );
  return job && (await videoFileStore.getUri(job.fileName)) ? job : null;
}
