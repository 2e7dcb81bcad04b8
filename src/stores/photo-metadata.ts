import pLimit from 'p-limit';

import { formatLocalTime } from '@/core/photo/metadata';
import { updatePhotos } from '@/core/project/photo-edits';
import type { PhotoInput, ProjectPhoto } from '@/core/project/schema';
import type { LibraryAsset } from '@/services/photo-library';
import type { Services } from '@/services/services';

import type { ProjectStore } from './project-store';

type MetadataServices = Pick<Services, 'photoLibrary' | 'findPlaceName'>;

const READ_CONCURRENCY = 8;
const FOREGROUND_TIMEOUT_MS = 1000;
const BACKGROUND_BATCH_SIZE = 64;
const PLACEHOLDER_SIZE = { width: 3000, height: 4000 };

/** Calls `onInput` with each improvement. What cannot be read stays pending. Never rejects. */
async function readPhotoInput(
  { photoLibrary, findPlaceName }: MetadataServices,
  assetId: string,
  onInput: (input: PhotoInput) => void,
): Promise<void> {
  try {
    const { width, height, takenAt, gps } = await photoLibrary.getMetadata(assetId);
    const input = { assetId, width, height, takenAt };
    onInput({ ...input, placeName: null, isMetadataPending: true });
    onInput({ ...input, placeName: gps && (await findPlaceName(gps)) });
  } catch (error) {
    console.warn(`cannot read the metadata of assetId ${assetId}`, error);
  }
}

/**
 * Describes `assets` for a project within `timeoutMs`. A phone opens each original for its metadata,
 * so the rest get `isMetadataPending`, and `completePendingMetadata` reads them later.
 */
export async function readPhotoInputs(
  services: MetadataServices,
  assets: readonly LibraryAsset[],
  timeoutMs = FOREGROUND_TIMEOUT_MS,
): Promise<PhotoInput[]> {
  const inputs = new Map<string, PhotoInput>();
  const runLimited = pLimit(READ_CONCURRENCY);
  const reads = assets.map(({ id }) =>
    runLimited(readPhotoInput, services, id, (input) => inputs.set(id, input)),
  );
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, timeoutMs)));
  await Promise.race([Promise.all(reads), timeout]);
  clearTimeout(timer);
  runLimited.clearQueue();
  return assets.map(
    ({ id, captureTimeMs }) =>
      inputs.get(id) ?? {
        assetId: id,
        ...PLACEHOLDER_SIZE,
        takenAt: captureTimeMs === null ? null : formatLocalTime(captureTimeMs),
        placeName: null,
        isMetadataPending: true,
      },
  );
}

function applyInput(
  { isMetadataPending, ...photo }: ProjectPhoto,
  input?: PhotoInput,
): ProjectPhoto {
  // An aligned photo has its decoded size, which is more reliable than the library's.
  const { width, height } = (!photo.anchors && input) || photo;
  return { ...photo, ...input, width, height };
}

/** Reads pending metadata of loaded projects in the background, once for each photo and launch. */
export function completePendingMetadata(services: MetadataServices, projects: ProjectStore): void {
  const runLimited = pLimit(READ_CONCURRENCY);
  const activeProjectIds = new Set<string>();
  const failedPhotoIds = new Set<string>();

  const getNextBatch = (projectId: string): ProjectPhoto[] =>
    (projects.getState().projects[projectId]?.photos ?? [])
      .filter((photo) => photo.isMetadataPending && !failedPhotoIds.has(photo.id))
      .slice(0, BACKGROUND_BATCH_SIZE);

  async function completeProject(projectId: string): Promise<void> {
    activeProjectIds.add(projectId);
    for (let batch = getNextBatch(projectId); batch.length > 0; batch = getNextBatch(projectId)) {
      const inputs = new Map<string, PhotoInput>();
      const readPhoto = async ({ id, assetId }: ProjectPhoto): Promise<void> => {
        await readPhotoInput(services, assetId, (input) => inputs.set(id, input));
        if (!inputs.has(id) || inputs.get(id)?.isMetadataPending) failedPhotoIds.add(id);
      };
      await Promise.all(batch.map((photo) => runLimited(readPhoto, photo)));
      projects
        .getState()
        .applyBackgroundEdit(projectId, (project) =>
          updatePhotos(project, inputs.keys(), (photo) => applyInput(photo, inputs.get(photo.id))),
        );
    }
    activeProjectIds.delete(projectId);
  }

  projects.subscribe((state, previous) => {
    for (const [projectId, { photos }] of Object.entries(state.projects)) {
      const hasChanged = photos !== previous.projects[projectId]?.photos;
      if (hasChanged && !activeProjectIds.has(projectId)) void completeProject(projectId);
    }
  });
}
