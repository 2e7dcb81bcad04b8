import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/core/geometry/types';
import { getCoveredAreas } from '@/core/scene/safe-area';
import { useTheme } from '@/hooks/use-theme';

/** Shades the parts of the preview that TikTok and Reels cover. */
export function CoveredAreas({ size }: { readonly size: Size }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {getCoveredAreas(size).map(({ x, y, width, height }, index) => (
        <View
          key={index}
          testID="covered-area"
          style={[styles.area, { left: x, top: y, width, height, backgroundColor: colors.danger }]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', opacity: 0.45, pointerEvents: 'none' },
});
