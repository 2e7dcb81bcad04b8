import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';

import { useServices } from '@/services/services-context';

interface PhotoThumbnailProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  readonly assetId: string;
}

/** A library photo at grid size. It is decorative: its parent has the label and the background. */
export function PhotoThumbnail({ assetId, ...imageProps }: PhotoThumbnailProps): ReactElement {
  const { photoLibrary } = useServices();
  const [thumbnail, setThumbnail] = useState<{ assetId: string; uri: string | null }>();

  useEffect(() => {
    const controller = new AbortController();
    const showUri = (uri: string | null): void => {
      if (!controller.signal.aborted) setThumbnail({ assetId, uri });
    };
    photoLibrary.getThumbnailUri(assetId, controller.signal).then(showUri, () => showUri(null));
    return () => controller.abort();
  }, [photoLibrary, assetId]);

  // A recycled cell must not show the previous photo while its own loads.
  const uri = thumbnail?.assetId === assetId ? thumbnail.uri : null;
  return (
    <Image
      source={uri}
      recyclingKey={assetId}
      // An edited photo keeps its URI, so the disk cache would keep its old pixels.
      cachePolicy="memory"
      accessibilityLabel=""
      {...imageProps}
    />
  );
}
