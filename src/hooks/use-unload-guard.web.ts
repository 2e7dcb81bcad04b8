import { useEffect } from 'react';

/** While `hasUnsavedChanges`, the browser asks before it reloads or closes the page. */
export function useUnloadGuard(hasUnsavedChanges: boolean): void {
  useEffect(() => {
    if (!hasUnsavedChanges) return;
    const requestConfirmation = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [hasUnsavedChanges]);
}
