import { type ReactElement, type ReactNode, useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';
import { useTheme } from '@/hooks/use-theme';

const SHORT_SCREEN_HEIGHT = 620;

interface ScreenProps {
  readonly header?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  readonly footer?: ReactNode;
  readonly children?: ReactNode;
  /** Scrollable content gets padding and a gap of 16. Other content gets neither. */
  readonly isScrollable?: boolean;
  readonly width?: keyof typeof MAX_CONTENT_WIDTH | 'full';
  /** False lets the content extend under the home indicator. */
  readonly hasBottomInset?: boolean;
  /** In a wide window, keeps the footer near content that does not fill the height. */
  readonly isShort?: boolean;
  readonly contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  header,
  footer,
  children,
  isScrollable = false,
  width = 'column',
  hasBottomInset = true,
  isShort = false,
  contentStyle,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = isScrollable && contentHeight > viewportHeight + 1;
  const columnStyle = [styles.column, width !== 'full' && { maxWidth: MAX_CONTENT_WIDTH[width] }];
  return (
    <View
      role="main"
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: hasBottomInset ? insets.bottom : 0,
        paddingLeft: insets.left,
      }}>
      {/* Android draws edge to edge, so its window does not resize for the keyboard either. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, isShort && isWide && { maxHeight: SHORT_SCREEN_HEIGHT }]}>
        {header ? <View style={columnStyle}>{header}</View> : null}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            contentContainerStyle={[columnStyle, styles.scrollContent, contentStyle]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <View
            style={[columnStyle, styles.footer, isOverflowing && { borderColor: colors.border }]}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: SPACING.md, padding: SPACING.md, paddingTop: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: 'transparent',
  },
});
