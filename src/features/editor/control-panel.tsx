import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderAction } from '@/components/header-action';
import { RADIUS, SPACING } from '@/constants/theme';
import { clampNumber } from '@/core/math';
import { useIsWide } from '@/hooks/use-is-wide';
import { useTheme } from '@/hooks/use-theme';

import { ShortcutList } from './shortcut-list';
import { FrameTab, type FrameTabProps } from './tabs/frame-tab';
import { MotionTab } from './tabs/motion-tab';
import { SignatureTab } from './tabs/signature-tab';
import { TimingTab } from './tabs/timing-tab';

const TABS = {
  timing: { label: 'Timing', icon: 'timer', Content: TimingTab },
  motion: { label: 'Motion', icon: 'motion', Content: MotionTab },
  frame: { label: 'Frame', icon: 'crop', Content: FrameTab },
  signature: { label: 'Signature', icon: 'signature', Content: SignatureTab },
} as const;

export type TabName = keyof typeof TABS;

interface ControlPanelProps extends FrameTabProps {
  readonly tabName: TabName;
  /** Replaces the tab's content. */
  readonly children?: ReactNode;
  onTabChange(tabName: TabName): void;
}

export function ControlPanel({
  tabName,
  children,
  onTabChange,
  ...tabProps
}: ControlPanelProps): ReactElement {
  const { colors, scheme } = useTheme();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const { Content, label } = TABS[tabName];
  // Equal for all tabs, so that the preview keeps its size.
  const contentHeight = clampNumber((height - insets.top - insets.bottom) * 0.42 - 120, 118, 232);

  const tabBar = (
    <View
      role="tablist"
      style={[
        styles.tabBar,
        isWide ? styles.topTabBar : styles.bottomTabBar,
        { borderColor: colors.border },
      ]}>
      {(Object.keys(TABS) as TabName[]).map((name) => (
        <HeaderAction
          key={name}
          role="tab"
          aria-selected={name === tabName && !children}
          icon={TABS[name].icon}
          label={TABS[name].label}
          color={name === tabName && !children ? 'accentText' : 'textSecondary'}
          onPress={() => onTabChange(name)}
          style={styles.tab}
        />
      ))}
    </View>
  );

  return (
    <View
      style={[
        isWide ? styles.sidePanel : [styles.bottomPanel, { paddingBottom: insets.bottom }],
        { backgroundColor: scheme === 'dark' ? colors.elevated : colors.surface },
      ]}>
      {isWide && tabBar}
      <ScrollView
        key={children ? 'photo' : tabName}
        ref={scrollViewRef}
        role="tabpanel"
        aria-label={children ? 'Selected photo' : label}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
        style={!isWide && { height: contentHeight, flexGrow: 0 }}
        contentContainerStyle={[styles.content, isWide && styles.wideContent]}>
        {children ?? <Content {...tabProps} />}
      </ScrollView>
      {isWide ? <ShortcutList /> : tabBar}
    </View>
  );
}

const styles = StyleSheet.create({
  sidePanel: { width: '48%', maxWidth: 380, borderRadius: RADIUS.card },
  bottomPanel: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  content: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  wideContent: { gap: SPACING.sm, paddingVertical: SPACING.md },
  tabBar: { flexDirection: 'row', marginHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  topTabBar: { paddingVertical: SPACING.sm, borderBottomWidth: StyleSheet.hairlineWidth },
  bottomTabBar: { borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1 },
});
