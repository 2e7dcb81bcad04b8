import { type ReactElement, useState } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ChatDataPlaceholder } from '@/components/chat-connection';
import { EmptyState } from '@/components/empty-state';
import { type Chat, hasBlocked } from '@/core/chat/records';
import { useStores } from '@/stores/stores-context';
import { describeError } from '@/utils/describe-error';

import { cardStyles } from './card-styles';
import { CopyCard } from './copy-card';
import { type CopyAction, CopyDialog } from './copy-dialog';
import { SendCard } from './send-card';
import type { Viewer } from './session-gate';
import { useCopyFeed } from './use-copy-feed';

interface CopyListProps {
  readonly chat: Chat;
  readonly viewer: Viewer;
  readonly isConnected: boolean;
}

/** The viewer's unfinished sends, then the chat's copies, newest first. */
export function CopyList({ chat, viewer, isConnected }: CopyListProps): ReactElement {
  const { page, failure, isLoadingOlder, loadOlderCopies, removeCopy } = useCopyFeed(chat);
  const allSends = useStore(useStores().chatSends, (state) => state.sends);
  const [action, setAction] = useState<CopyAction | null>(null);
  const sends = allSends.filter(
    ({ chatId, senderId }) => chatId === chat.id && senderId === viewer.id,
  );
  const copies = page?.copies.filter(({ senderId }) => !hasBlocked(viewer, senderId));

  function renderEmptyState(): ReactElement | null {
    if (sends.length > 0 || failure || page?.nextCursor) return null;
    if (!page) return <ChatDataPlaceholder />;
    const message =
      chat.members.length > 1
        ? 'Send one. Only the people in this chat can watch it.'
        : 'Invite someone, then send them a video.';
    return <EmptyState icon="film" title="No videos yet" message={message} />;
  }

  function renderFooter(): ReactElement | null {
    if (failure) {
      return (
        <Banner
          tone="error"
          message={describeError(failure.error)}
          action={{ label: 'Retry', onPress: failure.retry }}
        />
      );
    }
    return page?.nextCursor ? (
      <Button
        label="Show earlier videos"
        variant="plain"
        isLoading={isLoadingOlder}
        onPress={loadOlderCopies}
      />
    ) : null;
  }

  return (
    <>
      {sends.length > 0 && (
        <ScrollView style={styles.sends} contentContainerStyle={[cardStyles.list, styles.sendList]}>
          {sends.map((send) => (
            <SendCard key={send.copyId} send={send} isConnected={isConnected} />
          ))}
        </ScrollView>
      )}
      <FlatList
        data={copies}
        // Each rendered row fetches the start of its video for the poster.
        windowSize={3}
        contentContainerStyle={cardStyles.list}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={renderFooter()}
        onEndReached={loadOlderCopies}
        onEndReachedThreshold={0.2}
        renderItem={({ item: copy }) => (
          <CopyCard
            copy={copy}
            isOwn={copy.senderId === viewer.id}
            isConnected={isConnected}
            onAction={(type) => setAction({ type, copy })}
          />
        )}
      />
      {action && <CopyDialog {...action} onDeleted={removeCopy} onClose={() => setAction(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  sends: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  sendList: { paddingBottom: 0 },
});
