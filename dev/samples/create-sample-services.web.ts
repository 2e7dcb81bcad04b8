import { AppError } from '@/core/errors';
import { createServices } from '@/platform/create-services.web';
import { getPhotoDatabase } from '@/platform/web/photos/photo-database';
import { createPhotoWorkerPool } from '@/platform/web/photos/photo-worker-pool';
import type { Services } from '@/services/services';

import { addSampleAlbums } from './add-sample-albums';
import { findSample, loadSampleCatalog, type SampleAsset } from './sample-assets';

const pool = createPhotoWorkerPool();
const downloads = new Map<string, Promise<void>>();

async function downloadSample({ id, uri, isBundled, metadata }: SampleAsset): Promise<void> {
  try {
    const database = await getPhotoDatabase();
    if (await database.getKey('files', id)) return;
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`${uri} returned status ${response.status}`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    const photo = isBundled
      ? { blob: new Blob([bytes], { type: 'image/jpeg' }), metadata }
      : await pool.runTask((api) => api.preparePhoto(bytes));
    // Without sort keys, the library's own queries do not list the record.
    await database.put('assets', { metadata: photo.metadata, byteCount: 0, sortKeys: [] }, id);
    await database.put('files', photo.blob, id);
  } catch (cause) {
    downloads.delete(id);
    throw new AppError('photoUnavailable', `cannot download sample ${id}`, { cause });
  }
}

async function storeSample(assetId: string): Promise<void> {
  const sample = await findSample(assetId);
  if (sample && !downloads.has(assetId)) downloads.set(assetId, downloadSample(sample));
  await downloads.get(assetId);
}

/** The web services with the sample albums. A sample's file is stored just before its first decode. */
export function createSampleServices(): Services {
  const services = createServices();
  const { photoLibrary, rasterizer, subjectRecognizer, videoWriter } = services;
  return {
    ...services,
    photoLibrary: addSampleAlbums(
      photoLibrary,
      loadSampleCatalog,
      async ({ id, uri, isBundled }) =>
        isBundled ? uri : storeSample(id).then(() => photoLibrary.getThumbnailUri(id)),
    ),
    rasterizer: {
      ...rasterizer,
      async decodePhoto(assetId, maxSize) {
        await storeSample(assetId);
        return rasterizer.decodePhoto(assetId, maxSize);
      },
    },
    subjectRecognizer: {
      ...subjectRecognizer,
      async detect(request, signal) {
        await storeSample(request.assetId);
        return subjectRecognizer.detect(request, signal);
      },
    },
    videoWriter: {
      ...videoWriter,
      async writeVideo(plan, options) {
        const images = plan.scenes
          .flatMap(({ layers }) => layers)
          .filter((layer) => layer.type === 'image');
        await Promise.all(images.map(({ source }) => storeSample(source.assetId)));
        return videoWriter.writeVideo(plan, options);
      },
    },
  };
}
