import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createTestApp } from '../../../dev/testing/create-test-app';
import { pressControl } from '../../../dev/testing/press-control';
import { renderScreen } from '../../../dev/testing/render-screen';
import { WelcomeScreen } from './welcome-screen';

test('Start opens Projects and is remembered at the next launch', async () => {
  const { services, getUrl } = await renderScreen(WelcomeScreen, { route: 'welcome' });
  await pressControl('Start');
  expect(getUrl()).toBe('/');
  const { stores } = await createTestApp({ keyValueStore: services.keyValueStore });
  expect(stores.settings.getState().hasSeenWelcome).toBe(true);
});

test('the video loops without stopping the music of other apps', async () => {
  useReducedMotion.mockReturnValue(false);
  await renderScreen(WelcomeScreen, { route: 'welcome' });
  const { player } = screen.UNSAFE_getByType('VideoView').props;
  expect(player).toMatchObject({ loop: true, muted: true, audioMixingMode: 'mixWithOthers' });
  expect(player.play).toHaveBeenCalledTimes(1);
});
