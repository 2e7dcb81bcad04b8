import { useState } from 'react';

import { getErrorCode } from '@/core/errors';
import type { Size } from '@/core/geometry/types';
import { PROXY_SIZE } from '@/core/preview/proxy';
import type { ProjectPhoto } from '@/core/project/schema';
import type { RasterImage } from '@/core/scene/rasterizer';
import type { ImageSource } from '@/core/scene/types';
import { useRasterImage } from '@/hooks/use-raster-image';
import { useServices } from '@/services/services-context';

const MAX_ASPECT_ERROR = 0.01;

export interface PhotoImages extends Readonly<Record<ImageSource['variant'], RasterImage>> {
  /** For zooming and the magnifier. It equals `photo` until the larger image is decoded. */
  readonly detail: RasterImage;
}

/** A stored size can be provisional or have its sides swapped, so the decoded shape prevails. */
function correctSize(storedSize: Size, { width, height }: Size = storedSize): Size {
  const aspectError = (storedSize.width / storedSize.height) * (height / width) - 1;
  if (Math.abs(aspectError) < MAX_ASPECT_ERROR) return storedSize;
  return { width: storedSize.width, height: Math.ceil((storedSize.width * height) / width) };
}

export function usePhotoImages({ assetId, assetRevision, width, height }: ProjectPhoto): {
  images: PhotoImages | null;
  photoSize: Size;
  error: unknown;
  retryLoading(): Promise<void>;
} {
  const { photoLibrary } = useServices();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const reloadKey = `${assetRevision}:${attemptIndex}`;
  const proxy = useRasterImage(assetId, 'photo', reloadKey);
  const blur = useRasterImage(assetId, 'blur', reloadKey);
  const needsDetail = proxy.image && Math.max(width, height) > PROXY_SIZE;
  const detail = useRasterImage(needsDetail ? assetId : undefined, 'detail');
  const error = proxy.error ?? blur.error;

  return {
    photoSize: correctSize({ width, height }, proxy.image),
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
