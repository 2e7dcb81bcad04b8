import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { ChatDataPlaceholder } from '@/components/chat-connection';
import { useChatSession } from '@/hooks/use-chat-session';
import { useNavigate } from '@/hooks/use-navigate';

import { AccountDetails } from './account-details';
import { AccountLayout } from './account-layout';
import { SignInFlow } from './sign-in-flow';

/** With `?intent=signIn`, returns to Chats as soon as the account is complete. */
export function AccountScreen(): ReactElement {
  const { intent } = useLocalSearchParams<{ intent?: string }>();
  const { user, profile } = useChatSession();
  const { goBack } = useNavigate();
  const isFinished = intent === 'signIn' && Boolean(profile);
  const isLoading = user === undefined || (user?.isVerified && profile === undefined);

  useEffect(() => {
    if (isFinished) goBack('/chats');
  }, [isFinished, goBack]);

  if (isLoading || isFinished) {
    return (
      <AccountLayout>
        <ChatDataPlaceholder />
      </AccountLayout>
    );
  }
  if (!user || !profile) return <SignInFlow user={user ?? null} />;
  return (
    <AccountLayout title="Account">
      <AccountDetails user={user} profile={profile} />
    </AccountLayout>
  );
}
