import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FLOATING_SHADOW, RADIUS } from '@/constants/theme';
import { createImageScene } from '@/core/scene/image-scene';
import type { RasterImage } from '@/core/scene/rasterizer';
import { useTheme } from '@/hooks/use-theme';
import { useServices } from '@/services/services-context';

import { getMarkerPosition, type MarkerDraft } from '../marker-draft';
import { transformView } from '../viewport';

const MAGNIFICATION = 2.5;

interface MagnifierProps {
  readonly draft: MarkerDraft;
  readonly image: RasterImage;
  readonly diameter: number;
}

/** Shows the surroundings of the active marker, which a thumb covers. */
export function Magnifier({ draft, image, diameter }: MagnifierProps): ReactElement {
  const { SceneView } = useServices();
  const { colors } = useTheme();
  const size = { width: diameter, height: diameter };
  const radius = diameter / 2;
  const position = getMarkerPosition(draft, draft.activeIndex);
  const matrix = transformView(draft.view, MAGNIFICATION, position, [radius, radius]);
  const crosshair = `M${radius - 8} ${radius}h16M${radius} ${radius - 8}v16`;
  return (
    <View role="img" aria-label="Magnifier" style={[styles.lens, { borderColor: colors.onMedia }]}>
      <SceneView scene={createImageScene(size, matrix)} getImage={() => image} size={size} />
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Path d={crosshair} stroke={colors.scrim} strokeWidth={3.5} strokeLinecap="round" />
        <Path d={crosshair} stroke={colors.onMedia} strokeWidth={1.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: RADIUS.full,
    boxShadow: FLOATING_SHADOW,
  },
});
