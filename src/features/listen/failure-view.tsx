import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { EmptyState } from '@/components/empty-state';
import type { IconName } from '@/components/icon';
import { useServices } from '@/services/services-context';
import { ERROR_MESSAGES } from '@/utils/describe-error';

import { ListenLayout } from './listen-layout';
import type { ListenFailure } from './use-listen-session';

interface FailureText {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
}

const DEFAULT_TEXT: FailureText = {
  icon: 'warning',
  title: 'Couldn’t listen',
  message: 'Something went wrong with the microphone. Try again, or use Tap tempo instead.',
};

const FAILURE_TEXTS: Partial<Record<ListenFailure, FailureText>> = {
  permissionDenied: {
    icon: 'microphoneOff',
    title: 'Microphone access is off',
    message: 'Allow the microphone in Settings so Beatlock can hear your music.',
  },
  microphoneMissing: {
    icon: 'microphoneOff',
    title: 'No microphone found',
    message: ERROR_MESSAGES.microphoneMissing,
  },
  microphoneBusy: {
    icon: 'microphoneOff',
    title: 'The microphone is busy',
    message: ERROR_MESSAGES.microphoneBusy,
  },
  interrupted: {
    icon: 'warning',
    title: 'Listening was interrupted',
    message: 'Start your music first, then keep Beatlock open for the whole 10 seconds.',
  },
  silence: {
    icon: 'muted',
    title: 'Didn’t hear anything',
    message: 'Play your music out loud, not through headphones, and check the microphone is on.',
  },
  noBeat: {
    icon: 'waveform',
    title: 'No tempo yet',
    message: "Couldn't find a steady beat — try a louder or steadier section",
  },
};

const BROWSER_STEPS = [
  '1. Select the icon to the left of the web address.',
  '2. Find Microphone and choose Allow.',
  '3. Come back and try again.',
].join('\n');

interface FailureViewProps {
  readonly failure: ListenFailure;
  onRetry(): void;
  onClose(): void;
}

export function FailureView({ failure, onRetry, onClose }: FailureViewProps): ReactElement {
  const { openSettings } = useServices().microphone;
  const [areStepsVisible, setAreStepsVisible] = useState(false);
  const text = FAILURE_TEXTS[failure] ?? DEFAULT_TEXT;
  const isDenied = failure === 'permissionDenied';
  return (
    <ListenLayout
      announcement={`${text.title}. ${text.message}`}
      onClose={onClose}
      footer={
        <>
          {isDenied && (
            <Button
              label="Open Settings"
              onPress={() => (openSettings ? openSettings() : setAreStepsVisible(true))}
            />
          )}
          <Button label="Retry" variant={isDenied ? 'secondary' : 'primary'} onPress={onRetry} />
        </>
      }>
      <EmptyState {...text} />
      {areStepsVisible && (
        <ConfirmDialog
          title="Allow the microphone"
          message={BROWSER_STEPS}
          actions={[{ label: 'Try again', onPress: onRetry }]}
          onClose={() => setAreStepsVisible(false)}
        />
      )}
    </ListenLayout>
  );
}
