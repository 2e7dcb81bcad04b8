import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { formatCount } from '@/core/format-count';
import { countPhotosByStatus } from '@/core/project/photos';

import type { EditorProps } from '../editor-props';

/** Says how many of the project's photos are in the video, and how many still wait for recognition. */
export function PhotoCount({ project, photos }: EditorProps): ReactElement {
  const totalText = formatCount(project.photos.length, 'photo');
  const pendingCount = countPhotosByStatus(photos).pending;
  return (
    <ThemedText
      variant="caption"
      weight="regular"
      color="textSecondary"
      isTabular
      style={styles.count}>
      {photos.length < project.photos.length
        ? `${photos.length.toLocaleString('en-US')} of ${totalText}`
        : totalText}
      {pendingCount > 0 && ` · Aligning, ${pendingCount.toLocaleString('en-US')} to go`}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xxs, paddingBottom: 6 },
});
