import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useChatSession } from '@/hooks/use-chat-session';
import { useServices } from '@/services/services-context';
import { selectIsConnected } from '@/stores/chat/session-store';

import { Banner } from './banner';
import { EmptyState } from './empty-state';
import { LoadingState } from './loading-state';

/** Goes below a screen's header. Renders nothing while the server is reachable. */
export function ConnectionBanner(): ReactElement | null {
  const session = useChatSession();
  if (selectIsConnected(session)) return null;
  return (
    <Banner
      tone="warning"
      icon="offline"
      message={
        session.isOnline
          ? 'Chats is offline. Beatlock can’t be reached.'
          : 'You’re offline. Connect to send and watch videos.'
      }
      action={session.isOnline ? { label: 'Retry', onPress: session.reconnect } : undefined}
      style={styles.banner}
    />
  );
}

/** Fills a screen whose chat data has not arrived. */
export function ChatDataPlaceholder(): ReactElement {
  const { chatClient } = useServices();
  const isConnected = selectIsConnected(useChatSession());
  if (!chatClient) {
    return (
      <EmptyState
        icon="chat"
        title="Chats isn’t available"
        message="This version of Beatlock has no accounts or chats. You can still save and share your videos."
      />
    );
  }
  return isConnected ? (
    <LoadingState />
  ) : (
    <EmptyState
      icon="cloudOff"
      title="No connection"
      message="This loads as soon as you’re connected again."
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});
