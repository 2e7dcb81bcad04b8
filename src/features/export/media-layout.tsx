import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/screen';
import { SPACING } from '@/constants/theme';
import { fitRect } from '@/core/geometry/size';
import type { Size } from '@/core/geometry/types';
import { useIsWide } from '@/hooks/use-is-wide';

interface MediaLayoutProps {
  readonly header: ReactNode;
  /** Gives the aspect of the media. */
  readonly mediaSize: Size;
  readonly children: ReactNode;
  readonly footer?: ReactNode;
  renderMedia(size: Size): ReactNode;
}

/** The largest video that fits, with its controls below it, or beside it in a wide window. */
export function MediaLayout({
  header,
  mediaSize,
  children,
  footer,
  renderMedia,
}: MediaLayoutProps): ReactElement {
  const isWide = useIsWide();
  const [stageSize, setStageSize] = useState<Size>({ width: 0, height: 0 });
  const { width, height } = fitRect(mediaSize, stageSize, 'contain');
  return (
    <Screen
      header={header}
      footer={!isWide && footer}
      isScrollable
      width={isWide ? 'wide' : 'column'}
      contentStyle={
        isWide ? styles.wideContent : [styles.content, Boolean(footer) && styles.aboveFooter]
      }>
      <View style={styles.stage} onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}>
        <View style={[StyleSheet.absoluteFill, styles.media]}>
          {renderMedia({ width: Math.floor(width), height: Math.floor(height) })}
        </View>
      </View>
      <View style={isWide ? styles.wideControls : styles.controls}>
        {children}
        {isWide && footer}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: 0 },
  aboveFooter: { paddingBottom: SPACING.xs },
  wideContent: { flexDirection: 'row', gap: SPACING.xl, paddingBottom: SPACING.xl },
  stage: { flexGrow: 1, minHeight: 150 },
  media: { alignItems: 'center', justifyContent: 'center' },
  controls: { gap: SPACING.sm },
  wideControls: { width: 400, justifyContent: 'center', gap: SPACING.md },
});
