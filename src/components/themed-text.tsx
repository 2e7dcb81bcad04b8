import type { ReactElement } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';

import { type ThemeColor, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** The system font. Phones use it when no family is set. */
export const FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto, Helvetica, Arial, sans-serif',
});

const FONT_WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export interface ThemedTextProps extends TextProps {
  readonly variant?: keyof typeof TYPOGRAPHY;
  readonly color?: ThemeColor;
  readonly weight?: keyof typeof FONT_WEIGHTS;
  readonly align?: TextStyle['textAlign'];
  /** Gives digits equal widths, for numbers that change. */
  readonly isTabular?: boolean;
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];
  return (
    <Text
      maxFontSizeMultiplier={typography.fontSize > TYPOGRAPHY.body.fontSize ? 1.5 : 2}
      {...textProps}
      style={[
        typography,
        { color: colors[color], fontFamily: FONT_FAMILY, textAlign: align },
        weight && { fontWeight: FONT_WEIGHTS[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
