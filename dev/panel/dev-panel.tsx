import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Dialog } from '@/components/dialog';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** `children` are the panel's sections. Its tab fits in the left margin of every screen. */
export function DevPanel({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <View role="complementary" style={styles.anchor}>
        <Touchable
          aria-label="Dev panel"
          onPress={() => setIsOpen(true)}
          style={[styles.tab, { backgroundColor: colors.control }]}>
          <Icon name="sliders" size={10} />
        </Touchable>
      </View>
      {isOpen && (
        <SafeAreaProvider style={StyleSheet.absoluteFill}>
          <Dialog title="Dev panel" onClose={() => setIsOpen(false)}>
            {children}
          </Dialog>
        </SafeAreaProvider>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: '32%', left: 0 },
  tab: {
    width: 14,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: RADIUS.sm,
    borderBottomRightRadius: RADIUS.sm,
  },
});
