import { createStore } from 'zustand/vanilla';

import { createLegalLinks } from '@/platform/legal-links';
import { createLazyChatClient } from '@/platform/firebase/lazy-chat-client';
import { registerApp } from '@/register-app';
import type { Services } from '@/services/services';

import { createFakeBilling } from './billing.fake';
import { DEMO_FIREBASE_CONFIG, getProxiedEndpoints } from './chat/backend-api';
import { BackendNotice } from './chat/backend-notice';
import { fileTransfer } from './chat/file-transfer';
import { createDeviceConditions } from './device-conditions';
import { exposeHarness } from './harness/expose-harness';
import { createSwitchableMicrophone, type MicrophoneState } from './microphone.fake';
import { BillingSection } from './panel/billing-section';
import { ChatSection } from './panel/chat-section';
import { DevPanel } from './panel/dev-panel';
import { DeviceSection } from './panel/device-section';
import { MicrophoneSection } from './panel/microphone-section';
import { persistControls } from './persist-controls';
import { createSampleServices } from './samples/create-sample-services';
import { createFakeSharedVideoStore } from './sharedVideoStore.fake';

const platformServices = createSampleServices();
const billing = createFakeBilling({}, (controls) => persistControls('billing', controls));
const deviceConditions = createDeviceConditions((controls) => persistControls('device', controls));
const microphoneControls = createStore<MicrophoneState>(() => ({ source: 'device' }));
void persistControls('microphone', microphoneControls);
// The dev server proxies the chat backend. On phones, Expo sets `location` to that server.
const { origin } = location;
const chatClient = createLazyChatClient({
  ...DEMO_FIREBASE_CONFIG,
  endpoints: getProxiedEndpoints(origin),
});
const sharedVideoStore = createFakeSharedVideoStore(origin, chatClient.authService, fileTransfer);

const services: Services = {
  ...platformServices,
  billing,
  legalLinks: createLegalLinks('https://example.com/terms', 'https://example.com/privacy'),
  microphone: createSwitchableMicrophone(platformServices.microphone, microphoneControls.getState),
  chatClient,
  sharedVideoStore,
  photoLibrary: deviceConditions.wrapPhotoLibrary(platformServices.photoLibrary),
  videoFileStore: deviceConditions.wrapVideoFileStore(platformServices.videoFileStore),
  videoWriter: deviceConditions.wrapVideoWriter(platformServices.videoWriter),
};

const stores = registerApp(services, {
  overlay: (
    <>
      <DevPanel>
        <BillingSection controls={billing.controls} />
        <DeviceSection controls={deviceConditions.controls} />
        <MicrophoneSection controls={microphoneControls} />
        <ChatSection controls={sharedVideoStore.controls} />
      </DevPanel>
      <BackendNotice />
    </>
  ),
});

exposeHarness({
  services,
  stores,
  billingControls: billing.controls,
  deviceControls: deviceConditions.controls,
});
