import { ORGANISATION } from '@atrium/domain/organisation/rows';

import type { Feature } from '#platform/feature.ts';

import { HotkeyButton, HotkeyHost } from './hotkey-host.tsx';

export const hotkeysFeature: Feature = {
  module: ORGANISATION,
  slots: { 'shell.overlay': HotkeyHost, 'topBar.actions': HotkeyButton },
};
