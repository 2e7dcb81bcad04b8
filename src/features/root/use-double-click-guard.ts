/** Only the web variant has a guard: a phone's screen transition outlasts a double tap. */
export function useDoubleClickGuard(): void {}
