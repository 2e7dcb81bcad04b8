import { useEvent } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoSource, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { GlassContainer } from './glass-container';
import { Icon } from './icon';
import { ThemedText } from './themed-text';
import { Touchable } from './touchable';

interface VideoPlayerProps {
  /** A URI or a bundled asset. */
  readonly source: VideoSource;
  /** The accessible name. */
  readonly label: string;
  /** Without the system's controls, a press toggles playback. */
  readonly hasControls?: boolean;
  /** Must give the player a size. */
  readonly style?: StyleProp<ViewStyle>;
}

/** Loops a silent video while its screen has focus. Starts paused under Reduce Motion. */
export function VideoPlayer({ style, ...playbackProps }: VideoPlayerProps): ReactElement {
  const { colors } = useTheme();
  // Unmounting releases the player, which would otherwise hold the audio session during Listen.
  const isFocused = useIsFocused();
  return (
    <View
      role="group"
      aria-label={playbackProps.label}
      style={[styles.frame, { backgroundColor: colors.media }, style]}>
      {isFocused && <Playback {...playbackProps} />}
    </View>
  );
}

function Playback({ source, hasControls = true }: VideoPlayerProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const player = useVideoPlayer(source, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
    // The default mode stops other apps' music on iOS, even for a muted video.
    newPlayer.audioMixingMode = 'mixWithOthers';
  });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: !isMotionReduced });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    if (!isMotionReduced) player.play();
  }, [player, isMotionReduced]);

  if (status === 'error') {
    return (
      <ThemedText role="alert" variant="subheadline" color="onMedia" style={styles.error}>
        This video can’t be played here.
      </ThemedText>
    );
  }
  return (
    <>
      <VideoView
        player={player}
        nativeControls={hasControls}
        contentFit="contain"
        playsInline
        // Android does not clip a SurfaceView to rounded corners.
        surfaceType="textureView"
        style={styles.layer}
      />
      {!hasControls && (
        <Touchable
          aria-label={isPlaying ? 'Pause video' : 'Play video'}
          onPress={() => (isPlaying ? player.pause() : player.play())}
          style={[styles.layer, styles.frame]}>
          {!isPlaying && (
            <GlassContainer style={styles.playBadge}>
              <Icon name="play" size={24} color="onMedia" />
            </GlassContainer>
          )}
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  layer: { position: 'absolute', width: '100%', height: '100%', outlineOffset: -3 },
  playBadge: { padding: SPACING.md, borderRadius: RADIUS.full },
  error: { padding: SPACING.md, textAlign: 'center' },
});
