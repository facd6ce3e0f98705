import { jest } from '@jest/globals';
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

// A lazily imported screen is transformed while a query waits for it.
configure({ asyncUtilTimeout: 20_000 });
