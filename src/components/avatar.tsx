import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';

import { ThemedText } from './themed-text';

/** White text has a contrast above 4.5:1 on each. */
const FILL_COLORS = ['#6155F5', '#C2255C', '#0B7285', '#B8470B', '#1C6FD1', '#267A37', '#9C36B5'];

interface AvatarProps {
  /** A handle or a chat title. It decides the initial and the colour. */
  readonly name: string;
  readonly size: number;
}

export function Avatar({ name, size }: AvatarProps): ReactElement {
  const characters = [...name];
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const backgroundColor = FILL_COLORS[checksum % FILL_COLORS.length];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <ThemedText
        color="onAccent"
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}>
        {characters[0]?.toUpperCase()}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
