import { AppError, throwIfAborted } from '../errors';
import { clampNumber } from '../math';
import { estimateTempo } from './estimate-tempo';
import { createSpectrogram, type Spectrogram } from './spectrogram';
import { computeStandardDeviation } from './statistics';
import type { Microphone, PcmBuffer, TempoEstimate } from './types';

export const CAPTURE_DURATION_MS = 10_000;
export const MIN_TEMPO_CONFIDENCE = 0.5;
/** iOS reports no interruption of a stream: its buffers stop arriving. */
export const BUFFER_TIMEOUT_MS = 4000;
/** Unprocessed phone microphones give about -60 dBFS for quiet music. */
const SILENCE_DBFS = -80;
const METER_RANGE_DBFS = { min: -70, max: -10 };

export interface CaptureProgress {
  /** Duration of the audio received so far. */
  readonly elapsedMs: number;
  /** Loudness of the latest buffer in 0..1, on a decibel scale. */
  readonly level: number;
}

export interface CaptureOptions {
  readonly signal?: AbortSignal;
  readonly onProgress?: (progress: CaptureProgress) => void;
}

function createAnalyzer(onProgress: CaptureOptions['onProgress']) {
  let spectrogram: Spectrogram | undefined;
  let sampleCount = 0;
  let peakDbfs = -Infinity;
  return {
    /** Returns whether the capture is complete. */
    appendBuffer({ samples, sampleRate }: PcmBuffer): boolean {
      spectrogram ??= createSpectrogram(sampleRate);
      const totalSampleCount = Math.round((CAPTURE_DURATION_MS * sampleRate) / 1000);
      const acceptedSamples = samples.subarray(0, totalSampleCount - sampleCount);
      spectrogram.appendSamples(acceptedSamples);
      sampleCount += acceptedSamples.length;

      const dbfs = 20 * Math.log10(computeStandardDeviation(samples) || 0);
      peakDbfs = Math.max(peakDbfs, dbfs);
      const { min, max } = METER_RANGE_DBFS;
      onProgress?.({
        elapsedMs: (1000 * sampleCount) / sampleRate,
        level: clampNumber((dbfs - min) / (max - min), 0, 1),
      });
      return sampleCount === totalSampleCount;
    },
    getEstimate: () =>
      spectrogram && peakDbfs > SILENCE_DBFS ? estimateTempo(spectrogram.frames) : null,
  };
}

/**
 * Analyses `CAPTURE_DURATION_MS` of audio, and releases the microphone on every exit. Resolves with
 * null for silence. Rejects with `aborted`, `interrupted` or an error of `openStream`.
 */
export async function captureTempo(
  microphone: Pick<Microphone, 'openStream'>,
  { signal, onProgress }: CaptureOptions = {},
): Promise<TempoEstimate | null> {
  throwIfAborted(signal);
  const analyzer = createAnalyzer(onProgress);
  // Resolves with the failure, if any: a rejection before `openStream` settles would be unhandled.
  let finishCapture: (error?: unknown) => void;
  const completion = new Promise((resolve) => (finishCapture = resolve));
  const handleAbort = () => finishCapture();
  const handleInterruption = () =>
    finishCapture(new AppError('interrupted', 'microphone stream ended before the capture'));
  let timeout: ReturnType<typeof setTimeout> | undefined;
  function restartTimeout() {
    clearTimeout(timeout);
    timeout = setTimeout(handleInterruption, BUFFER_TIMEOUT_MS);
  }

  const stream = await microphone.openStream({
    onInterruption: handleInterruption,
    onBuffer(buffer) {
      restartTimeout();
      try {
        if (analyzer.appendBuffer(buffer)) finishCapture();
      } catch (error) {
        finishCapture(error);
      }
    },
  });
  try {
    throwIfAborted(signal);
    signal?.addEventListener('abort', handleAbort);
    restartTimeout();
    const error = await completion;
    throwIfAborted(signal);
    if (error) throw error;
  } finally {
    stream.close();
    clearTimeout(timeout);
    signal?.removeEventListener('abort', handleAbort);
  }
  return analyzer.getEstimate();
}
