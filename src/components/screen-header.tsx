import type { Href } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEADER_HEIGHT, MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useExitGuard } from '@/hooks/use-exit-guard';
import { useKeyboardShortcuts } from '@/hooks/use-keyboard-shortcuts';
import { useNavigate } from '@/hooks/use-navigate';

import { DiscardDialog, type UnsavedInput } from './discard-dialog';
import { IconButton } from './icon-button';
import { MaxFontScaleContext, ThemedText } from './themed-text';

interface ScreenHeaderProps {
  /** A string is the screen's heading. An element is rendered as given. */
  readonly title?: ReactNode;
  readonly dismissal?: 'close' | 'back';
  /** Opens when there is no previous screen, as after a reload. Defaults to Projects. */
  readonly fallbackHref?: Href;
  /** What leaving would lose. Every way back then asks first. */
  readonly unsavedInput?: UnsavedInput | false;
  /** Controls at the trailing edge. */
  readonly children?: ReactNode;
  /** Replaces going back, for the button, Escape and Android's Back. */
  onDismiss?(): void;
}

export function ScreenHeader({
  title,
  dismissal = 'close',
  fallbackHref,
  unsavedInput = false,
  children,
  onDismiss,
}: ScreenHeaderProps): ReactElement {
  const { goBack } = useNavigate();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const dismissScreen = onDismiss ?? (() => goBack(fallbackHref));
  const requestDismissal = unsavedInput ? () => setIsDiscarding(true) : dismissScreen;
  useKeyboardShortcuts({ escape: requestDismissal });
  useAndroidBack(unsavedInput ? undefined : onDismiss);
  useExitGuard(unsavedInput !== false, requestDismissal);

  function discardInput(): void {
    setIsDiscarding(false);
    dismissScreen();
  }

  return (
    <View style={styles.header}>
      <IconButton
        icon={dismissal}
        label={dismissal === 'close' ? 'Close' : 'Back'}
        variant="filled"
        onPress={requestDismissal}
      />
      <MaxFontScaleContext value={MAX_FONT_SCALE.bar}>
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <ThemedText role="heading" variant="headline" numberOfLines={2}>
              {title}
            </ThemedText>
          ) : (
            title
          )}
        </View>
        <View style={styles.actions}>{children}</View>
      </MaxFontScaleContext>
      {isDiscarding && unsavedInput && (
        <DiscardDialog
          unsavedInput={unsavedInput}
          onDiscard={discardInput}
          onCancel={() => setIsDiscarding(false)}
        />
      )}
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
