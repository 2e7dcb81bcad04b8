import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { COLORS, HEADER_HEIGHT, MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/use-theme';
import { useStores } from '@/stores/stores-context';

import { Button } from './button';
import { FloatingPanel } from './floating-panel';
import { MaxFontScaleContext, ThemedText } from './themed-text';

interface ToastRegionProps {
  /** A dialog covers the root view, so it has a region of its own. */
  readonly dialogId?: string;
}

/** Shows the current toast below the header, so that it covers no header control. */
export function ToastRegion({ dialogId }: ToastRegionProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { toasts } = useStores();
  const { addRegion, dismissToast, regionIds, toast: currentToast } = useStore(toasts);
  const toast = regionIds.at(-1) === dialogId ? currentToast : null;

  useEffect(
    () => (dialogId === undefined ? undefined : addRegion(dialogId)),
    [addRegion, dialogId],
  );

  function runAction(): void {
    if (toasts.getState().toast !== toast) return;
    dismissToast();
    toast?.action?.onPress();
  }

  return (
    <View
      role="status"
      style={[
        styles.region,
        !toast?.action && styles.passThrough,
        { top: insets.top + HEADER_HEIGHT },
      ]}>
      {toast && (
        <ColorSchemeContext value="dark">
          <FloatingPanel key={toast.id} style={styles.toast}>
            <MaxFontScaleContext value={MAX_FONT_SCALE.bar}>
              <ThemedText variant="subheadline" weight="medium" style={styles.message}>
                {toast.message}
              </ThemedText>
              {toast.action && (
                <Button label={toast.action.label} variant="plain" isCompact onPress={runAction} />
              )}
            </MaxFontScaleContext>
          </FloatingPanel>
        </ColorSchemeContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.dark.control,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flexShrink: 1, maxWidth: 440, paddingHorizontal: SPACING.md, paddingVertical: 12 },
});
