import type { ShortcutSubscriber } from './types.ts';

/** React Native reports no modifier keys. */
export const subscribeToShortcut: ShortcutSubscriber = () => undefined;
