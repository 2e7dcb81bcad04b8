import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useKeyboardShortcuts } from '@/hooks/use-keyboard-shortcuts';
import { useNavigate } from '@/hooks/use-navigate';

import { IconButton } from './icon-button';
import { ThemedText } from './themed-text';

export const HEADER_HEIGHT = 60;

interface ScreenHeaderProps {
  /** A string is the screen's heading. An element is rendered as given. */
  readonly title?: ReactNode;
  readonly dismissal?: 'close' | 'back';
  /** Opens when there is no previous screen, as after a reload. Defaults to Projects. */
  readonly fallbackHref?: Href;
  /** Controls at the trailing edge. */
  readonly children?: ReactNode;
  /** Replaces going back, for the button, Escape and Android's Back. */
  onDismiss?(): void;
}

export function ScreenHeader({
  title,
  dismissal = 'close',
  fallbackHref,
  children,
  onDismiss,
}: ScreenHeaderProps): ReactElement {
  const { goBack } = useNavigate();
  const dismissScreen = onDismiss ?? (() => goBack(fallbackHref));
  useKeyboardShortcuts({ escape: dismissScreen });
  useAndroidBack(onDismiss);
  return (
    <View style={styles.header}>
      <IconButton
        icon={dismissal}
        label={dismissal === 'close' ? 'Close' : 'Back'}
        variant="filled"
        onPress={dismissScreen}
      />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <ThemedText role="heading" variant="headline" numberOfLines={1}>
            {title}
          </ThemedText>
        ) : (
          title
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md - SPACING.xxs,
    paddingRight: SPACING.md,
  },
  title: { flex: 1, marginLeft: SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
