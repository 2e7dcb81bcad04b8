import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { ChatDataPlaceholder, ConnectionBanner } from '@/components/chat-connection';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useChatSession } from '@/hooks/use-chat-session';
import { useNavigate } from '@/hooks/use-navigate';

import { AccountDetails } from './account-details';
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

  function renderContent(): ReactElement {
    if (isLoading || isFinished) return <ChatDataPlaceholder />;
    return user && profile ? (
      <AccountDetails user={user} profile={profile} />
    ) : (
      <SignInFlow user={user ?? null} />
    );
  }

  return (
    <Screen
      isScrollable
      header={
        <>
          <ScreenHeader title={profile && !isFinished ? 'Account' : undefined} dismissal="back" />
          <ConnectionBanner />
        </>
      }>
      {renderContent()}
    </Screen>
  );
}
