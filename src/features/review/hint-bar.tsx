import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { useKeyboardShortcuts } from '@/hooks/use-keyboard-shortcuts';

import type { ReviewQueue } from './use-review-queue';

interface HintBarProps {
  readonly hint: string;
  readonly queue: ReviewQueue;
  onOpenIndex(index: number): void;
}

/** The current instruction, between the buttons that step through the queue without saving. */
export function HintBar({
  hint,
  queue: { photos, index },
  onOpenIndex,
}: HintBarProps): ReactElement {
  function stepQueue(offset: number): void {
    if (photos[index + offset]) onOpenIndex(index + offset);
  }

  useKeyboardShortcuts({ pageup: () => stepQueue(-1), pagedown: () => stepQueue(1) });
  return (
    <View style={styles.bar}>
      {photos.length > 1 && (
        <IconButton
          icon="back"
          label="Back one photo"
          disabled={index === 0}
          onPress={() => stepQueue(-1)}
        />
      )}
      <ThemedText
        aria-live="polite"
        variant="subheadline"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.hint}>
        {hint}
      </ThemedText>
      {photos.length > 1 && (
        <IconButton
          icon="chevronRight"
          label="Forward one photo"
          disabled={index === photos.length - 1}
          onPress={() => stepQueue(1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines fit, so a change of hint does not resize the stage during a drag.
  bar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  hint: { flex: 1 },
});
