import { mkdtempSync, openSync, readFileSync, readSync, rmSync, writeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';

import { decodeVideo, probeStreams, runFfmpeg } from '../../../../dev/testing/video-file';
import { parseParameterSets } from './h264/parameter-sets';
import { createSkipFrames } from './h264/skip-frames';
import { createMp4Writer } from './mp4-writer';
import { checkReusable, createSegment, getPrefixPackets } from './segment';
import { createSegmentStore } from './segment-store';
import { createSlotWriter } from './slot-writer';
import { getDescriptionBytes } from './still-encoder';
import type { SyncFile } from './sync-file';

const FPS = 30;
const FRAME_BYTE_COUNT = 64 * 64;
const directory = mkdtempSync(join(tmpdir(), 'mp4-writer-'));
const outputPath = join(directory, 'output.mp4');

jest.setTimeout(60_000);
afterAll(() => rmSync(directory, { recursive: true }));

function openFile(path: string): Omit<SyncFile, 'close'> {
  const descriptor = openSync(path, 'w+');
  return {
    writeBytes: (position, bytes) => void writeSync(descriptor, bytes, 0, bytes.length, position),
    readBytes(position, byteCount) {
      const bytes = new Uint8Array(byteCount);
      readSync(descriptor, bytes, { position });
      return bytes;
    },
  };
}

/** Encodes 12 frames of an FFmpeg test source with x264. */
async function encodeSource(source: string, options: string) {
  const path = join(directory, 'source.mp4');
  runFfmpeg(
    `-y -f lavfi -i ${source}=size=64x64:rate=${FPS} -frames:v 12 -pix_fmt yuv420p ${options}`
      .split(' ')
      .concat(path),
  );
  const track = await new Input({
    source: new BufferSource(new Uint8Array(readFileSync(path))),
    formats: [MP4],
  }).getPrimaryVideoTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) throw new Error(`${path} has no video track`);
  const packets = [];
  for await (const { data, type, timestamp } of new EncodedPacketSink(track).packets()) {
    packets.push({ data, type, frameIndex: Math.round(timestamp * FPS) });
  }
  return {
    packets,
    decoderConfig,
    luma: decodeVideo(path, 'null', 'gray'),
  };
}

test('reordered packets are refused as a segment, and give a correct file in sequence', async () => {
  const { packets, decoderConfig, luma } = await encodeSource('testsrc', '-bf 2 -b_strategy 0');
  expect(() => checkReusable(packets, 12)).toThrow('reordered');

  const writer = await createMp4Writer(openFile(outputPath), FPS, 12);
  await writer.addPackets(packets.slice(0, 5), decoderConfig);
  await expect(writer.finalize()).rejects.toThrow('expected 12 packets, got 5');
  await writer.addPackets(packets.slice(5), decoderConfig);
  await writer.finalize();
  expect(decodeVideo(outputPath, 'null', 'gray').equals(luma)).toBe(true);
  expect(probeStreams(outputPath)).toMatchObject([
    { start_time: '0.000000', duration: '0.400000' },
  ]);
});

test('slots are prefixes of segments that arrive in any order, from memory and from disk', async () => {
  const sources = [
    await encodeSource('testsrc', '-bf 0'),
    await encodeSource('smptebars', '-bf 0'),
  ];
  const scenes = sources.map(({ packets, decoderConfig }, sceneIndex) => ({
    sceneIndex,
    decoderConfig,
    segment: createSegment(packets),
  }));
  const slots = [12, 1, 1, 7].map((frameCount, index) => ({ sceneIndex: index % 2, frameCount }));
  const writer = await createMp4Writer(openFile(outputPath), FPS, 21);
  const segmentPath = join(directory, 'segments');
  const store = createSegmentStore(openFile(segmentPath), scenes[1]!.segment.data.length);
  const { addScene, writeSlots } = createSlotWriter(slots, writer, store);

  addScene(scenes[1]!);
  expect(await writeSlots()).toBe(0);
  expect(() =>
    addScene({ ...scenes[0]!, decoderConfig: { description: Uint8Array.of(1) } }),
  ).toThrow('decoderConfig');
  addScene(scenes[0]!);
  expect(await writeSlots()).toBe(4);
  await writer.finalize();

  expect(readFileSync(segmentPath)).toHaveLength(scenes[0]!.segment.data.length);
  const expectedFrames = slots.map(({ sceneIndex, frameCount }) =>
    sources[sceneIndex]!.luma.subarray(0, frameCount * FRAME_BYTE_COUNT),
  );
  expect(decodeVideo(outputPath, 'null', 'gray').equals(Buffer.concat(expectedFrames))).toBe(true);
});

test.each([
  ['Baseline, after a key frame', '-profile:v baseline', 1],
  ['High, after delta frames', '-coder 0 -bf 0 -weightp 0 -slices 2', 3],
  ['High with explicit picture order', '-coder 0 -bf 1 -weightp 0', 1],
])('skip frames repeat the last picture exactly: %s', async (_name, options, encodedCount) => {
  const { packets, decoderConfig, luma } = await encodeSource('testsrc', options);
  const parameterSets = parseParameterSets(getDescriptionBytes(decoderConfig))!;
  // Enough frames for the frame number and the picture order to wrap around.
  const skipFrames = createSkipFrames(packets[encodedCount - 1]!.data, parameterSets, 300);
  const segment = createSegment([
    ...packets.slice(0, encodedCount),
    ...skipFrames.map((data) => ({ data, type: 'delta' as const })),
  ]);
  const writer = await createMp4Writer(openFile(outputPath), FPS, segment.packets.length);
  await writer.addPackets(getPrefixPackets(segment, segment.packets.length, 0), decoderConfig);
  await writer.finalize();

  const encodedFrames = luma.subarray(0, encodedCount * FRAME_BYTE_COUNT);
  const heldFrames = skipFrames.map(() => encodedFrames.subarray(-FRAME_BYTE_COUNT));
  expect(
    decodeVideo(outputPath, 'null', 'gray').equals(Buffer.concat([encodedFrames, ...heldFrames])),
  ).toBe(true);
});

test.each(['-coder 1 -weightp 0', '-coder 0 -weightp 2', '-coder 0 -weightp 0 -flags +ildct'])(
  'a stream that is encoded with %s gets no skip frames',
  async (options) => {
    const { decoderConfig } = await encodeSource('testsrc', options);
    expect(parseParameterSets(getDescriptionBytes(decoderConfig))).toBeNull();
  },
);
