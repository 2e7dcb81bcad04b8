import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { ThemedText } from '@/components/themed-text';
import type { ImportFailure, ImportResult } from '@/services/photo-library';
import { formatCount } from '@/utils/format';

const MAX_ROW_COUNT = 100;
const REASON_TEXTS: Record<ImportFailure['reason'], string> = {
  empty: 'The file is empty.',
  notImage: 'This isn’t a JPEG, PNG, WebP, AVIF, HEIC or GIF image.',
  corrupt: 'The file is damaged and can’t be opened.',
  tooLarge: 'It’s larger than 250 megapixels or 500 MB.',
  storageFull: 'Not enough space. Free up some storage and add it again.',
  interrupted: 'It couldn’t be read or stored. Add it again, in a window that isn’t private.',
};

interface ImportFailureDialogProps extends ImportResult {
  onClose(): void;
}

export function ImportFailureDialog({
  assets,
  failures,
  onClose,
}: ImportFailureDialogProps): ReactElement {
  return (
    <Dialog
      title={`${formatCount(failures.length, 'file')} couldn’t be added`}
      message={
        assets.length > 0
          ? `Beatlock added ${formatCount(assets.length, 'other photo')}.`
          : undefined
      }
      footer={<Button label="OK" onPress={onClose} />}
      onClose={onClose}>
      {failures.slice(0, MAX_ROW_COUNT).map(({ fileName, reason }, index) => (
        // The first row takes focus, so that the keyboard can scroll the list.
        <View key={index} accessible tabIndex={index === 0 ? 0 : undefined}>
          <ThemedText variant="subheadline" weight="semibold">
            {fileName}
          </ThemedText>
          <ThemedText variant="footnote" color="textSecondary">
            {REASON_TEXTS[reason]}
          </ThemedText>
        </View>
      ))}
      {failures.length > MAX_ROW_COUNT && (
        <ThemedText variant="subheadline">
          And {formatCount(failures.length - MAX_ROW_COUNT, 'more file')}.
        </ThemedText>
      )}
    </Dialog>
  );
}
