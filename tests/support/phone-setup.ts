import 'react-native-gesture-handler/jestSetup';
import 'react-native-unistyles/mocks';
import '../../unistyles';
import './stack-trace-setup';

import { configure } from '@testing-library/react-native';

jest.mock('expo-audio', () => jest.requireActual('./fake-device/audio'));
jest.mock('expo-video', () => jest.requireActual('./fake-device/video-player'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// expo-router's testing library installs this mock, which omits the hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

configure({ asyncUtilTimeout: 10_000 });

// The preset's mock would record React's two calls for each component that it renders.
performance.now = Date.now;
