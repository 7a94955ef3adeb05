import { askAssistant } from '@atrium/domain/assistant/requests';
import { type AssistantTurn, assistantTurnKind } from '@atrium/domain/assistant/rows';
import { createId } from '@atrium/domain/engine/ids';
import type { Link } from '@atrium/domain/engine/kind';
import { useState } from 'react';

import { useClient } from '#platform/data/client.ts';
import { type LoadState, useRows } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { describeError } from '#platform/errors.ts';

const RECENT_TURN_COUNT = 200;

export type Mode = AssistantTurn['mode'];

export interface AssistantChat {
  /** Oldest first. */
  readonly turns: readonly AssistantTurn[];
  readonly isBusy: boolean;
  /** Why the last question was not accepted. */
  readonly error: string | undefined;
  /** Resolves to whether the server accepted the question. */
  readonly askQuestion: (question: string, mode: Mode) => Promise<boolean>;
}

/** Newest first. */
export function useRecentTurns(): LoadState & { rows: readonly AssistantTurn[] } {
  return useRows(assistantTurnKind, { where: { ownerId: useUserId() }, minRowCount: RECENT_TURN_COUNT });
}

/** Without `context`, a question has that of the chat's last turn. */
export function useAssistantChat(chatId: string, context?: Link): AssistantChat {
  const { api } = useClient();
  const turns = useRecentTurns()
    .rows.filter((turn) => turn.chatId === chatId)
    .reverse();
  const lastTurn = turns.at(-1);
  const [{ isSending, error }, setRequestState] = useState<{ isSending?: boolean; error?: string }>({});

  async function askQuestion(question: string, mode: Mode): Promise<boolean> {
    setRequestState({ isSending: true });
    try {
      await api.sendRequest(askAssistant, {
        id: createId(),
        chatId,
        mode,
        question,
        context: context ?? lastTurn?.context,
        utcOffsetMinutes: -new Date().getTimezoneOffset(),
      });
      setRequestState({});
      return true;
    } catch (requestError) {
      setRequestState({ error: describeError(requestError) });
      return false;
    }
  }

  return { turns, error, askQuestion, isBusy: isSending === true || lastTurn?.status === 'answering' };
}
