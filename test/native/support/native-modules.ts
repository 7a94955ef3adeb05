/** Replaces what only a phone has. Everything above these modules, the app's adapters included, is the real code. */
import 'react-native-gesture-handler/jestSetup';
import { Platform } from 'react-native';
import { WebSocket } from 'ws';

// The app's entry point also loads them first.
import '../../../apps/client/adapters/hermes-globals.ts';
import './call-modules.ts';
import { appGroupValues } from './notifications.ts';

jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardStickyView: 'KeyboardStickyView',
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-blob-util', () => jest.requireActual('./blob-util.ts'));
jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));
jest.mock('@livekit/react-native-webrtc', () => jest.requireActual('./webrtc.ts'));
jest.mock('expo-audio', () => jest.requireActual('./audio.ts').expoAudio);
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, { clearDiskCache: async () => true, clearMemoryCache: async () => true }),
}));

jest.mock('expo-task-manager', () => jest.requireActual('./notifications.ts').expoTaskManager);
jest.mock('expo-notifications', () => jest.requireActual('./notifications.ts').expoNotifications);
jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./modal.tsx'));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-sqlite/kv-store', () => {
  const items = new Map();
  return {
    Storage: {
      getItemSync: (key) => items.get(key) ?? null,
      setItemSync: (key, value) => items.set(key, value),
      removeItemSync: (key) => items.delete(key),
      clearSync: () => items.clear(),
    },
  };
});

jest.mock('expo-sqlite', () => {
  const { openMemoryDatabase } = jest.requireActual('../../support/sqlite.ts');
  const databases = new Map();
  return {
    openDatabaseAsync: (name) => databases.get(name) ?? databases.set(name, openMemoryDatabase()).get(name),
    deleteDatabaseAsync: async (name) => void databases.delete(name),
  };
});

if (Platform.OS === 'ios') {
  globalThis.expo.modules.ExtensionStorage = { setString: (key, value) => appGroupValues.set(key, value) };
}

globalThis.WebSocket = class extends WebSocket {
  constructor(...parameters) {
    super(...parameters);
    // Node throws an `error` event that has no listener, and React Native does not.
    this.on('error', () => {});
  }
};

// The transform inlines it, but skips expo-router.
Object.assign(process.env, { EXPO_OS: Platform.OS });
