import { useEffect, useState } from 'react';

import { loadPreviewImage } from '@/core/preview/proxy';
import type { RasterImage } from '@/core/scene/rasterizer';
import type { ImageSource } from '@/core/scene/types';
import { useServices } from '@/services/services-context';

const DETAIL_SIZE = 3072;

export interface ImageResult {
  readonly image?: RasterImage;
  readonly error?: unknown;
}

/** Owns a decoded image until a parameter changes. A new `reloadKey` loads it again. */
export function useRasterImage(
  assetId: string | undefined,
  variant: ImageSource['variant'] | 'detail',
  reloadKey = '',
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
  }, [assetId, reloadKey, services, variant]);

  return result.assetId === assetId ? result : {};
}
