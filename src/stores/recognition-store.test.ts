import { AppError } from '@/core/errors';
import {
  acceptPhotos,
  changeSubject,
  resetToAutomatic,
  saveManualAnchors,
} from '@/core/project/alignment-edits';
import { removePhoto, skipPhotos } from '@/core/project/photo-edits';
import { createSubjectRef } from '@/core/recognition/subject-ref';

import { createTestApp } from '../../dev/testing/create-test-app';
import { createMemoryKeyValueStore } from '../../dev/testing/memory-key-value-store';
import { createPhotoInputs } from '../../dev/testing/project-builders';
import {
  createFaceCandidate,
  createScriptedRecognizer,
} from '../../dev/testing/scripted-recognizer';

const SUBJECT = createFaceCandidate(0.25, [0, 0]);
const SUBJECT_IN_SUNGLASSES = createFaceCandidate(0.5, [0, 0.7]);
const STRANGER = createFaceCandidate(0.75, [0.9, 0]);

const runBackgroundWork = () => jest.advanceTimersByTimeAsync(1000);
const neverResolve = () => new Promise(() => undefined);

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}

/** Launches the app. The first launch on `keyValueStore` creates a project of `assetIds`. */
async function launchApp(assetIds, getCandidates, keyValueStore = createMemoryKeyValueStore()) {
  const subjectRecognizer = createScriptedRecognizer(getCandidates);
  const { stores } = await createTestApp({ subjectRecognizer, keyValueStore });
  await runBackgroundWork();
  const projects = stores.projects.getState();
  const { id: projectId } =
    projects.summaries[0] ??
    (await projects.createProject(
      { subjectRef: createSubjectRef(assetIds[0], SUBJECT) },
      assetIds.map((assetId) => ({
        assetId,
        width: 400,
        height: 300,
        takenAt: null,
        placeName: null,
      })),
    ));
  await projects.loadProject(projectId);
  await runBackgroundWork();
  const getPhotos = () => stores.projects.getState().projects[projectId]?.photos;
  return {
    stores,
    projectId,
    getPhotos,
    photoIds: getPhotos().map(({ id }) => id),
    requests: subjectRecognizer.requests,
    getStatuses: () => getPhotos().map(({ alignStatus }) => alignStatus),
    async editProject(edit, ...parameters) {
      projects.editProject(projectId, (project) => edit(project, ...parameters));
      await runBackgroundWork();
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('a late result', () => {
  async function launchWithSlowPhoto() {
    const detection = createDeferred();
    const app = await launchApp(['a', 'b'], ({ assetId, subjectType }) => {
      if (subjectType === 'text') return neverResolve();
      return assetId === 'a' ? [SUBJECT] : detection.promise;
    });
    async function finishDetection() {
      detection.resolve([SUBJECT]);
      await runBackgroundWork();
    }
    return { ...app, photoId: app.photoIds[1], finishDetection };
  }

  it('is applied when nothing changed', async () => {
    const app = await launchWithSlowPhoto();
    expect(app.getStatuses()).toEqual(['auto', 'pending']);
    await app.finishDetection();
    expect(app.getPhotos()[1]).toMatchObject({ alignStatus: 'auto', anchors: SUBJECT.anchors });
  });

  it.each([
    [
      'a manual alignment',
      (app) => app.editProject(saveManualAnchors, app.photoId, STRANGER.anchors),
    ],
    ['a skip', (app) => app.editProject(skipPhotos, [app.photoId])],
    ['a removal', (app) => app.editProject(removePhoto, app.photoId)],
    [
      'a change of subject',
      (app) =>
        app.editProject(changeSubject, {
          subjectType: 'text',
          subjectText: 'Cafe',
          subjectRef: null,
        }),
    ],
    [
      'the deletion of the project',
      (app) => app.stores.projects.getState().deleteProject(app.projectId),
    ],
  ])('overwrites nothing after %s', async (_name, changeProject) => {
    const app = await launchWithSlowPhoto();
    await changeProject(app);
    const expectedPhotos = app.getPhotos();
    await app.finishDetection();
    expect(app.getPhotos()).toBe(expectedPhotos);
  });

  it.each([
    ['is applied on release', false, { alignStatus: 'auto', anchors: SUBJECT.anchors }],
    ['is dropped after a save', true, { alignStatus: 'manual', anchors: STRANGER.anchors }],
  ])('waits while the photo is held, and %s', async (_name, isSaved, expectedPhoto) => {
    const app = await launchWithSlowPhoto();
    const releasePhoto = app.stores.recognition.getState().holdPhoto(app.projectId, app.photoId);
    await app.finishDetection();
    expect(app.getStatuses()).toEqual(['auto', 'pending']);
    if (isSaved) await app.editProject(saveManualAnchors, app.photoId, STRANGER.anchors);
    releasePhoto();
    expect(app.getPhotos()[1]).toMatchObject(expectedPhoto);
  });
});

describe('flagged photos', () => {
  const CANDIDATES = {
    a: SUBJECT,
    b: SUBJECT_IN_SUNGLASSES,
    c: SUBJECT_IN_SUNGLASSES,
    d: STRANGER,
  };
  const launchWithFlaggedPhotos = () =>
    launchApp(['a', 'b', 'c', 'd'], ({ assetId }) => [CANDIDATES[assetId]]);

  it('are rescored after a manual confirmation, and again when it is undone', async () => {
    const app = await launchWithFlaggedPhotos();
    const initialStatuses = ['auto', 'needsReview', 'needsReview', 'needsReview'];
    expect(app.getStatuses()).toEqual(initialStatuses);
    await app.editProject(saveManualAnchors, app.photoIds[1], SUBJECT_IN_SUNGLASSES.anchors);
    expect(app.getStatuses()).toEqual(['auto', 'manual', 'auto', 'needsReview']);
    app.stores.projects.getState().stepHistory(app.projectId, 'undo');
    await runBackgroundWork();
    expect(app.getStatuses()).toEqual(initialStatuses);
  });

  it('gain no reference from Accept all', async () => {
    const app = await launchWithFlaggedPhotos();
    const requestCount = app.requests.length;
    await app.editProject(acceptPhotos, [app.photoIds[1]]);
    expect(app.requests).toHaveLength(requestCount);
    await app.editProject(resetToAutomatic, [app.photoIds[2]]);
    expect(app.getStatuses()).toEqual(['auto', 'manual', 'needsReview', 'needsReview']);
  });
});

describe('after a restart', () => {
  const assetIds = ['a', 'b', 'c'];
  const stallAfterFirstPhoto = ({ assetId }) => (assetId === 'a' ? [SUBJECT] : neverResolve());

  it('recognition resumes', async () => {
    const storage = createMemoryKeyValueStore();
    const killedApp = await launchApp(assetIds, stallAfterFirstPhoto, storage);
    expect(killedApp.getStatuses()).toEqual(['auto', 'pending', 'pending']);
    const app = await launchApp(assetIds, () => [SUBJECT], storage);
    expect(app.getStatuses()).toEqual(['auto', 'auto', 'auto']);
  });

  it('a photo in progress at two consecutive crashes is failed, and its neighbour is not', async () => {
    const storage = createMemoryKeyValueStore();
    await launchApp(assetIds, stallAfterFirstPhoto, storage);
    await launchApp(assetIds, stallAfterFirstPhoto, storage);
    const app = await launchApp(assetIds, () => [SUBJECT], storage);
    expect(app.getStatuses()).toEqual(['auto', 'failed', 'auto']);
    expect(app.requests.map(({ assetId }) => assetId)).not.toContain('b');
  });

  it('two reloads do not count as crashes', async () => {
    const storage = createMemoryKeyValueStore();
    for (let launchIndex = 0; launchIndex < 2; launchIndex++) {
      const { stores } = await launchApp(assetIds, stallAfterFirstPhoto, storage);
      stores.recognition.getState().handleForegroundChange(false);
    }
    const app = await launchApp(assetIds, () => [SUBJECT], storage);
    expect(app.getStatuses()).toEqual(['auto', 'auto', 'auto']);
  });
});

it('tries an unavailable photo again at the next launch and in the foreground, but not a damaged one', async () => {
  const storage = createMemoryKeyValueStore();
  const errorCodes = { b: 'photoUnavailable', c: 'photoUnavailable', d: 'photoUnreadable' };
  const launchWithErrors = () =>
    launchApp(
      ['a', 'b', 'c', 'd'],
      ({ assetId }) => {
        if (errorCodes[assetId]) throw new AppError(errorCodes[assetId], 'injected failure');
        return [SUBJECT];
      },
      storage,
    );
  expect((await launchWithErrors()).getStatuses()).toEqual(['auto', 'failed', 'failed', 'failed']);
  Object.assign(errorCodes, { b: null, d: null });
  const app = await launchWithErrors();
  expect(app.getStatuses()).toEqual(['auto', 'auto', 'failed', 'failed']);
  errorCodes.c = null;
  app.stores.recognition.getState().handleForegroundChange(true);
  await runBackgroundWork();
  expect(app.getStatuses()).toEqual(['auto', 'auto', 'auto', 'failed']);
});

it('a model error stops its own project only, whose photos stay pending until a retry', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  let isModelAvailable = false;
  const app = await launchApp(['a', 'b', 'c'], ({ subjectType }) => {
    if (isModelAvailable || subjectType === 'pet') return [SUBJECT];
    throw new AppError('modelUnavailable', 'injected load failure');
  });
  await app.stores.projects.getState().createProject({ subjectType: 'pet' }, createPhotoInputs(1));
  await runBackgroundWork();
  expect(app.stores.recognition.getState().stoppedProjectIds).toEqual([app.projectId]);
  await app.editProject(saveManualAnchors, app.photoIds[2], STRANGER.anchors);
  expect(app.getStatuses()).toEqual(['pending', 'pending', 'manual']);

  isModelAvailable = true;
  app.stores.recognition.getState().retryRecognition();
  await runBackgroundWork();
  expect(app.stores.recognition.getState().stoppedProjectIds).toEqual([]);
  expect(app.getStatuses()).toEqual(['auto', 'auto', 'manual']);
});
