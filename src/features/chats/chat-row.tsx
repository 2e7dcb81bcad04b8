import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { type Chat, getActivityTime, hasBlocked } from '@/core/chat/records';
import { useTheme } from '@/hooks/use-theme';
import { useStores } from '@/stores/stores-context';
import { formatRelativeDate } from '@/utils/format';

import { cardStyles, getCardStyle } from './card-styles';
import type { Viewer } from './session-gate';

interface ChatRowProps {
  readonly chat: Chat;
  readonly viewer: Viewer;
  /** True when a press sends a video to the chat. */
  readonly isSendTarget: boolean;
  readonly disabled: boolean;
  onPress(): void;
}

export function ChatRow({
  chat,
  viewer,
  isSendTarget,
  disabled,
  onPress,
}: ChatRowProps): ReactElement {
  const { colors } = useTheme();
  const readTimes = useStore(useStores().chatSession, (state) => state.readTimes);
  const { latestCopy } = chat;
  const isUnread =
    readTimes &&
    latestCopy &&
    latestCopy.createdAt > (readTimes[chat.id] ?? '') &&
    latestCopy.senderId !== viewer.id &&
    !hasBlocked(viewer, latestCopy.senderId);
  const otherMembers = chat.members.filter(({ id }) => id !== viewer.id);
  const memberList = otherMembers.map(({ handle }) => `@${handle}`).join(', ') || 'Only you';

  return (
    <Touchable
      aria-label={`${isSendTarget ? 'Send to ' : ''}${chat.title}, ${memberList}${isUnread ? ', new video' : ''}`}
      disabled={disabled}
      onPress={onPress}
      style={[getCardStyle(colors), styles.row]}
      highlightColor="surfacePressed">
      <Avatar name={chat.title} size={48} />
      <View style={cardStyles.body}>
        <View style={styles.line}>
          <ThemedText variant="headline" numberOfLines={1} style={styles.label}>
            {chat.title}
          </ThemedText>
          {isUnread && (
            <View style={[styles.unreadBadge, { backgroundColor: colors.accentText }]} />
          )}
        </View>
        <View style={styles.line}>
          <ThemedText
            variant="subheadline"
            color="textSecondary"
            numberOfLines={1}
            style={styles.label}>
            {memberList}
          </ThemedText>
          {!isSendTarget && (
            <ThemedText
              variant="footnote"
              color={isUnread ? 'accentText' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
              {formatRelativeDate(getActivityTime(chat))}
            </ThemedText>
          )}
        </View>
      </View>
      {isSendTarget && <Icon name="send" color="accentText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: 12, paddingRight: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  unreadBadge: { width: 10, height: 10, borderRadius: RADIUS.full },
});
