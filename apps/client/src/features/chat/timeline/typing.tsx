import { typingSignal } from '@atrium/domain/chat/signals';
import { type ReactNode, useEffect, useRef, useState } from 'react';

import { useClient } from '#platform/data/client.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { getFirstName, useUserNames } from '#platform/people/directory.ts';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { t } from '../translations.ts';
import type { TimelineScope } from './timeline.ts';

const REPEAT_INTERVAL_MS = 3000;
const EXPIRY_MS = 2 * REPEAT_INTERVAL_MS;

/** The returned function can be called on every key press. */
export function useReportTyping(scope: TimelineScope): (isTyping: boolean) => void {
  const client = useClient();
  const lastReportTime = useRef(0);

  return (isTyping) => {
    const isDue = isTyping
      ? Date.now() - lastReportTime.current > REPEAT_INTERVAL_MS
      : lastReportTime.current > 0;
    if (!isDue) return;

    lastReportTime.current = isTyping ? Date.now() : 0;
    client.sendSignal(typingSignal, { ...scope, isTyping });
  };
}

function useTypingUserIds(scope: TimelineScope): string[] {
  const client = useClient();
  const userId = useUserId();
  const [userIds, setUserIds] = useState<string[]>([]);

  useEffect(() => {
    const expiryTimers = new Map<string, ReturnType<typeof setTimeout>>();

    function setTyping(senderId: string, isTyping: boolean): void {
      clearTimeout(expiryTimers.get(senderId));
      if (isTyping) {
        expiryTimers.set(
          senderId,
          setTimeout(() => setTyping(senderId, false), EXPIRY_MS),
        );
      } else expiryTimers.delete(senderId);
      setUserIds([...expiryTimers.keys()]);
    }

    const unsubscribe = client.onSignal(typingSignal, ({ conversationId, parentId, isTyping }, senderId) => {
      const isInScope = conversationId === scope.conversationId && parentId === scope.parentId;
      if (isInScope && senderId !== null && senderId !== userId) setTyping(senderId, isTyping);
    });
    return () => {
      unsubscribe();
      expiryTimers.forEach((timer) => clearTimeout(timer));
    };
  }, [client, scope, userId]);

  return userIds;
}

function describeTyping([first, second, third]: readonly string[]): string {
  if (first === undefined) return '';
  if (second === undefined) return t('onePersonTyping', { first });
  return third === undefined ? t('twoPeopleTyping', { first, second }) : t('severalPeopleTyping');
}

/** It keeps its height when empty, so that the messages above do not move. */
export function TypingIndicator({ scope }: { scope: TimelineScope }): ReactNode {
  const styles = useStyles();
  const names = useUserNames(useTypingUserIds(scope)).map(getFirstName);

  return (
    <Text variant="caption" color="text3" numberOfLines={1} style={styles.line}>
      {describeTyping(names)}
    </Text>
  );
}

const useStyles = createStyleHook(({ isPhone }) => ({
  line: { minHeight: 22, paddingVertical: 3, paddingHorizontal: isPhone ? GUTTER : 20 },
}));
