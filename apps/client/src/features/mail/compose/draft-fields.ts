import { splitAddressList } from '@atrium/domain/mail/addresses';
import type { DraftContent } from '@atrium/domain/mail/draft-commands';
import { buildResponse } from '@atrium/domain/mail/replies';
import type { MailAccount, MailMessage } from '@atrium/domain/mail/rows';

import { formatDate } from '#ui/format.ts';

import type { ComposeParameters } from '../hrefs.ts';
import { t } from '../translations.ts';

export type RecipientFieldName = 'to' | 'cc' | 'bcc';

/** A draft as the form holds it, with each list of recipients as typed. */
export type DraftFields = Omit<DraftContent, RecipientFieldName> & Record<RecipientFieldName, string>;

export function toDraftFields({
  to,
  cc,
  bcc,
  subject,
  text,
  attachments,
  ancestorIds,
  quotedId,
}: DraftContent): DraftFields {
  return {
    to: to.join(', '),
    cc: cc.join(', '),
    bcc: bcc.join(', '),
    subject,
    text,
    attachments,
    ancestorIds,
    quotedId,
  };
}

export function toDraftContent({ to, cc, bcc, ...fields }: DraftFields): DraftContent {
  return { ...fields, to: splitAddressList(to), cc: splitAddressList(cc), bcc: splitAddressList(bcc) };
}

export function buildInitialFields(
  account: MailAccount,
  { mode = 'new', to = '' }: ComposeParameters,
  source: MailMessage | undefined,
): DraftFields {
  const signature = account.signature && `\n\n${account.signature}`;
  if (!source || mode === 'new') {
    return {
      to,
      cc: '',
      bcc: '',
      subject: '',
      text: signature,
      attachments: [],
      ancestorIds: [],
      quotedId: null,
    };
  }

  const response = buildResponse(source, mode, account.address);
  const heading = t(mode === 'forward' ? 'forwardHeading' : 'replyHeading', {
    from: source.from,
    to: source.to.join(', '),
    subject: source.subject,
    date: formatDate(source.receivedAt, { dateStyle: 'medium', timeStyle: 'short' }),
  });
  return toDraftFields({ ...response, text: `${signature}\n\n${heading}\n${response.text}` });
}
