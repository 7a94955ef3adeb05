import { randomBytes } from 'node:crypto';

import type { SignInLink } from '@atrium/domain/auth/admin-requests';
import { type User, workspaceKind } from '@atrium/domain/organisation/rows';
import { sql } from 'kysely';

import { type Connection, queryBuilder } from '../db/connection.ts';
import type { Foundation } from '../foundation.ts';
import type { Transaction } from '../rows/transaction.ts';
import type { Settings } from '../settings.ts';
import { addSeconds } from '../time.ts';
import { hashCode } from './code-hash.ts';

/** A user has at most one link per issuer, so an anonymous reset request cannot void an invitation. */
export type LinkIssuer = 'administrator' | 'self';

declare module '../db/tables.ts' {
  interface Tables {
    linkCodes: WorkspaceColumn & {
      userId: string;
      issuer: LinkIssuer;
      hash: string;
      expiresAt: string;
      isMailPending: boolean;
      mailError: string | null;
    };
  }
}

export const LINK_LIFETIME_HOURS: Record<LinkIssuer, number> = { administrator: 7 * 24, self: 1 };

const CODE_BYTE_COUNT = 20;

type Recipient = Pick<User, 'id' | 'email'>;

/** The hash covers the address, so correcting a mistyped address voids the link that went to it. */
function hashLinkCode(settings: Settings, user: Recipient, code: string): string {
  return hashCode(settings, `${user.email} ${code}`);
}

/** Replaces the earlier links of `users` from the same `issuer`. */
export async function issueLinks(
  settings: Settings,
  transaction: Transaction,
  users: readonly Recipient[],
  issuer: LinkIssuer,
): Promise<SignInLink[]> {
  const { domain } = await transaction.read((rows) => rows.get(workspaceKind, transaction.workspaceId));
  const expiresAt = addSeconds(transaction.now, LINK_LIFETIME_HOURS[issuer] * 3600);
  const codes = users.map((user) => ({ user, code: randomBytes(CODE_BYTE_COUNT).toString('hex') }));
  const userIds = users.map((user) => user.id);
  const hashes = codes.map(({ user, code }) => hashLinkCode(settings, user, code));

  await transaction.query(sql`
    insert into link_codes (user_id, hash, issuer, expires_at)
    select *, ${issuer}, ${expiresAt}::timestamptz from unnest(${userIds}::uuid[], ${hashes}::text[])
    on conflict (user_id, issuer) do update set hash = excluded.hash, expires_at = excluded.expires_at`);

  return codes.map(({ user: { id, email }, code }) => {
    const query = new URLSearchParams({ workspace: domain, email }).toString();
    // Browsers do not send the fragment, so the code reaches no proxy's log.
    return { userId: id, email, expiresAt, url: `${settings.publicUrl}/sign-in?${query}#${code}` };
  });
}

export async function isLinkCodeValid(
  { settings, ports }: Foundation,
  connection: Connection,
  user: Recipient,
  code: string,
): Promise<boolean> {
  const matches = await connection.query(
    queryBuilder
      .selectFrom('linkCodes')
      .select('issuer')
      .where('userId', '=', user.id)
      .where('hash', '=', hashLinkCode(settings, user, code))
      .where('expiresAt', '>', ports.getCurrentTime().toISOString()),
  );
  return matches.length > 0;
}

export async function deleteLinkCodes(connection: Connection, userIds: readonly string[]): Promise<void> {
  await connection.query(sql`delete from link_codes where user_id = any(${userIds})`);
}

export async function deleteAllLinkCodes(connection: Connection): Promise<void> {
  await connection.query(queryBuilder.deleteFrom('linkCodes'));
}

export async function markMailPending(connection: Connection, userIds: readonly string[]): Promise<void> {
  await connection.query(
    sql`update link_codes set is_mail_pending = true where user_id = any(${userIds}) and issuer = 'administrator'`,
  );
}

/** False once the invitation was sent, replaced by a copied link, or voided. */
export async function isMailPending(connection: Connection, userId: string): Promise<boolean> {
  const matches = await connection.query(
    sql`select issuer from link_codes where user_id = ${userId} and is_mail_pending`,
  );
  return matches.length > 0;
}

/** A `mailError` leaves the invitation pending for the next attempt. */
export async function updateMailState(
  connection: Connection,
  userId: string,
  mailError: string | null,
): Promise<void> {
  await connection.query(
    queryBuilder
      .updateTable('linkCodes')
      .set({ mailError, isMailPending: mailError !== null })
      .where('userId', '=', userId)
      .where('isMailPending', '=', true),
  );
}
