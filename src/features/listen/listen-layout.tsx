import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SPACING } from '@/constants/theme';

interface ListenLayoutProps {
  /** Spoken by screen readers when the layout appears. */
  readonly announcement?: string;
  readonly footer?: ReactNode;
  readonly children: ReactNode;
  onClose(): void;
}

export function ListenLayout({
  announcement,
  footer,
  children,
  onClose,
}: ListenLayoutProps): ReactElement {
  useEffect(() => {
    // Does nothing in a browser, which reads the alert instead.
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <Screen
      isScrollable
      isShort
      width="narrow"
      header={<ScreenHeader title="Listen" onDismiss={onClose} />}
      footer={footer}>
      <View role={announcement ? 'alert' : undefined} style={styles.content}>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
