import './hermes-globals.ts';
import { singleTabGroup } from '@atrium/sync/tabs';
import Constants from 'expo-constants';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Storage } from 'expo-sqlite/kv-store';
import { Appearance } from 'react-native';

import type { Ports } from '#ports/ports.ts';

import { phoneMeetings } from './meetings/phone-meetings.ts';
import { createNativeCalls } from './native-calls/native-calls.ts';
import { phoneAudio } from './phone-audio.ts';
import { openPhoneFileStore } from './phone-file-store.ts';
import { phoneFiles } from './phone-files.ts';
import { phoneMedia, phonePermissions } from './phone-media.ts';
import { watchPhoneNetwork } from './phone-network.ts';
import { phoneNotifications } from './phone-notifications.ts';
import { secureTokenStore } from './secure-token-store.ts';
import { createSipPhone } from './sip/sip-phone.ts';
import { createSqliteStorage } from './sqlite-storage.ts';
import { openWebSocket } from './web-socket.ts';

export function createProductionPorts(): Ports {
  return {
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL as string | undefined,
    canChooseServer: true,
    credentials: secureTokenStore,
    deviceName: Constants.deviceName,
    preferences: {
      getItem: (key) => Storage.getItemSync(key),
      setItem: (key, value) => Storage.setItemSync(key, value),
      removeItem: (key) => void Storage.removeItemSync(key),
    },
    applyTheme: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
    notifications: phoneNotifications,
    openStorage: async (name) =>
      createSqliteStorage(await openDatabaseAsync(name), () => deleteDatabaseAsync(name)),
    openFileStore: openPhoneFileStore,
    userFiles: phoneFiles,
    audio: phoneAudio,
    media: phoneMedia,
    meetings: phoneMeetings,
    nativeCalls: createNativeCalls(),
    permissions: phonePermissions,
    phone: createSipPhone({ media: phoneMedia, onNetworkChange: watchPhoneNetwork }),
    openTabGroup: () => singleTabGroup,
    openSocket: openWebSocket,
    onNetworkChange: watchPhoneNetwork,
  };
}
