import Bluetooth from '@lucide/icons/icons/bluetooth';
import Volume2 from '@lucide/icons/icons/volume-2';
import { createStore, useStore } from 'zustand';

import type { AudioRoute, NativeCalls } from '#ports/native-calls.ts';
import type { CallControlProps } from '#ui/call-control.tsx';

import { t } from '../translations.ts';

const BROWSER_ROUTE = createStore<AudioRoute>(() => 'other');

/** Shows the system's audio route, which a headset or the system's call screen can also change. */
export function useSpeakerControl(nativeCalls: NativeCalls | undefined): CallControlProps | undefined {
  const route = useStore(nativeCalls?.audioRoute ?? BROWSER_ROUTE);
  if (!nativeCalls) return undefined;

  return {
    label: t(route === 'bluetooth' ? 'bluetooth' : 'speaker'),
    icon: route === 'bluetooth' ? Bluetooth : Volume2,
    isOn: route === 'speaker' || route === 'bluetooth',
    onPress: () => nativeCalls.setSpeaker(route !== 'speaker'),
  };
}
