import type { AudioModule, AudioStreamBuffer } from 'expo-audio';
import type { AppState } from 'react-native';

import { AppError } from '@/core/errors';
import type { Microphone } from '@/core/tempo/types';

/** The estimate uses nothing above 7.6 kHz, and a higher rate costs JavaScript time. */
const SAMPLE_RATE = 16_000;
/** Code of the exception that patches/expo-audio adds for a device without an audio input. */
const NO_INPUT_ERROR_CODE = 'ERR_NO_AUDIO_INPUT';

export interface MicrophoneDependencies {
  readonly audioModule: Pick<
    typeof AudioModule,
    'AudioStream' | 'getRecordingPermissionsAsync' | 'requestRecordingPermissionsAsync'
  >;
  readonly appState: Pick<typeof AppState, 'addEventListener'>;
  readonly openSettings: () => Promise<void>;
}

export function createMicrophone({
  audioModule,
  appState,
  openSettings,
}: MicrophoneDependencies): Microphone {
  return {
    openSettings,

    async needsPermissionPrompt() {
      const { granted, canAskAgain } = await audioModule.getRecordingPermissionsAsync();
      return !granted && canAskAgain;
    },

    async openStream({ onBuffer, onInterruption }) {
      const { granted, status } = await audioModule.requestRecordingPermissionsAsync();
      if (!granted) throw new AppError('permissionDenied', `recording permission is ${status}`);

      const stream = new audioModule.AudioStream({
        sampleRate: SAMPLE_RATE,
        channels: 1,
        encoding: 'float32',
      });
      const subscriptions = [
        stream.addListener('audioStreamBuffer', ({ data, sampleRate }: AudioStreamBuffer) =>
          onBuffer({ samples: new Float32Array(data), sampleRate }),
        ),
        // In the background, Android delivers silence and iOS suspends the stream.
        appState.addEventListener('change', (state) => {
          if (state === 'background') onInterruption();
        }),
      ];
      function close() {
        for (const subscription of subscriptions) subscription.remove();
        stream.stop();
        stream.release();
      }

      try {
        await stream.start();
      } catch (error) {
        close();
        const isMissing = (error as { code?: string }).code === NO_INPUT_ERROR_CODE;
        const code = isMissing ? 'microphoneMissing' : 'microphoneBusy';
        throw new AppError(code, 'AudioStream.start failed', { cause: error });
      }
      return { close };
    },
  };
}
