import { type ReactElement, useState } from 'react';

import type { Member } from '@/core/chat/records';
import { useChatClient } from '@/hooks/use-chat-session';

import { RequestDialog } from './request-dialog';

const ACTIONS = {
  blockUser: {
    label: 'Block',
    message: 'Their videos are hidden from you, and they can’t add you to chats. They aren’t told.',
  },
  unblockUser: {
    label: 'Unblock',
    message: 'You see their videos again, and they can add you to chats.',
  },
};

interface BlockDialogProps {
  readonly member: Member;
  readonly isBlocked: boolean;
  onClose(): void;
}

/** Blocks `member`, or unblocks a blocked one. */
export function BlockDialog({ member, isBlocked, onClose }: BlockDialogProps): ReactElement {
  // `isBlocked` can change before the reply arrives, and Retry must repeat the same call.
  const [functionName] = useState<keyof typeof ACTIONS>(isBlocked ? 'unblockUser' : 'blockUser');
  const { chatService } = useChatClient();
  const { label, message } = ACTIONS[functionName];
  return (
    <RequestDialog
      title={`${label} @${member.handle}?`}
      message={message}
      confirmLabel={label}
      isDestructive={functionName === 'blockUser'}
      sendRequest={() => chatService.callFunction(functionName, { userId: member.id })}
      onClose={onClose}
    />
  );
}
