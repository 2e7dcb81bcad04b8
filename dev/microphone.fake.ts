import { CAPTURE_DURATION_MS } from '@/core/tempo/capture-tempo';
import type { Microphone } from '@/core/tempo/types';

import { splitIntoBuffers } from './audio/split-into-buffers';
import { type Signal, synthesizeSignal } from './audio/synthesize-signal';

const SAMPLE_RATE = 16_000;
const BUFFER_DURATION_MS = 100;

const SIGNALS = {
  beat: { type: 'drumLoop', bpm: 124.3 },
  noise: { type: 'noise' },
  silence: { type: 'silence' },
} satisfies Record<string, Signal>;

export interface MicrophoneState {
  readonly source: 'device' | keyof typeof SIGNALS;
}

/** Plays `signal` in real time. */
export function createFakeMicrophone(signal: Signal): Microphone {
  return {
    openSettings: null,
    needsPermissionPrompt: async () => false,
    async openStream({ onBuffer }) {
      const samples = synthesizeSignal(signal, SAMPLE_RATE, CAPTURE_DURATION_MS / 1000);
      const buffers = splitIntoBuffers(
        { samples, sampleRate: SAMPLE_RATE },
        (SAMPLE_RATE * BUFFER_DURATION_MS) / 1000,
      );
      const interval = setInterval(() => {
        const buffer = buffers.shift();
        if (buffer) onBuffer(buffer);
      }, BUFFER_DURATION_MS);
      return { close: () => clearInterval(interval) };
    },
  };
}

/** Delegates to `device` or to a generated signal, as `getState` selects at each call. */
export function createSwitchableMicrophone(
  device: Microphone,
  getState: () => MicrophoneState,
): Microphone {
  function getMicrophone(): Microphone {
    const { source } = getState();
    return source === 'device' ? device : createFakeMicrophone(SIGNALS[source]);
  }
  return {
    openSettings: device.openSettings,
    needsPermissionPrompt: () => getMicrophone().needsPermissionPrompt(),
    openStream: (listener) => getMicrophone().openStream(listener),
  };
}
