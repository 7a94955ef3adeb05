import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { mergeCompanyRows, mergeContactRows } from '@atrium/domain/contacts/merge';
import { type MergeCommand, mergeCompanies, mergeContacts } from '@atrium/domain/contacts/merge-commands';
import type { Company, Contact } from '@atrium/domain/contacts/rows';

import type { LinkTarget } from '#platform/feature.ts';

import { companyLink, contactLink } from '../links.ts';

/** What the screens that contacts and companies share need to know about each. */
export interface PartyType<TParty extends Contact | Company = Contact | Company> {
  readonly entity: 'contact' | 'company';
  readonly link: LinkTarget<TParty>;
  readonly deleteCommand: typeof contactCommands.delete;
  readonly mergeCommand: MergeCommand;
  mergeRows(target: TParty, duplicates: readonly TParty[]): TParty;
}

export const contactType: PartyType<Contact> = {
  entity: 'contact',
  link: contactLink,
  deleteCommand: contactCommands.delete,
  mergeCommand: mergeContacts,
  mergeRows: mergeContactRows,
};

export const companyType: PartyType<Company> = {
  entity: 'company',
  link: companyLink,
  deleteCommand: companyCommands.delete,
  mergeCommand: mergeCompanies,
  mergeRows: mergeCompanyRows,
};
