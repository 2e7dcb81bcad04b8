import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { Pill } from '@/components/pill';
import { SwitchRow } from '@/components/switch-row';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { useStores } from '@/stores/stores-context';

import { CURRENCY_CODES, type FakeBillingState } from '../billing.fake';
import { PanelChoice } from './panel-choice';

interface BillingSectionProps {
  readonly controls: StoreApi<FakeBillingState>;
}

const getTimeAfter = (delayMs: number): string => new Date(Date.now() + delayMs).toISOString();

export function BillingSection({ controls }: BillingSectionProps): ReactElement {
  const { entitlement } = useStores();
  const state = useStore(controls);

  function updateState(changes: Partial<FakeBillingState>): void {
    controls.setState(changes);
    void entitlement.getState().refreshEntitlement();
  }

  return (
    <>
      <PanelChoice
        label="Tier"
        options={[
          { value: 'free', label: 'Free' },
          { value: 'trial', label: 'Trial' },
          { value: 'pro', label: 'Pro' },
        ]}
        value={state.tier}
        onChange={(tier) => updateState({ tier, expiresAt: null })}
      />
      {state.tier !== 'free' && (
        <View>
          <ThemedText variant="footnote" weight="semibold" color="textSecondary">
            Expiry: {state.expiresAt ? format(state.expiresAt, 'd MMM yyyy, H:mm:ss') : 'never'}
          </ThemedText>
          <View style={styles.pills}>
            <Pill label="Now" onPress={() => updateState({ expiresAt: getTimeAfter(0) })} />
            <Pill
              label="In 30 s"
              onPress={() => updateState({ expiresAt: getTimeAfter(30_000) })}
            />
            <Pill label="Never" onPress={() => updateState({ expiresAt: null })} />
          </View>
        </View>
      )}
      <SwitchRow
        label="Eligible for a trial"
        value={state.isTrialEligible}
        onChange={(isTrialEligible) => updateState({ isTrialEligible })}
      />
      <PanelChoice
        label="Currency"
        options={CURRENCY_CODES.map((value) => ({ value, label: value }))}
        value={state.currencyCode}
        onChange={(currencyCode) => updateState({ currencyCode })}
      />
      <PanelChoice
        label="Purchase failure"
        options={[
          { value: null, label: 'None' },
          { value: 'cancelled', label: 'Cancelled' },
          { value: 'network', label: 'Network' },
        ]}
        value={state.failure}
        onChange={(failure) => updateState({ failure })}
      />
    </>
  );
}

const styles = StyleSheet.create({ pills: { flexDirection: 'row', gap: SPACING.sm } });
