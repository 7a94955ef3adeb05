import type { ContactLog } from '@atrium/domain/contacts/log-rows';
import { truncateText } from '@atrium/domain/engine/text';
import { type ReactNode, useState } from 'react';

import { Button } from '#ui/button.tsx';
import { DeleteButton } from '#ui/delete-button.tsx';
import { formatDay } from '#ui/format.ts';
import { Section } from '#ui/section.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';

import { useDispatch } from '../data/client.ts';
import { useRows } from '../data/rows.ts';
import { useCanEdit } from '../data/viewer.ts';
import { useUserName } from '../people/directory.ts';
import { LogContactDialog } from './log-contact-dialog.tsx';
import { t } from './translations.ts';
import type { LogType } from './types.ts';

const COLLAPSED_NOTE_LENGTH = 240;

/** A logged mail can fill several screens. */
function LogNote({ note }: { note: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(note.length <= COLLAPSED_NOTE_LENGTH);

  return (
    <>
      <Text variant="label" color="text2" selectable>
        {isExpanded ? note : truncateText(note, COLLAPSED_NOTE_LENGTH)}
      </Text>
      {!isExpanded && <Button variant="link" label={t('expandNote')} onPress={() => setIsExpanded(true)} />}
    </>
  );
}

function LogEntry({ type, log }: { type: LogType; log: ContactLog }): ReactNode {
  const { id, channel, note, authorId, at } = log;
  const dispatch = useDispatch();
  const authorName = useUserName(authorId);
  const canDelete = useCanEdit(type.kind, id);

  return (
    <Row align="flex-start">
      <Column isFlexible gap={2}>
        <Text variant="label" weight={500}>
          {t(channel)}
        </Text>
        {note !== '' && <LogNote note={note} />}
        <Text variant="caption" color="text3">
          {`${authorName} · ${formatDay(at)}`}
        </Text>
      </Column>
      {canDelete && (
        <DeleteButton
          label={t('deleteLog')}
          title={t('deleteLogTitle')}
          message={t('deleteLogMessage')}
          onConfirm={() => void dispatch(type.commands.delete, { id })}
        />
      )}
    </Row>
  );
}

export function ContactLogSection({
  type,
  recordId,
  canEdit,
}: {
  type: LogType;
  recordId: string;
  canEdit: boolean;
}): ReactNode {
  const [isLogging, setIsLogging] = useState(false);
  const { rows: logs } = useRows(type.kind, {
    where: { [type.recordField]: recordId },
    orderBy: 'at',
    direction: 'desc',
  });

  return (
    <Section
      title={t('contactLog')}
      action={canEdit && <Button variant="link" label={t('logContact')} onPress={() => setIsLogging(true)} />}
    >
      {logs.length === 0 && (
        <Text variant="label" color="text3">
          {t('emptyContactLog')}
        </Text>
      )}
      {logs.map((log) => (
        <LogEntry key={log.id} type={type} log={log} />
      ))}
      {isLogging && <LogContactDialog type={type} recordId={recordId} onClose={() => setIsLogging(false)} />}
    </Section>
  );
}
