import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { useKeyboardShortcuts } from '@/hooks/use-keyboard-shortcuts';

import type { ReviewQueue } from './use-review-queue';

interface HintBarProps {
  /** Why the photo is flagged. */
  readonly reason: string | null;
  readonly hint: string;
  readonly queue: ReviewQueue;
  onOpenIndex(index: number): void;
}

/** The current instruction, between the buttons that step through the queue without saving. */
export function HintBar({
  reason,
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
      <View aria-live="polite" style={styles.texts}>
        {reason !== null && (
          <ThemedText
            variant="subheadline"
            weight="semibold"
            color="warningText"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}>
            {reason}
          </ThemedText>
        )}
        <ThemedText
          variant={reason === null ? 'subheadline' : 'footnote'}
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.4}>
          {hint}
        </ThemedText>
      </View>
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
  // The reason and two lines fit, so a change of hint does not resize the stage during a drag.
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  texts: { flex: 1 },
});
