import { randomUUID } from 'node:crypto';

import { formatRevision } from '@/core/photo/revision';
import { MAX_PROJECT_PHOTO_COUNT } from '@/core/project/schema';

import { createMemoryKeyValueStore } from '../../dev/testing/memory-key-value-store';
import storedProject from './fixtures/project-v1.json';
import { readProject } from './projects';

const readRecord = (record) =>
  readProject(
    createMemoryKeyValueStore({ [`project:${record.id}`]: JSON.stringify(record) }),
    record.id,
  );

test('a project that the app stored in format version 1 opens whole', async () => {
  expect(await readRecord(storedProject)).toEqual(storedProject);
});

test('a record without the caption and brightness fields opens with both off', async () => {
  const { captionKind, captionStartDate, isExposureNormalized, ...record } = storedProject;
  expect(await readRecord(record)).toEqual({
    ...record,
    captionKind: 'none',
    captionStartDate: null,
    isExposureNormalized: false,
  });
});

test('the largest project fits the 2 MiB that Android reads in one row', () => {
  const size = { width: 16_320, height: 12_240 };
  const photo = {
    ...size,
    id: randomUUID(),
    assetId: 'content://media/external/images/media/1000123456',
    assetRevision: formatRevision({ ...size, modificationTimeMs: Date.UTC(2030, 0) }),
    rotation: 270,
    alignStatus: 'skipped',
    statusBeforeSkip: 'needsReview',
    hasManualAnchors: true,
    anchors: new Array(2).fill([1 / 3, 1 / 7]),
    takenAt: '2024-05-31T23:30:00',
    placeName: 'San Fernando del Valle de Catamarca',
    isMetadataPending: true,
  };
  const record = { ...storedProject, photos: new Array(MAX_PROJECT_PHOTO_COUNT).fill(photo) };
  expect(Buffer.byteLength(JSON.stringify(record))).toBeLessThan(2_000_000);
});
