import { contactLogCommands } from '@atrium/domain/crm/last-contact';
import { type ContactLog, contactLogKind } from '@atrium/domain/crm/rows';
import { type ReactNode, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useRows } from '#platform/data/rows.ts';
import { useCanEdit } from '#platform/data/viewer.ts';
import { useUserName } from '#platform/people/directory.ts';
import { Button } from '#ui/button.tsx';
import { formatTime } from '#ui/format.ts';
import { Section } from '#ui/section.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';

import { DeleteButton } from '../delete-button.tsx';
import { formatPastDate } from './dates.ts';
import { LogContactDialog } from './log-contact-dialog.tsx';
import { t } from './translations.ts';

function LogEntry({ log: { id, channel, note, authorId, at } }: { log: ContactLog }): ReactNode {
  const dispatch = useDispatch();
  const authorName = useUserName(authorId);
  const canDelete = useCanEdit(contactLogKind, id);

  return (
    <Row align="flex-start">
      <Column isFlexible gap={2}>
        <Text variant="label" weight={500}>
          {t(channel)}
        </Text>
        {note !== '' && (
          <Text variant="label" color="text2" selectable>
            {note}
          </Text>
        )}
        <Text variant="caption" color="text3">
          {`${authorName} · ${formatPastDate(at, formatTime)}`}
        </Text>
      </Column>
      {canDelete && (
        <DeleteButton
          label={t('deleteLog')}
          title={t('deleteLogTitle')}
          message={t('deleteLogMessage')}
          onConfirm={() => void dispatch(contactLogCommands.delete, { id })}
        />
      )}
    </Row>
  );
}

export function ContactLogSection({
  opportunityId,
  canEdit,
}: {
  opportunityId: string;
  canEdit: boolean;
}): ReactNode {
  const [isLogging, setIsLogging] = useState(false);
  const { rows: logs } = useRows(contactLogKind, {
    where: { opportunityId },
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
        <LogEntry key={log.id} log={log} />
      ))}
      {isLogging && <LogContactDialog opportunityId={opportunityId} onClose={() => setIsLogging(false)} />}
    </Section>
  );
}
