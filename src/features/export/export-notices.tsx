import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Banner } from '@/components/banner';
import { FREE_PHOTO_LIMIT } from '@/core/entitlement/limits';
import type { ExportSummary } from '@/core/export/summary';
import { formatCount } from '@/core/format-count';
import { useHasModelError } from '@/hooks/use-has-model-error';
import { useNavigate } from '@/hooks/use-navigate';
import { useStores } from '@/stores/stores-context';
import { formatDuration } from '@/utils/format';

import type { EncoderSupport } from './use-encoder-support';
import { describeExclusions } from './wording';

const MIN_REELS_DURATION_MS = 3000;

interface ExportNoticesProps {
  readonly projectId: string;
  readonly summary: ExportSummary;
  readonly isSupported: EncoderSupport;
}

function describeRefusal({ summary, isSupported }: ExportNoticesProps): string | null {
  const { refusal, photos, durationMs, pendingCount } = summary;
  if (!isSupported({ resolution: 720, fps: 30 }) && Platform.OS === 'web') {
    return 'This browser can’t make H.264 videos. Use a recent Chrome, Edge or Safari, over HTTPS or on localhost.';
  }
  if (!isSupported()) return 'This device can’t make a video with these settings. Try lower ones.';
  switch (refusal) {
    case 'exportOverLimit':
      return `Free videos have up to ${FREE_PHOTO_LIMIT} photos, and this one has ${photos.length.toLocaleString('en-US')}.`;
    case 'exportTooLong':
      return `This video is ${formatDuration(durationMs)} long, and the limit is 10 minutes. Use fewer repeats or faster timing.`;
    case 'exportEmpty':
      return pendingCount > 0 ? null : 'There’s nothing to export yet. Add or align a photo first.';
    case null:
      return null;
  }
}

/** What prevents the export, what it waits for and what it leaves out. */
export function ExportNotices(props: ExportNoticesProps): ReactElement {
  const { projectId, summary } = props;
  const { pendingCount, excludedCounts, durationMs } = summary;
  const { recognition } = useStores();
  const { push } = useNavigate();
  const hasModelError = useHasModelError(projectId);
  const refusal = describeRefusal(props);
  const exclusions = describeExclusions(excludedCounts);
  const reviewAction = { label: 'Review', onPress: () => push(`/project/${projectId}/review`) };

  return (
    <>
      {refusal !== null && <Banner tone="warning" message={refusal} />}
      {pendingCount > 0 &&
        (hasModelError ? (
          <Banner
            tone="error"
            message={`Automatic alignment couldn’t start, so ${formatCount(pendingCount, 'photo is', 'photos are')} left out.`}
            action={{
              label: 'Retry',
              onPress: () => recognition.getState().retryRecognition(),
            }}
          />
        ) : (
          <Banner
            icon="clock"
            message={`Still aligning ${formatCount(pendingCount, 'photo')}. Your export will wait.`}
          />
        ))}
      {exclusions !== null && (
        <Banner
          icon="eyeOff"
          message={exclusions}
          action={excludedCounts.failed > 0 ? reviewAction : undefined}
        />
      )}
      {refusal === null && pendingCount === 0 && durationMs < MIN_REELS_DURATION_MS && (
        <Banner
          icon="repeat"
          message="Reels needs at least 3 seconds. Add a repeat in Timing to post it there."
        />
      )}
    </>
  );
}
