import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/use-theme';
import { useStores } from '@/stores/stores-context';

import { Button } from './button';
import { FloatingPanel } from './floating-panel';
import { HEADER_HEIGHT } from './screen-header';
import { ThemedText } from './themed-text';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;
const READING_MS_PER_CHARACTER = 55;

/** Shows the toast store's current toast below the header, so that it covers no header control. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const { toasts } = useStores();
  const { toast, dismissToast } = useStore(toasts);

  useEffect(() => {
    if (!toast) return;
    // Does nothing in a browser, which announces the status region instead.
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = Math.max(
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
      toast.message.length * READING_MS_PER_CHARACTER,
    );
    const timeout = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timeout);
  }, [toast, dismissToast]);

  function runAction(): void {
    if (toasts.getState().toast !== toast) return;
    dismissToast();
    toast?.action?.onPress();
  }

  const region = (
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
            <ThemedText variant="subheadline" weight="medium" style={styles.message}>
              {toast.message}
            </ThemedText>
            {toast.action && (
              <Button label={toast.action.label} variant="plain" isCompact onPress={runAction} />
            )}
          </FloatingPanel>
        </ColorSchemeContext>
      )}
    </View>
  );
  if (Platform.OS !== 'ios' || !toast) return region;
  return (
    <FullWindowOverlay key={toast.id} unstable_accessibilityContainerViewIsModal={false}>
      {region}
    </FullWindowOverlay>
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
