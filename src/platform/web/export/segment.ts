import { AppError } from '@/core/errors';

import type { VideoPacket } from './still-encoder';

/** One encoded still. Each prefix of its packets is a valid video of that many frames. */
export interface Segment {
  /** The packets, concatenated. */
  readonly data: Uint8Array;
  readonly packets: readonly { readonly type: EncodedVideoChunkType; readonly endOffset: number }[];
}

/** Throws unless `packets` are `frameCount` frames in presentation order, with a key frame first. */
export function checkReusable(packets: readonly VideoPacket[], frameCount: number): void {
  const [firstPacket] = packets;
  const isReusable =
    firstPacket?.type === 'key' &&
    packets.length === frameCount &&
    packets.every(({ frameIndex }, index) => frameIndex === firstPacket.frameIndex + index);
  if (!isReusable) {
    throw new AppError(
      'encodingFailed',
      `encoder dropped or reordered some of ${frameCount} frames`,
    );
  }
}

export function createSegment(packets: readonly Omit<VideoPacket, 'frameIndex'>[]): Segment {
  const data = new Uint8Array(packets.reduce((sum, packet) => sum + packet.data.length, 0));
  let endOffset = 0;
  return {
    data,
    packets: packets.map((packet) => {
      data.set(packet.data, endOffset);
      endOffset += packet.data.length;
      return { type: packet.type, endOffset };
    }),
  };
}

export function getPrefixByteCount(
  { packets }: Pick<Segment, 'packets'>,
  frameCount: number,
): number {
  const packet = packets[frameCount - 1];
  if (!packet)
    throw new RangeError(`frameCount must be in [1, ${packets.length}], got ${frameCount}`);
  return packet.endOffset;
}

/** Returns the first `frameCount` packets, numbered from `startFrame`. */
export function getPrefixPackets(
  { data, packets }: Segment,
  frameCount: number,
  startFrame: number,
): VideoPacket[] {
  return packets.slice(0, frameCount).map(({ type, endOffset }, index) => ({
    data: data.subarray(packets[index - 1]?.endOffset ?? 0, endOffset),
    type,
    frameIndex: startFrame + index,
  }));
}
