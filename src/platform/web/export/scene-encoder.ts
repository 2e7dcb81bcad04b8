import { getFrameCount } from '@/core/export/slots';
import type { ExportPlan } from '@/core/export/types';
import type { Size } from '@/core/geometry/types';

import type { EncoderConfig } from './encoder-config';
import { checkConfigurationRecord, parseParameterSets } from './h264/parameter-sets';
import { createSkipFrames } from './h264/skip-frames';
import { createI420Frame } from './i420';
import { applyLowPass } from './low-pass';
import { createRateController } from './rate-control';
import { checkReusable, createSegment, getPrefixByteCount, type Segment } from './segment';
import { createStillEncoder, getDescriptionBytes, KEY_FRAME_COST } from './still-encoder';

/** The limit of H.264 level 4.2. */
const MAX_REQUESTED_BITRATE = 50e6;
/** A delta frame refines the key frame for each multiple of this in a slot's budget. */
const REFINEMENT_BITS_PER_PIXEL = 4;
const MAX_REFINEMENT_COUNT = 3;
/** The encoder's rate control sees at least this many frame durations between two key frames. */
const MIN_KEY_FRAME_INTERVAL = 8;

export interface EncodedScene {
  readonly sceneIndex: number;
  readonly segment: Segment;
  readonly decoderConfig: VideoDecoderConfig;
}

/** Calls must not overlap. The caller closes `still`. */
export type SceneEncoder = (sceneIndex: number, still: VideoFrame) => Promise<EncodedScene>;

async function createFilteredStill(
  still: VideoFrame,
  size: Size,
  radius: number,
): Promise<VideoFrame> {
  const planes = new Uint8Array(still.allocationSize());
  await still.copyTo(planes);
  applyLowPass(planes, size, radius);
  return createI420Frame(planes, size);
}

/** Encodes each scene as one segment, so that the file stays within the plan's bitrate. */
export async function createSceneEncoder(
  { scenes, slots }: ExportPlan,
  config: EncoderConfig,
  signal: AbortSignal,
): Promise<SceneEncoder> {
  const { width, height, framerate } = config;
  const frameCountsByScene = scenes.map((): number[] => []);
  for (const { sceneIndex, frameCount } of slots) frameCountsByScene[sceneIndex]?.push(frameCount);
  const slotBitCount = (config.bitrate * getFrameCount(slots)) / framerate / slots.length;
  const refinementCount = Math.min(
    MAX_REFINEMENT_COUNT,
    Math.floor(slotBitCount / (width * height) / REFINEMENT_BITS_PER_PIXEL),
  );

  // The request at which a key frame takes the whole budget of a slot.
  let bitrate = Math.round(
    Math.min(MAX_REQUESTED_BITRATE, (slotBitCount * framerate) / KEY_FRAME_COST),
  );
  const encoder = createStillEncoder({ ...config, bitrate }, signal);
  const getParameterSets = () =>
    parseParameterSets(getDescriptionBytes(encoder.getDecoderConfig()));

  async function encodePackets(still: VideoFrame, frameCount: number) {
    await encoder.encodeStill(still, frameCount, true);
    await encoder.flush();
    encoder.advanceTime(Math.max(0, MIN_KEY_FRAME_INTERVAL - frameCount));
    const packets = encoder.takePackets();
    checkReusable(packets, frameCount);
    return packets;
  }

  async function encodeSegment(still: VideoFrame, frameCount: number): Promise<Segment> {
    const encodedCount = getParameterSets()
      ? Math.min(frameCount, 1 + refinementCount)
      : frameCount;
    const packets = await encodePackets(still, encodedCount);
    if (encodedCount === frameCount) return createSegment(packets);
    const [lastPacket, parameterSets] = [packets.at(-1), getParameterSets()];
    // A change of bitrate may have changed the parameter sets.
    if (!lastPacket || !parameterSets) return createSegment(await encodePackets(still, frameCount));
    const skipFrames = createSkipFrames(lastPacket.data, parameterSets, frameCount - encodedCount);
    return createSegment([
      ...packets,
      ...skipFrames.map((data) => ({ data, type: 'delta' as const })),
    ]);
  }

  // An encoder's first key frame and first delta frame have a fixed quality, so they are blank.
  const blankStill = createI420Frame(new Uint8Array(width * height * 1.5).fill(128), config);
  await encodePackets(blankStill, refinementCount > 0 ? 2 : 1).finally(() => blankStill.close());
  checkConfigurationRecord(getDescriptionBytes(encoder.getDecoderConfig()));
  // Without skip frames, the delta frames spend bits too.
  const rateController = createRateController(
    getParameterSets() ? bitrate : Math.min(bitrate, config.bitrate),
    (slots.length * slotBitCount) / 8,
  );

  return async function encodeScene(sceneIndex, still): Promise<EncodedScene> {
    if (bitrate !== rateController.getBitrate()) {
      bitrate = rateController.getBitrate();
      encoder.setBitrate(bitrate);
    }
    const frameCounts = frameCountsByScene[sceneIndex] ?? [];
    const segment = await encodeSegment(still, Math.max(...frameCounts));
    const result = rateController.evaluateSegment(
      frameCounts.reduce((sum, count) => sum + getPrefixByteCount(segment, count), 0),
      (frameCounts.length * slotBitCount) / 8,
    );
    if (result === 'accepted') {
      return { sceneIndex, segment, decoderConfig: encoder.getDecoderConfig() };
    }
    if (result === 'bitrateLowered') return encodeScene(sceneIndex, still);
    const filteredStill = await createFilteredStill(still, config, result);
    return encodeScene(sceneIndex, filteredStill).finally(() => filteredStill.close());
  };
}
