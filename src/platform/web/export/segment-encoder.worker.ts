import { transfer } from 'comlink';

import type { Scene } from '@/core/scene/types';

import { exposeWorkerApi } from '../workers/expose-worker-api';
import type { EncoderConfig } from './encoder-config';
import { createRateController } from './rate-control';
import { createSegment, getPrefixByteCount, type Segment } from './segment';
import { createStillEncoder } from './still-encoder';
import { createStillRenderer } from './still-renderer';

export interface SegmentRequest {
  readonly sceneIndex: number;
  readonly scene: Scene;
  /** The frame count of each slot that shows the scene. */
  readonly frameCounts: readonly number[];
  /** Bytes of the file that those slots may take together. */
  readonly byteBudget: number;
}

export interface EncodedScene {
  readonly sceneIndex: number;
  readonly segment: Segment;
  readonly decoderConfig: VideoDecoderConfig;
}

function createSceneEncoder(
  config: EncoderConfig,
): (request: SegmentRequest) => Promise<EncodedScene> {
  const encoder = createStillEncoder(config);
  const renderStill = createStillRenderer(config, encoder.planes);
  const rateController = createRateController(config.bitrate);
  let { bitrate } = config;

  async function encodeSegment(frameCount: number): Promise<Segment> {
    if (bitrate !== rateController.getBitrate()) {
      bitrate = rateController.getBitrate();
      encoder.setBitrate(bitrate);
    }
    await encoder.encodeStill(frameCount, true);
    await encoder.flush();
    return createSegment(encoder.takePackets(), frameCount);
  }

  // The first key frame of an encoder has a fixed, low quality, so a blank frame takes it.
  const warmUp = encodeSegment(1);

  return async ({ sceneIndex, scene, frameCounts, byteBudget }) => {
    await Promise.all([warmUp, renderStill(scene)]);
    for (;;) {
      const segment = await encodeSegment(Math.max(...frameCounts));
      const byteCount = frameCounts.reduce(
        (sum, count) => sum + getPrefixByteCount(segment, count),
        0,
      );
      if (rateController.acceptSegment(byteCount, byteBudget)) {
        return { sceneIndex, segment, decoderConfig: encoder.getDecoderConfig() };
      }
    }
  };
}

let encodeScene: ReturnType<typeof createSceneEncoder> | undefined;

const api = {
  /** A worker serves one export, so every call has the same `config`. */
  async encodeScene(config: EncoderConfig, request: SegmentRequest): Promise<EncodedScene> {
    encodeScene ??= createSceneEncoder(config);
    const encodedScene = await encodeScene(request);
    return transfer(encodedScene, [encodedScene.segment.data.buffer]);
  },
};

export type SegmentEncoderApi = typeof api;

exposeWorkerApi(api);
