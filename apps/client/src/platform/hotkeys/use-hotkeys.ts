import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { createHotkeyRegistry, type Hotkey, type HotkeyScope } from './registry.ts';
import { subscribeToKeys } from './subscribe';

const { addSource, handleKey, listHotkeys } = createHotkeyRegistry();

export { listHotkeys };

export function useHotkeyListener(): void {
  useEffect(() => subscribeToKeys(handleKey), []);
}

/** Binds `hotkeys`, and lists them under `?`, while the component's route is the current one. */
export function useHotkeys(
  hotkeys: readonly (Hotkey | false | undefined)[],
  scope: HotkeyScope = 'screen',
): void {
  const navigation = useNavigation();
  const getHotkeys = useEffectEvent(() =>
    navigation.isFocused() ? hotkeys.flatMap((hotkey) => hotkey || []) : [],
  );

  useEffect(() => addSource({ scope, getHotkeys: () => getHotkeys() }), [scope]);
}
