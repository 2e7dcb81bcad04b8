import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** One long animation stays on the beat. A repeated short one loses part of a frame each time. */
const ANIMATED_BEAT_COUNT = 10_000;

interface BeatDotProps {
  readonly bpm: number;
  /** `performance.now()` at one beat. */
  readonly beatTimeMs: number;
}

/** Pulses in phase with the music. With Reduce Motion, it fades and keeps its size. */
export function BeatDot({ bpm, beatTimeMs }: BeatDotProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const beatPosition = useSharedValue(0);

  useEffect(() => {
    const periodMs = 60_000 / bpm;
    const startPosition = (performance.now() - beatTimeMs) / periodMs;
    beatPosition.set(startPosition);
    beatPosition.set(
      withTiming(startPosition + ANIMATED_BEAT_COUNT, {
        duration: ANIMATED_BEAT_COUNT * periodMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => cancelAnimation(beatPosition);
  }, [beatPosition, beatTimeMs, bpm]);

  const pulseStyle = useAnimatedStyle(() => {
    const intensity = (1 - (beatPosition.get() % 1)) ** 3;
    return {
      opacity: 0.55 + 0.45 * intensity,
      transform: [{ scale: isMotionReduced ? 1 : 1 + 0.7 * intensity }],
    };
  });

  return (
    <View aria-hidden style={[styles.background, { backgroundColor: colors.accentTint }]}>
      <Animated.View style={[styles.dot, { backgroundColor: colors.accent }, pulseStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  dot: { width: 48, height: 48, borderRadius: RADIUS.full },
});
