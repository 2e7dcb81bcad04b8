import { type ComponentProps, type ReactElement, useState } from 'react';

import { PromptDialog } from '@/components/prompt-dialog';
import { chatTitleSchema, handleSchema } from '@/core/chat/fields';
import { CHAT_LIMITS } from '@/core/chat/limits';
import { type Chat, createChatRecord } from '@/core/chat/records';
import { useChatClient } from '@/hooks/use-chat-session';
import { isTransientError } from '@/hooks/use-request';
import { useShowToast } from '@/hooks/use-show-toast';
import { useServices } from '@/services/services-context';
import { useStores } from '@/stores/stores-context';
import { HANDLE_FORMAT_MESSAGE } from '@/utils/chat-error-messages';

import type { Viewer } from './session-gate';

interface RequestPromptProps extends ComponentProps<typeof PromptDialog> {
  onSubmit(text: string): Promise<void>;
}

/** A prompt whose button reads Retry after a transient failure. */
function RequestPrompt({
  onSubmit,
  submitLabel,
  ...promptProps
}: RequestPromptProps): ReactElement {
  const [canRetry, setCanRetry] = useState(false);
  const submitText = (text: string): Promise<void> =>
    onSubmit(text).catch((error: unknown) => {
      setCanRetry(isTransientError(error));
      throw error;
    });
  return (
    <PromptDialog
      {...promptProps}
      submitLabel={canRetry ? 'Retry' : submitLabel}
      onSubmit={submitText}
    />
  );
}

interface NewChatPromptProps {
  readonly viewer: Viewer;
  onCreated(chatId: string): void;
  onClose(): void;
}

export function NewChatPrompt({ viewer, onCreated, onClose }: NewChatPromptProps): ReactElement {
  const { chatService } = useChatClient();
  const { chatSession } = useStores();
  // Every attempt has the same id, so Retry cannot create a second chat.
  const [chatId] = useState(useServices().createId);
  const [controller] = useState(() => new AbortController());

  async function createChat(text: string): Promise<void> {
    const title = chatTitleSchema.parse(text);
    await chatService.callFunction('createChat', { chatId, title });
    chatSession.getState().addChat(createChatRecord(chatId, title, viewer));
    if (!controller.signal.aborted) onCreated(chatId);
  }

  return (
    <RequestPrompt
      title="New chat"
      message="Name it, then invite people by their handle."
      label="Chat name"
      submitLabel="Create"
      validate={(text) =>
        chatTitleSchema.safeParse(text).success
          ? null
          : `Use up to ${CHAT_LIMITS.maxTitleLength} characters.`
      }
      onSubmit={createChat}
      onClose={() => {
        controller.abort();
        onClose();
      }}
    />
  );
}

interface InvitePromptProps {
  readonly chat: Chat;
  onClose(): void;
}

export function InvitePrompt({ chat, onClose }: InvitePromptProps): ReactElement {
  const { chatService } = useChatClient();
  const showToast = useShowToast();

  function validateHandle(text: string): string | null {
    const { data: handle } = handleSchema.safeParse(text);
    if (!handle) return HANDLE_FORMAT_MESSAGE;
    return chat.members.some((member) => member.handle === handle)
      ? `@${handle} is already in this chat.`
      : null;
  }

  async function inviteUser(text: string): Promise<void> {
    const handle = handleSchema.parse(text);
    await chatService.callFunction('inviteByHandle', { chatId: chat.id, handle });
    showToast(`@${handle} was added.`);
  }

  return (
    <RequestPrompt
      title="Invite"
      message="They can watch and save every video in this chat, earlier ones too."
      label="Handle"
      submitLabel="Invite"
      inputProps={{
        placeholder: '@name',
        autoCapitalize: 'none',
        autoCorrect: false,
        autoComplete: 'off',
      }}
      validate={validateHandle}
      onSubmit={inviteUser}
      onClose={onClose}
    />
  );
}
