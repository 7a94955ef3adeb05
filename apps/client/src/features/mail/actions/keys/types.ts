/** Gets a `KeyboardEvent.key`, and returns whether it handled it. */
export type KeyHandler = (key: string) => boolean;

/** Passes on the keys that are pressed outside inputs and dialogs. The latest subscriber gets them first. */
export type KeySubscriber = (handleKey: KeyHandler) => (() => void) | undefined;
