import { AppError, type ErrorCode } from '@/core/errors';
import type { Microphone, MicrophoneListener, MicrophoneStream } from '@/core/tempo/types';

const WORKLET_URL = '/microphone-worklet.js';

const ERROR_CODES: Record<string, ErrorCode> = {
  NotAllowedError: 'permissionDenied',
  SecurityError: 'permissionDenied',
  NotReadableError: 'microphoneBusy',
  AbortError: 'microphoneBusy',
};

async function requestMediaStream(): Promise<MediaStream> {
  try {
    // Voice processing attenuates music, most of all music from the device's own speaker.
    return await navigator.mediaDevices.getUserMedia({
      audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
    });
  } catch (error) {
    const { name } = error as Error;
    throw new AppError(ERROR_CODES[name] ?? 'microphoneMissing', `getUserMedia threw ${name}`, {
      cause: error,
    });
  }
}

async function openStream(listener: MicrophoneListener): Promise<MicrophoneStream> {
  const mediaStream = await requestMediaStream();
  const controller = new AbortController();
  const { signal } = controller;
  for (const track of mediaStream.getTracks()) {
    signal.addEventListener('abort', () => track.stop());
    track.addEventListener('ended', listener.onInterruption, { signal });
    track.addEventListener('mute', listener.onInterruption, { signal });
  }
  try {
    // The larger buffers of 'playback' drop fewer samples on a busy device.
    const context = new AudioContext({ latencyHint: 'playback' });
    signal.addEventListener('abort', () => void context.close());
    await context.audioWorklet.addModule(WORKLET_URL);
    const node = new AudioWorkletNode(context, 'microphone', {
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    node.port.addEventListener(
      'message',
      ({ data }: MessageEvent<Float32Array>) =>
        listener.onBuffer({ samples: data, sampleRate: context.sampleRate }),
      { signal },
    );
    node.port.start();
    // The node's output is silent. Connecting it makes every browser process the node.
    context.createMediaStreamSource(mediaStream).connect(node).connect(context.destination);
  } catch (error) {
    controller.abort();
    throw error;
  }
  return { close: () => controller.abort() };
}

export function createMicrophone(): Microphone {
  return {
    // Firefox before version 132 rejects this permission name.
    needsPermissionPrompt: () =>
      navigator.permissions.query({ name: 'microphone' }).then(
        ({ state }) => state === 'prompt',
        () => true,
      ),
    openStream,
    openSettings: null,
  };
}
