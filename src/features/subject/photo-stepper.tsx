import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { ThemedText } from '@/components/themed-text';

interface PhotoStepperProps {
  readonly index: number;
  readonly count: number;
  onChange(index: number): void;
}

export function PhotoStepper({ index, count, onChange }: PhotoStepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="back"
        label="Previous photo"
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <ThemedText variant="footnote" color="textSecondary" isTabular>
        Photo {index + 1} of {count}
      </ThemedText>
      <IconButton
        icon="chevronRight"
        label="Next photo"
        disabled={index + 1 >= count}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons' targets have padding of their own, which replaces the screen's gap.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -14,
  },
});
