import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppLogo } from '@/components/app-logo';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { LoadingState } from '@/components/loading-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { useAsyncValue } from '@/hooks/use-async-value';
import { useServices } from '@/services/services-context';
import { useStores } from '@/stores/stores-context';
import { formatDate } from '@/utils/format';

import { BenefitList } from './benefit-list';
import { describeReason } from './paywall-text';
import { PlanList } from './plan-list';
import { PurchaseFooter } from './purchase-footer';
import { SubscriptionTerms } from './subscription-terms';
import { useTransaction } from './use-transaction';

export function PaywallScreen(): ReactElement {
  const { reason } = useLocalSearchParams();
  const { billing } = useServices();
  const { tier, expiresAt } = useStore(useStores().entitlement);
  const transaction = useTransaction();
  // Trial eligibility changes with the tier.
  const products = useAsyncValue(async () => (await billing?.getProducts()) ?? [], tier);
  const [selectedId, setSelectedId] = useState<string>();
  const plans = tier === 'pro' ? [] : [...(products.value ?? [])];
  plans.sort((first, second) => second.price - first.price);
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];
  const endText = expiresAt ? ` until ${formatDate(expiresAt)}` : '';

  function renderPlans(): ReactElement {
    if (!billing) {
      return (
        <Banner message="Purchases are not available in this version. The free plan has no time limit." />
      );
    }
    if (selectedPlan) {
      return <PlanList plans={plans} selectedId={selectedPlan.id} onSelect={setSelectedId} />;
    }
    if (!products.value && !products.hasFailed) return <LoadingState message="Loading plans" />;
    return (
      <Banner
        tone="warning"
        message="Plans couldn’t be loaded. Check your connection."
        action={{ label: 'Retry', onPress: products.reload }}
      />
    );
  }

  return (
    <Screen
      isScrollable
      width="narrow"
      contentStyle={styles.content}
      header={
        <ScreenHeader>
          {billing && (
            <Button
              label="Restore"
              variant="secondary"
              isCompact
              isLoading={transaction.pendingType === 'restore'}
              onPress={transaction.restore}
            />
          )}
        </ScreenHeader>
      }
      footer={<PurchaseFooter plan={selectedPlan} transaction={transaction} />}>
      <View style={styles.introduction}>
        <AppLogo size={60} />
        <View style={styles.titles}>
          <ThemedText role="heading" variant="title1">
            Beatlock Pro
          </ThemedText>
          <ThemedText variant="subheadline" color="textSecondary">
            {tier === 'pro' ? 'Everything is unlocked.' : describeReason(reason)}
          </ThemedText>
        </View>
      </View>
      {tier !== 'free' && (
        <Banner
          icon="checkCircle"
          message={`${tier === 'pro' ? 'Pro' : 'Your trial'} is active${endText}.`}
        />
      )}
      <BenefitList />
      {tier !== 'pro' && renderPlans()}
      {billing && (
        <SubscriptionTerms hasTrial={tier === 'trial' || Boolean(selectedPlan?.trialDayCount)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingBottom: 0 },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  titles: { flex: 1, gap: SPACING.xxs },
});
