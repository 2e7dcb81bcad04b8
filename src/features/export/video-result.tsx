import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { EmptyState } from '@/components/empty-state';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { ThemedText } from '@/components/themed-text';
import { VideoPlayer } from '@/components/video-player';
import { SPACING } from '@/constants/theme';
import type { ExportJob } from '@/core/export/job';
import { useAsyncValue } from '@/hooks/use-async-value';
import { useServices } from '@/services/services-context';

import { MediaLayout } from './media-layout';
import { MISSING_FILE_MESSAGE, useVideoActions } from './use-video-actions';
import { describeFile, describeFormat } from './wording';

interface VideoResultProps {
  readonly job: ExportJob;
  readonly header: ReactNode;
}

export function VideoResult({ job, header }: VideoResultProps): ReactElement {
  const { videoFileStore } = useServices();
  const actions = useVideoActions(job);
  const { value: uri, hasFailed } = useAsyncValue(
    () => videoFileStore.getUri(job.fileName),
    job.fileName,
  );

  if (uri === null || hasFailed) {
    return (
      <Screen header={header}>
        <EmptyState icon="film" title="Video not found" message={MISSING_FILE_MESSAGE} />
      </Screen>
    );
  }
  const song = job.bpm === null ? 'your song' : `your ${job.bpm}\u00a0BPM song`;
  return (
    <MediaLayout
      header={header}
      mediaSize={job}
      renderMedia={(size) =>
        uri !== undefined && <VideoPlayer source={uri} label="Exported video" style={size} />
      }>
      <ThemedText variant="subheadline" color="textSecondary" align="center">
        {`${describeFormat(job)} · ${describeFile(job)}`}
      </ThemedText>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Pill key={action.label} {...action} isPrimary={index === 0} />
        ))}
      </View>
      <Banner
        icon="music"
        message={`This video has no sound. Add ${song} in Reels, TikTok or your editor, starting on a beat.`}
      />
    </MediaLayout>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
