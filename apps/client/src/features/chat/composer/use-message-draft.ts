import type { Attachment } from '@atrium/domain/attachments/attachment';
import { editMessage, sendMessage } from '@atrium/domain/chat/message-commands';
import type { Message } from '@atrium/domain/chat/rows';
import { createId } from '@atrium/domain/engine/ids';

import type { AttachmentDraft } from '#platform/attachments/use-attachment-draft.ts';
import { DRAFT_PREFIX, useDispatch, useDraftText, useLocalValue } from '#platform/data/client.ts';

import { getScopeKey, type TimelineScope } from '../timeline/timeline.ts';
import { useReportTyping } from '../timeline/typing.tsx';

type EditDraft = Pick<Message, 'id' | 'body'>;

interface MessageDraft {
  readonly text: string;
  readonly canSubmit: boolean;
  readonly setText: (text: string) => void;
  readonly submitDraft: (mentions: string[] | undefined) => Promise<void>;
  /** Sends the clip by itself, and leaves the draft as it is. Absent during an edit. */
  readonly sendVoiceClip?: (clip: Attachment) => Promise<boolean>;
}

/** The message that is being edited. It is kept apart from the draft of the next message. */
export function useEditDraft(
  scope: TimelineScope,
): [EditDraft | undefined, (draft: EditDraft | null) => void] {
  return useLocalValue(`${DRAFT_PREFIX}${getScopeKey(scope)}/edit`);
}

/** Submitting clears the draft at once, so that a second Enter cannot repeat it, and restores it on a refusal. */
export function useMessageDraft(
  scope: TimelineScope,
  attachmentDraft: AttachmentDraft,
  onSent: () => void,
): MessageDraft {
  const dispatch = useDispatch();
  const reportTyping = useReportTyping(scope);
  const [body, setBody] = useDraftText(getScopeKey(scope));
  const [editDraft, setEditDraft] = useEditDraft(scope);

  if (editDraft) {
    return {
      text: editDraft.body,
      // The text of a message with attachments may be removed, and the command refuses it for others.
      canSubmit: true,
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

  async function dispatchMessage(
    content: Partial<Pick<Message, 'body' | 'mentions' | 'attachments'>>,
  ): Promise<boolean> {
    const isQueued = await dispatch(sendMessage, { id: createId(), ...scope, ...content });
    if (isQueued) onSent();
    return isQueued;
  }

  return {
    text: body,
    canSubmit: !attachmentDraft.isAdding && (body.trim() !== '' || attachmentDraft.attachments.length > 0),
    sendVoiceClip: (clip) => dispatchMessage({ attachments: [clip] }),
    setText,
    async submitDraft(mentions) {
      setText('');
      const isQueued = await attachmentDraft.submitAttachments((attachments) =>
        dispatchMessage({ body, mentions, attachments }),
      );
      if (!isQueued) setBody(body);
    },
  };
}
