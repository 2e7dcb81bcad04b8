/* global jest */
// Replaces the native side of libraries for the iOS and Android Jest projects.
require('react-native-gesture-handler/jestSetup');

// With a cold cache, the first test of a preset also transforms React Native.
jest.setTimeout(180_000);

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// With Reduce Motion, previews start paused and do not render outside `act`.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(() => true),
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `beatlock://${path}`,
  addEventListener: () => ({ remove: jest.fn() }),
  openSettings: jest.fn(async () => undefined),
  openURL: jest.fn(async () => true),
}));

jest.mock('expo-glass-effect', () => ({ isLiquidGlassAvailable: () => false }));

jest.mock('expo-media-library', () => require('./media-library-mock'));
jest.mock('expo-media-library/legacy', () => require('./media-library-mock'));

jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  createVideoPlayer: () => ({
    addListener: (_eventName, listener) => listener({ status: 'readyToPlay' }),
    generateThumbnailsAsync: async () => [],
    release: jest.fn(),
  }),
  useVideoPlayer(source, setUpPlayer) {
    const [player] = require('react').useState(() => {
      const addListener = () => ({ remove: jest.fn() });
      const newPlayer = { source, addListener, play: jest.fn(), pause: jest.fn() };
      setUpPlayer?.(newPlayer);
      return newPlayer;
    });
    return player;
  },
}));

// The jestSetup of FlashList 2.0.2 replaces FlashList with an export that no longer exists.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// React Native's own mocks never call these callbacks, and a menu waits for both.
const { Modal, Platform, View } = require('react-native');

View.prototype.measureInWindow = (callback) => callback(0, 0, 44, 44);
Modal.prototype.componentDidUpdate = function reportDismissal(previousProps) {
  const isDismissed = previousProps.visible && !this.props.visible;
  if (isDismissed && Platform.OS === 'ios') this.props.onDismiss?.();
};
