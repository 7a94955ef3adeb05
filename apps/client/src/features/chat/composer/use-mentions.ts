import { EVERYONE_ALIAS, getUniqueAlias, indexAliases, listMentionedIds } from '@atrium/domain/chat/mentions';
import type { User } from '@atrium/domain/organisation/rows';
import { foldText } from '@atrium/domain/search/fold';
import { useMemo, useState } from 'react';

import { useUserId } from '#platform/data/viewer.ts';

import { useMembers } from '../use-members.ts';
import type { Caret } from './use-caret.ts';

const MAX_SUGGESTION_COUNT = 5;
const PARTIAL_MENTION = /(?:^|[\s(])@([^\s@]{0,50})$/;

export interface MentionSuggestion {
  readonly alias: string;
  /** Absent for @all. */
  readonly user?: User;
}

export interface MentionCompletion {
  readonly suggestions: readonly MentionSuggestion[];
  readonly activeIndex: number;
  readonly selectSuggestion: (suggestion: MentionSuggestion) => void;
}

interface Mentions extends MentionCompletion {
  /** Returns whether the suggestions used the key. */
  readonly handleKey: (key: string) => boolean;
  /** `undefined` while the members are unknown, which leaves it to the server. */
  readonly resolveMentions: () => string[] | undefined;
}

function matchesPrefix({ name, email }: User, prefix: string): boolean {
  return foldText(` ${name} ${email}`).includes(` ${prefix}`);
}

export function useMentions(
  conversationId: string,
  text: string,
  { textBefore, insertText }: Caret,
): Mentions {
  const userId = useUserId();
  const { members, isComplete } = useMembers(conversationId, text.includes('@'));
  const aliasIndex = useMemo(() => indexAliases(members), [members]);
  // Keyboard state lasts only until the text changes.
  const [keyState, setKeyState] = useState<{ text: string; activeIndex: number; isDismissed?: boolean }>();
  const { activeIndex = 0, isDismissed = false } = keyState?.text === text ? keyState : {};
  const typedName = isDismissed ? undefined : PARTIAL_MENTION.exec(textBefore)?.[1];

  const suggestions = useMemo((): MentionSuggestion[] => {
    if (typedName === undefined) return [];

    const prefix = foldText(typedName);
    const people = members
      .filter((user) => user.id !== userId && !user.isDisabled && matchesPrefix(user, prefix))
      .slice(0, MAX_SUGGESTION_COUNT)
      .map((user) => ({ user, alias: getUniqueAlias(user, aliasIndex) }));
    return members.length > 2 && EVERYONE_ALIAS.startsWith(prefix)
      ? [...people, { alias: EVERYONE_ALIAS }]
      : people;
  }, [typedName, members, aliasIndex, userId]);

  function selectSuggestion({ alias }: MentionSuggestion): void {
    insertText(`${alias} `, typedName?.length);
  }

  function handleKey(key: string): boolean {
    const activeSuggestion = suggestions[activeIndex];
    if (!activeSuggestion) return false;

    const { length } = suggestions;
    if (key === 'Enter' || key === 'Tab') selectSuggestion(activeSuggestion);
    else if (key === 'ArrowDown') setKeyState({ text, activeIndex: (activeIndex + 1) % length });
    else if (key === 'ArrowUp') setKeyState({ text, activeIndex: (activeIndex + length - 1) % length });
    else if (key === 'Escape') setKeyState({ text, activeIndex, isDismissed: true });
    else return false;
    return true;
  }

  return {
    suggestions,
    activeIndex,
    selectSuggestion,
    handleKey,
    resolveMentions: () => (isComplete ? listMentionedIds(text, aliasIndex) : undefined),
  };
}
