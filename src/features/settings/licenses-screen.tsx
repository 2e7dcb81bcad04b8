import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { LoadingState } from '@/components/loading-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Separator } from '@/components/separator';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { useAsyncValue } from '@/hooks/use-async-value';
import { useOpenUrl } from '@/hooks/use-open-url';

import { CREDITS, type LicenseNotice } from './credits';

async function loadNotices(): Promise<LicenseNotice[]> {
  const { notices } = await import('@/assets/generated/licenses.json');
  return [...CREDITS, ...notices];
}

export function LicensesScreen(): ReactElement {
  const notices = useAsyncValue(loadNotices);
  const openUrl = useOpenUrl();
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);
  return (
    <Screen
      header={
        <ScreenHeader title="Licences and credits" dismissal="back" fallbackHref="/settings" />
      }>
      {notices.value ? (
        <FlashList
          data={notices.value}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <ListRow
                label={item.name}
                detail={item.license}
                accessory="chevronRight"
                onPress={() => setOpenNotice(item)}
              />
              <Separator />
            </View>
          )}
        />
      ) : notices.hasFailed ? (
        <EmptyState
          icon="offline"
          title="Licences couldn’t be loaded"
          message="Check your connection."
          action={{ label: 'Retry', onPress: notices.reload }}
        />
      ) : (
        <LoadingState />
      )}
      {openNotice && (
        <Dialog title={openNotice.name} onClose={() => setOpenNotice(null)}>
          <ThemedText variant="footnote" selectable>
            {openNotice.text}
          </ThemedText>
          <Button
            label="Open website"
            icon="externalLink"
            variant="secondary"
            onPress={() => openUrl(openNotice.url)}
          />
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.md } });
