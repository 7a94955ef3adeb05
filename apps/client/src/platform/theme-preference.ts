import { createStore, type StoreApi } from 'zustand';

import type { Ports, ThemePreference } from '#ports/ports.ts';

const THEME_KEY = 'atrium.theme';

export const THEME_PREFERENCES: readonly ThemePreference[] = ['system', 'light', 'dark'];

/** The preference belongs to the device, so it also applies while signed out. */
export function createThemeStore({ preferences, applyTheme }: Ports): StoreApi<ThemePreference> {
  const storedValue = preferences.getItem(THEME_KEY);
  const store = createStore(
    () => THEME_PREFERENCES.find((preference) => preference === storedValue) ?? 'system',
  );

  applyTheme(store.getState());
  store.subscribe((preference) => {
    applyTheme(preference);
    preferences.setItem(THEME_KEY, preference);
  });
  return store;
}
