import { act, screen } from '@testing-library/react-native';

import { createSubjectRef } from '@/core/recognition/subject-ref';

import { createTestApp } from '../../../dev/testing/create-test-app';
import { createMemoryPhotoLibrary } from '../../../dev/testing/memory-photo-library';
import { pressControl } from '../../../dev/testing/press-control';
import { renderScreen } from '../../../dev/testing/render-screen';
import {
  createFaceCandidate,
  createScriptedRecognizer,
} from '../../../dev/testing/scripted-recognizer';
import { FindScreen } from './find-screen';

const SUBJECT = createFaceCandidate(0.25, [0, 0]);
const CANDIDATES = {
  'asset-0': [SUBJECT],
  'asset-1': [SUBJECT],
  'asset-2': [createFaceCandidate(0.75, [0.4, 0])],
  'asset-3': [],
};

async function renderFindScreen({ permission = 'granted', subjectType = 'person' } = {}) {
  const app = await createTestApp({
    photoLibrary: { ...createMemoryPhotoLibrary(4), getPermission: async () => permission },
    subjectRecognizer: createScriptedRecognizer(({ assetId }) => CANDIDATES[assetId]),
  });
  const { projects } = app.stores;
  const { id } = await projects
    .getState()
    .createProject({ subjectType, subjectRef: createSubjectRef('asset-0', SUBJECT) }, [
      { assetId: 'asset-0', width: 400, height: 300, takenAt: null, placeName: null },
    ]);
  await renderScreen(FindScreen, {
    app,
    route: 'project/[projectId]/find',
    url: `/project/${id}/find`,
  });
  return {
    getPhotos: () => projects.getState().projects[id].photos,
    undoEdit: () => projects.getState().stepHistory(id, 'undo'),
  };
}

it('adds the ticked matches with their anchors, oldest first, as one undo step', async () => {
  const { getPhotos, undoEdit } = await renderFindScreen();
  await pressControl('Search');
  await pressControl(/^Not sure, photo 1/, 'checkbox');
  await pressControl(/^Matches, photo 1/, 'checkbox');
  await pressControl('Add 2 photos');
  expect(await screen.findByText('Added 2 photos.')).toBeOnTheScreen();
  expect(getPhotos().slice(1)).toMatchObject([
    {
      assetId: 'asset-1',
      alignStatus: 'auto',
      anchors: SUBJECT.anchors,
      takenAt: '2024-01-02T12:00:00',
    },
    { assetId: 'asset-2', alignStatus: 'manual', isBulkAccepted: true },
  ]);
  await act(async () => undoEdit());
  expect(getPhotos()).toHaveLength(1);
});

it.each([
  [{ permission: 'denied' }, 'Photo access is off'],
  [{ permission: 'limited' }, 'Only the photos you allowed are searched.'],
  [{ subjectType: 'custom' }, 'Can’t search for this subject'],
])('explains the state %j', async (options, expectedText) => {
  await renderFindScreen(options);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
