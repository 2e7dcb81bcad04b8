import { saveManualAnchors } from '@/core/project/alignment-edits';
import { skipPhotos, unskipPhotos } from '@/core/project/photo-edits';
import { createSubjectRef } from '@/core/recognition/subject-ref';

import { createTestApp } from '../../dev/testing/create-test-app';
import { createMemoryPhotoLibrary } from '../../dev/testing/memory-photo-library';
import { createPhotoInputs, LEVEL_ANCHORS } from '../../dev/testing/project-builders';
import {
  createFaceCandidate,
  createScriptedRecognizer,
} from '../../dev/testing/scripted-recognizer';

const SUBJECT = createFaceCandidate(0.25, [0, 0]);
const MOVED_SUBJECT = createFaceCandidate(0.75, [0, 0]);
/** After the edit, this face is where the subject was. */
const STRANGER = createFaceCandidate(0.25, [0.9, 0]);
const FIRST_REVISION = { width: 4000, height: 3000, modificationTimeMs: 1 };

const runBackgroundWork = () => jest.advanceTimersByTimeAsync(1000);

jest.useFakeTimers();

/** Opens a project of the chosen photo, an automatic one and a manual one. */
async function openProject() {
  let revision = FIRST_REVISION;
  const { stores } = await createTestApp({
    photoLibrary: { ...createMemoryPhotoLibrary(), getRevision: async () => revision },
    subjectRecognizer: createScriptedRecognizer(() =>
      revision === FIRST_REVISION ? [SUBJECT] : [STRANGER, MOVED_SUBJECT],
    ),
  });
  const projects = stores.projects.getState();
  const subjectRef = createSubjectRef('asset-0', SUBJECT);
  const { id, photos } = await projects.createProject({ subjectRef }, createPhotoInputs(3));
  async function editProject(edit, ...parameters) {
    projects.editProject(id, (project) => edit(project, ...parameters));
    await runBackgroundWork();
  }
  await runBackgroundWork();
  await editProject(saveManualAnchors, photos[2].id, LEVEL_ANCHORS);
  return {
    editProject,
    photoIds: photos.map((photo) => photo.id),
    getProject: () => stores.projects.getState().projects[id],
    async undoEdit() {
      projects.stepHistory(id, 'undo');
      await runBackgroundWork();
    },
    async enterForeground(nextRevision) {
      revision = nextRevision;
      stores.recognition.getState().handleForegroundChange(true);
      await runBackgroundWork();
    },
  };
}

const EXPECTED_PHOTOS = [
  { alignStatus: 'auto', anchors: MOVED_SUBJECT.anchors },
  { alignStatus: 'auto', anchors: MOVED_SUBJECT.anchors },
  { alignStatus: 'needsReview', anchors: LEVEL_ANCHORS },
];

test.each([{ width: 2000 }, { modificationTimeMs: 2 }])(
  'after an edit to %j, automatic photos are recognised again and a manual one needs review',
  async (edit) => {
    const app = await openProject();
    const unedited = app.getProject();
    await app.enterForeground(FIRST_REVISION);
    expect(app.getProject()).toBe(unedited);

    const revision = { ...FIRST_REVISION, ...edit };
    await app.enterForeground(revision);
    const { photos, updatedAt } = app.getProject();
    expect(photos).toMatchObject(EXPECTED_PHOTOS);
    expect(photos[2].width).toBe(revision.width);
    expect(updatedAt).not.toBe(unedited.updatedAt);
  },
);

test('skip and undo restore no stale alignment, and rescoring keeps the manual anchors', async () => {
  const app = await openProject();
  await app.editProject(skipPhotos, app.photoIds);
  await app.enterForeground({ ...FIRST_REVISION, modificationTimeMs: 2 });
  expect(app.getProject().photos).toMatchObject(new Array(3).fill({ alignStatus: 'skipped' }));
  await app.editProject(unskipPhotos, app.photoIds);
  expect(app.getProject().photos).toMatchObject(EXPECTED_PHOTOS);

  await app.undoEdit();
  await app.undoEdit();
  expect(app.getProject().photos).toMatchObject(EXPECTED_PHOTOS);

  await app.editProject(saveManualAnchors, app.photoIds[1], MOVED_SUBJECT.anchors);
  expect(app.getProject().photos[2]).toMatchObject(EXPECTED_PHOTOS[2]);
});
