import { EventEmitter } from 'node:events';

import { createMicrophone, type MicrophoneDependencies } from './microphone';

function setUpMicrophone(permission = { granted: true, canAskAgain: true }) {
  const emitter = new EventEmitter();
  function addListener(name: string, listener: (event: unknown) => void) {
    emitter.on(name, listener);
    return { remove: () => emitter.off(name, listener) };
  }
  const stream = { addListener, start: jest.fn(), stop: jest.fn(), release: jest.fn() };
  const microphone = createMicrophone({
    audioModule: {
      AudioStream: jest.fn(() => stream),
      getRecordingPermissionsAsync: async () => permission,
      requestRecordingPermissionsAsync: async () => permission,
    },
    appState: { addEventListener: addListener },
    openSettings: jest.fn(),
  } as unknown as MicrophoneDependencies);
  const listener = { onBuffer: jest.fn(), onInterruption: jest.fn() };
  return { microphone, emitter, stream, listener };
}

test('forwards buffers at their own sample rate until the stream is closed', async () => {
  const { microphone, emitter, stream, listener } = setUpMicrophone();
  const { close } = await microphone.openStream(listener);
  const samples = Float32Array.of(0.25, -0.5);
  emitter.emit('audioStreamBuffer', { data: samples.buffer, sampleRate: 48_000 });
  expect(listener.onBuffer).toHaveBeenCalledWith({ samples, sampleRate: 48_000 });

  close();
  expect(stream.stop).toHaveBeenCalledTimes(1);
  expect(emitter.eventNames()).toEqual([]);
});

test('the background interrupts a stream, and Control Center does not', async () => {
  const { microphone, emitter, listener } = setUpMicrophone();
  await microphone.openStream(listener);
  emitter.emit('change', 'inactive');
  expect(listener.onInterruption).not.toHaveBeenCalled();
  emitter.emit('change', 'background');
  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
});

test('a permanent denial needs no prompt and starts no stream', async () => {
  const { microphone, stream, listener } = setUpMicrophone({ granted: false, canAskAgain: false });
  expect(await microphone.needsPermissionPrompt()).toBe(false);
  await expect(microphone.openStream(listener)).rejects.toMatchObject({ code: 'permissionDenied' });
  expect(stream.start).not.toHaveBeenCalled();
});

test.each([
  ['ERR_NO_AUDIO_INPUT', 'microphoneMissing'],
  ['ERR_AUDIO_STREAM_INITIALIZATION', 'microphoneBusy'],
])('%s releases the stream and rejects with %s', async (nativeCode, code) => {
  const { microphone, emitter, stream, listener } = setUpMicrophone();
  stream.start.mockRejectedValue({ code: nativeCode });
  await expect(microphone.openStream(listener)).rejects.toMatchObject({ code });
  expect(stream.release).toHaveBeenCalledTimes(1);
  expect(emitter.eventNames()).toEqual([]);
});
