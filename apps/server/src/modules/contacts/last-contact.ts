import { communicationLogged, contactMade } from '@atrium/domain/contacts/events';
import { clampToPresent } from '@atrium/domain/contacts/log-rows';
import { getEmailDomainKey } from '@atrium/domain/contacts/lookup-keys';
import { companyKind, contactKind, CONTACTS, type Party } from '@atrium/domain/contacts/rows';
import { isEmailAddress } from '@atrium/domain/engine/addresses';
import type { RowKind } from '@atrium/domain/engine/kind';
import { normalizeAddress } from '@atrium/domain/engine/normalize-address';
import type { RowReader } from '@atrium/domain/engine/row-reader';
import { raiseEvent, updateRow, type Write } from '@atrium/domain/engine/writes';
import { userKind, workspaceKind } from '@atrium/domain/organisation/rows';
import { findUserByAddress } from '@atrium/domain/organisation/user-lookup';
import { chunk, sortBy, uniq } from 'es-toolkit';

import { defineListener } from '#platform/jobs/job';

import { type AddressMatch, matchAddresses } from './lookup.ts';

const EVENTS_PER_TRANSACTION = 250;

interface Counterpart {
  readonly contactId: string | null;
  readonly companyId: string | null;
}

function listCounterparts(address: string, match: AddressMatch, userEmail: string): Counterpart[] {
  const { contacts, companies, domainCompany } = match;
  const isOwnDomain = isEmailAddress(address) && getEmailDomainKey(address) === getEmailDomainKey(userEmail);
  if (contacts.length === 0 && companies.length === 0) {
    return domainCompany && !isOwnDomain ? [{ contactId: null, companyId: domainCompany.id }] : [];
  }

  // A number that several contacts share does not tell which of them was reached.
  const reachedContacts = isEmailAddress(address) || contacts.length === 1 ? contacts : [];
  const companyIds = uniq([
    ...contacts.flatMap((contact) => contact.companyId ?? []),
    ...companies.map((company) => company.id),
  ]);

  return [
    ...reachedContacts.map(({ id, companyId }) => ({ contactId: id, companyId })),
    ...companyIds
      .filter((companyId) => !reachedContacts.some((contact) => contact.companyId === companyId))
      .map((companyId) => ({ contactId: null, companyId })),
  ];
}

export const resolveCommunicationsListener = defineListener(
  'contacts.resolveCommunications',
  communicationLogged,
  async ({ platform, workspaceId }, allEvents) => {
    for (const events of chunk(allEvents, EVENTS_PER_TRANSACTION)) {
      await platform.runTransaction({ workspaceId, module: CONTACTS }, async (transaction) => {
        const { country } = await transaction.read((rows) => rows.get(workspaceKind, workspaceId));
        const normalize = (address: string): string => normalizeAddress(address, country);
        const matches = await matchAddresses(
          transaction,
          uniq(events.map((event) => event.address)),
          country,
        );

        const writes = await transaction.read((rows) =>
          events.flatMap(({ address, ...event }) => {
            const match = matches.get(address);
            const user = rows.find(userKind, event.userId);
            if (!match || !user || findUserByAddress(rows, address, normalize)) return [];

            // A sender chooses the date of a mail, and a future one would block every later update.
            const at = clampToPresent(event.at, transaction.now);
            return listCounterparts(address, match, user.email).map((counterpart) =>
              raiseEvent(contactMade, { ...event, ...counterpart, at }),
            );
          }),
        );
        await transaction.write(writes);
      });
    }
  },
);

function advanceLastContact(rows: RowReader, kind: RowKind<Party>, id: string | null, at: string): Write[] {
  const party = id === null ? undefined : rows.find(kind, id);
  return party && at > (party.lastContactAt ?? '') ? [updateRow(kind, party.id, { lastContactAt: at })] : [];
}

export const recordLastContactListener = defineListener(
  'contacts.recordLastContact',
  contactMade,
  async ({ platform, workspaceId }, allEvents) => {
    // In time order, so that the latest of several writes to one row is applied last.
    for (const events of chunk(sortBy(allEvents, ['at']), EVENTS_PER_TRANSACTION)) {
      await platform.runTransaction({ workspaceId, module: CONTACTS }, async (transaction) => {
        const writes = await transaction.read((rows) =>
          events.flatMap(({ contactId, companyId, at }) => [
            ...advanceLastContact(rows, contactKind, contactId, at),
            ...advanceLastContact(rows, companyKind, companyId, at),
          ]),
        );
        await transaction.write(writes);
      });
    }
  },
);
