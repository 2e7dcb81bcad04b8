import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderAction } from '@/components/header-action';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useNavigate } from '@/hooks/use-navigate';
import { useTier } from '@/hooks/use-tier';

export function ProjectsHeader(): ReactElement {
  const { push } = useNavigate();
  const tier = useTier();
  const isCompact = useIsCompact('width');
  return (
    <View style={styles.header}>
      <ThemedText
        role="heading"
        variant={isCompact ? 'title1' : 'largeTitle'}
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
        style={styles.title}>
        Beatlock
      </ThemedText>
      <HeaderAction
        icon="sparkles"
        label="Pro"
        color={tier === 'free' ? 'text' : 'accentText'}
        onPress={() => push('/paywall')}
      />
      <HeaderAction icon="chat" label="Chats" onPress={() => push('/chats')} />
      <HeaderAction icon="settings" label="Settings" onPress={() => push('/settings')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md - SPACING.xs,
  },
  title: { flex: 1, letterSpacing: -0.5 },
});
