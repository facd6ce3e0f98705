import { beforeEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// The real SafeAreaProvider renders no children until it receives native insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Looping animations would run a frame for every 16 ms that a test advances.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

setUpTests();

// The store keeps timers for retries and batched updates. A real one would fire outside act(), or
// keep the worker alive after its last test.
beforeEach(() => jest.useFakeTimers());

// In fake time. It outlasts a toast and the delay before a document is saved.
configure({ asyncUtilTimeout: 20_000 });
