import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { transformPoint } from '@/core/geometry/matrix';
import type { AlignedPhoto } from '@/core/project/photos';
import type { SubjectType } from '@/core/project/schema';
import { createImageScene } from '@/core/scene/image-scene';
import type { RasterImage } from '@/core/scene/rasterizer';
import { getStillMatrix } from '@/core/preview/still-thumbnail';
import { useTheme } from '@/hooks/use-theme';
import { useServices } from '@/services/services-context';

import { MARKER_INDICES } from '../marker-draft';
import { SUBJECT_TEXTS } from '../review-texts';
import { MarkerBadge } from './marker';

export interface Still {
  readonly photo: AlignedPhoto;
  readonly image: RasterImage;
}

interface StillInsetProps {
  readonly label: string;
  readonly still: Still;
  /** Shows through `still`. */
  readonly underlay?: Still | null;
  readonly subjectType: SubjectType;
  readonly width: number;
  readonly hasMarkers?: boolean;
}

/** A small aligned still in a corner of the stage. */
export function StillInset({
  label,
  still,
  underlay,
  subjectType,
  width,
  hasMarkers,
}: StillInsetProps): ReactElement {
  const { SceneView } = useServices();
  const { colors } = useTheme();
  const size = { width, height: Math.round(width * 1.25) };
  const renderStill = ({ photo, image }: Still): ReactElement => (
    <SceneView
      scene={createImageScene(size, getStillMatrix(photo, subjectType, size))}
      getImage={() => image}
      size={size}
    />
  );
  return (
    <View role="img" aria-label={label} style={[styles.frame, { borderColor: colors.onMedia }]}>
      {underlay && <View style={StyleSheet.absoluteFill}>{renderStill(underlay)}</View>}
      <View style={underlay && styles.translucent}>{renderStill(still)}</View>
      {hasMarkers &&
        MARKER_INDICES.map((index) => (
          <MarkerBadge
            key={index}
            letter={SUBJECT_TEXTS[subjectType].markerLetters[index]}
            center={transformPoint(
              getStillMatrix(still.photo, subjectType, size),
              still.photo.anchors[index],
            )}
          />
        ))}
      <View style={[styles.caption, { backgroundColor: colors.scrim }]}>
        <ThemedText variant="caption" color="onMedia" align="center" allowFontScaling={false}>
          {label}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: RADIUS.button,
    boxShadow: FLOATING_SHADOW,
  },
  translucent: { opacity: 0.7 },
  caption: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingVertical: SPACING.xxs },
});
