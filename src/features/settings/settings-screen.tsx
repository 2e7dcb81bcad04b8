import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SegmentedControl } from '@/components/segmented-control';
import { SPACING } from '@/constants/theme';
import { useNavigate } from '@/hooks/use-navigate';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useTier } from '@/hooks/use-tier';
import { useServices } from '@/services/services-context';
import { useStores } from '@/stores/stores-context';

import { PrivacySection } from './privacy-section';
import { StorageSection } from './storage-section';

const TIER_NAMES = { free: 'Free', trial: 'Trial', pro: 'Pro' };

export function SettingsScreen(): ReactElement {
  const { push } = useNavigate();
  const openUrl = useOpenUrl();
  const tier = useTier();
  const { legalLinks } = useServices();
  const { themePreference, updateSettings } = useStore(useStores().settings);
  return (
    <Screen
      isScrollable
      header={<ScreenHeader title="Settings" dismissal="back" />}
      contentStyle={styles.content}>
      <ListGroup>
        <ListRow
          icon="sparkles"
          label="Plan"
          value={TIER_NAMES[tier]}
          accessory="chevronRight"
          onPress={() => push('/paywall')}
        />
        <ListRow
          icon="account"
          label="Chat account"
          accessory="chevronRight"
          onPress={() => push('/account')}
        />
      </ListGroup>
      <ListGroup title="Theme">
        <SegmentedControl
          label="Theme"
          options={[
            { value: 'system', label: 'System' },
            { value: 'light', label: 'Light' },
            { value: 'dark', label: 'Dark' },
          ]}
          value={themePreference}
          onChange={(value) => void updateSettings({ themePreference: value })}
          style={styles.themeControl}
        />
      </ListGroup>
      <StorageSection />
      <PrivacySection />
      <ListGroup title="About">
        <ListRow
          label="Licences and credits"
          accessory="chevronRight"
          onPress={() => push('/settings/licenses')}
        />
        {legalLinks.map(({ label, url }) => (
          <ListRow
            key={label}
            label={label}
            accessory="externalLink"
            onPress={() => openUrl(url)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingBottom: SPACING.xl },
  themeControl: { marginHorizontal: -SPACING.sm, marginVertical: 3 },
});
