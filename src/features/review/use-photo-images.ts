import { useEffect, useState } from 'react';

import { getErrorCode } from '@/core/errors';
import { loadPreviewImage, PROXY_SIZE } from '@/core/preview/proxy';
import type { ProjectPhoto } from '@/core/project/schema';
import type { RasterImage } from '@/core/scene/rasterizer';
import type { ImageSource } from '@/core/scene/types';
import { useServices } from '@/services/services-context';

const DETAIL_SIZE = 3072;

export interface PhotoImages extends Readonly<Record<ImageSource['variant'], RasterImage>> {
  /** For zooming and the magnifier. It equals `photo` until the larger image is decoded. */
  readonly detail: RasterImage;
}

export interface ImageResult {
  readonly image?: RasterImage;
  readonly error?: unknown;
}

/** Owns a decoded image until a parameter changes. A new `attemptIndex` loads it again. */
export function useRasterImage(
  assetId: string | undefined,
  variant: keyof PhotoImages,
  attemptIndex = 0,
): ImageResult {
  const services = useServices();
  const [result, setResult] = useState<ImageResult & { assetId?: string }>({});

  useEffect(() => {
    if (assetId === undefined) return;
    let isCurrent = true;
    const pendingImage =
      variant === 'detail'
        ? services.rasterizer.decodePhoto(assetId, DETAIL_SIZE)
        : loadPreviewImage(services, { assetId, variant });
    const pendingResult = pendingImage.then(
      (image): ImageResult => ({ image }),
      (error: unknown): ImageResult => ({ error }),
    );
    void pendingResult.then((loaded) => isCurrent && setResult({ ...loaded, assetId }));
    return () => {
      isCurrent = false;
      setResult({});
      void pendingResult.then(({ image }) => image?.dispose());
    };
  }, [assetId, attemptIndex, services, variant]);

  return result.assetId === assetId ? result : {};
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
