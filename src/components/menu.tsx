import { type ReactElement, type ReactNode, useState } from 'react';
import {
  Platform,
  ScrollView,
  type StyleProp,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { FloatingPanel } from './floating-panel';
import { getMenuPosition, type MenuAnchor } from './menu-position';
import { type MenuItem, MenuRow } from './menu-row';
import { ModalLayer } from './modal-layer';

export type { MenuItem };

interface MenuProps {
  readonly items: readonly MenuItem[];
  /** The accessible name. */
  readonly label?: string;
  /** Style of the view around the trigger. */
  readonly style?: StyleProp<ViewStyle>;
  renderTrigger(openMenu: () => void): ReactNode;
}

export function Menu({ items, label = 'Menu', style, renderTrigger }: MenuProps): ReactElement {
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [anchorView, setAnchorView] = useState<View | null>(null);
  const [anchor, setAnchor] = useState<MenuAnchor | null>(null);
  const [pendingItem, setPendingItem] = useState<MenuItem | null>(null);

  const menuHeight = items.length * (MIN_TARGET_SIZE + 1) + 2 * SPACING.xs;

  function openMenu(): void {
    anchorView?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
  }

  function closeMenu(): void {
    setAnchor(null);
    setPendingItem(null);
  }

  function runItem(item: MenuItem): void {
    closeMenu();
    item.onPress();
  }

  // iOS cannot present a dialog or share sheet until this modal is dismissed.
  const selectItem = Platform.OS === 'ios' ? setPendingItem : runItem;

  return (
    <View ref={setAnchorView} collapsable={false} style={style}>
      {renderTrigger(openMenu)}
      {anchor && (
        <ModalLayer
          label={label}
          backdropColor={colors.menuBackdrop}
          visible={!pendingItem}
          onClose={closeMenu}
          onBackdropPress={closeMenu}
          onDismiss={() => pendingItem && runItem(pendingItem)}>
          <FloatingPanel
            style={[
              { position: 'absolute' },
              getMenuPosition(anchor, menuHeight, windowSize, insets),
            ]}>
            <ScrollView
              role="menu"
              aria-label={label}
              alwaysBounceVertical={false}
              contentContainerStyle={{ padding: SPACING.xs }}>
              {items.map((item, index) => (
                <MenuRow
                  key={index}
                  item={item}
                  hasSeparator={index > 0}
                  onPress={() => selectItem(item)}
                />
              ))}
            </ScrollView>
          </FloatingPanel>
        </ModalLayer>
      )}
    </View>
  );
}
