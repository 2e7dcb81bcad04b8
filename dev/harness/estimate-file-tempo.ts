import { captureRecording } from '../audio/capture-recording';

const SAMPLE_RATE = 48_000;

export interface TempoResult {
  readonly bpm: number | null;
  readonly confidence: number;
}

/** Runs in the page: decodes an audio file and analyses its first channel as Listen does. */
export async function estimateFileTempo(base64Content: string): Promise<TempoResult> {
  const { buffer } = Uint8Array.from(atob(base64Content), (character) => character.charCodeAt(0));
  const audio = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(buffer);
  const estimate = await captureRecording({
    samples: audio.getChannelData(0),
    sampleRate: audio.sampleRate,
  });
  return { bpm: estimate?.bpm ?? null, confidence: estimate?.confidence ?? 0 };
}
