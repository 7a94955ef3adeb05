export interface Recipient {
  readonly userId: string;
  /** The user's setting for this topic, which the calling module stores. Defaults to `all`. */
  readonly level?: 'all' | 'mentions' | 'none';
  readonly isMentioned?: boolean;
}

export interface RecipientState {
  readonly isDoNotDisturb: boolean;
  readonly disabledModules: readonly string[];
  /** The topics on screen, on all the user's devices. */
  readonly shownTopics: readonly string[];
}

/** The one rule that decides whether a user who may read the linked row is alerted. */
export function shouldAlert(
  { module, topic }: { readonly module: string; readonly topic: string },
  { level = 'all', isMentioned = false }: Recipient,
  state: RecipientState,
): boolean {
  const isMuted = level === 'none' || (level === 'mentions' && !isMentioned);

  return (
    !isMuted &&
    !state.isDoNotDisturb &&
    !state.disabledModules.includes(module) &&
    !state.shownTopics.includes(topic)
  );
}
