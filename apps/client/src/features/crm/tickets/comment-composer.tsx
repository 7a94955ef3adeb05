import { ticketCommentCommands } from '@atrium/domain/crm/ticket-commands';
import { createId } from '@atrium/domain/engine/ids';
import type { ReactNode } from 'react';

import { useDispatch, useDraftText } from '#platform/data/client.ts';
import { Composer } from '#ui/composer/composer.tsx';

import { t } from './translations.ts';

export function CommentComposer({ ticketId, onSent }: { ticketId: string; onSent: () => void }): ReactNode {
  const dispatch = useDispatch();
  const [body, setBody] = useDraftText(`ticketComment/${ticketId}`);

  async function sendComment(): Promise<void> {
    if (!(await dispatch(ticketCommentCommands.create, { id: createId(), ticketId, body }))) return;
    setBody('');
    onSent();
  }

  return (
    <Composer label={t('comment')} value={body} onChangeText={setBody} onSend={() => void sendComment()} />
  );
}
