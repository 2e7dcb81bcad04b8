import { createServices } from '@/platform/create-services';
import type { Services } from '@/services/services';

import { addSampleAlbums } from './add-sample-albums';
import { findSample, loadSampleCatalog } from './sample-assets';

/** The phone's services with the sample albums, which its decoder loads from the dev server. */
export function createSampleServices(): Services {
  const services = createServices({
    resolvePhotoUri: async (assetId) => (await findSample(assetId))?.uri ?? assetId,
  });
  return {
    ...services,
    photoLibrary: addSampleAlbums(services.photoLibrary, loadSampleCatalog, async ({ uri }) => uri),
  };
}
