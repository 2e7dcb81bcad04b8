import type { Role } from 'react-native';

/** Returns the props that give a control its role's keyboard behaviour. Phones provide it. */
export function getControlKeyProps(_role: Role | undefined): object {
  return {};
}
