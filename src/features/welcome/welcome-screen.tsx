import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppLogo } from '@/components/app-logo';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useStores } from '@/stores/stores-context';

import { WelcomeVideo } from './welcome-video';

export function WelcomeScreen(): ReactElement {
  const { hasSeenWelcome, updateSettings } = useStore(useStores().settings);
  const isCompact = useIsCompact('height');
  if (hasSeenWelcome) return <Redirect href="/" />;
  return (
    <Screen
      isScrollable
      width="narrow"
      contentStyle={styles.content}
      footer={
        <>
          <Button label="Start" onPress={() => updateSettings({ hasSeenWelcome: true })} />
          <ThemedText variant="footnote" color="textSecondary" align="center">
            No account. Your photos stay on this device.
          </ThemedText>
        </>
      }>
      <View style={styles.brand}>
        <AppLogo size={32} />
        <ThemedText variant="title3" weight="bold">
          Beatlock
        </ThemedText>
      </View>
      <WelcomeVideo />
      <View style={styles.titles}>
        <ThemedText role="heading" variant={isCompact ? 'title2' : 'title1'} align="center">
          Your photos, on the beat
        </ThemedText>
        <ThemedText
          variant={isCompact ? 'subheadline' : 'body'}
          color="textSecondary"
          align="center">
          Pick a face, a pet or a word. It holds still while everything around it changes.
        </ThemedText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: SPACING.sm },
  content: { justifyContent: 'center', gap: SPACING.md, paddingTop: SPACING.md },
  brand: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: SPACING.sm },
});
