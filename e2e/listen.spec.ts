import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { synthesizeSignal } from '../dev/audio/synthesize-signal';
import { CHROMIUM_LAUNCH_OPTIONS } from '../dev/harness/environment';
import { getButton, openSampleEditor, readOpenProject } from './support/editor';
import { expectAccessible } from './support/expect-accessible';
import { expect, test } from './support/fixtures';

const BPM = 104;
const INITIAL_TIMING = { timingMode: 'ms', msPerPhoto: 300, bpm: 120 } as const;
const AUDIO_PATH = join(tmpdir(), `beatlock-microphone-${process.pid}.wav`);

test.use({
  launchOptions: {
    ...CHROMIUM_LAUNCH_OPTIONS,
    args: [
      ...CHROMIUM_LAUNCH_OPTIONS.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${AUDIO_PATH}`,
    ],
  },
});

test.beforeAll(() => {
  execFileSync(
    'ffmpeg',
    ['-v', 'error', '-y', '-f', 'f32le', '-ar', '48000', '-i', '-', AUDIO_PATH],
    {
      input: synthesizeSignal({ type: 'drumLoop', bpm: BPM }, 48_000, 15),
    },
  );
});

test.afterAll(() => rmSync(AUDIO_PATH));

test('acceptance 6: a denied microphone shows a message and Settings, and keeps the timing', async ({
  page,
  context,
}) => {
  // An empty list denies every permission.
  await context.grantPermissions([]);
  await openSampleEditor(page, { photoCount: 1, settings: INITIAL_TIMING });
  await getButton(page, 'Listen').click();

  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await getButton(page, 'Open Settings').click();
  await expect(page.getByText('Find Microphone and choose Allow')).toBeVisible();
  expect(await readOpenProject(page)).toMatchObject(INITIAL_TIMING);

  await context.grantPermissions(['microphone']);
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Listening…')).toBeVisible();
});

test('applies the tempo of a beat at the microphone, and releases the device', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['microphone']);
  await openSampleEditor(page, { photoCount: 1, settings: INITIAL_TIMING });
  const tracks = await page.evaluateHandle(() => {
    const openedTracks: MediaStreamTrack[] = [];
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      openedTracks.push(...stream.getTracks());
      return stream;
    };
    return openedTracks;
  });
  const getTrackStates = () => tracks.evaluate((list) => list.map((track) => track.readyState));

  await getButton(page, 'Listen').click();
  await expect(page.getByText('Listening…')).toBeVisible();
  await page.goBack();
  await expect.poll(getTrackStates).toEqual(['ended']);

  await getButton(page, 'Listen').click();
  await expect(page.getByText(/\d+% confidence/)).toBeVisible();
  expect(await getTrackStates()).toEqual(['ended', 'ended']);
  await expectAccessible(page);
  await getButton(page, 'Apply').click();

  await expect(page).toHaveURL(/\/project\/[^/]+$/);
  const project = await readOpenProject(page);
  expect(project?.timingMode).toBe('bpm');
  // Chromium's fake device runs in real time and drops samples on a busy machine.
  expect(Math.abs((project?.bpm ?? 0) / BPM - 1)).toBeLessThan(0.02);
});
