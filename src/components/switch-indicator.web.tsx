import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/use-theme';

/** Drawn without an input: react-native-web's Switch would nest a second control in the row. */
export function SwitchIndicator({ isOn }: { readonly isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const transition = 'all 150ms ease-out';
  const trackColor = isOn ? colors.accent : colors.border;
  return (
    <div style={{ width: 46, padding: 2, borderRadius: 15, background: trackColor, transition }}>
      <div
        style={{
          width: 26,
          height: 26,
          borderRadius: 13,
          background: colors.onAccent,
          transform: `translateX(${isOn ? 20 : 0}px)`,
          transition,
        }}
      />
    </div>
  );
}
