import { useState } from 'react';

import { getErrorCode } from '@/core/errors';
import { PROXY_SIZE } from '@/core/preview/proxy';
import type { ProjectPhoto } from '@/core/project/schema';
import type { RasterImage } from '@/core/scene/rasterizer';
import type { ImageSource } from '@/core/scene/types';
import { useRasterImage } from '@/hooks/use-raster-image';
import { useServices } from '@/services/services-context';

export interface PhotoImages extends Readonly<Record<ImageSource['variant'], RasterImage>> {
  /** For zooming and the magnifier. It equals `photo` until the larger image is decoded. */
  readonly detail: RasterImage;
}

export function usePhotoImages({ assetId, width, height }: ProjectPhoto): {
  images: PhotoImages | null;
  error: unknown;
  retryLoading(): Promise<void>;
} {
  const { photoLibrary } = useServices();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const proxy = useRasterImage(assetId, 'photo', attemptIndex);
  const blur = useRasterImage(assetId, 'blur', attemptIndex);
  const needsDetail = proxy.image && Math.max(width, height) > PROXY_SIZE;
  const detail = useRasterImage(needsDetail ? assetId : undefined, 'detail');
  const error = proxy.error ?? blur.error;
  return {
    images:
      proxy.image && blur.image
        ? { photo: proxy.image, blur: blur.image, detail: detail.image ?? proxy.image }
        : null,
    error,
    async retryLoading() {
      // After a failed download, the next attempt reports the same error again.
      if (getErrorCode(error) === 'photoUnavailable')
        await Promise.allSettled([photoLibrary.downloadAsset(assetId)]);
      setAttemptIndex(attemptIndex + 1);
    },
  };
}
