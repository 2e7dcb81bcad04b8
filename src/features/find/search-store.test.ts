import { AppError } from '@/core/errors';
import { createProject } from '@/core/project/create-project';
import { createSubjectRef } from '@/core/recognition/subject-ref';

import { createTestServices } from '../../../dev/testing/create-test-services';
import { createMemoryPhotoLibrary } from '../../../dev/testing/memory-photo-library';
import {
  createFaceCandidate,
  createScriptedRecognizer,
} from '../../../dev/testing/scripted-recognizer';
import { createSearchStore } from './search-store';

const SUBJECT = createFaceCandidate(0.25, [1, 0]);

function createSearch({
  getCandidates = () => [SUBJECT],
  photoLibrary = createMemoryPhotoLibrary(4),
  settings,
  days = null,
}) {
  const project = createProject(
    { subjectRef: createSubjectRef('asset-0', SUBJECT), ...settings },
    [{ assetId: 'asset-0' }],
    () => 'id',
  );
  const recognizer = createScriptedRecognizer(getCandidates);
  const store = createSearchStore(createTestServices({ photoLibrary }), recognizer, project, {
    album: null,
    days,
  });
  return {
    async runAction(name) {
      store.getState()[name]();
      await jest.runAllTimersAsync();
      const state = store.getState();
      return {
        ...state,
        matches: state.matches.map(({ asset, isCertain }) => [asset.id, isCertain]),
      };
    },
  };
}

beforeEach(() => jest.useFakeTimers());

it.each([
  [
    'person',
    {},
    [createFaceCandidate(0.5, [1, 0.9]), createFaceCandidate(0.5, [1, 0.4]), SUBJECT],
    true,
  ],
  [
    'text',
    { subjectText: 'Cafe', subjectRef: null },
    [0.1, 0.5, 0.9].map((confidence) => ({ ...SUBJECT, confidence })),
    true,
  ],
  [
    'pet',
    { subjectRef: createSubjectRef('asset-0', { ...SUBJECT, species: 'cat' }) },
    ['dog', 'cat', 'cat'].map((species) => ({ ...createFaceCandidate(0.5, [0.8, 0.6]), species })),
    false,
  ],
])(
  'lists uncertain %s matches apart, and omits the rest',
  async (subjectType, settings, candidates, isBestCertain) => {
    const search = createSearch({
      settings: { subjectType, ...settings },
      getCandidates: ({ assetId }) => [candidates.at(Number(assetId.at(-1)) - 1)],
    });
    expect(await search.runAction('resumeSearch')).toMatchObject({
      status: 'done',
      matches: [
        ['asset-3', isBestCertain],
        ['asset-2', false],
      ],
    });
  },
);

it('withdraws the certainty of a face whose nearest matches are far from the subject', async () => {
  async function getCertainties(distances) {
    const search = createSearch({
      photoLibrary: createMemoryPhotoLibrary(distances.length),
      getCandidates: ({ assetId }) => [createFaceCandidate(0.25, [1, distances[assetId.at(-1)]])],
    });
    return (await search.runAction('resumeSearch')).matches.map(([, isCertain]) => isCertain);
  }
  expect(await getCertainties([0, 0.31])).toEqual([true]);
  expect(await getCertainties([0, 0.37, 0.36, 0.31])).toEqual([false, false, false]);
  expect(await getCertainties([0, 0.2, 0.25, 0.35])).toEqual([true, true, true]);
});

it('searches every page of the library, except the photos of the project', async () => {
  const search = createSearch({
    photoLibrary: createMemoryPhotoLibrary(1001),
    getCandidates: () => [],
  });
  expect(await search.runAction('resumeSearch')).toMatchObject({
    totalCount: 1000,
    searchedCount: 1000,
  });
});

it('includes both ends of a date range, also when they are swapped', async () => {
  const search = createSearch({
    photoLibrary: createMemoryPhotoLibrary(),
    days: ['2024-01-07', '2024-01-05'],
  });
  expect((await search.runAction('resumeSearch')).matches).toHaveLength(3);
});

it('reports nothing while paused, and resumes without a repeated match', async () => {
  const blockedDetections = [];
  const search = createSearch({
    getCandidates: ({ assetId }) =>
      assetId === 'asset-2' && blockedDetections.length === 0
        ? new Promise((resolve) => blockedDetections.push(resolve))
        : [SUBJECT],
  });
  await search.runAction('resumeSearch');
  blockedDetections[0]([SUBJECT]);
  expect(await search.runAction('pauseSearch')).toMatchObject({
    status: 'paused',
    searchedCount: 1,
  });
  expect(await search.runAction('resumeSearch')).toMatchObject({
    status: 'done',
    matches: [
      ['asset-3', true],
      ['asset-2', true],
      ['asset-1', true],
    ],
  });
});

it('stops at a model error, and continues past an unreadable photo', async () => {
  const errorCodes = ['modelUnavailable', 'photoUnreadable'];
  const search = createSearch({
    getCandidates({ assetId }) {
      if (assetId === 'asset-2') throw new AppError(errorCodes.shift(), 'injected failure');
      return [SUBJECT];
    },
  });
  expect(await search.runAction('resumeSearch')).toMatchObject({
    status: 'failed',
    searchedCount: 1,
  });
  expect(await search.runAction('resumeSearch')).toMatchObject({
    status: 'done',
    searchedCount: 3,
    unreadableCount: 1,
  });
});

it('downloads a remote photo only on request', async () => {
  const photoLibrary = {
    ...createMemoryPhotoLibrary(3),
    getAvailability: async ([assetId]) => [assetId === 'asset-2' ? 'remote' : 'available'],
    downloadAsset: jest.fn(),
  };
  const search = createSearch({ photoLibrary });
  expect(await search.runAction('resumeSearch')).toMatchObject({
    remoteCount: 1,
    unreadableCount: 0,
    matches: [['asset-1', true]],
  });
  expect(photoLibrary.downloadAsset).not.toHaveBeenCalled();
  expect(await search.runAction('searchRemotePhotos')).toMatchObject({
    remoteCount: 0,
    matches: [
      ['asset-1', true],
      ['asset-2', true],
    ],
  });
  expect(photoLibrary.downloadAsset.mock.calls).toEqual([['asset-2']]);
});
