/**
 * Handlers by lower-case key: `space`, `escape`, `arrowleft`, `mod+z`, `mod+shift+z`.
 * `mod` is Ctrl or Cmd. An undefined handler leaves the key to the browser.
 */
export type KeyboardShortcuts = Readonly<Record<string, (() => void) | undefined>>;
