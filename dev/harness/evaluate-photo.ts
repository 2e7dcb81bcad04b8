import type { Page } from '@playwright/test';

import type { AssetMetadata } from '@/services/photo-library';

import { importFiles } from './import-files';

/** Imports and decodes each file. Throws when the library's size differs from the decoded one. */
export async function evaluatePhotoCase(
  page: Page,
  { files }: { files: readonly string[] },
): Promise<AssetMetadata[]> {
  return page.evaluate(
    (assetIds) =>
      Promise.all(
        assetIds.map(async (assetId) => {
          const metadata = await harness.services.photoLibrary.getMetadata(assetId);
          const photo = await harness.services.rasterizer.decodePhoto(assetId, 256);
          photo.dispose();
          const { width, height } = photo.originalSize;
          if (width !== metadata.width || height !== metadata.height) {
            throw new Error(`decoded ${width} x ${height}, expected ${JSON.stringify(metadata)}`);
          }
          return metadata;
        }),
      ),
    await importFiles(page, files),
  );
}
