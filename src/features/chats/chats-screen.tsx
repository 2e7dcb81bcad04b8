import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ConnectionBanner } from '@/components/chat-connection';
import { EmptyState } from '@/components/empty-state';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { getActivityTime } from '@/core/chat/records';
import { useNavigate } from '@/hooks/use-navigate';
import { useServices } from '@/services/services-context';
import { useStores } from '@/stores/stores-context';

import { cardStyles } from './card-styles';
import { NewChatPrompt } from './chat-prompts';
import { ChatRow } from './chat-row';
import { type ReadySession, SessionGate } from './session-gate';
import { NO_STORE_MESSAGE, useSendVideo } from './use-send-video';

/** With `?sendExportId=`, a press on a chat sends that exported video to it. */
export function ChatsScreen(): ReactElement {
  return <SessionGate>{(session) => <ChatList {...session} />}</SessionGate>;
}

function ChatList({ viewer, chats, isConnected }: ReadySession): ReactElement {
  const { sendExportId } = useLocalSearchParams<{ sendExportId?: string }>();
  const { sharedVideoStore } = useServices();
  const { push, replace } = useNavigate();
  const sendVideo = useSendVideo();
  const [isCreating, setIsCreating] = useState(false);
  const { videos, isLoaded } = useStore(useStores().exports);
  const video = sharedVideoStore ? videos.find(({ id }) => id === sendExportId) : undefined;
  const sortedChats = [...chats].sort(
    (first, second) => Date.parse(getActivityTime(second)) - Date.parse(getActivityTime(first)),
  );
  const newChatButton = {
    label: 'New chat',
    icon: 'plus',
    disabled: !isConnected,
    onPress: () => setIsCreating(true),
  } as const;

  function openChat(chatId: string): void {
    if (!video) push(`/chats/${chatId}`);
    else if (sendVideo(chatId, video)) replace(`/chats/${chatId}`);
  }

  function renderSendBanner(): ReactElement | null {
    if (!sendExportId || !isLoaded) return null;
    if (video)
      return (
        <Banner
          icon="film"
          message={`Choose a chat for “${video.title}”. Only the finished video is sent.`}
        />
      );
    return (
      <Banner
        tone="warning"
        message={sharedVideoStore ? 'That video is no longer on this device.' : NO_STORE_MESSAGE}
      />
    );
  }

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={video ? 'Send to' : 'Chats'} dismissal="back">
            <Pill
              icon="account"
              label={`@${viewer.handle}`}
              accessibilityLabel={`Account, @${viewer.handle}`}
              onPress={() => push('/account')}
              style={styles.accountButton}
            />
          </ScreenHeader>
          <ConnectionBanner />
        </>
      }
      footer={chats.length > 0 && <Button {...newChatButton} />}>
      <FlatList
        data={sortedChats}
        contentContainerStyle={cardStyles.list}
        ListHeaderComponent={renderSendBanner()}
        ListEmptyComponent={
          <EmptyState
            icon="chat"
            title="No chats yet"
            message={`Start one, or ask a friend to invite @${viewer.handle}.`}
            action={newChatButton}
          />
        }
        renderItem={({ item: chat }) => (
          <ChatRow
            chat={chat}
            viewer={viewer}
            isSendTarget={Boolean(video)}
            disabled={Boolean(video) && !isConnected}
            onPress={() => openChat(chat.id)}
          />
        )}
      />
      {isCreating && (
        <NewChatPrompt viewer={viewer} onCreated={openChat} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ accountButton: { maxWidth: 150 } });
