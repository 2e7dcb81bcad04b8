import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, type ThemeColor } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { type Action, Button } from './button';
import { Icon, type IconName } from './icon';
import { MaxFontScaleContext, ThemedText } from './themed-text';

type BannerTone = 'info' | 'warning' | 'error';

const TONES: Record<BannerTone, { fill: ThemeColor; iconColor: ThemeColor; icon: IconName }> = {
  info: { fill: 'accentTint', iconColor: 'accentText', icon: 'info' },
  warning: { fill: 'warningTint', iconColor: 'warningText', icon: 'warning' },
  error: { fill: 'dangerTint', iconColor: 'dangerText', icon: 'error' },
};

interface BannerProps {
  readonly message: string;
  readonly tone?: BannerTone;
  readonly icon?: IconName;
  readonly action?: Action;
  readonly style?: StyleProp<ViewStyle>;
}

export function Banner({ message, tone = 'info', icon, action, style }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const appearance = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[appearance.fill] }, style]}>
      <Icon name={icon ?? appearance.icon} size={18} color={appearance.iconColor} />
      <MaxFontScaleContext value={MAX_FONT_SCALE.bar}>
        <ThemedText
          role={tone === 'info' ? undefined : 'alert'}
          aria-live="polite"
          variant="subheadline"
          style={styles.message}>
          {message}
        </ThemedText>
        {action && <Button {...action} variant="plain" isCompact style={styles.action} />}
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.button,
  },
  message: { flex: 1, paddingVertical: 12 },
  action: { marginLeft: -10, marginRight: -14 },
});
