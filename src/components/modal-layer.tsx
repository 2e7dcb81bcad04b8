import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { Modal, type ModalProps, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { MAX_FONT_SCALE } from '@/constants/theme';
import { useBrowserBack } from '@/hooks/use-browser-back';

import { MaxFontScaleContext } from './themed-text';

interface ModalLayerProps extends Pick<ModalProps, 'visible' | 'onShow' | 'onDismiss'> {
  /** The accessible name. */
  readonly label: string;
  readonly backdropColor?: string;
  readonly children: ReactNode;
  /** Called by Escape, Back on Android and in a browser, and the screen reader's escape gesture. */
  onClose(): void;
  onBackdropPress?(): void;
}

/** Reports to the enclosing modal whether another one covers it. */
const SetParentCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

/** Covers the window and traps focus. Dialogs and menus are built on it. */
export function ModalLayer({
  label,
  backdropColor,
  children,
  onClose,
  onBackdropPress,
  ...modalProps
}: ModalLayerProps): ReactElement {
  const setParentCovered = use(SetParentCoveredContext);
  const [isCovered, setIsCovered] = useState(false);
  useBrowserBack(onClose);

  useEffect(() => {
    setParentCovered?.(true);
    return () => setParentCovered?.(false);
  }, [setParentCovered]);

  return (
    <Modal
      {...modalProps}
      aria-label={label}
      aria-hidden={isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={onClose}>
        {/* A Pressable would take the initial focus from the content. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => {
            // Keeps a browser from sending the tap's click to the element behind the backdrop.
            event.preventDefault();
            onBackdropPress?.();
          }}
          style={[StyleSheet.absoluteFill, { backgroundColor: backdropColor }]}
        />
        {/* A modal scrolls, so the limit of the bar that opened it does not apply. */}
        <MaxFontScaleContext value={MAX_FONT_SCALE.body}>
          <SetParentCoveredContext value={setIsCovered}>{children}</SetParentCoveredContext>
        </MaxFontScaleContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
