import { createContext, type ReactElement, use } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';

import { MAX_FONT_SCALE, type ThemeColor, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** The system font. Phones use it when no family is set. */
export const FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto, Helvetica, Arial, sans-serif',
});

const FONT_WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

/** Limits the text scaling of a subtree. */
export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE.body);

interface ThemedTextProps extends TextProps {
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
  const maxFontScale = use(MaxFontScaleContext);
  const typography = TYPOGRAPHY[variant];
  const isTitle = typography.fontSize > TYPOGRAPHY.body.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={
        isTitle ? Math.min(maxFontScale, MAX_FONT_SCALE.control) : maxFontScale
      }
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
