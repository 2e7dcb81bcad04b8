import { useRef, useState } from 'react';

import type { Tier } from '@/core/entitlement/limits';
import { getErrorCode } from '@/core/errors';
import { useNavigate } from '@/hooks/use-navigate';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStores } from '@/stores/stores-context';
import { describeError } from '@/utils/describe-error';
import { playHaptic } from '@/utils/haptics';

type TransactionType = 'purchase' | 'restore';

export interface Transaction {
  readonly pendingType: TransactionType | null;
  readonly failure: { readonly type: TransactionType; readonly message: string } | null;
  purchase(productId: string): void;
  restore(): void;
}

const RESULT_MESSAGES: Record<TransactionType, Record<Tier, string>> = {
  purchase: {
    free: 'Your purchase is waiting for approval. Pro starts as soon as it goes through.',
    trial: 'Your trial is active.',
    pro: 'Welcome to Beatlock Pro.',
  },
  restore: {
    free: 'No active subscription was found for this store account.',
    trial: 'Your trial is restored.',
    pro: 'Beatlock Pro is restored.',
  },
};

/** Runs one purchase or restore at a time, and closes the Paywall when it grants a tier. */
export function useTransaction(): Transaction {
  const { entitlement } = useStores();
  const { goBack } = useNavigate();
  const showToast = useShowToast();
  const [pendingType, setPendingType] = useState<TransactionType | null>(null);
  const [failure, setFailure] = useState<Transaction['failure']>(null);
  const isPendingRef = useRef(false);

  async function runTransaction(
    type: TransactionType,
    request: () => Promise<Tier>,
  ): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setPendingType(type);
    setFailure(null);
    try {
      const tier = await request();
      showToast(RESULT_MESSAGES[type][tier]);
      if (tier !== 'free') {
        playHaptic('success');
        goBack();
      }
    } catch (error) {
      if (getErrorCode(error) !== 'purchaseCancelled') {
        setFailure({ type, message: describeError(error) });
      }
    }
    isPendingRef.current = false;
    setPendingType(null);
  }

  return {
    pendingType,
    failure,
    purchase: (productId) =>
      void runTransaction('purchase', () => entitlement.getState().purchaseProduct(productId)),
    restore: () => void runTransaction('restore', entitlement.getState().restorePurchases),
  };
}
