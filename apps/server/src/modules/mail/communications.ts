import { communicationLogged } from '@atrium/domain/contacts/events';
import { raiseEvent, type Write } from '@atrium/domain/engine/writes';
import { getAddressKey, isValidAddress } from '@atrium/domain/mail/addresses';
import { getRoleFolderId, type MailMessage } from '@atrium/domain/mail/rows';
import { orderBy, uniqBy } from 'es-toolkit';

function listCounterparts({ ownerId, folder, isDraft, from, to, cc, bcc }: MailMessage): string[] {
  if (isDraft || folder === getRoleFolderId(ownerId, 'junk')) return [];
  return folder === getRoleFolderId(ownerId, 'sent') ? [...to, ...cc, ...bcc] : [from];
}

/** One event per address, for the latest of `messages`. It carries nothing of the mail itself. */
export function listCommunicationEvents(messages: readonly MailMessage[]): Write[] {
  const communications = orderBy(messages, ['receivedAt'], ['desc']).flatMap((message) =>
    listCounterparts(message)
      .filter(isValidAddress)
      .map((text) => ({ address: getAddressKey(text), userId: message.ownerId, at: message.receivedAt })),
  );

  return uniqBy(communications, ({ address }) => address).map((communication) =>
    raiseEvent(communicationLogged, { ...communication, channel: 'mail' }),
  );
}
