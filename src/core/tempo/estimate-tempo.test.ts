import fc from 'fast-check';

import { splitIntoBuffers } from '../../../dev/audio/split-into-buffers';
import { type Signal, synthesizeSignal } from '../../../dev/audio/synthesize-signal';
import { MIN_TEMPO_CONFIDENCE } from './capture-tempo';
import { estimateTempo, foldBpm } from './estimate-tempo';
import { createSpectrogram } from './spectrogram';

const SAMPLE_RATES = [16_000, 44_100, 48_000];

function computeFrames(samples: Float32Array, sampleRate = 16_000, bufferLength = 4096) {
  const spectrogram = createSpectrogram(sampleRate);
  for (const buffer of splitIntoBuffers({ samples, sampleRate }, bufferLength)) {
    spectrogram.appendSamples(buffer.samples);
  }
  return spectrogram.frames;
}

const estimateSignal = (signal: Signal, sampleRate = 16_000) =>
  estimateTempo(computeFrames(synthesizeSignal(signal, sampleRate, 10), sampleRate))!;

test('a metronome or drum loop is accepted within 0.1% of its tempo, its half or its double', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('metronome' as const, 'drumLoop' as const),
      fc.noBias(fc.integer({ min: 6000, max: 20_000 })).map((value) => value / 100),
      fc.constantFrom(...SAMPLE_RATES),
      (type, bpm, sampleRate) => {
        const estimate = estimateSignal({ type, bpm }, sampleRate);
        const errors = [0.5, 1, 2].map((factor) => Math.abs(estimate.bpm / (bpm * factor) - 1));
        expect(Math.min(...errors)).toBeLessThan(0.001);
        expect(estimate.confidence).toBeGreaterThan(MIN_TEMPO_CONFIDENCE);
      },
    ),
    {
      seed: 1,
      numRuns: 10,
      examples: [
        ['metronome', 60, 16_000],
        ['drumLoop', 200, 16_000],
      ],
    },
  );
});

test('16, 44.1 and 48 kHz input give the same BPM', () => {
  for (const sampleRate of SAMPLE_RATES) {
    expect(estimateSignal({ type: 'metronome', bpm: 117.3 }, sampleRate).bpm).toBeCloseTo(117.3, 1);
  }
});

test('the phase is the time since the last beat', () => {
  // At 100 BPM, the last beat of 10 seconds is at 9.6 s.
  const { beatPhaseMs } = estimateSignal({ type: 'drumLoop', bpm: 100 });
  expect(Math.abs(beatPhaseMs - 400)).toBeLessThan(25);
});

test('noise, a held chord and three isolated clicks are rejected', () => {
  const noise = synthesizeSignal({ type: 'noise' }, 16_000, 10);
  const { sin } = Math;
  const chord = noise.map(
    (_, index) => sin(index * 0.173) + sin(index * 0.218) + sin(index * 0.259),
  );
  const clicks = synthesizeSignal({ type: 'metronome', bpm: 120 }, 16_000, 10).fill(0, 20_000);
  for (const samples of [noise, chord, clicks]) {
    expect(estimateTempo(computeFrames(samples))?.confidence).toBeLessThan(MIN_TEMPO_CONFIDENCE);
  }
});

test('silent, short and non-finite input gives no estimate', () => {
  const beat = synthesizeSignal({ type: 'metronome', bpm: 120 }, 16_000, 10);
  for (const samples of [beat.map(() => 0), beat.slice(0, 80_000), beat.slice().fill(NaN, 5, 6)]) {
    expect(estimateTempo(computeFrames(samples))).toBeNull();
  }
});

test('the spectrogram does not depend on the buffer length', () => {
  const samples = synthesizeSignal({ type: 'noise' }, 22_050, 0.3);
  expect(computeFrames(samples, 22_050, 37)).toEqual(computeFrames(samples, 22_050, 5000));
});

test.each([
  [45, 90],
  [25, 100],
  [230, 115],
  [59.98, 60],
  [200.1, 200],
])('%d BPM folds to %d', (bpm, expected) => {
  expect(foldBpm(bpm)).toBe(expected);
});
