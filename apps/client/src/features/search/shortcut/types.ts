/** Calls `onPress` for Ctrl+K and Command+K, until the returned function is called. */
export type ShortcutSubscriber = (onPress: () => void) => (() => void) | undefined;
