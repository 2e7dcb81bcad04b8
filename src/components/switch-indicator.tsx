import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

export function SwitchIndicator({ isOn }: { readonly isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Switch
      value={isOn}
      thumbColor={colors.onAccent}
      trackColor={{ false: colors.border, true: colors.accent }}
    />
  );
}
