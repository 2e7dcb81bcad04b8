import pLimit from 'p-limit';

import type { CacheKey } from '../cache-store';
import { throwIfAborted } from '../errors';
import { PROXY_SIZE, storeProxy } from '../preview/proxy';
import type { DecodedPhoto } from '../scene/rasterizer';
import { decodeDetection, encodeDetection } from './detection-codec';
import { createPersonDetector } from './person/create-person-detector';
import { createPetDetector } from './pet/create-pet-detector';
import { createTextDetector } from './text/create-text-detector';
import type {
  Detection,
  DetectionRequest,
  DetectorContext,
  SubjectDetector,
  SubjectRecognizer,
} from './types';

type DetectorTable = Readonly<Record<DetectionRequest['subjectType'], SubjectDetector>>;

/** Increase one when a change of a model or a detector makes its cached detections stale. */
const DETECTION_VERSIONS = { person: 1, pet: 2, text: 2 };

function createDetectors(context: DetectorContext): DetectorTable {
  return {
    person: createPersonDetector(context),
    pet: createPetDetector(context),
    text: createTextDetector(context),
  };
}

function getCacheKey({ assetId, subjectType, subjectText, effort }: DetectionRequest): CacheKey {
  const query = subjectType === 'text' ? subjectText : null;
  return {
    namespace: effort === 'screening' ? 'search' : 'detections',
    assetId,
    variant: [subjectType, DETECTION_VERSIONS[subjectType], effort, query ?? ''].join('-'),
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
      const detection = await detectors[request.subjectType](request, loadPhoto);
      const largestMaxSize = Math.max(...photosByMaxSize.keys());
      const { width, height } = detection.photoSize;
      const canSaveDecode = largestMaxSize >= PROXY_SIZE && Math.max(width, height) > PROXY_SIZE;
      // The preview then never decodes the original. Most screened photos are never previewed.
      if (canSaveDecode && request.effort !== 'screening') {
        await storeProxy(context, request.assetId, await photosByMaxSize.get(largestMaxSize)!);
      }
      return detection;
    } finally {
      for (const result of await Promise.allSettled(photosByMaxSize.values())) {
        if (result.status === 'fulfilled') result.value.dispose();
      }
    }
  }

  async function readDetection(request: DetectionRequest): Promise<Detection | null> {
    const bytes = await cacheStore.read(getCacheKey(request));
    return bytes && decodeDetection(bytes);
  }

  /** `screening` and `standard` share their results, except when screening rejected the photo. */
  async function findCachedDetection(request: DetectionRequest): Promise<Detection | null> {
    const detection = await readDetection(request);
    if (detection || request.effort === 'thorough') return detection;
    if (request.effort === 'screening') return readDetection({ ...request, effort: 'standard' });
    const screened = await readDetection({ ...request, effort: 'screening' });
    return screened?.candidates.length ? screened : null;
  }

  return {
    concurrency: 1,
    async detect(request, signal) {
      throwIfAborted(signal);
      const cachedDetection = await findCachedDetection(request);
      if (cachedDetection) return cachedDetection;
      const detection = await runExclusively(runDetector, request, signal);
      await cacheStore.write(getCacheKey(request), encodeDetection(detection));
      return detection;
    },
  };
}
