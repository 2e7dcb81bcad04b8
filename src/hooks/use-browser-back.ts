/** Only the web variant has a browser. */
export function useBrowserBack(_onBack: (() => void) | undefined): void {}
