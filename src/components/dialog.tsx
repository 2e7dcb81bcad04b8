import { type ReactElement, type ReactNode, useId, useLayoutEffect, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { FloatingPanel } from './floating-panel';
import { IconButton } from './icon-button';
import { ModalLayer } from './modal-layer';
import { ThemedText } from './themed-text';
import { ToastRegion } from './toast-region';

const PADDING = 20;
const DOUBLE_TAP_INTERVAL_MS = 300;

export interface DialogProps {
  readonly title: string;
  readonly message?: string;
  /** Scrolls when it does not fit. */
  readonly children?: ReactNode;
  /** Stays visible below the content. */
  readonly footer?: ReactNode;
  /** False removes the Close button and ignores the backdrop: the footer must offer Cancel. */
  readonly isDismissible?: boolean;
  onShow?(): void;
  onClose(): void;
}

/** Open while it is mounted. */
export function Dialog({
  title,
  message,
  children,
  footer,
  isDismissible = true,
  onShow,
  onClose,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dialogId = useId();
  const showTimeMsRef = useRef(0);
  // A new title is a new question in the same modal.
  useLayoutEffect(() => {
    showTimeMsRef.current = performance.now();
  }, [title]);
  const margins = { marginTop: insets.top + SPACING.md, marginBottom: insets.bottom + SPACING.md };
  return (
    <ModalLayer
      label={title}
      backdropColor={colors.backdrop}
      onShow={onShow}
      onClose={onClose}
      onBackdropPress={isDismissible ? onClose : undefined}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <FloatingPanel
          // The second tap of the double tap that opened the dialog must not confirm it.
          onStartShouldSetResponderCapture={() =>
            performance.now() - showTimeMsRef.current < DOUBLE_TAP_INTERVAL_MS
          }
          style={[styles.panel, margins]}>
          <View style={styles.header}>
            <ThemedText
              role="heading"
              aria-level={2}
              variant="title3"
              numberOfLines={4}
              style={styles.title}>
              {title}
            </ThemedText>
            {isDismissible && (
              <IconButton
                icon="close"
                label="Close"
                variant="filled"
                size={32}
                onPress={onClose}
                style={styles.closeButton}
              />
            )}
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {message ? (
              <ThemedText variant="subheadline" color="textSecondary">
                {message}
              </ThemedText>
            ) : null}
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </FloatingPanel>
      </KeyboardAvoidingView>
      <ToastRegion dialogId={dialogId} />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  panel: { width: '100%', maxWidth: 400, flexShrink: 1, borderRadius: RADIUS.dialog },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    padding: PADDING,
    paddingBottom: 10,
  },
  title: { flex: 1 },
  closeButton: { margin: -10 },
  content: { gap: SPACING.md, paddingHorizontal: PADDING, paddingBottom: PADDING },
  footer: { gap: SPACING.sm, paddingHorizontal: PADDING, paddingBottom: PADDING },
});
