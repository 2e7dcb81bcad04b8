import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { RowLabels } from './row-labels';
import { ThemedText } from './themed-text';
import { Touchable } from './touchable';

interface ListRowProps {
  readonly label: string;
  /** Secondary line below the label. */
  readonly detail?: string;
  /** Secondary text at the trailing edge. */
  readonly value?: string;
  readonly icon?: IconName;
  /** An icon name, such as `chevronRight`, `lock` or `check`, or an element. */
  readonly accessory?: IconName | ReactElement;
  readonly isDestructive?: boolean;
  readonly disabled?: boolean;
  onPress?(): void;
}

/** A row of a ListGroup. */
export function ListRow({
  label,
  detail,
  value,
  icon,
  accessory,
  isDestructive = false,
  disabled,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'dangerText' : 'accentText'} />}
      <RowLabels label={label} detail={detail} color={isDestructive ? 'dangerText' : 'text'} />
      {value ? (
        <ThemedText variant="subheadline" color="textSecondary" align="right" style={styles.value}>
          {value}
        </ThemedText>
      ) : null}
      {typeof accessory === 'string' ? (
        <Icon name={accessory} size={16} color="textSecondary" />
      ) : (
        accessory
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[label, detail, value, accessory === 'lock' && 'locked']
        .filter(Boolean)
        .join(', ')}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, styles.fullBleed]}
      highlightColor="surfacePressed">
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12 },
  // Extends the pressed fill over the group's padding.
  fullBleed: { marginHorizontal: -SPACING.md, paddingHorizontal: SPACING.md, outlineOffset: -6 },
  value: { flexShrink: 0, maxWidth: '55%' },
});
