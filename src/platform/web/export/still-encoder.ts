import { AppError } from '@/core/errors';

import type { EncoderConfig } from './encoder-config';
import { I420_COLOR_SPACE } from './i420';

const MAX_QUEUE_SIZE = 16;
/** Encoders spend about this many frames' share of the bitrate on a key frame. */
export const KEY_FRAME_COST = 4.5;

export interface VideoPacket {
  readonly data: Uint8Array;
  readonly type: EncodedVideoChunkType;
  /** Position in presentation order. */
  readonly frameIndex: number;
}

export interface StillEncoder {
  /** The I420 planes that `encodeStill` reads. The caller overwrites them between calls. */
  readonly planes: Uint8Array;
  /** Resolves when `frameCount` copies of `planes` are queued. */
  encodeStill(frameCount: number, isKeyFrame: boolean): Promise<void>;
  flush(): Promise<void>;
  /** Returns the packets that arrived since the last call, in decode order. */
  takePackets(): VideoPacket[];
  /** Throws before the first packet. */
  getDecoderConfig(): VideoDecoderConfig;
  setBitrate(bitrate: number): void;
}

/** Wraps a VideoEncoder that lives as long as its worker. */
export function createStillEncoder(config: EncoderConfig): StillEncoder {
  const { width, height } = config;
  const frameDurationUs = 1e6 / config.framerate;
  const planes = new Uint8Array(width * height * 1.5).fill(128);
  const packets: VideoPacket[] = [];
  let decoderConfig: VideoDecoderConfig | undefined;
  let failure: AppError | undefined;
  let nextFrameIndex = 0;
  let resumeQueueing: (() => void) | undefined;

  const encoder = new VideoEncoder({
    output(chunk, metadata) {
      const data = new Uint8Array(chunk.byteLength);
      chunk.copyTo(data);
      packets.push({
        data,
        type: chunk.type,
        frameIndex: Math.round(chunk.timestamp / frameDurationUs),
      });
      decoderConfig = metadata?.decoderConfig ?? decoderConfig;
    },
    error(cause) {
      failure = new AppError('encodingFailed', `encoder failed: ${cause.message}`);
      resumeQueueing?.();
    },
  });
  encoder.addEventListener('dequeue', () => resumeQueueing?.());
  encoder.configure(config);

  return {
    planes,
    async encodeStill(frameCount, isKeyFrame) {
      const still = new VideoFrame(planes, {
        format: 'I420',
        codedWidth: width,
        codedHeight: height,
        timestamp: 0,
        colorSpace: I420_COLOR_SPACE,
      });
      try {
        for (let index = 0; index < frameCount; index++) {
          while (!failure && encoder.encodeQueueSize >= (index === 0 ? 2 : MAX_QUEUE_SIZE)) {
            await new Promise<void>((resolve) => (resumeQueueing = resolve));
          }
          if (failure) throw failure;
          // The frames share the pixels of `still`.
          const frame = new VideoFrame(still, {
            timestamp: Math.round(nextFrameIndex++ * frameDurationUs),
            duration: Math.round(frameDurationUs),
          });
          encoder.encode(frame, { keyFrame: isKeyFrame && index === 0 });
          frame.close();
        }
      } finally {
        still.close();
      }
    },
    flush: () => encoder.flush().catch((error: unknown) => Promise.reject(failure ?? error)),
    takePackets: () => packets.splice(0),
    getDecoderConfig() {
      if (!decoderConfig) throw new AppError('encodingFailed', 'encoder gave no decoderConfig');
      return decoderConfig;
    },
    setBitrate: (bitrate) => encoder.configure({ ...config, bitrate: Math.round(bitrate) }),
  };
}
