import { encodeStills } from '@/core/export/encode-stills';
import type { ExportPlan, WriteVideoOptions } from '@/core/export/types';

import { decodePhotoNearSize } from '../decode-photo';
import { createCanvasRasterizer } from '../scene/canvas-rasterizer';
import type { EncoderConfig } from './encoder-config';
import { convertToI420, createI420Frame } from './i420';
import type { Mp4Writer } from './mp4-writer';
import { createStillEncoder, KEY_FRAME_COST } from './still-encoder';

/** Encodes every frame with one encoder, which may reorder frames and controls the bitrate itself. */
export async function encodeSequence(
  plan: ExportPlan,
  config: EncoderConfig,
  mp4Writer: Mp4Writer,
  { signal, onProgress }: Omit<WriteVideoOptions, 'fileName'>,
): Promise<void> {
  // For Annex B packets the muxer builds the description, which is malformed in Firefox.
  const encoder = createStillEncoder({ ...config, avc: { format: 'annexb' } }, signal);
  const planes = new Uint8Array(config.width * config.height * 1.5);
  let framesSinceKeyFrame = Infinity;

  async function writePackets(): Promise<void> {
    const packets = encoder.takePackets();
    if (packets.length > 0) await mp4Writer.addPackets(packets, encoder.getDecoderConfig());
  }

  await encodeStills(plan, {
    rasterizer: createCanvasRasterizer(decodePhotoNearSize),
    signal,
    onProgress,
    async appendFrames(pixels, frameCount) {
      const isKeyFrame = framesSinceKeyFrame > KEY_FRAME_COST;
      framesSinceKeyFrame = frameCount + (isKeyFrame ? 0 : framesSinceKeyFrame);
      convertToI420(pixels, 'rgb', planes);
      const still = createI420Frame(planes, pixels);
      await encoder.encodeStill(still, frameCount, isKeyFrame).finally(() => still.close());
      await writePackets();
    },
  });
  await encoder.flush();
  await writePackets();
}
