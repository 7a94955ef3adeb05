import { editMessage, sendMessage } from '@atrium/domain/chat/message-commands';
import type { Message } from '@atrium/domain/chat/rows';
import { createId } from '@atrium/domain/engine/ids';

import { DRAFT_PREFIX, useDispatch, useDraftText, useLocalValue } from '#platform/data/client.ts';

import { getScopeKey, type TimelineScope } from './timeline.ts';
import { useReportTyping } from './typing.tsx';

type EditDraft = Pick<Message, 'id' | 'body'>;

interface MessageDraft {
  readonly text: string;
  readonly setText: (text: string) => void;
  readonly submitDraft: (mentions: string[] | undefined) => Promise<void>;
}

/** The message that is being edited. It is kept apart from the draft of the next message. */
export function useEditDraft(
  scope: TimelineScope,
): [EditDraft | undefined, (draft: EditDraft | null) => void] {
  return useLocalValue(`${DRAFT_PREFIX}${getScopeKey(scope)}/edit`);
}

/** Submitting clears the draft at once, so that a second Enter cannot repeat it, and restores it on a refusal. */
export function useMessageDraft(scope: TimelineScope, onSent: () => void): MessageDraft {
  const dispatch = useDispatch();
  const reportTyping = useReportTyping(scope);
  const [body, setBody] = useDraftText(getScopeKey(scope));
  const [editDraft, setEditDraft] = useEditDraft(scope);

  if (editDraft) {
    return {
      text: editDraft.body,
      setText: (text) => setEditDraft({ ...editDraft, body: text }),
      async submitDraft(mentions) {
        setEditDraft(null);
        if (!(await dispatch(editMessage, { ...editDraft, mentions }))) setEditDraft(editDraft);
      },
    };
  }

  function setText(text: string): void {
    setBody(text);
    reportTyping(text !== '');
  }

  return {
    text: body,
    setText,
    async submitDraft(mentions) {
      setText('');
      if (await dispatch(sendMessage, { id: createId(), ...scope, body, mentions })) onSent();
      else setBody(body);
    },
  };
}
