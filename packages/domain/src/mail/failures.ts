import { defineTranslations } from '../engine/i18n.ts';
import type { ConnectionFailure } from './rows.ts';

export const describeFailure = defineTranslations<ConnectionFailure | 'disconnected'>('mailFailures', {
  wrong_password: 'The mail server refused the user name or password.',
  connection_limit: 'The mail server allows no more connections to this mailbox. Close another mail app.',
  unreachable: "Can't reach the mail server.",
  insecure: 'The mail server offers no encryption with a trusted certificate. Tell your administrator.',
  disconnected: "The mailbox is not connected. Enter the mailbox's password.",
});
