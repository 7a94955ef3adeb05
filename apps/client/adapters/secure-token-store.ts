import type { RefreshTokenStore } from '@atrium/sync/api/api-client';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const TOKEN_KEY = 'refreshToken';

// Readable while the phone is locked, since work in the background needs the session too.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: RefreshTokenStore = {
  readToken: async () => (await getItemAsync(TOKEN_KEY, OPTIONS)) ?? undefined,
  writeToken: (token) =>
    token === undefined ? deleteItemAsync(TOKEN_KEY, OPTIONS) : setItemAsync(TOKEN_KEY, token, OPTIONS),
};
