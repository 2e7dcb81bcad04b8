import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';

import { BENEFITS } from './paywall-text';

export function BenefitList(): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} role="listitem" accessible style={styles.row}>
          <View style={styles.icon}>
            <Icon name={icon} size={24} color="accentText" />
          </View>
          <View style={styles.labels}>
            <ThemedText variant="headline">{title}</ThemedText>
            <ThemedText variant="footnote" color="textSecondary">
              {detail}
            </ThemedText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  icon: { width: 60, alignItems: 'center' },
  labels: { flex: 1 },
});
