import type { Services } from '@/services/services';
import type { Stores } from '@/stores/create-stores';

export interface HarnessContext {
  readonly services: Services;
  readonly stores: Stores;
}

function createHarness(context: HarnessContext) {
  return {
    ...context,
  };
}

declare global {
  var harness: ReturnType<typeof createHarness>;
}

/** Makes the running app available to `page.evaluate` in scripts and browser tests. */
export function exposeHarness(context: HarnessContext): void {
  globalThis.harness = createHarness(context);
}
