import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { SegmentedControl } from '@/components/segmented-control';
import { Touchable } from '@/components/touchable';
import { MIN_TARGET_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import type { EditorProps } from '../editor-props';
import { ColorDialog } from './color-dialog';

const TYPE_OPTIONS = [
  { value: 'blur', label: 'Blur' },
  { value: 'color', label: 'Colour' },
  { value: 'stack', label: 'Stack' },
] as const;

const SWATCHES = {
  Black: '#000000',
  White: '#FFFFFF',
  Cream: '#F4E9D8',
  Coral: '#FF6B5E',
  Indigo: '#6155F5',
};

export function BackgroundControls({ project, editor }: EditorProps): ReactElement {
  const { colors } = useTheme();
  const { background } = project;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectColor = (color: string): void =>
    editor.setFields({ background: { type: 'color', color } });

  return (
    <>
      <SegmentedControl
        label="Background"
        options={TYPE_OPTIONS}
        value={background.type}
        onChange={(type) =>
          type === 'color'
            ? selectColor(SWATCHES.Black)
            : editor.setFields({ background: { type } })
        }
      />
      {background.type === 'color' && (
        <View style={styles.row}>
          <View role="radiogroup" aria-label="Background colour" style={styles.row}>
            {Object.entries(SWATCHES).map(([name, color]) => (
              <Touchable
                key={name}
                role="radio"
                aria-label={name}
                aria-checked={color === background.color}
                onPress={() => selectColor(color)}
                style={[
                  styles.swatchTarget,
                  color === background.color && { borderColor: colors.accentText },
                ]}>
                <View
                  style={[styles.swatch, { backgroundColor: color, borderColor: colors.border }]}
                />
              </Touchable>
            ))}
          </View>
          <IconButton icon="palette" label="Custom colour" onPress={() => setIsPickerOpen(true)} />
          {isPickerOpen && (
            <ColorDialog
              initialColor={background.color}
              onSelect={selectColor}
              onClose={() => setIsPickerOpen(false)}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  swatchTarget: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 4,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.full,
  },
  swatch: { flex: 1, borderWidth: 1, borderRadius: RADIUS.full },
});
