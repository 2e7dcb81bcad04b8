import { getFrameCount } from '@/core/export/slots';
import type { ExportPlan } from '@/core/export/types';

import { exposeWorkerApi } from '../workers/expose-worker-api';
import { encodeSequence } from './encode-sequence';
import type { EncoderConfig } from './encoder-config';
import { createMp4Writer, type Mp4Writer } from './mp4-writer';
import type { EncodedScene } from './segment-encoder.worker';
import { createSegmentStore } from './segment-store';
import { createSlotWriter, type SlotWriter } from './slot-writer';
import { createSyncFile, type SyncFile } from './sync-file';
import { getSegmentFileName } from './video-directory';

const SEGMENT_MEMORY_BYTE_COUNT = 32e6;

const openFiles: SyncFile[] = [];
let output: { plan: ExportPlan; mp4Writer: Mp4Writer; slotWriter: SlotWriter } | undefined;

function getOutput(): NonNullable<typeof output> {
  if (!output) throw new Error('openOutput must be called first');
  return output;
}

async function openFile(fileName: string): Promise<SyncFile> {
  const file = await createSyncFile(fileName);
  openFiles.push(file);
  return file;
}

/** A worker writes one file: from encoded scenes, or with `encodeSequence`. */
const api = {
  async openOutput(fileName: string, plan: ExportPlan): Promise<void> {
    const { slots, settings } = plan;
    const mp4Writer = await createMp4Writer(
      await openFile(fileName),
      settings.fps,
      getFrameCount(slots),
    );
    const segmentStore = createSegmentStore(
      await openFile(getSegmentFileName(fileName)),
      SEGMENT_MEMORY_BYTE_COUNT,
    );
    output = { plan, mp4Writer, slotWriter: createSlotWriter(slots, mp4Writer, segmentStore) };
  },
  addScene: (encodedScene: EncodedScene) => getOutput().slotWriter.addScene(encodedScene),
  writeSlots: () => getOutput().slotWriter.writeSlots(),
  encodeSequence(config: EncoderConfig, onProgress: (fraction: number) => void): Promise<void> {
    const { plan, mp4Writer } = getOutput();
    return encodeSequence(plan, config, mp4Writer, onProgress);
  },
  finalize: () => getOutput().mp4Writer.finalize(),
  /** Terminating the worker would release the files' locks only after an unknown delay. */
  closeFiles: () => openFiles.splice(0).forEach((file) => file.close()),
};

export type MuxerApi = typeof api;

exposeWorkerApi(api);
