import pLimit from 'p-limit';

import type { CacheKey } from '../cache-store';
import { throwIfAborted } from '../errors';
import type { DecodedPhoto } from '../scene/rasterizer';
import { decodeDetection, encodeDetection } from './detection-codec';
import { createPersonDetector } from './person/create-person-detector';
import type {
  Detection,
  DetectionRequest,
  DetectorContext,
  SubjectDetector,
  SubjectRecognizer,
} from './types';

type DetectorTable = Readonly<Record<DetectionRequest['subjectType'], SubjectDetector>>;

/** Increase it when a change of a model or a detector makes cached detections stale. */
const DETECTION_VERSION = 1;

function createDetectors(context: DetectorContext): DetectorTable {
  return {
    person: createPersonDetector(context),
  };
}

function getCacheKey({ assetId, subjectType, subjectText, effort }: DetectionRequest): CacheKey {
  const query = subjectType === 'text' ? subjectText : null;
  return {
    namespace: effort === 'screening' ? 'search' : 'detections',
    assetId,
    variant: [subjectType, DETECTION_VERSION, effort, query ?? ''].join('-'),
  };
}

/** Runs one request at a time, so that at most one photo is decoded in memory. */
export function createSubjectRecognizer(context: DetectorContext): SubjectRecognizer {
  const { rasterizer, cacheStore } = context;
  const detectors = createDetectors(context);
  const runExclusively = pLimit(1);

  async function runDetector(request: DetectionRequest, signal?: AbortSignal): Promise<Detection> {
    const photosByMaxSize = new Map<number, Promise<DecodedPhoto>>();
    async function loadPhoto(maxSize: number): Promise<DecodedPhoto> {
      throwIfAborted(signal);
      const photo =
        photosByMaxSize.get(maxSize) ?? rasterizer.decodePhoto(request.assetId, maxSize);
      photosByMaxSize.set(maxSize, photo);
      return photo;
    }
    try {
      return await detectors[request.subjectType](request, loadPhoto);
    } finally {
      for (const result of await Promise.allSettled(photosByMaxSize.values())) {
        if (result.status === 'fulfilled') result.value.dispose();
      }
    }
  }

  async function readCachedDetection(key: CacheKey): Promise<Detection | null> {
    const bytes = await cacheStore.read(key);
    return bytes && decodeDetection(bytes);
  }

  return {
    concurrency: 1,
    async detect(request, signal) {
      throwIfAborted(signal);
      const key = getCacheKey(request);
      const cachedDetection = await readCachedDetection(key);
      if (cachedDetection) return cachedDetection;
      const detection = await runExclusively(runDetector, request, signal);
      await cacheStore.write(key, encodeDetection(detection));
      return detection;
    },
  };
}
