import { randomUUID } from 'node:crypto';

import { getSubjectKey } from '@/core/project/alignment-edits';
import { addPhotos, removePhoto, rotatePhoto } from '@/core/project/photo-edits';

import { createMemoryKeyValueStore } from '../../dev/testing/memory-key-value-store';
import { buildProject, createPhotoInputs, LEVEL_ANCHORS } from '../../dev/testing/project-builders';
import { createProjectStore } from './project-store';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchStore(keyValueStore = createMemoryKeyValueStore(), getTier = () => 'pro') {
  const { getState } = createProjectStore({ keyValueStore, createId: randomUUID }, getTier);
  await jest.advanceTimersByTimeAsync(0);
  return { getState, keyValueStore };
}

async function launchWithProject(photoCount, ...parameters) {
  const store = await launchStore(...parameters);
  const project = await store
    .getState()
    .createProject({ name: 'Trip' }, createPhotoInputs(photoCount));
  const setBpm = (bpm, groupKey) =>
    store.getState().editProject(project.id, (current) => ({ ...current, bpm }), groupKey);
  return {
    ...store,
    project,
    id: project.id,
    setBpm,
    getProject: () => store.getState().projects[project.id],
  };
}

test('edits are stored within half a second, and a project with pending photos loads at launch', async () => {
  const { keyValueStore, id, setBpm } = await launchWithProject(2);
  [100, 101, 102].forEach((bpm) => setBpm(bpm));
  await jest.advanceTimersByTimeAsync(500);
  const { getState } = await launchStore(keyValueStore);
  expect(getState().summaries).toMatchObject([{ id, name: 'Trip', photoCount: 2 }]);
  expect(getState().projects[id].bpm).toBe(102);
});

test('a group of edits is one undo step, and undo keeps later recognition results', async () => {
  const { getState, project, id, setBpm, getProject } = await launchWithProject(2);
  [100, 90, 80].forEach((bpm) => setBpm(bpm, 'drag'));
  getState().applyRecognitionResults(id, getSubjectKey(project), [
    { photoId: project.photos[0].id, alignStatus: 'auto', anchors: LEVEL_ANCHORS, photoSize: null },
  ]);
  getState().stepHistory(id, 'undo');
  expect(getProject()).toMatchObject({
    bpm: 120,
    photos: [{ alignStatus: 'auto' }, { alignStatus: 'pending' }],
  });
  expect(getState().stepHistory(id, 'undo')).toBe('unchanged');
  getState().stepHistory(id, 'redo');
  expect(getProject().bpm).toBe(80);
});

test('after Pro ends, a large project stays editable but cannot grow by adding, duplicating or undo', async () => {
  let tier = 'pro';
  const { getState, project, id, getProject } = await launchWithProject(12, undefined, () => tier);
  tier = 'free';
  expect(getState().editProject(id, (current) => removePhoto(current, project.photos[0].id))).toBe(
    'applied',
  );
  expect(getState().stepHistory(id, 'undo')).toBe('photoLimit');
  expect(
    getState().editProject(id, (current) =>
      addPhotos(current, createPhotoInputs(1, 50), randomUUID),
    ),
  ).toBe('photoLimit');
  expect(await getState().duplicateProject(id)).toBe('photoLimit');
  expect(getProject().photos).toHaveLength(11);
});

test('corrupt and newer records are reported and kept beside a good one', async () => {
  const records = {
    'project:project': JSON.stringify(buildProject(1)),
    'project:corrupt': '{"schemaVersion":1,"id":"corr',
    'project:newer': JSON.stringify({ ...buildProject(1), id: 'newer', schemaVersion: 2 }),
  };
  const { getState, keyValueStore } = await launchStore(createMemoryKeyValueStore(records));
  expect(await getState().loadProject('newer')).toBeNull();
  expect(getState().summaries.map(({ id }) => id)).toEqual(['project']);
  expect(getState().readFailures).toEqual({ corrupt: 'corrupt', newer: 'newerVersion' });
  for (const [key, value] of Object.entries(records))
    expect(await keyValueStore.getItem(key)).toBe(value);
});

test('a failed save is reported and repeated until it succeeds', async () => {
  const { getState, keyValueStore, id, setBpm } = await launchWithProject(1);
  const setItem = jest
    .spyOn(keyValueStore, 'setItem')
    .mockRejectedValue(new Error('quota exceeded'));
  setBpm(77);
  await expect(getState().createProject({}, [])).rejects.toMatchObject({ code: 'storageFull' });
  await jest.advanceTimersByTimeAsync(1000);
  expect(getState().hasSaveFailed).toBe(true);
  setItem.mockRestore();
  await jest.advanceTimersByTimeAsync(3000);
  expect(getState().hasSaveFailed).toBe(false);
  expect(JSON.parse(await keyValueStore.getItem(`project:${id}`)).bpm).toBe(77);
});

test('a deleted project is not written again by a pending save or a late edit', async () => {
  const { getState, keyValueStore, id, setBpm } = await launchWithProject(1);
  [90, 91].forEach((bpm) => setBpm(bpm));
  await getState().deleteProject(id);
  expect(setBpm(92)).toBe('unchanged');
  await jest.advanceTimersByTimeAsync(5000);
  expect(await keyValueStore.getAllKeys()).toEqual([]);
});

test('an unsaved edit is applied again to the record that another tab wrote', async () => {
  let notifyChange;
  const keyValueStore = {
    ...createMemoryKeyValueStore(),
    subscribeToExternalChanges: (listener) => (notifyChange = listener),
  };
  const { project, id, setBpm } = await launchWithProject(1, keyValueStore);
  [90, 91].forEach((bpm) => setBpm(bpm));
  await keyValueStore.setItem(
    `project:${id}`,
    JSON.stringify(rotatePhoto(project, project.photos[0].id)),
  );
  notifyChange(`project:${id}`);
  await jest.advanceTimersByTimeAsync(500);
  expect(JSON.parse(await keyValueStore.getItem(`project:${id}`))).toMatchObject({
    bpm: 91,
    photos: [{ rotation: 90 }],
  });
});

test('an edit whose result could not be read back is refused', async () => {
  const { setBpm, getProject } = await launchWithProject(1);
  expect(() => setBpm(NaN)).toThrow();
  expect(getProject().bpm).toBe(120);
});
