import { openSettings } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { useShowToast } from '@/hooks/use-show-toast';
import { useServices } from '@/services/services-context';
import { describeError } from '@/utils/describe-error';

import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';
import { EmptyState } from './empty-state';

interface PhotoPermissionPromptProps {
  readonly permission: 'undetermined' | 'denied';
  onChange(): void;
}

export function PhotoPermissionPrompt({
  permission,
  onChange,
}: PhotoPermissionPromptProps): ReactElement {
  const { photoLibrary } = useServices();
  const showToast = useShowToast();
  const [areStepsOpen, setAreStepsOpen] = useState(false);
  const showError = (error: unknown): void => showToast(describeError(error));

  const requestAccess = (): Promise<void> =>
    photoLibrary.requestPermission().then((result) => {
      if (result === 'denied' && permission === 'denied') showToast('Photo access is still off.');
      onChange();
    }, showError);

  if (permission === 'undetermined') {
    return (
      <EmptyState
        icon="photos"
        title="Pick from your photos"
        message="Beatlock needs photo access to show your library. Your photos stay on this device."
        action={{ label: 'Continue', onPress: requestAccess }}
      />
    );
  }
  return (
    <EmptyState
      icon="lock"
      title="Photo access is off"
      message="To make a video, allow Beatlock to see your photos in Settings. They stay on this device."
      action={{
        label: 'Open Settings',
        // A page cannot open the browser's settings.
        onPress: () =>
          Platform.OS === 'web' ? setAreStepsOpen(true) : openSettings().catch(showError),
      }}>
      <Button label="Retry" variant="plain" onPress={requestAccess} />
      {areStepsOpen && (
        <ConfirmDialog
          title="Allow photo access"
          message="Open the site settings beside your browser’s address bar, and allow Beatlock to store data."
          actions={[{ label: 'Try again', onPress: requestAccess }]}
          onClose={() => setAreStepsOpen(false)}
        />
      )}
    </EmptyState>
  );
}
