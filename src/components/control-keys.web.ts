import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const SPACE_ACTIVATED_ROLES: readonly unknown[] = [
  'checkbox',
  'menuitem',
  'radio',
  'switch',
  'tab',
];
const GROUP_SELECTOR = '[role=menu], [role=radiogroup], [role=tablist]';
const ARROW_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function findAdjacentControl(control: HTMLElement, step: number): HTMLElement | undefined {
  const selector = `[role=${control.role}]:not([aria-disabled=true])`;
  const controls = Array.from(
    control.closest(GROUP_SELECTOR)?.querySelectorAll<HTMLElement>(selector) ?? [],
  );
  return controls.at((controls.indexOf(control) + step) % controls.length);
}

function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const { key, currentTarget, target, repeat } = event;
  if (target !== currentTarget || event.altKey || event.metaKey) return;
  const step = ARROW_STEPS[key];
  const control = key === ' ' ? currentTarget : step && findAdjacentControl(currentTarget, step);
  if (!control) return;
  event.preventDefault();
  control.focus();
  if (step ? control.role !== 'menuitem' : !repeat) control.click();
}

/** react-native-web handles Space only on buttons, and has no arrow keys for groups. */
export function getControlKeyProps(role: Role | undefined): object {
  return SPACE_ACTIVATED_ROLES.includes(role) ? { onKeyDown: handleKeyDown } : {};
}
