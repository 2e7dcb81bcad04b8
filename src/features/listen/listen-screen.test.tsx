import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AppError, type ErrorCode } from '@/core/errors';
import type { Microphone } from '@/core/tempo/types';

import type { Signal } from '../../../dev/audio/synthesize-signal';
import { createTestApp } from '../../../dev/testing/create-test-app';
import { createManualMicrophone } from '../../../dev/testing/manual-microphone';
import { renderScreen } from '../../../dev/testing/render-screen';
import { ListenScreen } from './listen-screen';

const INITIAL_TIMING = { timingMode: 'ms', bpm: 120 } as const;

async function openListenScreen(overrides: Partial<Microphone> = {}) {
  const microphone = { ...createManualMicrophone(), ...overrides };
  const app = await createTestApp({ microphone, createId: () => 'project' });
  await app.stores.projects.getState().createProject(INITIAL_TIMING, []);
  const { getUrl } = await renderScreen(ListenScreen, {
    app,
    route: 'project/[projectId]/listen',
    url: '/project/project/listen',
  });
  return {
    microphone,
    getUrl,
    getProject: () => app.stores.projects.getState().projects.project,
    async playSignal(signal: Signal, durationSeconds = 10) {
      await waitFor(() => expect(microphone.getOpenStreamCount()).toBe(1));
      await act(async () => microphone.emitSignal(signal, 8000, durationSeconds));
    },
  };
}

async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

const createRejection = (code: ErrorCode) => () => Promise.reject(new AppError(code, code));

test('asks before the permission prompt, then applies the halved and rounded tempo', async () => {
  const { microphone, playSignal, getProject, getUrl } = await openListenScreen({
    needsPermissionPrompt: async () => true,
  });
  await screen.findByText('Match your music');
  expect(microphone.getOpenStreamCount()).toBe(0);
  await pressButton('Continue');
  await playSignal({ type: 'drumLoop', bpm: 124.6 });

  await screen.findByText('124.6 BPM');
  expect(screen.getByRole('button', { name: 'Double' })).toBeDisabled();
  await pressButton('Half');
  await screen.findByText('62.3 BPM');
  await pressButton('Round to 62');
  expect(getProject()).toMatchObject(INITIAL_TIMING);
  await pressButton('Apply');

  expect(getProject()).toMatchObject({ timingMode: 'bpm', bpm: 62 });
  await waitFor(() => expect(getUrl()).toBe('/project/project'));
});

test('explains silence, noise and an interruption, and releases the microphone on Close', async () => {
  const { microphone, playSignal, getProject } = await openListenScreen();
  await playSignal({ type: 'silence' });
  await screen.findByText('Didn’t hear anything');

  await pressButton('Retry');
  await playSignal({ type: 'noise' });
  await screen.findByText("Couldn't find a steady beat — try a louder or steadier section");
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();

  await pressButton('Retry');
  await playSignal({ type: 'noise' }, 3);
  await screen.findByText('7');
  await act(async () => microphone.emitInterruption());
  await screen.findByText('Listening was interrupted');

  await pressButton('Retry');
  await playSignal({ type: 'noise' }, 1);
  await pressButton('Close');
  await waitFor(() => expect(microphone.getOpenStreamCount()).toBe(0));
  expect(getProject()).toMatchObject(INITIAL_TIMING);
});

test('opens the system settings after a denial', async () => {
  const openSettings = jest.fn(async () => undefined);
  await openListenScreen({ openStream: createRejection('permissionDenied'), openSettings });
  await pressButton('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('offers no settings when the device has no microphone', async () => {
  await openListenScreen({ openStream: createRejection('microphoneMissing') });
  await screen.findByText('No microphone found');
  expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull();
});
