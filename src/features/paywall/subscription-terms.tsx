import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useServices } from '@/services/services-context';

export function SubscriptionTerms({ hasTrial }: { readonly hasTrial: boolean }): ReactElement {
  const { legalLinks } = useServices();
  const openUrl = useOpenUrl();
  return (
    <View>
      {hasTrial && (
        <ThemedText variant="footnote" align="center" style={styles.trialTerms}>
          The trial lifts the photo limit. 4K, frame rate, bitrate and removing the signature start
          with paid Pro.
        </ThemedText>
      )}
      <ThemedText variant="footnote" color="textSecondary" align="center">
        Cancel in your store account at least 24 hours before a renewal. Your projects are always
        kept.
      </ThemedText>
      <View style={styles.links}>
        {legalLinks.map(({ label, url }) => (
          <Touchable key={label} onPress={() => openUrl(url)} style={styles.link}>
            <ThemedText variant="footnote" weight="medium" color="accentText">
              {label}
            </ThemedText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  trialTerms: { marginBottom: SPACING.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: 12 },
});
