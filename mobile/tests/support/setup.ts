/** Only the device is stood in for. The app, its navigator and the server are the real ones. */
import { cleanupAsync, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { installNetwork } from './device/network';
import { discardDevice, resetDevice } from './device/state';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('./device/modules').asyncStorage,
);
jest.mock('expo-secure-store', () => jest.requireActual('./device/modules').secureStore);
jest.mock('expo-network', () => jest.requireActual('./device/modules').network);
jest.mock('expo-localization', () => jest.requireActual('./device/modules').localization);
jest.mock('expo-crypto', () => jest.requireActual('./device/modules').crypto);
jest.mock('expo-notifications', () => jest.requireActual('./device/modules').notifications);
jest.mock('expo-file-system', () => jest.requireActual('./device/file-system'));
jest.mock('expo-image-picker', () => jest.requireActual('./device/pictures').imagePicker);
jest.mock('expo-document-picker', () => jest.requireActual('./device/pictures').documentPicker);
jest.mock('expo-image-manipulator', () => jest.requireActual('./device/pictures').imageManipulator);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock(
  'expo-screen-capture/build/ExpoScreenCapture',
  () => jest.requireActual('./device/modules').screenCapture,
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `expenseapproval:/${path}`,
  getLinkingURL: () => null,
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.0.0', extra: { apiUrl: JSON.parse(process.env.TEST_SERVER!).url } } },
}));

jest.mock('react-native/Libraries/Linking/Linking', () => ({
  __esModule: true,
  default: {
    addEventListener: (_event, listener) => jest.requireActual('./device/state').listen('link', listener),
    openSettings: jest.fn(),
    openURL: jest.fn(),
  },
}));

installNetwork();
configure({ asyncUtilTimeout: 20_000 });

// A real server answers when it likes, so updates cannot all be wrapped in `act`.
const logError = console.error;
console.error = (message, ...rest) => {
  if (!/not wrapped in act|not configured to support act/.test(String(message))) logError(message, ...rest);
};

beforeEach(resetDevice);

afterEach(async () => {
  await cleanupAsync();
  await discardDevice();
});
