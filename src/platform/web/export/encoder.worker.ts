import pLimit from 'p-limit';

import { getFrameCount } from '@/core/export/slots';
import type { ExportPlan } from '@/core/export/types';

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
  sceneEncoder?: Promise<SceneEncoder>;
}

const runExclusively = pLimit(1);
const openFiles: SyncFile[] = [];
let currentOutput: Output | undefined;

function getOutput(): Output {
  if (!currentOutput) throw new Error('openOutput must be called first');
  return currentOutput;
}

function getSceneEncoder(): Promise<SceneEncoder> {
  const output = getOutput();
  return (output.sceneEncoder ??= createSceneEncoder(output.plan, output.config));
}

async function openFile(fileName: string): Promise<SyncFile> {
  const file = await createSyncFile(fileName);
  openFiles.push(file);
  return file;
}

/** A worker writes one file: with `addStill` and `writeSlots`, or with `encodeSequence`. */
const api = {
  async openOutput(request: OutputRequest): Promise<void> {
    const { slots, settings } = request.plan;
    const videoFile = await openFile(request.fileName);
    const segmentFile = await openFile(getSegmentFileName(request.fileName));
    const mp4Writer = await createMp4Writer(videoFile, settings.fps, getFrameCount(slots));
    const segmentStore = createSegmentStore(segmentFile, SEGMENT_MEMORY_BYTE_COUNT);
    const slotWriter = createSlotWriter(slots, mp4Writer, segmentStore);
    currentOutput = { ...request, mp4Writer, slotWriter };
  },
  /** Starts the encoder while the first stills are drawn. */
  async prepareEncoder(): Promise<void> {
    await getSceneEncoder();
  },
  async addStill(sceneIndex: number, still: VideoFrame): Promise<void> {
    try {
      const encodedScene = await runExclusively(await getSceneEncoder(), sceneIndex, still);
      getOutput().slotWriter.addScene(encodedScene);
    } finally {
      still.close();
    }
  },
  writeSlots: () => getOutput().slotWriter.writeSlots(),
  encodeSequence(onProgress: (fraction: number) => void): Promise<void> {
    const { plan, config, mp4Writer } = getOutput();
    return encodeSequence(plan, config, mp4Writer, onProgress);
  },
  finalize: () => getOutput().mp4Writer.finalize(),
  /** Terminating the worker would release the files' locks only after an unknown delay. */
  closeFiles: () => openFiles.splice(0).forEach((file) => file.close()),
};

export type EncoderApi = typeof api;

exposeWorkerApi(api);
