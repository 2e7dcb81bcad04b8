import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/banner';
import { SPACING } from '@/constants/theme';
import { useHasModelError } from '@/hooks/use-has-model-error';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useStores } from '@/stores/stores-context';

import type { EditorProps } from './editor-props';
import { FlashWarning } from './flash-warning';

/** Shows the most serious problem of the project, if it has any. */
export function EditorNotice(props: EditorProps): ReactElement {
  const { projects, recognition } = useStores();
  const hasSaveFailed = useStore(projects, (state) => state.hasSaveFailed);
  const hasModelError = useHasModelError(props.project.id);
  const isShort = useIsCompact('height');

  if (hasSaveFailed) {
    return (
      <Banner
        tone="error"
        message="Free up some space: your latest changes aren’t saved."
        action={{ label: 'Retry', onPress: () => projects.getState().flushSaves() }}
        style={styles.notice}
      />
    );
  }
  if (hasModelError && props.photos.some(({ alignStatus }) => alignStatus === 'pending')) {
    return (
      <Banner
        tone="error"
        message={`Automatic alignment couldn’t start.${isShort ? '' : ' You can still tap a photo and adjust it.'}`}
        action={{ label: 'Retry', onPress: () => recognition.getState().retryRecognition() }}
        style={styles.notice}
      />
    );
  }
  return <FlashWarning {...props} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});
