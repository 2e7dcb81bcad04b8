import { Image, type ImageStyle } from 'expo-image';
import pLimit from 'p-limit';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import type { StyleProp } from 'react-native';

import {
  getThumbnailVariant,
  loadStillThumbnail,
  type StillPhoto,
} from '@/core/preview/still-thumbnail';
import type { SubjectType } from '@/core/project/schema';
import { useServices } from '@/services/services-context';
import { encodeJpegDataUrl } from '@/utils/data-url';

// Requests wait here, so that one for a row that has scrolled away is dropped before it decodes.
const runLimited = pLimit(3);

interface AlignedStillProps {
  readonly photo: StillPhoto;
  readonly subjectType: SubjectType;
  readonly style?: StyleProp<ImageStyle>;
}

/** A 3:4 thumbnail of a photo, aligned on its anchors. It stays empty for an unreadable photo. */
export function AlignedStill({ photo, subjectType, style }: AlignedStillProps): ReactElement {
  const services = useServices();
  const [thumbnail, setThumbnail] = useState<{ assetId: string; uri: string } | null>(null);
  const { assetId, assetRevision } = photo;
  const variant = getThumbnailVariant(photo, subjectType);
  const loadThumbnail = useEffectEvent(() =>
    loadStillThumbnail(services, photo, subjectType).catch(() => null),
  );

  useEffect(() => {
    let isCurrent = true;
    void runLimited(async () => {
      const bytes = isCurrent ? await loadThumbnail() : null;
      if (isCurrent) setThumbnail(bytes && { assetId, uri: encodeJpegDataUrl(bytes) });
    });
    return () => {
      isCurrent = false;
    };
  }, [assetId, assetRevision, variant]);

  return (
    <Image
      source={thumbnail?.assetId === assetId ? thumbnail.uri : null}
      recyclingKey={assetId}
      cachePolicy="none"
      accessibilityLabel=""
      pointerEvents="none"
      style={style}
    />
  );
}
