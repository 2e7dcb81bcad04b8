import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { BlockDialog } from '@/components/block-dialog';
import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { IconButton } from '@/components/icon-button';
import { Menu, type MenuItem } from '@/components/menu';
import { RequestActions, RequestDialog } from '@/components/request-dialog';
import { ThemedText } from '@/components/themed-text';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { type Chat, hasBlocked, type Member } from '@/core/chat/records';
import { useChatClient } from '@/hooks/use-chat-session';
import { useServices } from '@/services/services-context';
import { leaveChat } from '@/stores/chat/chat-operations';

import type { Viewer } from './session-gate';

interface MembersDialogProps {
  readonly chat: Chat;
  readonly viewer: Viewer;
  onLeft(): void;
  onClose(): void;
}

interface MemberAction {
  readonly type: 'block' | 'remove' | 'leave';
  readonly member: Member;
}

function describeLeaving(chat: Chat, viewerId: string): string {
  const successor = chat.members.find(({ id }) => id !== viewerId);
  if (!successor) return 'You’re the last person here, so the chat and its videos are deleted.';
  const ownerChange = chat.ownerId === viewerId ? ` @${successor.handle} becomes the owner.` : '';
  return `You can no longer watch its videos. The ones you sent stay.${ownerChange}`;
}

export function MembersDialog({ chat, viewer, onLeft, onClose }: MembersDialogProps): ReactElement {
  const services = useServices();
  const { chatService } = useChatClient();
  const [action, setAction] = useState<MemberAction | null>(null);
  const closeAction = (): void => setAction(null);

  function getMenuItems(member: Member): MenuItem[] {
    const items: MenuItem[] = [
      {
        label: hasBlocked(viewer, member.id) ? 'Unblock' : 'Block',
        icon: 'block',
        onPress: () => setAction({ type: 'block', member }),
      },
    ];
    if (chat.ownerId === viewer.id) {
      items.push({
        label: 'Remove from chat',
        icon: 'minus',
        isDestructive: true,
        onPress: () => setAction({ type: 'remove', member }),
      });
    }
    return items;
  }

  // Leaving unmounts this dialog, and iOS does not dismiss a modal that is presenting another one.
  if (action?.type === 'leave') {
    return (
      <Dialog
        title="Leave this chat?"
        message={describeLeaving(chat, viewer.id)}
        isDismissible={false}
        onClose={closeAction}
        footer={
          <RequestActions
            confirmLabel="Leave"
            sendRequest={() => leaveChat(services, chat.id).then(onLeft)}
            onClose={closeAction}
          />
        }
      />
    );
  }

  return (
    <Dialog
      title="Members"
      onClose={onClose}
      footer={
        <Button
          label="Leave chat"
          icon="signOut"
          variant="secondary"
          onPress={() => setAction({ type: 'leave', member: viewer })}
        />
      }>
      {chat.members.map((member) => {
        const isViewer = member.id === viewer.id;
        const roles = [
          isViewer && 'You',
          member.id === chat.ownerId && 'Owner',
          hasBlocked(viewer, member.id) && 'Blocked',
        ].filter(Boolean);
        return (
          <View key={member.id} style={styles.row}>
            <Avatar name={member.handle} size={40} />
            <View style={styles.labels}>
              <ThemedText numberOfLines={1}>@{member.handle}</ThemedText>
              {roles.length > 0 && (
                <ThemedText variant="footnote" color="textSecondary">
                  {roles.join(' · ')}
                </ThemedText>
              )}
            </View>
            {!isViewer && (
              <Menu
                items={getMenuItems(member)}
                renderTrigger={(openMenu) => (
                  <IconButton
                    icon="more"
                    label={`More for @${member.handle}`}
                    color="textSecondary"
                    onPress={openMenu}
                  />
                )}
              />
            )}
          </View>
        );
      })}
      {/* iOS presents a second modal only from inside the first. */}
      {action?.type === 'block' && (
        <BlockDialog
          member={action.member}
          isBlocked={hasBlocked(viewer, action.member.id)}
          onClose={closeAction}
        />
      )}
      {action?.type === 'remove' && (
        <RequestDialog
          title={`Remove @${action.member.handle}?`}
          message="They can no longer watch this chat’s videos. Any they already saved stay with them."
          confirmLabel="Remove"
          sendRequest={() =>
            chatService.callFunction('removeMember', { chatId: chat.id, userId: action.member.id })
          }
          onClose={closeAction}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flex: 1 },
});
