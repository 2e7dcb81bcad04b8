export type Signal =
  | { readonly type: 'metronome' | 'drumLoop'; readonly bpm: number }
  | { readonly type: 'noise' | 'silence' };

/** Returns the amplitude at `time` seconds after a hit, given a white noise sample. */
type Instrument = (time: number, noise: number) => number;

const HIT_SECONDS = 0.25;

const getSine = (frequencyHz: number, time: number) => Math.sin(2 * Math.PI * frequencyHz * time);
const playClick: Instrument = (time) => 0.5 * getSine(1000, time) * Math.exp(-time / 0.008);
const playKick: Instrument = (time) =>
  0.5 * getSine(55 + 90 * Math.exp(-time / 0.03), time) * Math.exp(-time / 0.05);
const playSnare: Instrument = (time, noise) =>
  (0.25 * noise + 0.15 * getSine(190, time)) * Math.exp(-time / 0.04);
const playHiHat: Instrument = (time, noise) =>
  0.06 * (noise + getSine(6500, time)) * Math.exp(-time / 0.012);

/** The instruments on each eighth note of a repeating pattern. */
const PATTERNS: Record<'metronome' | 'drumLoop', Instrument[][]> = {
  metronome: [[playClick], []],
  drumLoop: [[playKick, playHiHat], [playHiHat], [playSnare, playHiHat], [playHiHat]],
};

/** A seeded linear congruential generator, so that every run gets the same samples. */
function createNoiseGenerator(): () => number {
  let state = 1;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return state / 2 ** 31;
  };
}

/** Returns mono samples. A rhythm has its first beat at time 0. */
export function synthesizeSignal(
  signal: Signal,
  sampleRate: number,
  durationSeconds: number,
): Float32Array {
  const samples = new Float32Array(Math.round(sampleRate * durationSeconds));
  const getNoise = createNoiseGenerator();
  if (!('bpm' in signal)) {
    return signal.type === 'noise' ? samples.map(() => 0.05 * getNoise()) : samples;
  }
  const pattern = PATTERNS[signal.type];
  const stepSampleCount = (30 * sampleRate) / signal.bpm;
  for (let step = 0; step * stepSampleCount < samples.length; step++) {
    const start = step * stepSampleCount;
    const end = Math.min(samples.length, start + HIT_SECONDS * sampleRate);
    for (const playInstrument of pattern[step % pattern.length]!) {
      for (let index = Math.ceil(start); index < end; index++) {
        samples[index]! += playInstrument((index - start) / sampleRate, getNoise());
      }
    }
  }
  return samples;
}
