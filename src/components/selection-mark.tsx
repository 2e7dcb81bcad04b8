import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';

/** The circle in the top right corner of a selectable photo. */
export function SelectionMark({ isSelected }: { readonly isSelected: boolean }): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.accent : colors.scrim;
  return (
    <View style={[styles.mark, { backgroundColor, borderColor: colors.onMedia }]}>
      {isSelected && <Icon name="check" size={14} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.full,
  },
});
