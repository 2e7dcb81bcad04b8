import { type ReactElement, useId, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { LoadingState } from '@/components/loading-state';
import { ModalLayer } from '@/components/modal-layer';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ToastRegion } from '@/components/toast-region';
import { VideoPlayer } from '@/components/video-player';
import { SPACING } from '@/constants/theme';
import type { SharedCopy } from '@/core/chat/records';
import { useSaveVideo } from '@/hooks/use-save-video';
import { describeError } from '@/utils/describe-error';

import { usePlayableUrl, useSaveCopy } from './use-shared-video';

interface PlaybackProps {
  readonly storagePath: string;
  onRetry(): void;
}

function Playback({ storagePath, onRetry }: PlaybackProps): ReactElement {
  const { url, error } = usePlayableUrl(storagePath);
  if (url) return <VideoPlayer source={url} label="Shared video" style={styles.player} />;
  if (!error) return <LoadingState />;
  return (
    <EmptyState
      icon="error"
      title="Can’t play this video"
      message={describeError(error)}
      action={{ label: 'Retry', variant: 'secondary', onPress: onRetry }}
    />
  );
}

interface PlayerModalProps {
  readonly copy: SharedCopy;
  onClose(): void;
}

export function PlayerModal({ copy, onClose }: PlayerModalProps): ReactElement {
  const { saveLabel } = useSaveVideo();
  const saveCopy = useSaveCopy(copy);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const dialogId = useId();
  const title = `Video from @${copy.senderHandle}`;
  return (
    <ModalLayer label={title} onClose={onClose}>
      <Screen
        header={<ScreenHeader title={title} onDismiss={onClose} />}
        footer={<Button label={saveLabel} icon="download" onPress={saveCopy} />}>
        <Playback
          key={attemptIndex}
          storagePath={copy.storagePath}
          onRetry={() => setAttemptIndex(attemptIndex + 1)}
        />
      </Screen>
      <ToastRegion dialogId={dialogId} />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({ player: { flex: 1, marginHorizontal: SPACING.md } });
