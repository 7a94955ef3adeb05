import { ticketCommentCommands } from '@atrium/domain/crm/ticket-commands';
import { createId } from '@atrium/domain/engine/ids';
import type { ReactNode } from 'react';

import { AttachButtons } from '#platform/attachments/attach-buttons.tsx';
import { AttachmentTray } from '#platform/attachments/attachment-tray.tsx';
import type { AttachmentDraft } from '#platform/attachments/use-attachment-draft.ts';
import { useDispatch, useDraftText } from '#platform/data/client.ts';
import { Composer } from '#ui/composer/composer.tsx';

import { t } from './translations.ts';

interface CommentComposerProps {
  ticketId: string;
  draft: AttachmentDraft;
  onSent: () => void;
}

export function CommentComposer({ ticketId, draft, onSent }: CommentComposerProps): ReactNode {
  const dispatch = useDispatch();
  const [body, setBody] = useDraftText(`ticketComment/${ticketId}`);

  async function sendComment(): Promise<void> {
    // Cleared before the dispatch, so that a second Enter cannot repeat the comment.
    setBody('');
    const isQueued = await draft.submitAttachments((attachments) =>
      dispatch(ticketCommentCommands.create, { id: createId(), ticketId, body, attachments }),
    );
    if (isQueued) onSent();
    else setBody(body);
  }

  return (
    <Composer
      label={t('comment')}
      value={body}
      canSend={!draft.isAdding && (body.trim() !== '' || draft.attachments.length > 0)}
      header={<AttachmentTray draft={draft} />}
      tools={<AttachButtons draft={draft} />}
      onChangeText={setBody}
      onSend={() => void sendComment()}
    />
  );
}
