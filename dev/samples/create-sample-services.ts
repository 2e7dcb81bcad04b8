import { Asset } from 'expo-asset';

import { createServices } from '@/platform/create-services';
import type { Services } from '@/services/services';

import { addSampleAlbums } from './add-sample-albums';
import { findSample, loadSampleCatalog } from './sample-assets';

/** The decoder on iOS reads local files only, so a sample is downloaded to the cache directory. */
async function resolvePhotoUri(assetId: string): Promise<string> {
  const sample = await findSample(assetId);
  if (!sample) return assetId;
  const asset = await new Asset({ name: assetId, type: 'jpg', uri: sample.uri }).downloadAsync();
  return asset.localUri ?? asset.uri;
}

/** The phone's services with the sample albums. */
export function createSampleServices(): Services {
  const services = createServices({ resolvePhotoUri });
  return {
    ...services,
    photoLibrary: addSampleAlbums(services.photoLibrary, loadSampleCatalog, async ({ uri }) => uri),
  };
}
