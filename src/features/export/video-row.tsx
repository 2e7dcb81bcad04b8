import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Menu } from '@/components/menu';
import { PhotoThumbnail } from '@/components/photo-thumbnail';
import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import type { ExportJob } from '@/core/export/job';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useTheme } from '@/hooks/use-theme';
import { formatRelativeDate } from '@/utils/format';

import { useVideoActions } from './use-video-actions';
import { describeFile, describeFormat } from './wording';

interface VideoRowProps {
  readonly job: ExportJob;
  onPlay(): void;
  onDelete(): void;
}

export function VideoRow({ job, onPlay, onDelete }: VideoRowProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact('width');
  const actions = useVideoActions(job);
  const date = formatRelativeDate(job.createdAt);
  const details = `${describeFormat(job)} · ${describeFile(job)}`;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Play video, ${date}, ${details}`}
        onPress={onPlay}
        style={styles.content}>
        <View style={[styles.cover, { backgroundColor: colors.control }]}>
          {job.coverAssetId !== null && (
            <PhotoThumbnail assetId={job.coverAssetId} style={StyleSheet.absoluteFill} />
          )}
          <View style={[styles.playBadge, { backgroundColor: colors.scrim }]}>
            <Icon name="play" size={12} color="onMedia" />
          </View>
        </View>
        <View style={styles.labels}>
          <ThemedText variant="headline">{date}</ThemedText>
          <ThemedText variant={isCompact ? 'footnote' : 'subheadline'} color="textSecondary">
            {isCompact ? `${describeFormat(job)}\n${describeFile(job)}` : details}
          </ThemedText>
        </View>
      </Touchable>
      <Menu
        label="Video options"
        items={[
          ...actions,
          { label: 'Delete', icon: 'trash', isDestructive: true, onPress: onDelete },
        ]}
        renderTrigger={(openMenu) => (
          <IconButton
            icon="more"
            label={`Options for video, ${date}`}
            color="textSecondary"
            onPress={openMenu}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.sm, marginRight: -12 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: SPACING.sm,
  },
  cover: {
    width: 44,
    height: 60,
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
  },
  playBadge: { alignSelf: 'center', padding: 6, borderRadius: RADIUS.full },
  labels: { flex: 1, gap: SPACING.xxs },
});
