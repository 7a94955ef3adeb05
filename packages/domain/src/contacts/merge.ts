import { getDigits } from '../engine/addresses.ts';
import { foldText } from '../search/fold.ts';
import type { Company, Contact, Entry, Party } from './rows.ts';

function mergeEntries(entries: readonly Entry[], getKey: (value: string) => string): Entry[] {
  const entriesByKey = new Map<string, Entry>();
  for (const entry of entries) {
    const key = getKey(entry.value);
    if (!entriesByKey.has(key)) entriesByKey.set(key, entry);
  }
  return [...entriesByKey.values()];
}

/** The values of `target` win. Its empty fields are filled from `duplicates`, and lists and notes are joined. */
function mergeParties<TParty extends Party>(target: TParty, duplicates: readonly TParty[]): TParty {
  const parties = [target, ...duplicates];
  const contactTimes = parties.flatMap((party) => party.lastContactAt ?? []).sort();
  const listEntries = (field: 'phones' | 'emails' | 'postalAddresses'): Entry[] =>
    parties.flatMap((party) => party[field]);

  return {
    ...target,
    phones: mergeEntries(listEntries('phones'), getDigits),
    emails: mergeEntries(listEntries('emails'), (email) => email),
    postalAddresses: mergeEntries(listEntries('postalAddresses'), foldText),
    notes: [...new Set(parties.map((party) => party.notes))].filter(Boolean).join('\n\n'),
    custom: Object.fromEntries(parties.flatMap((party) => Object.entries(party.custom)).reverse()),
    lastContactAt: contactTimes.at(-1) ?? null,
  };
}

export function mergeContactRows(target: Contact, duplicates: readonly Contact[]): Contact {
  const contacts = [target, ...duplicates];

  return {
    ...mergeParties(target, duplicates),
    jobTitle: contacts.find((contact) => contact.jobTitle)?.jobTitle ?? '',
    companyId: contacts.find((contact) => contact.companyId)?.companyId ?? null,
    teamId: contacts.find((contact) => contact.teamId)?.teamId ?? null,
  };
}

export function mergeCompanyRows(target: Company, duplicates: readonly Company[]): Company {
  return {
    ...mergeParties(target, duplicates),
    website: [target, ...duplicates].find((company) => company.website)?.website ?? '',
  };
}
