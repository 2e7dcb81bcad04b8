import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Menu, type MenuItem } from '@/components/menu';
import { Pill } from '@/components/pill';
import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import type { SharedCopy } from '@/core/chat/records';
import { useTheme } from '@/hooks/use-theme';
import { useServices } from '@/services/services-context';
import { formatDuration, formatRelativeDate } from '@/utils/format';

import { cardStyles, getCardStyle } from './card-styles';
import type { CopyAction } from './copy-dialog';
import { usePlayableUrl, useSaveCopy } from './use-shared-video';
import { VideoFrame } from './video-frame';

interface CopyCardProps {
  readonly copy: SharedCopy;
  readonly isOwn: boolean;
  readonly isConnected: boolean;
  onAction(type: CopyAction['type']): void;
}

function Poster({ storagePath }: Pick<SharedCopy, 'storagePath'>): ReactElement | null {
  const { url } = usePlayableUrl(storagePath);
  return url ? <VideoFrame url={url} /> : null;
}

export function CopyCard({ copy, isOwn, isConnected, onAction }: CopyCardProps): ReactElement {
  const { colors } = useTheme();
  const { sharedVideoStore } = useServices();
  const saveCopy = useSaveCopy(copy);
  const isAvailable = isConnected && sharedVideoStore !== null;
  const sender = isOwn ? 'You' : `@${copy.senderHandle}`;
  const date = formatRelativeDate(copy.createdAt);
  const description = `video from ${sender}, ${date}`;
  const menuItems: MenuItem[] = isOwn
    ? [{ label: 'Delete', icon: 'trash', isDestructive: true, onPress: () => onAction('delete') }]
    : [
        { label: 'Report', icon: 'flag', onPress: () => onAction('report') },
        {
          label: `Block ${sender}`,
          icon: 'block',
          isDestructive: true,
          onPress: () => onAction('block'),
        },
      ];

  return (
    <View style={getCardStyle(colors)}>
      {/* Repeats Play for pointers, so keyboards and screen readers skip it. */}
      <Touchable
        aria-hidden
        tabIndex={-1}
        disabled={!isAvailable}
        onPress={() => onAction('play')}
        style={[cardStyles.poster, { backgroundColor: colors.control }]}>
        <Icon name="film" size={26} color="textSecondary" />
        {isAvailable && <Poster storagePath={copy.storagePath} />}
      </Touchable>
      <View style={cardStyles.body}>
        <ThemedText variant="headline" numberOfLines={1} style={styles.sender}>
          {sender}
        </ThemedText>
        <ThemedText variant="subheadline" color="textSecondary">
          {formatDuration(copy.durationSec * 1000)} · {date}
        </ThemedText>
        <View style={[cardStyles.actions, styles.actions]}>
          <Pill
            label="Play"
            icon="play"
            accessibilityLabel={`Play ${description}`}
            disabled={!isAvailable}
            onPress={() => onAction('play')}
          />
          <Pill
            label="Save"
            icon="download"
            accessibilityLabel={`Save ${description}`}
            disabled={!isAvailable}
            onPress={saveCopy}
          />
        </View>
      </View>
      <Menu
        items={menuItems}
        style={styles.menu}
        renderTrigger={(openMenu) => (
          <IconButton
            icon="more"
            label={`More for ${description}`}
            color="textSecondary"
            onPress={openMenu}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sender: { marginRight: MIN_TARGET_SIZE },
  actions: { marginTop: SPACING.xs },
  menu: { position: 'absolute', top: SPACING.xxs, right: SPACING.xs },
});
