import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '@/core/errors';
import { saveManualAnchors } from '@/core/project/alignment-edits';
import type { Project } from '@/core/project/schema';

import { createTestApp } from '../../../dev/testing/create-test-app';
import { pressControl } from '../../../dev/testing/press-control';
import { createPhotoInputs, LEVEL_ANCHORS } from '../../../dev/testing/project-builders';
import { renderScreen } from '../../../dev/testing/render-screen';
import {
  createFaceCandidate,
  createScriptedRecognizer,
} from '../../../dev/testing/scripted-recognizer';
import { SubjectScreen } from './subject-screen';

const FACES = [createFaceCandidate(0.25, [1, 0]), createFaceCandidate(0.75, [0, 1])];

async function renderForSelection(getCandidates: Parameters<typeof createScriptedRecognizer>[0]) {
  const app = await createTestApp({ subjectRecognizer: createScriptedRecognizer(getCandidates) });
  const assets = await app.services.photoLibrary.listAssets({
    albumId: null,
    offset: 0,
    limit: 3,
    order: 'oldestFirst',
  });
  app.stores.selection.getState().updateSelection({ assets });
  const { getUrl } = await renderScreen(SubjectScreen, { app, route: 'subject' });
  async function submitChoice(label: string): Promise<{ project: Project; url: string }> {
    await pressControl(label);
    await waitFor(() => expect(getUrl()).toMatch(/^\/project\//));
    expect(app.stores.selection.getState().assets).toEqual([]);
    return { project: Object.values(app.stores.projects.getState().projects)[0]!, url: getUrl() };
  }
  return submitChoice;
}

test('asks before Back drops a typed word', async () => {
  await renderForSelection(() => []);
  await pressControl('Text', 'radio');
  await fireEventAsync.changeText(screen.getByLabelText('Word or brand name'), 'Cafe');
  await pressControl('Back');
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

test('offers the first photo that has a pet, and follows the tapped one', async () => {
  const submitChoice = await renderForSelection(({ assetId, subjectType }) => {
    if (assetId === 'asset-0') throw new AppError('photoUnreadable', 'damaged');
    if (assetId === 'asset-1' || subjectType !== 'pet') return [{ ...FACES[0]!, confidence: 0.3 }];
    return FACES.map((face, index) => ({ ...face, species: index === 0 ? 'dog' : 'cat' }));
  });
  expect(await screen.findByText('No face found')).toBeOnTheScreen();
  await pressControl('Pet', 'radio');
  await pressControl('Cat 2', 'radio');
  expect(screen.getByText('Photo 3 of 3')).toBeOnTheScreen();
  const { project, url } = await submitChoice('Continue');
  expect(project).toMatchObject({
    name: 'January 2024',
    subjectType: 'pet',
    subjectRef: { assetId: 'asset-2', species: 'cat', embedding: [0, 1] },
  });
  expect(url).toBe(`/project/${project.id}`);
});

test('a model failure offers manual markers and Retry', async () => {
  const getCandidates = jest
    .fn()
    .mockRejectedValueOnce(new AppError('modelUnavailable', 'offline'));
  await renderForSelection(getCandidates.mockResolvedValue(FACES));
  expect(await screen.findByLabelText('Place markers')).toBeEnabled();
  await pressControl('Retry');
  expect(await screen.findByLabelText('Face 1')).toBeChecked();
});

test('checks a word as it is typed, and suggests each word of the photo once', async () => {
  const submitChoice = await renderForSelection(({ subjectType }) =>
    subjectType === 'text' ? ['Café', 'CAFE', 'Open'].map((text) => ({ ...FACES[0]!, text })) : [],
  );
  await pressControl('Text', 'radio');
  const typeWord = (text: string) =>
    fireEventAsync.changeText(screen.getByLabelText('Word or brand name'), text);
  expect(screen.getByLabelText('Word or brand name')).toHaveProp('maxLength', 500);
  await typeWord('a'.repeat(41));
  expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Continue')).toBeDisabled();
  await typeWord('Кафе');
  expect(screen.getByText(/reads Latin letters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Place markers')).toBeEnabled();
  await typeWord('');
  expect(screen.queryByLabelText('CAFE')).toBeNull();
  await pressControl('Café');
  const { project } = await submitChoice('Continue');
  expect(project).toMatchObject({ name: 'Café', subjectType: 'text', subjectText: 'Café' });
});

test('Anything opens Review on the first photo', async () => {
  const submitChoice = await renderForSelection(() => []);
  await pressControl('Anything', 'radio');
  const { project, url } = await submitChoice('Place markers');
  expect(project.subjectType).toBe('custom');
  expect(url).toBe(`/project/${project.id}/review?photoId=${project.photos[0]!.id}`);
});

test('a change of subject asks before it discards manual alignments', async () => {
  const app = await createTestApp({ subjectRecognizer: createScriptedRecognizer(() => FACES) });
  const { createProject, editProject } = app.stores.projects.getState();
  const { id, photos } = (await createProject(
    { subjectType: 'custom' },
    createPhotoInputs(2),
  )) as Project;
  editProject(id, (project) => saveManualAnchors(project, photos[1]!.id, LEVEL_ANCHORS));
  const getProject = () => app.stores.projects.getState().projects[id]!;
  await renderScreen(SubjectScreen, { app, route: 'subject', url: `/subject?projectId=${id}` });
  await pressControl('Person', 'radio');
  await pressControl('Face 2', 'radio');
  await pressControl('Continue');
  await pressControl('Cancel');
  expect(getProject().photos[1]).toMatchObject({ alignStatus: 'manual', anchors: LEVEL_ANCHORS });
  await pressControl('Continue');
  await pressControl('Change subject');
  expect(getProject().subjectRef?.embedding).toEqual([0, 1]);
  expect(getProject().photos[1]!.alignStatus).not.toBe('manual');
});
