import { CAPTURE_DURATION_MS, type CaptureOptions, captureTempo } from '@/core/tempo/capture-tempo';
import type { MicrophoneListener, PcmBuffer, TempoEstimate } from '@/core/tempo/types';

import { splitIntoBuffers } from './split-into-buffers';

/** Feeds `recording` to Listen's capture as 100 ms microphone buffers, followed by silence. */
export function captureRecording(
  recording: PcmBuffer,
  options?: CaptureOptions,
): Promise<TempoEstimate | null> {
  const { sampleRate } = recording;
  const samples = new Float32Array((sampleRate * CAPTURE_DURATION_MS) / 1000);
  samples.set(recording.samples.subarray(0, samples.length));
  async function openStream({ onBuffer }: MicrophoneListener) {
    splitIntoBuffers({ samples, sampleRate }, sampleRate / 10).forEach(onBuffer);
    return { close: () => undefined };
  }
  return captureTempo({ openStream }, options);
}
