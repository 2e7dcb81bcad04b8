import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';
import type { StoreApi } from 'zustand';

import { createStoredValue } from '@/db/stored-value';

/** Restores the state of a fake from the key `dev:<name>`, then saves each change to it. */
export async function persistControls<State extends object>(
  name: string,
  controls: StoreApi<State>,
): Promise<void> {
  const storedState = createStoredValue(AsyncStorage, `dev:${name}`, z.custom<Partial<State>>());
  controls.setState((await storedState.read()) ?? {});
  controls.subscribe((state) => void storedState.write(state));
}
