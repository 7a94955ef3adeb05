import { z } from 'zod';

import { restrictToUsers, type RowAccess, WORKSPACE_KEY } from '../engine/access.ts';
import { isEmailAddress } from '../engine/addresses.ts';
import {
  createRequiredTextField,
  createTextField,
  emailField,
  idField,
  timestampField,
} from '../engine/fields.ts';
import { deriveId } from '../engine/ids.ts';
import { defineKind, type RowOf, type SearchText } from '../engine/kind.ts';
import { customValuesField } from '../organisation/custom-field-rows.ts';
import { getLookupKey, getWebsiteDomainKey } from './lookup-keys.ts';

export const CONTACTS = 'contacts';
export const ENTRY_LABELS = ['work', 'mobile', 'home', 'fax', 'other'] as const;
export const MAX_ENTRY_COUNT = 50;

const SHARED_ACCESS: RowAccess = { audience: [WORKSPACE_KEY], editors: [WORKSPACE_KEY] };

export type EntryLabel = (typeof ENTRY_LABELS)[number];

/** A labelled phone number, e-mail address or postal address. */
export interface Entry {
  label: EntryLabel;
  value: string;
}

type EntryListField = z.ZodDefault<
  z.ZodArray<z.ZodType<Entry, { label?: EntryLabel | undefined; value: string }>>
>;

/** Stored as typed, since address books hold extensions, short codes and numbers of unknown countries. */
export const phoneField = createTextField(60).regex(
  /^[^@\d]*\d[^@\d]*\d[^@]*$/,
  'Enter a phone number such as +44 20 7946 0123.',
);

function createEntryListField(valueField: z.ZodString): EntryListField {
  return z
    .array(z.strictObject({ label: z.enum(ENTRY_LABELS).default('work'), value: valueField }))
    .max(MAX_ENTRY_COUNT, `Keep at most ${MAX_ENTRY_COUNT} of these.`)
    .default([]);
}

/** What callers set on both contacts and companies, which are together called parties. */
const partyFields = {
  name: createRequiredTextField(200, 'Enter a name.'),
  phones: createEntryListField(phoneField),
  emails: createEntryListField(emailField),
  postalAddresses: createEntryListField(createRequiredTextField(1000, 'Enter an address.')),
  notes: createTextField(20_000).default(''),
};

export const contactFields = { ...partyFields, jobTitle: createTextField(200).default('') };
export const companyFields = { ...partyFields, website: createTextField(500).default('') };

const partySchema = z.object({
  id: idField,
  ...partyFields,
  custom: customValuesField,
  /** The first of `phones`. Like `email` and `lookupKeys`, it is derived on every write. */
  phone: z.string().nullable(),
  email: z.string().nullable(),
  lookupKeys: z.array(z.string()),
  lastContactAt: timestampField.nullable(),
  ownerId: idField,
  createdAt: timestampField,
});

export type Party = z.infer<typeof partySchema>;

/** The phone numbers as typed, without fax numbers. */
export function listCallableNumbers({ phones }: Pick<Party, 'phones'>): string[] {
  return phones.filter(({ label }) => label !== 'fax').map(({ value }) => value);
}

export function listAddresses({ phones, emails }: Pick<Party, 'phones' | 'emails'>): string[] {
  return [...phones, ...emails].map((entry) => entry.value);
}

function deriveFields<TParty extends Party>(party: TParty, domainKey?: string): TParty {
  const keys = new Set(listAddresses(party).map(getLookupKey));
  if (domainKey) keys.add(domainKey);

  return {
    ...party,
    phone: party.phones[0]?.value ?? null,
    email: party.emails[0]?.value ?? null,
    lookupKeys: [...keys],
  };
}

function getPartySearchText(party: Party, detail: string): SearchText {
  const postalAddresses = party.postalAddresses.map((entry) => entry.value);
  const lines = [detail, ...listAddresses(party), ...postalAddresses, party.notes];
  return { title: party.name, body: lines.filter(Boolean).join('\n') };
}

/** E-mail addresses, a company's mail domain, and phone numbers in full. */
function listFacetAddresses(party: { lookupKeys: string[]; phones: { value: string }[] }): string[] {
  return [...party.lookupKeys.filter(isEmailAddress), ...party.phones.map((phone) => phone.value)];
}

export const companyKind = defineKind({
  name: 'company',
  collection: 'companies',
  module: CONTACTS,
  schema: partySchema
    .extend(companyFields)
    .overwrite((company) => deriveFields(company, getWebsiteDomainKey(company.website))),
  getAccess: () => SHARED_ACCESS,
  getSearchFacets: (company) => ({ addresses: listFacetAddresses(company), details: company.custom }),
  getSearchText: (company) => getPartySearchText(company, company.website),
});

export const contactKind = defineKind({
  name: 'contact',
  collection: 'contacts',
  module: CONTACTS,
  schema: partySchema
    .extend({
      ...contactFields,
      companyId: idField.nullable(),
      /** The team that looks after the contact. It does not restrict access. */
      teamId: idField.nullable(),
    })
    .overwrite((contact) => deriveFields(contact)),
  getAccess: () => SHARED_ACCESS,
  getSearchFacets: (contact) => ({
    relatedIds: [contact.companyId],
    addresses: listFacetAddresses(contact),
    details: contact.custom,
  }),
  getSearchText: (contact) => getPartySearchText(contact, contact.jobTitle),
});

/** One user's favourite: either a contact or a colleague. */
export const favouriteKind = defineKind({
  name: 'contactFavourite',
  collection: 'contactFavourites',
  module: CONTACTS,
  schema: z.object({
    id: idField,
    userId: idField,
    contactId: idField.nullable(),
    colleagueId: idField.nullable(),
  }),
  parent: { kind: contactKind.name, field: 'contactId' },
  keyTypes: ['user'],
  getAccess: (favourite) => restrictToUsers(favourite.userId),
});

/** `targetId` is the id of a contact or a user. */
export function getFavouriteId(userId: string, targetId: string): string {
  return deriveId(favouriteKind.name, userId, targetId);
}

export type Company = RowOf<typeof companyKind>;
export type Contact = RowOf<typeof contactKind>;
