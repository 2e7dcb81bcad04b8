import type { KeyboardShortcuts } from './keyboard-shortcuts';

/** Shortcuts exist only in the web variant: React Native has no global key events. */
export function useKeyboardShortcuts(_shortcuts: KeyboardShortcuts): void {}
