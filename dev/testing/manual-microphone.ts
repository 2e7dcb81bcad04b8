import type { Microphone, MicrophoneListener } from '@/core/tempo/types';

import { splitIntoBuffers } from '../audio/split-into-buffers';
import { type Signal, synthesizeSignal } from '../audio/synthesize-signal';

export interface ManualMicrophone extends Microphone {
  getOpenStreamCount(): number;
  emitSignal(signal: Signal, sampleRate: number, durationSeconds: number): void;
  emitInterruption(): void;
}

/** A microphone whose buffers a test emits synchronously. */
export function createManualMicrophone(): ManualMicrophone {
  const listeners = new Set<MicrophoneListener>();
  return {
    openSettings: null,
    needsPermissionPrompt: async () => false,
    async openStream(listener) {
      listeners.add(listener);
      return { close: () => listeners.delete(listener) };
    },
    getOpenStreamCount: () => listeners.size,
    emitSignal(signal, sampleRate, durationSeconds) {
      const samples = synthesizeSignal(signal, sampleRate, durationSeconds);
      for (const buffer of splitIntoBuffers({ samples, sampleRate }, 1024)) {
        listeners.forEach((listener) => listener.onBuffer(buffer));
      }
    },
    emitInterruption: () => listeners.forEach((listener) => listener.onInterruption()),
  };
}
