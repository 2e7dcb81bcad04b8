import { setImmediate as flushPromises } from 'node:timers/promises';

import { saveManualAnchors } from '@/core/project/alignment-edits';
import type { Project } from '@/core/project/schema';

import { createMemoryKeyValueStore } from '../../dev/testing/memory-key-value-store';
import { createMemoryPhotoLibrary } from '../../dev/testing/memory-photo-library';
import { LEVEL_ANCHORS } from '../../dev/testing/project-builders';
import { completePendingMetadata, readPhotoInputs } from './photo-metadata';
import { createProjectStore } from './project-store';

const METADATA = {
  width: 400,
  height: 300,
  takenAt: '2024-05-31T23:30:00',
  gps: { latitude: 38.72, longitude: -9.14 },
};

function createServices(photoCount: number) {
  let nextId = 0;
  return {
    keyValueStore: createMemoryKeyValueStore(),
    createId: () => `id-${nextId++}`,
    photoLibrary: {
      ...createMemoryPhotoLibrary(photoCount),
      getMetadata: jest.fn(async () => METADATA),
    },
    findPlaceName: jest.fn(async () => 'Lisbon'),
  };
}

function launchStore(services: ReturnType<typeof createServices>) {
  const projects = createProjectStore(services, () => 'pro');
  completePendingMetadata(services, projects);
  return projects;
}

async function createProject(services: ReturnType<typeof createServices>) {
  const projects = launchStore(services);
  const assets = await services.photoLibrary.listAssets({
    albumId: null,
    offset: 0,
    limit: 2000,
    order: 'oldestFirst',
  });
  const project = await projects
    .getState()
    .createProject({}, await readPhotoInputs(services, assets, 0));
  return { projects, project: project as Project };
}

test('a project of 2,000 photos opens before slow metadata arrives, which keeps later edits', async () => {
  const services = createServices(2000);
  let releaseMetadata!: (metadata: typeof METADATA) => void;
  services.photoLibrary.getMetadata.mockReturnValue(
    new Promise((resolve) => (releaseMetadata = resolve)),
  );
  const { projects, project } = await createProject(services);
  expect(project.photos.filter((photo) => photo.isMetadataPending && photo.takenAt)).toHaveLength(
    2000,
  );

  const decodedSize = { width: 300, height: 400 };
  projects
    .getState()
    .editProject(project.id, (current) =>
      saveManualAnchors(current, project.photos[0]!.id, LEVEL_ANCHORS, decodedSize),
    );
  releaseMetadata(METADATA);
  await flushPromises();
  await projects.getState().flushSaves();

  const { photos } = projects.getState().projects[project.id]!;
  expect(photos[0]).toMatchObject({ ...decodedSize, anchors: LEVEL_ANCHORS, placeName: 'Lisbon' });
  expect(photos[1999]).toMatchObject({
    width: 400,
    takenAt: METADATA.takenAt,
    placeName: 'Lisbon',
  });
  expect(JSON.stringify(photos)).not.toMatch(/isMetadataPending|latitude/);
});

test('place names that fail to load are added at the next launch', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = createServices(1);
  services.findPlaceName.mockRejectedValue(new Error('offline'));
  const { projects, project } = await createProject(services);
  await flushPromises();
  await projects.getState().flushSaves();
  expect(project.photos[0]).toMatchObject({ width: 400, placeName: null });

  services.findPlaceName.mockResolvedValue('Lisbon');
  const relaunched = launchStore(services);
  await relaunched.getState().loadProject(project.id);
  await flushPromises();
  await relaunched.getState().flushSaves();
  expect(relaunched.getState().projects[project.id]!.photos[0]!.placeName).toBe('Lisbon');
});
