import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { KeyboardShortcuts } from './keyboard-shortcuts';

const TEXT_INPUT_SELECTOR = 'textarea, input:not([type=range], [type=checkbox], [type=color])';
const ARROW_CONSUMER_SELECTOR = 'input, select, video, [role=slider], [role=radio]';
const SPACE_CONSUMER_SELECTOR =
  'button, select, video, [type=checkbox], [role=button], [role=radio], [role=switch], [role=checkbox], [role=tab]';

function getShortcutName({ key, ctrlKey, metaKey, shiftKey, altKey }: KeyboardEvent): string {
  const keyName = key === ' ' ? 'space' : key.toLowerCase();
  return [(ctrlKey || metaKey) && 'mod', altKey && 'alt', shiftKey && 'shift', keyName]
    .filter(Boolean)
    .join('+');
}

function isConsumedByTarget({ key, target }: KeyboardEvent): boolean {
  if (!(target instanceof Element)) return false;
  return (
    target.matches(TEXT_INPUT_SELECTOR) ||
    (key === ' ' && target.matches(SPACE_CONSUMER_SELECTOR)) ||
    (key.startsWith('Arrow') && target.matches(ARROW_CONSUMER_SELECTOR))
  );
}

/** Active while the calling screen has focus and no dialog or menu is open. */
export function useKeyboardShortcuts(shortcuts: KeyboardShortcuts): void {
  const navigation = useNavigation();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.defaultPrevented || !navigation.isFocused()) return;
    if (isConsumedByTarget(event) || document.querySelector('[aria-modal=true]')) return;
    // Holding Escape would otherwise close every screen in the stack.
    if (event.repeat && event.key === 'Escape') return;
    const handleShortcut = shortcuts[getShortcutName(event)];
    if (!handleShortcut) return;
    event.preventDefault();
    // A modal closes when Escape is released, which would dismiss a question that this press opens.
    if (event.key === 'Escape')
      window.addEventListener('keyup', (release) => release.stopPropagation(), {
        capture: true,
        once: true,
      });
    handleShortcut();
  });

  useEffect(() => {
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, []);
}
