import Keyboard from '@lucide/icons/icons/keyboard';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { useHasLevel, useVisibleFeatures } from '#platform/data/viewer.ts';
import type { Hotkey, ScopedHotkey } from '#platform/hotkeys/registry.ts';
import { listHotkeys, useHotkeyListener, useHotkeys } from '#platform/hotkeys/use-hotkeys.ts';
import { useCurrentDestination } from '#platform/shell/use-current-destination.ts';
import { IconButton } from '#ui/button.tsx';
import { focusManager } from '#ui/focus-manager.ts';
import { useToastAction } from '#ui/toast.tsx';

import { HotkeyDialog } from './hotkey-dialog.tsx';
import { t } from './translations.ts';

/** The dialog is open while it has `hotkeys`. */
const useDialogStore = create<{ hotkeys?: ScopedHotkey[] }>(() => ({}));

const openDialog = (): void => useDialogStore.setState({ hotkeys: listHotkeys() });
const closeDialog = (): void => useDialogStore.setState({ hotkeys: undefined });

const GENERAL_HOTKEYS: Hotkey[] = [
  { keys: ['j', 'Alt+ArrowDown'], label: t('nextRow'), run: () => focusManager.openAdjacentRow(1) },
  { keys: ['k', 'Alt+ArrowUp'], label: t('previousRow'), run: () => focusManager.openAdjacentRow(-1) },
  { keys: ['F6'], label: t('nextPane'), run: () => focusManager.focusAdjacentPane(1) },
  { keys: ['Shift+F6'], label: t('previousPane'), run: () => focusManager.focusAdjacentPane(-1) },
  { keys: ['?'], label: t('title'), run: openDialog },
];

/** The first create action of the module that is on screen. */
function useCreateHotkey(): Hotkey | undefined {
  const destination = useCurrentDestination();
  const feature = useVisibleFeatures().find(
    (candidate) => destination && candidate.destination === destination,
  );
  const canWrite = useHasLevel(feature?.module ?? '', 'write');
  const action = canWrite ? feature?.createActions?.[0] : undefined;

  return action && { keys: ['c'], label: action.label, run: () => router.navigate(action.href) };
}

export function HotkeyHost(): ReactNode {
  const { hotkeys } = useDialogStore();
  const toastAction = useToastAction();

  useHotkeyListener();
  useHotkeys(GENERAL_HOTKEYS, 'general');
  useHotkeys([
    useCreateHotkey(),
    toastAction && { keys: ['z'], label: toastAction.label, run: toastAction.onPress },
  ]);
  useEffect(() => closeDialog, []);

  return hotkeys && <HotkeyDialog hotkeys={hotkeys} onClose={closeDialog} />;
}

export function HotkeyButton(): ReactNode {
  return Platform.OS === 'web' && <IconButton icon={Keyboard} label={t('title')} onPress={openDialog} />;
}
