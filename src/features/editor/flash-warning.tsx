import { type ReactElement, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { ThemedText } from '@/components/themed-text';
import { RADIUS, SPACING } from '@/constants/theme';
import { canFlash, detectFlashing, getFlashSafeTiming } from '@/core/analysis/flashing';
import { usePhotoStatistics } from '@/hooks/use-photo-statistics';
import { useTheme } from '@/hooks/use-theme';

import type { EditorProps } from './editor-props';

const DEBOUNCE_MS = 400;

function useIsFlashing({ project, photos, preview }: EditorProps): boolean {
  const isEnabled = canFlash(project);
  const statistics = usePhotoStatistics(photos, isEnabled);
  const source = useStore(preview, (state) => state.source);
  const [isFlashing, setIsFlashing] = useState(false);

  useEffect(() => {
    if (!source) return;
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const result = await detectFlashing(
        source.composition,
        source.timing,
        statistics,
        controller.signal,
      );
      if (!controller.signal.aborted) setIsFlashing(result);
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [source, statistics]);

  return isEnabled && source !== null && isFlashing;
}

export function FlashWarning(
  props: EditorProps & { readonly style: StyleProp<ViewStyle> },
): ReactElement | null {
  const { project, editor, style } = props;
  const { colors } = useTheme();
  const isFlashing = useIsFlashing(props);
  const [isDismissed, setIsDismissed] = useState(false);
  if (!isFlashing || isDismissed) return null;
  return (
    <View style={[styles.warning, { backgroundColor: colors.warningTint }, style]}>
      <View style={styles.messageRow}>
        <Icon name="warning" size={18} color="warningText" />
        <ThemedText role="alert" variant="footnote" style={styles.message}>
          This flashes more than three times a second, which can harm people with epilepsy.
        </ThemedText>
        <IconButton
          icon="close"
          label="Dismiss warning"
          size={32}
          onPress={() => setIsDismissed(true)}
        />
      </View>
      <View style={styles.actions}>
        <Button
          label="Slow down"
          variant="plain"
          isCompact
          onPress={() => editor.setFields(getFlashSafeTiming(project))}
        />
        {!project.isExposureNormalized && (
          <Button
            label="Even brightness"
            variant="plain"
            isCompact
            onPress={() => editor.setFields({ isExposureNormalized: true })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { paddingTop: SPACING.xs, paddingLeft: 12, borderRadius: RADIUS.button },
  messageRow: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1, marginLeft: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -SPACING.sm, marginLeft: 10 },
});
