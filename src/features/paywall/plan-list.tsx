import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { getYearlySavingPercent, type Product } from '@/core/entitlement/product';
import { useTheme } from '@/hooks/use-theme';
import { playHaptic } from '@/utils/haptics';

const PERIOD_TITLES = { month: 'Monthly', year: 'Yearly' };

interface PlanListProps {
  readonly plans: readonly Product[];
  readonly selectedId: string;
  onSelect(productId: string): void;
}

export function PlanList({ plans, selectedId, onSelect }: PlanListProps): ReactElement {
  const { colors } = useTheme();
  const savingPercent = getYearlySavingPercent(plans);
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {plans.map(({ id, period, priceText }) => {
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onSelect(id);
            }}
            style={[
              styles.plan,
              isSelected
                ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
                : { backgroundColor: colors.surface, borderColor: colors.surface },
            ]}>
            <Icon
              name={isSelected ? 'checkCircle' : 'circle'}
              size={24}
              color={isSelected ? 'accentText' : 'textSecondary'}
            />
            <View style={styles.labels}>
              <View style={styles.titleRow}>
                <ThemedText variant="headline">{PERIOD_TITLES[period]}</ThemedText>
                {period === 'year' && savingPercent !== null && (
                  <View style={[styles.badge, { backgroundColor: colors.accent }]}>
                    <ThemedText variant="footnote" weight="semibold" color="onAccent">
                      {`Save ${savingPercent}%`}
                    </ThemedText>
                  </View>
                )}
              </View>
              <ThemedText variant="subheadline">{`${priceText} a ${period}`}</ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
  },
  labels: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 1, borderRadius: RADIUS.full },
});
