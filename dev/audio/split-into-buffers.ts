import type { PcmBuffer } from '@/core/tempo/types';

export function splitIntoBuffers(
  { samples, sampleRate }: PcmBuffer,
  bufferLength: number,
): PcmBuffer[] {
  return Array.from({ length: Math.ceil(samples.length / bufferLength) }, (_, index) => ({
    samples: samples.subarray(index * bufferLength, (index + 1) * bufferLength),
    sampleRate,
  }));
}
