import FFT from 'fft.js';

export const FRAME_RATE = 100;
export const BAND_COUNT = 32;
export const WINDOW_SECONDS = 0.032;
const MIN_FREQUENCY_HZ = 30;
const MAX_FREQUENCY_HZ = 7600;
const MEL_CORNER_HZ = 700;
const MIN_SAMPLE_RATE = 8000;

export interface Spectrogram {
  /** `BAND_COUNT` mel-band magnitudes for each frame so far. */
  readonly frames: readonly Float64Array[];
  /** Computes every frame that `samples` completes, and retains less than one window of audio. */
  appendSamples(samples: Float32Array): void;
}

/** Band edges lie between the bins of an unpadded window, so every sample rate has equal bands. */
function getBandEdgeHz(edgeIndex: number): number {
  const ratio = (MEL_CORNER_HZ + MAX_FREQUENCY_HZ) / (MEL_CORNER_HZ + MIN_FREQUENCY_HZ);
  const frequencyHz =
    (MEL_CORNER_HZ + MIN_FREQUENCY_HZ) * ratio ** (edgeIndex / BAND_COUNT) - MEL_CORNER_HZ;
  return (Math.round(frequencyHz * WINDOW_SECONDS) - 0.5) / WINDOW_SECONDS;
}

/** A streaming spectrogram whose window, hop and bands are fixed in seconds and hertz. */
export function createSpectrogram(sampleRate: number): Spectrogram {
  if (!(sampleRate >= MIN_SAMPLE_RATE)) {
    throw new RangeError(`sampleRate must be at least ${MIN_SAMPLE_RATE}, got ${sampleRate}`);
  }
  const windowLength = Math.round(WINDOW_SECONDS * sampleRate);
  const fft = new FFT(2 ** Math.ceil(Math.log2(windowLength)));
  const hannWindow = Array.from(
    { length: windowLength },
    (_, index) => Math.sin((Math.PI * (index + 0.5)) / windowLength) ** 2,
  );
  const edgeBins = Array.from({ length: BAND_COUNT + 1 }, (_, edgeIndex) =>
    Math.min(fft.size / 2, Math.ceil((getBandEdgeHz(edgeIndex) * fft.size) / sampleRate)),
  );
  const windowedSamples = new Array<number>(fft.size).fill(0);
  const spectrum: number[] = fft.createComplexArray();
  const frames: Float64Array[] = [];
  let pendingSamples = new Float32Array(0);
  let discardedSampleCount = 0;

  function computeFrame(samples: Float32Array, offset: number): Float64Array {
    for (let index = 0; index < windowLength; index++) {
      windowedSamples[index] = samples[offset + index]! * hannWindow[index]!;
    }
    fft.realTransform(spectrum, windowedSamples);
    return new Float64Array(BAND_COUNT).map((_, band) => {
      let power = 0;
      const endIndex = 2 * edgeBins[band + 1]!;
      for (let index = 2 * edgeBins[band]!; index < endIndex; index++) {
        const component = spectrum[index]!;
        power += component * component;
      }
      return Math.sqrt(power);
    });
  }

  // Rounding the absolute position keeps a fractional hop, as at 22,050 Hz, from drifting.
  const getNextOffset = () =>
    Math.round((frames.length * sampleRate) / FRAME_RATE) - discardedSampleCount;

  return {
    frames,
    appendSamples(samples) {
      const joinedSamples = new Float32Array(pendingSamples.length + samples.length);
      joinedSamples.set(pendingSamples);
      joinedSamples.set(samples, pendingSamples.length);
      while (getNextOffset() + windowLength <= joinedSamples.length) {
        frames.push(computeFrame(joinedSamples, getNextOffset()));
      }
      pendingSamples = joinedSamples.slice(getNextOffset());
      discardedSampleCount += getNextOffset();
    },
  };
}
