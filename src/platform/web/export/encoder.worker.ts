import pLimit, { type LimitFunction } from 'p-limit';

import { getFrameCount } from '@/core/export/slots';
import type { ExportPlan } from '@/core/export/types';

import { loadSceneFonts } from '../scene/canvas-fonts';
import { exposeWorkerApi } from '../workers/expose-worker-api';
import { encodeSequence } from './encode-sequence';
import type { EncoderConfig } from './encoder-config';
import { createMp4Writer, type Mp4Writer } from './mp4-writer';
import { createSceneEncoder, type SceneEncoder } from './scene-encoder';
import { createSegmentStore } from './segment-store';
import { createSlotWriter, type SlotWriter } from './slot-writer';
import { createSyncFile, type SyncFile } from './sync-file';
import { getSegmentFileName } from './video-directory';

const SEGMENT_MEMORY_BYTE_COUNT = 32e6;

export interface OutputRequest {
  readonly fileName: string;
  readonly plan: ExportPlan;
  readonly config: EncoderConfig;
}

interface Output extends OutputRequest {
  readonly mp4Writer: Mp4Writer;
  readonly slotWriter: SlotWriter;
  readonly runExclusively: LimitFunction;
  /** Aborts when the output is closed. */
  readonly controller: AbortController;
  sceneEncoder?: Promise<SceneEncoder>;
}

const openFiles: SyncFile[] = [];
let currentOutput: Output | undefined;

function getOutput(): Output {
  if (!currentOutput) throw new Error('openOutput must be called first');
  return currentOutput;
}

function getSceneEncoder(output: Output): Promise<SceneEncoder> {
  const { plan, config, controller } = output;
  return (output.sceneEncoder ??= createSceneEncoder(plan, config, controller.signal));
}

async function openFile(fileName: string): Promise<SyncFile> {
  const file = await createSyncFile(fileName);
  openFiles.push(file);
  return file;
}

/** Writes one file at a time: with `addStill` and `writeSlots`, or with `encodeSequence`. */
const api = {
  loadSceneFonts,
  async openOutput(request: OutputRequest): Promise<void> {
    const { slots, settings } = request.plan;
    const videoFile = await openFile(request.fileName);
    const segmentFile = await openFile(getSegmentFileName(request.fileName));
    const mp4Writer = await createMp4Writer(videoFile, settings.fps, getFrameCount(slots));
    const segmentStore = createSegmentStore(segmentFile, SEGMENT_MEMORY_BYTE_COUNT);
    const slotWriter = createSlotWriter(slots, mp4Writer, segmentStore);
    currentOutput = {
      ...request,
      mp4Writer,
      slotWriter,
      runExclusively: pLimit(1),
      controller: new AbortController(),
    };
  },
  /** Starts the encoder while the first stills are drawn. */
  async prepareEncoder(): Promise<void> {
    await getSceneEncoder(getOutput());
  },
  async addStill(sceneIndex: number, still: VideoFrame): Promise<void> {
    try {
      const output = getOutput();
      const encodeScene = await getSceneEncoder(output);
      output.slotWriter.addScene(await output.runExclusively(encodeScene, sceneIndex, still));
    } finally {
      still.close();
    }
  },
  writeSlots: () => getOutput().slotWriter.writeSlots(),
  encodeSequence(onProgress: (fraction: number) => void): Promise<void> {
    const { plan, config, mp4Writer, controller } = getOutput();
    return encodeSequence(plan, config, mp4Writer, { signal: controller.signal, onProgress });
  },
  finalize: () => getOutput().mp4Writer.finalize(),
  /** Releases the encoder and the files' locks. Calls in progress reject. */
  closeOutput(): void {
    currentOutput?.controller.abort();
    currentOutput = undefined;
    for (const file of openFiles.splice(0)) file.close();
  },
};

export type EncoderApi = typeof api;

exposeWorkerApi(api);
