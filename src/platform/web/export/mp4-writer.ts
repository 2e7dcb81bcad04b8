import {
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';

import { AppError } from '@/core/errors';

import type { VideoPacket } from './still-encoder';
import type { SyncFile } from './sync-file';

const CHUNK_BYTE_COUNT = 2 ** 21;

export interface Mp4Writer {
  /** `packets` are in decode order. */
  addPackets(packets: readonly VideoPacket[], decoderConfig: VideoDecoderConfig): Promise<void>;
  /** Rejects unless every frame was added. */
  finalize(): Promise<void>;
}

/** Streams one H.264 track to `file`, with `moov` before `mdat`. */
export async function createMp4Writer(
  file: Pick<SyncFile, 'writeBytes'>,
  fps: number,
  frameCount: number,
): Promise<Mp4Writer> {
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ position, data }) => file.writeBytes(position, data),
  });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new StreamTarget(stream, { chunked: true, chunkSize: CHUNK_BYTE_COUNT }),
  });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source, { frameRate: fps, maximumPacketCount: frameCount });
  await output.start();
  let packetCount = 0;

  return {
    async addPackets(packets, decoderConfig) {
      for (const { data, type, frameIndex } of packets) {
        await source.add(new EncodedPacket(data, type, frameIndex / fps, 1 / fps), {
          decoderConfig,
        });
        packetCount += 1;
      }
    },
    async finalize() {
      if (packetCount !== frameCount) {
        throw new AppError('encodingFailed', `expected ${frameCount} packets, got ${packetCount}`);
      }
      await output.finalize();
    },
  };
}
