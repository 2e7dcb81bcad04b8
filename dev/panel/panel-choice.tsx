import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SegmentedControl, type SegmentOption } from '@/components/segmented-control';
import { ThemedText } from '@/components/themed-text';

interface PanelChoiceProps<Value> {
  readonly label: string;
  readonly options: readonly SegmentOption<Value>[];
  readonly value: Value;
  onChange(value: Value): void;
}

export function PanelChoice<const Value extends string | number | null>(
  props: PanelChoiceProps<Value>,
): ReactElement {
  return (
    <View>
      <ThemedText aria-hidden variant="footnote" weight="semibold" color="textSecondary">
        {props.label}
      </ThemedText>
      <SegmentedControl {...props} />
    </View>
  );
}
