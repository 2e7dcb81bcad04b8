import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '@/components/app-logo';
import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useTheme } from '@/hooks/use-theme';

import { BENEFITS } from './paywall-text';

/** A short window gets no logo and no details, so that the plans are visible without scrolling. */
export function PaywallIntroduction({ subtitle }: { readonly subtitle: string }): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact('height');
  return (
    <>
      <View style={styles.heading}>
        {!isCompact && <AppLogo size={64} />}
        <ThemedText role="heading" variant={isCompact ? 'title2' : 'title1'}>
          Beatlock Pro
        </ThemedText>
        <ThemedText variant="subheadline" color="textSecondary" align="center">
          {subtitle}
        </ThemedText>
      </View>
      <View role="list" style={styles.list}>
        {BENEFITS.map(({ icon, title, detail }) => (
          <View key={title} role="listitem" accessible style={styles.row}>
            <View style={!isCompact && [styles.tile, { backgroundColor: colors.accentTint }]}>
              <Icon name={icon} color="accentText" />
            </View>
            <View style={styles.labels}>
              <ThemedText variant={isCompact ? 'subheadline' : 'body'} weight="semibold">
                {title}
              </ThemedText>
              {!isCompact && (
                <ThemedText variant="footnote" color="textSecondary">
                  {detail}
                </ThemedText>
              )}
            </View>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 6 },
  list: { maxWidth: '100%', alignSelf: 'center', gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tile: { padding: SPACING.sm, borderRadius: RADIUS.md },
  labels: { flexShrink: 1 },
});
