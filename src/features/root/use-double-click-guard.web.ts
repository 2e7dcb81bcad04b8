import { useEffect } from 'react';

/**
 * Drops the second click of a double click when the first one put another control under the
 * pointer, such as the next screen's Back or a dialog's Delete.
 */
export function useDoubleClickGuard(): void {
  useEffect(() => {
    let previousClick: { control: Element | null; x: number; y: number } | undefined;

    function handleClick(event: MouseEvent): void {
      const { target, detail, clientX: x, clientY: y } = event;
      const control = target instanceof Element ? target.closest('button, [tabindex]') : null;
      if (detail === 2 && previousClick && control !== previousClick.control) {
        // Quick taps on two adjacent controls also count as a double click, and must both apply.
        const element = document.elementFromPoint(previousClick.x, previousClick.y);
        if (control?.contains(element)) event.stopPropagation();
      }
      previousClick = { control, x, y };
    }

    window.addEventListener('click', handleClick, { capture: true });
    return () => window.removeEventListener('click', handleClick, { capture: true });
  }, []);
}
