export interface KeyPress {
  /** A `KeyboardEvent.key` after its modifiers, such as `Mod+k`. `Mod` is Ctrl or Command. */
  readonly chord: string;
  readonly isTyping: boolean;
  readonly isInDialog: boolean;
}

/** Reports the keys that are pressed. `handleKey` returns whether it used the key. */
export type KeySubscriber = (handleKey: (keyPress: KeyPress) => boolean) => (() => void) | undefined;
