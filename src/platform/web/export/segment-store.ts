import { getPrefixByteCount, type Segment } from './segment';
import type { SyncFile } from './sync-file';

export interface SegmentStore {
  addSegment(sceneIndex: number, segment: Segment): void;
  readSegment(sceneIndex: number): Segment | undefined;
  deleteSegment(sceneIndex: number): void;
}

type StoredSegment = Segment | (Pick<Segment, 'packets'> & { readonly position: number });

/** Keeps segments in memory up to `maxMemoryByteCount`, and the others in `file`. */
export function createSegmentStore(
  file: Omit<SyncFile, 'close'>,
  maxMemoryByteCount: number,
): SegmentStore {
  const segments = new Map<number, StoredSegment>();
  let memoryByteCount = 0;
  let fileByteCount = 0;
  return {
    addSegment(sceneIndex, segment) {
      const { data, packets } = segment;
      if (memoryByteCount + data.length <= maxMemoryByteCount) {
        segments.set(sceneIndex, segment);
        memoryByteCount += data.length;
      } else {
        file.writeBytes(fileByteCount, data);
        segments.set(sceneIndex, { packets, position: fileByteCount });
        fileByteCount += data.length;
      }
    },
    readSegment(sceneIndex) {
      const segment = segments.get(sceneIndex);
      if (!segment || 'data' in segment) return segment;
      const { packets, position } = segment;
      return {
        packets,
        data: file.readBytes(position, getPrefixByteCount(segment, packets.length)),
      };
    },
    deleteSegment(sceneIndex) {
      const segment = segments.get(sceneIndex);
      if (segment && 'data' in segment) memoryByteCount -= segment.data.length;
      segments.delete(sceneIndex);
    },
  };
}
