/** Only the web variant has a page that can be reloaded or closed. */
export function useUnloadGuard(_hasUnsavedChanges: boolean): void {}
