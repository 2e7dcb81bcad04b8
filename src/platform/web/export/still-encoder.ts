import { AppError } from '@/core/errors';

import type { EncoderConfig } from './encoder-config';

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
  /** Resolves when `frameCount` copies of `still` are queued. The caller closes `still`. */
  encodeStill(still: VideoFrame, frameCount: number, isKeyFrame: boolean): Promise<void>;
  /** Leaves a gap in the timestamps. */
  advanceTime(frameCount: number): void;
  flush(): Promise<void>;
  /** Returns the packets that arrived since the last call, in decode order. */
  takePackets(): VideoPacket[];
  /** Throws before the first packet. */
  getDecoderConfig(): VideoDecoderConfig;
  setBitrate(bitrate: number): void;
}

/** Returns the record that holds the profile, level and parameter sets. */
export function getDescriptionBytes({
  description = new ArrayBuffer(0),
}: VideoDecoderConfig): Uint8Array {
  return ArrayBuffer.isView(description)
    ? new Uint8Array(description.buffer, description.byteOffset, description.byteLength)
    : new Uint8Array(description);
}

/** Wraps a VideoEncoder, which is closed when `signal` aborts. */
export function createStillEncoder(config: EncoderConfig, signal: AbortSignal): StillEncoder {
  const frameDurationUs = 1e6 / config.framerate;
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
  signal.addEventListener('abort', () => {
    failure = new AppError('aborted', 'encoder was closed');
    if (encoder.state !== 'closed') encoder.close();
    resumeQueueing?.();
  });
  encoder.configure(config);

  return {
    async encodeStill(still, frameCount, isKeyFrame) {
      for (let index = 0; index < frameCount; index++) {
        // Copies share the pixels of `still`, so only its first one adds to the queue's memory.
        while (!failure && encoder.encodeQueueSize >= (index === 0 ? 2 : MAX_QUEUE_SIZE)) {
          await new Promise<void>((resolve) => (resumeQueueing = resolve));
        }
        if (failure) throw failure;
        const frame = new VideoFrame(still, {
          timestamp: Math.round(nextFrameIndex++ * frameDurationUs),
          duration: Math.round(frameDurationUs),
        });
        encoder.encode(frame, { keyFrame: isKeyFrame && index === 0 });
        frame.close();
      }
    },
    advanceTime(frameCount) {
      nextFrameIndex += frameCount;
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
