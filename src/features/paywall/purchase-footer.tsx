import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ThemedText } from '@/components/themed-text';
import type { Product } from '@/core/entitlement/product';

import { describePrice } from './paywall-text';
import type { Transaction } from './use-transaction';

interface PurchaseFooterProps {
  readonly plan: Product | undefined;
  readonly transaction: Transaction;
}

export function PurchaseFooter({ plan, transaction }: PurchaseFooterProps): ReactElement {
  const { failure, pendingType, restore } = transaction;
  const purchasePlan = (): void => plan && transaction.purchase(plan.id);
  return (
    <>
      {failure && (
        <Banner
          tone="error"
          message={failure.message}
          action={{ label: 'Retry', onPress: failure.type === 'restore' ? restore : purchasePlan }}
        />
      )}
      {plan && (
        <>
          <Button
            label={plan.trialDayCount ? `Start ${plan.trialDayCount}-day free trial` : 'Subscribe'}
            isLoading={pendingType === 'purchase'}
            onPress={purchasePlan}
          />
          <ThemedText variant="footnote" color="textSecondary" align="center">
            {describePrice(plan)}
          </ThemedText>
        </>
      )}
    </>
  );
}
