import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { COLORS } from '@/constants/theme';

/** Background for controls over a photo or video. Its content uses the `onMedia` colour. */
export function GlassContainer(viewProps: ViewProps): ReactElement {
  const { scrim } = COLORS.dark;
  return isLiquidGlassAvailable() ? (
    <GlassView {...viewProps} colorScheme="dark" glassEffectStyle="clear" tintColor={scrim} />
  ) : (
    <View {...viewProps} style={[{ backgroundColor: scrim }, viewProps.style]} />
  );
}
