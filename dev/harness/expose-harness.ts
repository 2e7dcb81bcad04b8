import type { StoreApi } from 'zustand';

import type { Tier } from '@/core/entitlement/limits';
import type { Services } from '@/services/services';
import type { Stores } from '@/stores/create-stores';

import type { FakeBillingState } from '../billing.fake';
import type { DeviceState } from '../device-conditions';
import { estimateFileTempo } from './estimate-file-tempo';
import { createSampleProject, type SampleProjectOptions } from './create-sample-project';
import { createAlignedProject } from './create-aligned-project';
import { recognizeCases } from './recognize-cases';
import { searchFromExample } from './search-from-example';
import { renderStills } from './render-stills';
import { waitForRecognition } from './wait-for-recognition';

export interface HarnessContext {
  readonly services: Services;
  readonly stores: Stores;
  readonly billingControls: StoreApi<FakeBillingState>;
  readonly deviceControls: StoreApi<DeviceState>;
}

function createHarness(context: HarnessContext) {
  return {
    ...context,
    createSampleProject: (options: SampleProjectOptions) => createSampleProject(context, options),
    /** Sets the tier of the fake Billing, and resolves once the app has fetched it. */
    async setTier(tier: Tier): Promise<void> {
      context.billingControls.setState({ tier, expiresAt: null });
      await context.stores.entitlement.getState().refreshEntitlement();
    },
    estimateFileTempo,
    createAlignedProject: createAlignedProject.bind(null, context),
    recognizeCases,
    searchFromExample: searchFromExample.bind(null, context.services.subjectRecognizer),
    renderStills: renderStills.bind(null, context),
    waitForRecognition: (projectId: string) => waitForRecognition(context.stores, projectId),
  };
}

declare global {
  var harness: ReturnType<typeof createHarness>;
}

/** Makes the running app available to `page.evaluate` in scripts and browser tests. */
export function exposeHarness(context: HarnessContext): void {
  globalThis.harness = createHarness(context);
}
