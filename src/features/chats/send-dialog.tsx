import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Dialog } from '@/components/dialog';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { PhotoThumbnail } from '@/components/photo-thumbnail';
import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useNavigate } from '@/hooks/use-navigate';
import { useTheme } from '@/hooks/use-theme';
import { useStores } from '@/stores/stores-context';
import { formatByteCount, formatDuration, formatRelativeDate } from '@/utils/format';

import { cardStyles, getCardStyle } from './card-styles';
import { useSendVideo } from './use-send-video';

interface SendDialogProps {
  readonly chatId: string;
  readonly disabled: boolean;
  onClose(): void;
}

export function SendDialog({ chatId, disabled, onClose }: SendDialogProps): ReactElement {
  const { colors } = useTheme();
  const { dismissTo } = useNavigate();
  const videos = useStore(useStores().exports, (state) => state.videos);
  const sendVideo = useSendVideo();

  function openProjects(): void {
    onClose();
    dismissTo('/');
  }

  if (videos.length === 0) {
    return (
      <Dialog title="Send a video" onClose={onClose}>
        <EmptyState
          icon="film"
          title="No exported videos"
          message="Export a project, then send it here."
          action={{ label: 'Go to projects', onPress: openProjects }}
        />
      </Dialog>
    );
  }
  return (
    <Dialog
      title="Send a video"
      message="Only the finished video is sent, never your photos or the project."
      onClose={onClose}>
      <View style={styles.list}>
        {videos.map((video) => {
          const size = `${formatDuration(video.durationMs)} · ${formatByteCount(video.byteCount)}`;
          const date = formatRelativeDate(video.createdAt);
          return (
            <Touchable
              key={video.id}
              aria-label={`Send ${video.title}, ${size}, ${date}`}
              disabled={disabled}
              onPress={() => {
                onClose();
                sendVideo(chatId, video);
              }}
              style={[getCardStyle(colors), styles.row]}
              highlightColor="surfacePressed">
              {video.coverAssetId && (
                <PhotoThumbnail
                  assetId={video.coverAssetId}
                  style={[styles.cover, { backgroundColor: colors.control }]}
                />
              )}
              <View style={cardStyles.body}>
                <ThemedText variant="headline" numberOfLines={1}>
                  {video.title}
                </ThemedText>
                <ThemedText variant="footnote" color="textSecondary">
                  {size} · {date.replaceAll(' ', '\u00A0')}
                </ThemedText>
              </View>
              <Icon name="send" color="accentText" />
            </Touchable>
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { paddingRight: 12 },
  cover: { width: 44, height: 60, borderRadius: RADIUS.sm },
});
