import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '@/core/errors';
import type { Anchors } from '@/core/geometry/types';
import type { ProjectPhoto } from '@/core/project/schema';
import type { Candidate } from '@/core/recognition/types';
import { writeProject } from '@/db/projects';

import { createTestApp, type TestApp } from '../../../dev/testing/create-test-app';
import { buildProject } from '../../../dev/testing/project-builders';
import { renderScreen } from '../../../dev/testing/render-screen';
import { ReviewScreen } from './review-screen';

const PHOTO_SIZE = { width: 1200, height: 900 };

function createCandidate(x: number): Candidate {
  const anchors: Anchors = [
    [x + 0.05, 0.4],
    [x + 0.15, 0.4],
  ];
  return { anchors, box: { x, y: 0.3, width: 0.2, height: 0.3 }, confidence: 0.5 };
}
const [FIRST_FACE, SECOND_FACE] = [createCandidate(0.1), createCandidate(0.6)];

async function openReview(
  photoFields: Partial<ProjectPhoto>[],
  { query = '', prepareApp }: { query?: string; prepareApp?(app: TestApp): void } = {},
) {
  const detection = { photoSize: PHOTO_SIZE, candidates: [FIRST_FACE, SECOND_FACE] };
  const app = await createTestApp({
    subjectRecognizer: { concurrency: 1, detect: async () => detection },
  });
  const project = buildProject(
    photoFields.map((fields) => ({
      ...PHOTO_SIZE,

      anchors: FIRST_FACE.anchors,
      ...fields,
    })),
  );
  await writeProject(app.services.keyValueStore, project);
  prepareApp?.(app);
  const { getUrl } = await renderScreen(ReviewScreen, {
    app,
    route: 'project/[projectId]/review',
    url: `/project/${project.id}/review${query}`,
  });
  fireEvent(await screen.findByTestId('review-stage'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
  return { getUrl, getPhotos: () => app.stores.projects.getState().projects[project.id]!.photos };
}

async function pressButton(name: string): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

describe('ReviewScreen', () => {
  afterEach(() => jest.useRealTimers());

  it('accepts no tap until a double tap that opened it has ended', async () => {
    jest.useFakeTimers();
    await openReview([{ alignStatus: 'needsReview' }]);
    expect(await screen.findByLabelText('Photo')).toBeBusy();
    await waitFor(() => expect(screen.getByLabelText('Photo')).not.toBeBusy());
  });

  it('moves the markers to another face with one tap, and saving resets the rotation', async () => {
    const { getPhotos, getUrl } = await openReview([{ alignStatus: 'auto', rotation: 90 }], {
      query: '?photoId=photo-0',
    });
    await pressButton('Move markers to face 2');
    await pressButton('Save');
    expect(getPhotos()).toMatchObject([
      { alignStatus: 'manual', anchors: SECOND_FACE.anchors, rotation: 0 },
    ]);
    await waitFor(() => expect(getUrl()).toBe('/project/project'));
  });

  it('lets a screen reader move a marker, and asks before closing loses it', async () => {
    const { getPhotos } = await openReview([{ alignStatus: 'needsReview' }]);
    fireEvent(await screen.findByRole('button', { name: 'Right marker' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await pressButton('Close');
    await pressButton('Save markers');
    const [left, right] = getPhotos()[0]!.anchors!;
    expect(left).toEqual(FIRST_FACE.anchors[0]);
    expect(right[1]).toBeGreaterThan(0.4);
  });

  it('skips a photo reversibly, with its anchors kept', async () => {
    const { getPhotos } = await openReview([
      { alignStatus: 'needsReview' },
      { alignStatus: 'needsReview' },
    ]);
    await pressButton('Skip');
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(getPhotos()[0]?.alignStatus).toBe('skipped');
    await pressButton('Back one photo');
    await pressButton('Include');
    expect(getPhotos()[0]).toMatchObject({
      alignStatus: 'needsReview',
      anchors: FIRST_FACE.anchors,
    });
  });

  it('explains a photo that cannot be opened, and opens it on another attempt', async () => {
    let decodePhoto: jest.SpyInstance | undefined;
    await openReview([{ alignStatus: 'failed', anchors: null }], {
      prepareApp({ services }) {
        decodePhoto = jest
          .spyOn(services.rasterizer, 'decodePhoto')
          .mockRejectedValue(new AppError('photoUnavailable', 'assetId is remote'));
      },
    });
    expect(await screen.findByText('Can’t open this photo')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    decodePhoto?.mockRestore();
    await pressButton('Retry');
    expect(await screen.findByRole('button', { name: 'Left marker' })).toBeOnTheScreen();
  });
});
