import type { ConnectionFailure } from '@atrium/domain/mail/rows';

import { MailboxError } from '#ports/mailbox';

export function hasReason(error: unknown, reason: MailboxError['reason']): boolean {
  return error instanceof MailboxError && error.reason === reason;
}

export function getConnectionFailure(error: unknown): ConnectionFailure {
  if (!(error instanceof MailboxError)) return 'unreachable';
  return error.reason === 'refused' || error.reason === 'unconfirmed' ? 'unreachable' : error.reason;
}
