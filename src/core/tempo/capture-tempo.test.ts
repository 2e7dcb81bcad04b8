import { createManualMicrophone } from '../../../dev/testing/manual-microphone';
import { BUFFER_TIMEOUT_MS, captureTempo } from './capture-tempo';

const BEAT = { type: 'metronome', bpm: 120 } as const;

let microphone = createManualMicrophone();

beforeEach(() => {
  jest.useFakeTimers();
  microphone = createManualMicrophone();
});

afterEach(() => {
  expect(microphone.getOpenStreamCount()).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
  jest.useRealTimers();
});

test('ends after 10 seconds of samples and reports progress', async () => {
  const onProgress = jest.fn();
  const capture = captureTempo(microphone, { onProgress });
  microphone.emitSignal(BEAT, 16_000, 10.05);
  expect((await capture)?.bpm).toBeCloseTo(120, 1);
  expect(onProgress.mock.calls[0][0].level).toBeGreaterThan(0.5);
  expect(onProgress.mock.lastCall[0].elapsedMs).toBe(10_000);
});

test.each(['while the stream opens', 'during the capture'])('an abort %s rejects', async (time) => {
  const controller = new AbortController();
  const capture = captureTempo(microphone, { signal: controller.signal });
  if (time === 'during the capture') await jest.advanceTimersByTimeAsync(100);
  controller.abort();
  await expect(capture).rejects.toMatchObject({ code: 'aborted' });
});

test('a stream that stops delivering buffers is interrupted', async () => {
  const result = captureTempo(microphone).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(BUFFER_TIMEOUT_MS - 1);
  microphone.emitSignal(BEAT, 16_000, 0.1);
  await jest.advanceTimersByTimeAsync(BUFFER_TIMEOUT_MS - 1);
  expect(microphone.getOpenStreamCount()).toBe(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(await result).toMatchObject({ code: 'interrupted' });
});

test('an unsupported sample rate rejects', async () => {
  const capture = captureTempo(microphone);
  microphone.emitSignal(BEAT, 4000, 0.1);
  await expect(capture).rejects.toThrow('sampleRate must be at least 8000, got 4000');
});
