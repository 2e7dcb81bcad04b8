import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/banner';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { useChatClient } from '@/hooks/use-chat-session';
import { useStores } from '@/stores/stores-context';
import { describeError } from '@/utils/describe-error';

import { type BackendStatus, fetchBackendStatus } from '../chat/backend-api';
import { TEST_LOGINS, TEST_PASSWORD } from '../chat/test-logins';
import type { FakeSharedVideoStore } from '../sharedVideoStore.fake';
import { PanelChoice } from './panel-choice';

const POLL_INTERVAL_MS = 2000;
const SHOWN_MESSAGE_COUNT = 3;

export function ChatSection({ controls }: Pick<FakeSharedVideoStore, 'controls'>): ReactElement {
  const { authService } = useChatClient();
  const { uploadMode } = useStore(controls);
  const { user, startSession } = useStore(useStores().chatSession);
  const [status, setStatus] = useState<BackendStatus>({ problem: null, messages: [] });
  const [signInProblem, setSignInProblem] = useState<string | null>(null);
  const problem = status.problem ?? signInProblem;

  useEffect(() => {
    const refreshStatus = (): void => void fetchBackendStatus(location.origin).then(setStatus);
    refreshStatus();
    const timer = setInterval(refreshStatus, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function signIn(email: string): void {
    setSignInProblem(null);
    void startSession();
    authService
      .signInWithPassword(email, TEST_PASSWORD)
      .catch((error: unknown) => setSignInProblem(describeError(error)));
  }

  return (
    <>
      {problem && <Banner tone="warning" message={problem} />}
      <ListGroup title="Mail">
        {status.messages.length === 0 && <ListRow label="No messages yet" />}
        {status.messages.slice(0, SHOWN_MESSAGE_COUNT).map(({ id, subject, recipient }) => (
          <ListRow key={id} label={subject} detail={recipient} />
        ))}
      </ListGroup>
      <ListGroup title="Test logins" footer={`Tap one to sign in. Password: ${TEST_PASSWORD}`}>
        {TEST_LOGINS.map(({ id, email }) => (
          <ListRow
            key={id}
            label={email}
            accessory={id === user?.id ? 'check' : undefined}
            onPress={() => signIn(email)}
          />
        ))}
      </ListGroup>
      <PanelChoice
        label="Chat uploads"
        options={[
          { value: 'normal', label: 'Normal' },
          { value: 'fail', label: 'Fail' },
          { value: 'stall', label: 'Stall' },
        ]}
        value={uploadMode}
        onChange={(nextMode) => controls.setState({ uploadMode: nextMode })}
      />
    </>
  );
}
