import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { LoadingState } from '@/components/loading-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useAsyncValue } from '@/hooks/use-async-value';
import { useServices } from '@/services/services-context';
import { useStores } from '@/stores/stores-context';
import { formatDate } from '@/utils/format';

import { PaywallIntroduction } from './paywall-introduction';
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
  const hasTrial = tier === 'trial' || Boolean(selectedPlan?.trialDayCount);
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
      footer={
        (selectedPlan || transaction.failure) && (
          <PurchaseFooter plan={selectedPlan} transaction={transaction} />
        )
      }>
      <PaywallIntroduction
        subtitle={tier === 'pro' ? 'Everything is unlocked.' : describeReason(reason, hasTrial)}
      />
      {tier !== 'free' && (
        <Banner
          icon="checkCircle"
          message={`${tier === 'pro' ? 'Pro' : 'Your trial'} is active${endText}.`}
        />
      )}
      {tier !== 'pro' && renderPlans()}
      {billing && <SubscriptionTerms hasTrial={hasTrial} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: 0, paddingBottom: 0 },
});
