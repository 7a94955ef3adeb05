import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import type { ConversationParameters } from '../hrefs.ts';

/** Where a message list opens: at `sequence`, or without one at its end. */
export interface Anchor {
  /** Changes with every jump, also to the same message again. */
  readonly key: number;
  readonly sequence?: number | undefined;
  readonly isLinked?: boolean;
}

/** Follows the route's `parameter`, and removes it from the route so that the same link works again. */
export function useAnchor(
  parameter: 'message' | 'reply',
  initialSequence: number | undefined,
): [anchor: Anchor, moveToEnd: () => void] {
  const navigation = useNavigation<{ setParams: (parameters: Partial<ConversationParameters>) => void }>();
  const linkedSequence =
    Number.parseInt(useLocalSearchParams<ConversationParameters>()[parameter] ?? '', 10) || undefined;
  const [anchor, setAnchor] = useState<Anchor>({ key: 0, sequence: initialSequence });
  const [handledSequence, setHandledSequence] = useState<number>();

  if (linkedSequence !== handledSequence) {
    setHandledSequence(linkedSequence);
    if (linkedSequence) setAnchor({ key: anchor.key + 1, sequence: linkedSequence, isLinked: true });
  }

  useEffect(() => {
    if (linkedSequence) navigation.setParams({ [parameter]: undefined });
  }, [navigation, parameter, linkedSequence]);

  return [anchor, () => setAnchor(({ key }) => ({ key: key + 1 }))];
}
