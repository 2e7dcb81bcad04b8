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
