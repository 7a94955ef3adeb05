import { findMentions, indexAliases } from '@atrium/domain/chat/mentions';
import type { Message } from '@atrium/domain/chat/rows';
import { Fragment, type ReactNode } from 'react';

import { useUsers } from '#platform/people/directory.ts';
import { Slot } from '#platform/slot.tsx';
import { Markdown } from '#ui/markdown.tsx';
import { Text } from '#ui/text.tsx';

import { t } from '../translations.ts';

function TextWithMentions({ text, userIds }: { text: string; userIds: readonly string[] }): ReactNode {
  const users = useUsers(userIds).filter((user) => user !== undefined);
  const mentions = findMentions(text, indexAliases(users));

  return (
    <>
      {mentions.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(mentions[index - 1]?.end, start)}
          <Text weight={600} color="accent">
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(mentions.at(-1)?.end)}
    </>
  );
}

interface MessageBodyProps {
  message: Message;
  isUnsent: boolean;
  isSelectable: boolean;
}

export function MessageBody({ message, isUnsent, isSelectable }: MessageBodyProps): ReactNode {
  const { body, mentions, mentionsAll, editedAt, deletedAt } = message;
  if (deletedAt) return <Text color="text3">{t('messageDeleted')}</Text>;

  const hasMentions = mentionsAll || mentions.length > 0;
  return (
    <>
      {body !== '' && (
        <Markdown
          text={body}
          color={isUnsent ? 'text2' : 'text'}
          isSelectable={isSelectable}
          renderText={hasMentions ? (text) => <TextWithMentions text={text} userIds={mentions} /> : undefined}
        />
      )}
      {body.includes('://') && <Slot name="message.cards" body={body} />}
      {editedAt !== null && (
        <Text variant="caption" color="text3">
          {t('edited')}
        </Text>
      )}
    </>
  );
}
