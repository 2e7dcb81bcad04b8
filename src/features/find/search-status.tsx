import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/banner';
import { Pill } from '@/components/pill';
import { ProgressBar } from '@/components/progress-bar';
import { ThemedText } from '@/components/themed-text';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { getErrorCode } from '@/core/errors';
import { formatCount } from '@/core/format-count';
import { describeError } from '@/utils/describe-error';

import type { SearchState, SearchStore } from './search-store';

function describeProgress({
  status,
  totalCount,
  searchedCount,
  unreadableCount,
  remoteCount,
}: SearchState): string {
  if (totalCount === null) return status === 'searching' ? 'Listing photos…' : 'Not started';
  if (status !== 'done') {
    const counts = `${searchedCount.toLocaleString('en-US')} of ${formatCount(totalCount, 'photo')}`;
    return status === 'searching' ? `Searched ${counts}` : `Paused at ${counts}`;
  }
  const summary = `Searched ${formatCount(totalCount - remoteCount, 'photo')}`;
  return unreadableCount > 0 ? `${summary}. ${unreadableCount} couldn’t be opened.` : summary;
}

export function SearchStatus({ search }: { readonly search: SearchStore }): ReactElement {
  const state = useStore(search);
  const { status, error, totalCount, searchedCount, remoteCount, pauseSearch, resumeSearch } =
    state;
  const toggle =
    status === 'searching'
      ? ({ label: 'Pause', icon: 'pause', onPress: pauseSearch } as const)
      : ({ label: 'Resume', icon: 'play', onPress: resumeSearch } as const);
  return (
    <View style={styles.status}>
      <View style={styles.row}>
        <ThemedText
          isTabular
          variant="subheadline"
          color="textSecondary"
          aria-live={status === 'searching' ? 'off' : 'polite'}
          style={styles.progressText}>
          {describeProgress(state)}
        </ThemedText>
        {(status === 'searching' || status === 'paused') && <Pill {...toggle} />}
      </View>
      {status !== 'done' && (
        <ProgressBar
          label="Search progress"
          fraction={totalCount ? searchedCount / totalCount : 0}
        />
      )}
      {status === 'failed' && (
        <Banner
          tone="error"
          message={
            getErrorCode(error) === 'modelUnavailable'
              ? 'The search couldn’t start.'
              : describeError(error)
          }
          action={{ label: 'Retry', onPress: resumeSearch }}
        />
      )}
      {status === 'done' && remoteCount > 0 && (
        <Banner
          icon="cloudDownload"
          message={`Not searched yet: ${formatCount(remoteCount, 'photo')} in iCloud.`}
          action={{ label: 'Download', onPress: state.searchRemotePhotos }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  progressText: { flex: 1 },
});
