/**
 * Handlers by lower-case key: `space`, `escape`, `arrowleft`, `mod+z`, `mod+shift+z`.
 * `mod` is Ctrl or Cmd. An undefined handler leaves the key to the browser.
 */
export type KeyboardShortcuts = Readonly<Record<string, (() => void) | undefined>>;

/** Shortcuts exist only in the web variant: React Native has no global key events. */
export function useKeyboardShortcuts(_shortcuts: KeyboardShortcuts): void {}
