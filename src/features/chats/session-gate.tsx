import type { ReactElement } from 'react';

import { ChatDataPlaceholder, ConnectionBanner } from '@/components/chat-connection';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import type { Chat, Member, Profile } from '@/core/chat/records';
import { useChatSession } from '@/hooks/use-chat-session';
import { useNavigate } from '@/hooks/use-navigate';
import { selectIsConnected } from '@/stores/chat/session-store';

/** The signed-in user. */
export type Viewer = Member & Profile;

export interface ReadySession {
  readonly viewer: Viewer;
  readonly chats: readonly Chat[];
  readonly isConnected: boolean;
}

interface SessionGateProps {
  children(session: ReadySession): ReactElement;
}

/** Renders `children` for a user with a handle and a chat list, and every other state itself. */
export function SessionGate({ children }: SessionGateProps): ReactElement {
  const session = useChatSession();
  const { push } = useNavigate();
  const { user, profile, chats } = session;
  if (user && profile && chats) {
    return children({
      viewer: { id: user.id, ...profile },
      chats,
      isConnected: selectIsConnected(session),
    });
  }

  const needsSignIn = user === null || user?.isVerified === false || profile === null;
  return (
    <Screen
      isScrollable
      header={
        <>
          <ScreenHeader title="Chats" dismissal="back" />
          <ConnectionBanner />
        </>
      }>
      {needsSignIn ? (
        <EmptyState
          icon="chat"
          title="Share videos privately"
          message="Send a finished video to the people you invite. Your photos and projects stay on this device."
          action={{
            label: user ? 'Finish signing up' : 'Sign in or sign up',
            onPress: () => push('/account?intent=signIn'),
          }}
        />
      ) : (
        <ChatDataPlaceholder />
      )}
    </Screen>
  );
}
