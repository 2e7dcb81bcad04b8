import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ThemeColor } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { IconGlyph } from './icon-glyph';
import type { IconName } from './icon-table';

export type { IconName };

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ThemeColor;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      <IconGlyph name={name} size={size} color={colors[color]} />
    </View>
  );
}
