import { getUserKey } from '@atrium/domain/engine/access';
import { searchMail } from '@atrium/domain/mail/requests';
import { mailMessageKind, type MailSummary, mailSummarySchema } from '@atrium/domain/mail/rows';
import { tokenizeText } from '@atrium/domain/search/tokens';
import { compact, snakeCase } from 'es-toolkit';
import { sql } from 'kysely';

import { handleRequest } from '#platform/commands/requests';
import type { SearchScope } from '#platform/search/criteria';
import { findEntries } from '#platform/search/entries';
import { matchPrefixes } from '#platform/search/index-tokens';
import { searchAsCaller } from '#platform/search/scope';

const SUMMARY_COLUMNS = sql.join(
  Object.keys(mailSummarySchema.shape).map((field) => sql.id(snakeCase(field))),
);

async function findMatchingIds(
  scope: SearchScope,
  tokens: readonly string[],
  limit: number,
): Promise<string[]> {
  // Mail has no other audience, and with one key the index skips the other mailboxes.
  const viewer = { ...scope.viewer, keys: new Set([getUserKey(scope.viewer.userId)]) };
  const entries = await findEntries(
    { ...scope, viewer },
    { kinds: [mailMessageKind], query: matchPrefixes(tokens), limit },
  );
  return entries.map(({ id }) => id);
}

export const searchHandler = handleRequest(searchMail, async ({ platform, identity, input }) => {
  const { q, from, to, hasAttachments, since, until, limit } = input;
  const tokens = tokenizeText(q);
  if (q !== '' && tokens.length === 0) return { messages: [] };

  const filters = compact([
    from && sql`strpos(lower("from"), lower(${from})) > 0`,
    to && sql`strpos(lower(array_to_string("to" || cc || bcc, ' ')), lower(${to})) > 0`,
    hasAttachments && sql`has_attachments`,
    since && sql`received_at >= ${since}`,
    until && sql`received_at <= ${until}`,
  ]);
  const matchLimit = filters.length > 0 ? Number.MAX_SAFE_INTEGER : limit;

  const messages = await searchAsCaller(platform, identity, async (scope) => {
    const conditions = [sql`owner_id = ${identity.userId}`, ...filters];
    if (q !== '') conditions.push(sql`id = any(${await findMatchingIds(scope, tokens, matchLimit)})`);

    return scope.connection.query(
      sql<MailSummary>`select ${SUMMARY_COLUMNS} from mail_messages where ${sql.join(conditions, sql` and `)}
        order by received_at desc, id desc limit ${limit}`,
      { isPrepared: false },
    );
  });
  return { messages };
});
