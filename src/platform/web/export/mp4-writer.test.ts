import { mkdtempSync, openSync, readFileSync, readSync, rmSync, writeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';

import { decodeVideo, probeStreams, runFfmpeg } from '../../../../dev/testing/video-file';
import { createMp4Writer } from './mp4-writer';
import { createSegment } from './segment';
import { createSegmentStore } from './segment-store';
import { createSlotWriter } from './slot-writer';

const FPS = 30;
const FRAME_BYTE_COUNT = 64 * 64;
const directory = mkdtempSync(join(tmpdir(), 'mp4-writer-'));
const outputPath = join(directory, 'output.mp4');

jest.setTimeout(60_000);
afterAll(() => rmSync(directory, { recursive: true }));

function openFile(path: string) {
  const descriptor = openSync(path, 'w+');
  return {
    writeBytes: (position, bytes) => void writeSync(descriptor, bytes, { position }),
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
  const packets = [];
  for await (const { data, type, timestamp } of new EncodedPacketSink(track).packets()) {
    packets.push({ data, type, frameIndex: Math.round(timestamp * FPS) });
  }
  return {
    packets,
    decoderConfig: await track.getDecoderConfig(),
    luma: decodeVideo(path, 'null', 'gray'),
  };
}

test('reordered packets are refused as a segment, and give a correct file in sequence', async () => {
  const { packets, decoderConfig, luma } = await encodeSource('testsrc', '-bf 2 -b_strategy 0');
  expect(() => createSegment(packets, 12)).toThrow('reordered');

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
    segment: createSegment(packets, 12),
  }));
  const slots = [12, 1, 1, 7].map((frameCount, index) => ({ sceneIndex: index % 2, frameCount }));
  const writer = await createMp4Writer(openFile(outputPath), FPS, 21);
  const segmentPath = join(directory, 'segments');
  const store = createSegmentStore(openFile(segmentPath), scenes[1].segment.data.length);
  const { addScene, writeSlots } = createSlotWriter(slots, writer, store);

  addScene(scenes[1]);
  expect(await writeSlots()).toBe(0);
  expect(() =>
    addScene({ ...scenes[0], decoderConfig: { description: Uint8Array.of(1) } }),
  ).toThrow('decoderConfig');
  addScene(scenes[0]);
  expect(await writeSlots()).toBe(4);
  await writer.finalize();

  expect(readFileSync(segmentPath)).toHaveLength(scenes[0].segment.data.length);
  const expectedFrames = slots.map(({ sceneIndex, frameCount }) =>
    sources[sceneIndex].luma.subarray(0, frameCount * FRAME_BYTE_COUNT),
  );
  expect(decodeVideo(outputPath, 'null', 'gray').equals(Buffer.concat(expectedFrames))).toBe(true);
});
