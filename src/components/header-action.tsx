import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  type ThemeColor,
} from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { ThemedText } from './themed-text';
import { Touchable, type TouchableProps } from './touchable';

interface HeaderActionProps extends Omit<TouchableProps, 'children'> {
  readonly icon: IconName;
  readonly label: string;
  readonly color?: ThemeColor;
}

/** An icon above its label, for headers, toolbars and tab bars. */
export function HeaderAction({
  icon,
  label,
  color = 'text',
  style,
  ...touchableProps
}: HeaderActionProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      highlightColor="surface"
      {...touchableProps}
      style={[styles.action, style]}>
      <Icon name={icon} color={color} />
      <ThemedText
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    padding: SPACING.xs,
    borderRadius: RADIUS.md,
  },
});
