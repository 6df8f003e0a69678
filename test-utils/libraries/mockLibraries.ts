// Import this before any adapter. Each native library then resolves to its fake in `native`.
import { native as mockNative, resetNativeState } from './nativeState';

export { native } from './nativeState';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fs'));

jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes: Uint8Array) => Buffer.from(bytes).toString('base64'),
  toByteArray(text: string) {
    if (!/^[A-Za-z0-9+/]*={0,2}$/.test(text)) {
      throw new Error('Input is not valid base64-encoded data');
    }
    return new Uint8Array(Buffer.from(text, 'base64'));
  },
}));

// The library implements Node's API.
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));

jest.mock('react-native-tts', () => ({
  __esModule: true,
  get default() {
    return mockNative.tts;
  },
}));

jest.mock('react-native-nitro-sound', () => ({
  get Sound() {
    return mockNative.sound;
  },
}));

jest.mock('react-native-nitro-image', () => ({
  get Images() {
    return mockNative.images;
  },
}));

jest.mock('@react-native-clipboard/clipboard', () => ({
  __esModule: true,
  get default() {
    return mockNative.clipboard;
  },
}));

jest.mock('react-native-permissions', () => ({
  ...jest.requireActual('react-native-permissions/mock'),
  request: mockForward(() => mockNative.permissions, 'request'),
}));

jest.mock('react-native-image-picker', () => ({
  launchCamera: mockForward(() => mockNative.imagePicker, 'launch'),
  launchImageLibrary: mockForward(() => mockNative.imagePicker, 'launch'),
}));

jest.mock('react-native-keychain', () => {
  const getKeychain = () => mockNative.keychain;
  return {
    ACCESS_CONTROL: { DEVICE_PASSCODE: 'DevicePasscode' },
    ACCESSIBLE: {
      WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
    },
    ERROR_CODE: { AUTH_CANCELED: 'E_AUTH_CANCELED' },
    STORAGE_TYPE: {
      AES_GCM: 'KeystoreAESGCM',
      AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth',
    },
    getGenericPassword: mockForward(getKeychain, 'getGenericPassword'),
    isPasscodeAuthAvailable: mockForward(
      getKeychain,
      'isPasscodeAuthAvailable',
    ),
    resetGenericPassword: mockForward(getKeychain, 'resetGenericPassword'),
    setGenericPassword: mockForward(getKeychain, 'setGenericPassword'),
  };
});

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: '*/*' },
  pick: mockForward(() => mockNative.dialogs, 'pick'),
}));

jest.mock('react-native-share', () => ({
  open: mockForward(() => mockNative.dialogs, 'share'),
}));

jest.mock('react-native-print', () => ({
  print: mockForward(() => mockNative.dialogs, 'print'),
}));

jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: mockForward(() => mockNative.dialogs, 'generatePdf'),
}));

/** Returns a function that calls a method of the current test's fake. */
function mockForward<Name extends string>(
  getFake: () => Record<Name, (...args: never[]) => unknown>,
  methodName: Name,
) {
  return (...args: never[]) => getFake()[methodName](...args);
}

beforeEach(resetNativeState);
