import { fireEventAsync, screen } from '@testing-library/react-native';

import { writeProject } from '@/db/projects';

import { createTestApp } from '../../../dev/testing/create-test-app';
import { pressControl } from '../../../dev/testing/press-control';
import { buildProject } from '../../../dev/testing/project-builders';
import { renderScreen } from '../../../dev/testing/render-screen';
import { EditorScreen } from './editor-screen';

test('the editor changes a project through its tabs and filmstrip, and flags a missing photo', async () => {
  const app = await createTestApp();
  const photos = [
    { takenAt: '2024-05-31T23:30:00' },
    { alignStatus: 'needsReview' },
    { assetId: 'deleted' },
  ];
  await writeProject(app.services.keyValueStore, buildProject(photos));
  const { getUrl } = await renderScreen(EditorScreen, {
    app,
    route: 'project/[projectId]/index',
    url: '/project/project',
  });
  await pressControl('Photo 2, Needs a look');
  await pressControl('Rotate');
  expect(screen.getByRole('button', { name: 'Photo 3, Missing' })).toBeOnTheScreen();
  expect(screen.getByText('2 of 3 photos')).toBeOnTheScreen();

  await pressControl('Timing', 'tab');
  await fireEventAsync.changeText(screen.getByLabelText('Tempo in BPM'), '98,5');
  await pressControl('Motion', 'tab');
  await pressControl('Wave');
  await pressControl('Frame', 'tab');
  await pressControl('Stack', 'radio');
  await pressControl('Signature', 'tab');
  await pressControl('Age', 'radio');
  await pressControl('None, locked', 'radio');

  const { project } = app.stores.projects.getState().projects;
  expect(project).toMatchObject({
    bpm: 98.5,
    background: { type: 'stack' },
    captionKind: 'age',
    signatureKind: 'details',
  });
  expect(project.photos[1].rotation).toBe(90);
  expect(project.motionPath[0]).toEqual({ x: 0.3, y: 0.42 });
  expect(getUrl()).toBe('/paywall?reason=signature');
});
