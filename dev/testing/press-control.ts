import { fireEventAsync, screen } from '@testing-library/react-native';

/** Presses the control with the accessible `name`, and waits for the updates that follow. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}
