import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Separator } from './separator';
import { ThemedText } from './themed-text';

interface ListGroupProps {
  readonly title?: string;
  readonly footer?: string;
  /** Each child is one row. The group adds horizontal padding and separators. */
  readonly children: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

export function ListGroup({ title, footer, children, style }: ListGroupProps): ReactElement {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, style]}>
      {title ? (
        <ThemedText
          role="heading"
          aria-level={2}
          variant="footnote"
          weight="semibold"
          color="textSecondary"
          style={styles.inset}>
          {title}
        </ThemedText>
      ) : null}
      <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}>
        {rows.map((row, index) => (
          <View key={row.key} style={styles.inset}>
            {index > 0 && <Separator />}
            {row}
          </View>
        ))}
      </View>
      {footer ? (
        <ThemedText variant="footnote" color="textSecondary" style={styles.inset}>
          {footer}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  card: { borderRadius: RADIUS.card, borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden' },
  inset: { paddingHorizontal: SPACING.md },
});
