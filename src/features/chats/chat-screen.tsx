import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ConnectionBanner } from '@/components/chat-connection';
import { EmptyState } from '@/components/empty-state';
import { HeaderAction } from '@/components/header-action';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ThemedText } from '@/components/themed-text';
import { formatCount } from '@/core/format-count';
import { useNavigate } from '@/hooks/use-navigate';
import { useServices } from '@/services/services-context';

import { InvitePrompt } from './chat-prompts';
import { CopyList } from './copy-list';
import { MembersDialog } from './members-dialog';
import { SendDialog } from './send-dialog';
import { type ReadySession, SessionGate } from './session-gate';
import { NO_STORE_MESSAGE } from './use-send-video';

export function ChatScreen(): ReactElement {
  return <SessionGate>{(session) => <ChatView {...session} />}</SessionGate>;
}

function ChatView({ viewer, chats, isConnected }: ReadySession): ReactElement {
  const { chatId } = useLocalSearchParams<{ chatId: string }>();
  const { sharedVideoStore } = useServices();
  const { dismissTo } = useNavigate();
  const [dialog, setDialog] = useState<'invite' | 'members' | 'send' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const openChats = (): void => dismissTo('/chats');
  const chat = chats.find(({ id }) => id === chatId);

  if (!chat) {
    return (
      <Screen header={<ScreenHeader dismissal="back" fallbackHref="/chats" />}>
        <EmptyState
          icon="lock"
          title="You’re not in this chat"
          message="Ask someone in it to invite you."
          action={{ label: 'Go to chats', onPress: openChats }}
        />
      </Screen>
    );
  }

  const title = (
    <View>
      <ThemedText role="heading" variant="headline" numberOfLines={1}>
        {chat.title}
      </ThemedText>
      <ThemedText variant="footnote" color="textSecondary" numberOfLines={1}>
        {formatCount(chat.members.length, 'person', 'people')}
      </ThemedText>
    </View>
  );
  return (
    <Screen
      header={
        <>
          <ScreenHeader title={title} dismissal="back" fallbackHref="/chats">
            <HeaderAction
              icon="addPerson"
              label="Invite"
              disabled={!isConnected}
              onPress={() => setDialog('invite')}
            />
            <HeaderAction icon="people" label="Members" onPress={() => setDialog('members')} />
          </ScreenHeader>
          <ConnectionBanner />
        </>
      }
      footer={
        <>
          {!sharedVideoStore && <Banner message={NO_STORE_MESSAGE} />}
          <Button
            label="Send a video"
            icon="send"
            disabled={!isConnected || !sharedVideoStore}
            onPress={() => setDialog('send')}
          />
        </>
      }>
      <CopyList key={chat.id} chat={chat} viewer={viewer} isConnected={isConnected} />
      {dialog === 'invite' && <InvitePrompt chat={chat} onClose={closeDialog} />}
      {dialog === 'members' && (
        <MembersDialog chat={chat} viewer={viewer} onLeft={openChats} onClose={closeDialog} />
      )}
      {dialog === 'send' && (
        <SendDialog chatId={chat.id} disabled={!isConnected} onClose={closeDialog} />
      )}
    </Screen>
  );
}
