import '@shopify/flash-list/jestSetup';
import fc from 'fast-check';
import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

fc.configureGlobal({ seed: 20_260_101 });
setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./fakes/FakeModal').FakeModal,
}));
