import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestApp, type TestApp } from '../../../dev/testing/create-test-app';
import { createMemoryKeyValueStore } from '../../../dev/testing/memory-key-value-store';
import { pressControl } from '../../../dev/testing/press-control';
import { createPhotoInputs } from '../../../dev/testing/project-builders';
import { renderScreen } from '../../../dev/testing/render-screen';
import { ProjectsScreen } from './projects-screen';

// Jest loads Swipeable's CommonJS build, whose callbacks Babel cannot turn into worklets.
// Metro loads its source, which has no such warning.
const logError = console.error;
jest.spyOn(console, 'error').mockImplementation((message, ...details) => {
  if (!String(message).includes('are worklets and some are not')) logError(message, ...details);
});

async function renderProjects(app: TestApp, names: string[] = [], photoCount = 2) {
  // Pending photos count towards the length, and a result would arrive outside act().
  jest.spyOn(app.services.subjectRecognizer, 'detect').mockReturnValue(new Promise(() => {}));
  await app.stores.settings.getState().updateSettings({ hasSeenWelcome: true });
  for (const name of names) {
    await app.stores.projects.getState().createProject({ name }, createPhotoInputs(photoCount));
  }
  return renderScreen(ProjectsScreen, { app });
}

async function selectMenuItem(projectName: string, label: string) {
  await pressControl(`Options for ${projectName}`);
  await pressControl(label, 'menuitem');
}

test('the first launch opens Welcome', async () => {
  const { getUrl } = await renderScreen(ProjectsScreen);
  expect(getUrl()).toBe('/welcome');
});

test('the empty state leads to the picker', async () => {
  const { getUrl } = await renderProjects(await createTestApp());
  expect(screen.getByText('No projects yet')).toBeVisible();
  await pressControl('New project');
  expect(getUrl()).toBe('/picker');
});

test('the menu renames, duplicates and deletes a project', async () => {
  const { stores } = await renderProjects(await createTestApp(), ['Puppy year']);
  const getNames = () => stores.projects.getState().summaries.map(({ name }) => name);
  expect(screen.getByText(/^2 photos · 0:10 · /)).toBeVisible();
  await selectMenuItem('Puppy year', 'Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), '🐶'.repeat(41));
  await pressControl('Save');
  expect(screen.getByText(/^Use at most 80 characters/)).toBeVisible();
  expect(getNames()).toEqual(['Puppy year']);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Park days');
  await pressControl('Save');
  await selectMenuItem('Park days', 'Duplicate');
  await selectMenuItem('Park days', 'Delete');
  expect(getNames()).toHaveLength(2);
  await pressControl('Delete');
  expect(getNames()).toEqual(['Park days copy']);
});

test('after Pro ends a large project stays, and duplicating it offers the Paywall', async () => {
  const app = await createTestApp({ tier: 'pro' });
  const { stores, getUrl } = await renderProjects(app, ['Year'], 11);
  app.billingControls.setState({ tier: 'free' });
  await act(stores.entitlement.getState().refreshEntitlement);
  await selectMenuItem('Year', 'Duplicate');
  await pressControl('See Pro');
  expect(stores.projects.getState().summaries).toMatchObject([{ photoCount: 11 }]);
  expect(getUrl()).toBe('/paywall?reason=photoLimit');
});

test('unreadable records are reported beside good ones and stay unchanged', async () => {
  const records = { 'project:damaged': '{"id":', 'project:newer': '{"schemaVersion":2}' };
  const keyValueStore = createMemoryKeyValueStore(records);
  await renderProjects(await createTestApp({ keyValueStore }), ['Park days']);
  for (const text of ['Park days', /can’t be opened/, /Update Beatlock/]) {
    expect(screen.getByText(text)).toBeVisible();
  }
  for (const [key, text] of Object.entries(records)) {
    expect(await keyValueStore.getItem(key)).toBe(text);
  }
});
