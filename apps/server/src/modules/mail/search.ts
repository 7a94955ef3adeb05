import { searchMail } from '@atrium/domain/mail/requests';
import { mailMessageKind, type MailSummary, mailSummarySchema } from '@atrium/domain/mail/rows';
import { tokenizeText } from '@atrium/domain/search/tokens';
import { compact, snakeCase } from 'es-toolkit';
import { sql } from 'kysely';

import { handleRequest } from '#platform/commands/requests';
import { formatTsquery, matchPrefixes } from '#platform/search/index-tokens';

const SUMMARY_COLUMNS = sql.join(
  Object.keys(mailSummarySchema.shape).map((field) => sql.id(snakeCase(field))),
);

export const searchHandler = handleRequest(searchMail, async ({ platform, viewer, input }) => {
  const { q, from, to, hasAttachments, since, until, limit } = input;
  const tokens = tokenizeText(q);
  if (q !== '' && tokens.length === 0) return { messages: [] };

  const tsquery = formatTsquery(mailMessageKind.name, matchPrefixes(tokens));
  const conditions = compact([
    sql`owner_id = ${viewer.userId}`,
    q && sql`id = any(array(select row_id from search_entries where tokens @@ ${tsquery}::tsquery))`,
    from && sql`strpos(lower("from"), lower(${from})) > 0`,
    to && sql`strpos(lower(array_to_string("to" || cc || bcc, ' ')), lower(${to})) > 0`,
    hasAttachments && sql`has_attachments`,
    since && sql`received_at >= ${since}`,
    until && sql`received_at <= ${until}`,
  ]);

  const messages = await platform.database.readSnapshot(viewer.workspaceId, (connection) =>
    connection.query(
      sql<MailSummary>`select ${SUMMARY_COLUMNS} from mail_messages where ${sql.join(conditions, sql` and `)}
        order by received_at desc, id desc limit ${limit}`,
      { isPrepared: false },
    ),
  );
  return { messages };
});
