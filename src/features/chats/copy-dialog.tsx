import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BlockDialog } from '@/components/block-dialog';
import { Pill } from '@/components/pill';
import { RequestDialog } from '@/components/request-dialog';
import { REPORT_REASONS, type ReportReason } from '@/core/chat/functions';
import type { SharedCopy } from '@/core/chat/records';
import { useChatClient } from '@/hooks/use-chat-session';
import { useShowToast } from '@/hooks/use-show-toast';
import { useServices } from '@/services/services-context';
import { deleteCopy } from '@/stores/chat/chat-operations';

import { cardStyles } from './card-styles';
import { PlayerModal } from './player-modal';

const REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Bullying or hate',
  sexual: 'Nudity or sexual content',
  violence: 'Violence',
  spam: 'Spam',
  other: 'Something else',
};

export interface CopyAction {
  readonly type: 'play' | 'delete' | 'report' | 'block';
  readonly copy: SharedCopy;
}

interface CopyDialogProps extends CopyAction {
  onDeleted(copyId: string): void;
  onClose(): void;
}

export function CopyDialog({ type, copy, onDeleted, onClose }: CopyDialogProps): ReactElement {
  const services = useServices();
  const { chatService } = useChatClient();
  const showToast = useShowToast();
  const [reason, setReason] = useState<ReportReason | null>(null);

  async function reportCopy(): Promise<void> {
    if (!reason) return;
    await chatService.callFunction('reportSharedCopy', {
      chatId: copy.chatId,
      copyId: copy.id,
      reason,
    });
    showToast('Report sent. Thank you.');
  }

  switch (type) {
    case 'play':
      return <PlayerModal copy={copy} onClose={onClose} />;
    case 'block':
      return (
        <BlockDialog
          member={{ id: copy.senderId, handle: copy.senderHandle }}
          isBlocked={false}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <RequestDialog
          title="Delete this video?"
          message="It’s removed from the chat for everyone. Copies that people already saved stay with them."
          confirmLabel="Delete"
          sendRequest={() => deleteCopy(services, copy).then(() => onDeleted(copy.id))}
          onClose={onClose}
        />
      );
    case 'report':
      return (
        <RequestDialog
          title="Report this video"
          message={`What’s wrong with it? Beatlock’s moderators can then watch it. @${copy.senderHandle} isn’t told who reported it.`}
          confirmLabel="Report"
          disabled={!reason}
          sendRequest={reportCopy}
          onClose={onClose}>
          <View style={cardStyles.actions}>
            {REPORT_REASONS.map((value) => (
              <Pill
                key={value}
                label={REASON_LABELS[value]}
                isSelected={value === reason}
                onPress={() => setReason(value)}
              />
            ))}
          </View>
        </RequestDialog>
      );
  }
}
