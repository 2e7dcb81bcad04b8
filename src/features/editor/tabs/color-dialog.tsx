import { colord } from 'colord';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormDialog } from '@/components/form-dialog';
import { Slider } from '@/components/slider';
import { TextField } from '@/components/text-field';
import { ThemedText } from '@/components/themed-text';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const CHANNELS = [
  { name: 'h', label: 'Hue', max: 360 },
  { name: 's', label: 'Saturation', max: 100 },
  { name: 'l', label: 'Lightness', max: 100 },
] as const;
const GRADIENT_FRACTIONS = Array.from({ length: 64 }, (_, index) => index / 63);
const VIVID_COLOR = { s: 85, l: 55 };

interface ColorDialogProps {
  readonly initialColor: string;
  /** Receives `#RRGGBB`. */
  onSelect(color: string): void;
  onClose(): void;
}

export function ColorDialog({ initialColor, onSelect, onClose }: ColorDialogProps): ReactElement {
  const { colors } = useTheme();
  const [text, setText] = useState(initialColor);
  // Kept beside the text, because a grey has no hue to restore the sliders from.
  const [channels, setChannels] = useState(() => colord(initialColor).toHsl());
  const parseColor = (value: string) => colord(value.trim().replace(/^(?=[0-9a-f]+$)/i, '#'));
  const isValid = parseColor(text).isValid();
  const hexColor = parseColor(text).alpha(1).toHex().toUpperCase();

  function updateChannel(name: 'h' | 's' | 'l', value: number): void {
    // The hue of a grey is invisible, so choosing one also adds colour.
    const isGrey = channels.s === 0 || channels.l % 100 === 0;
    const nextChannels = {
      ...channels,
      ...(name === 'h' && isGrey && VIVID_COLOR),
      [name]: value,
      a: 1,
    };
    setChannels(nextChannels);
    setText(colord(nextChannels).toHex().toUpperCase());
  }

  function updateText(nextText: string): void {
    setText(nextText);
    if (parseColor(nextText).isValid()) setChannels(parseColor(nextText).toHsl());
  }

  function applyColor(): void {
    if (!isValid) return;
    onSelect(hexColor);
    onClose();
  }

  return (
    <FormDialog
      title="Background colour"
      unsavedInput={text !== initialColor && 'color'}
      submitButton={{ label: 'Apply', disabled: !isValid, onPress: applyColor }}
      onClose={onClose}>
      <View
        style={[
          styles.sample,
          { backgroundColor: colord(channels).toHex(), borderColor: colors.border },
        ]}
      />
      <View>
        {CHANNELS.map(({ name, label, max }) => (
          <View key={name}>
            <ThemedText aria-hidden variant="footnote" weight="semibold" color="textSecondary">
              {label}
            </ThemedText>
            <Slider
              label={label}
              value={channels[name]}
              range={{ min: 0, max }}
              step={1}
              trackColors={GRADIENT_FRACTIONS.map((fraction) =>
                colord({
                  ...channels,
                  ...(name === 'h' && VIVID_COLOR),
                  [name]: fraction * max,
                }).toHex(),
              )}
              onChange={(value) => updateChannel(name, value)}
            />
          </View>
        ))}
      </View>
      <TextField
        label="Hex code"
        value={text}
        error={isValid ? null : 'Enter a code such as #6155F5.'}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={32}
        onChangeText={updateText}
        onSubmitEditing={applyColor}
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  sample: { height: 56, borderWidth: 1, borderRadius: RADIUS.button },
});
