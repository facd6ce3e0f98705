import { jest } from '@jest/globals';
import { setUpTests } from 'react-native-reanimated';

// The real SafeAreaProvider renders no children until it receives native insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
