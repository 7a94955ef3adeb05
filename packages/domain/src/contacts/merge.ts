import { getDigits } from '../engine/addresses.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { teamKind } from '../organisation/team-rows.ts';
import { foldText } from '../search/fold.ts';
import { type Company, companyKind, type Contact, type Entry, type Party } from './rows.ts';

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

/** The fields that hold one value, by name, as the text that people see. */
function describeSingleValues(rows: RowReader, party: Contact | Company): Map<string, string | undefined> {
  const values = new Map<string, string | undefined>([['name', party.name]]);

  if ('website' in party) {
    values.set('website', party.website);
  } else {
    values.set('jobTitle', party.jobTitle);
    if (party.companyId) values.set('company', rows.find(companyKind, party.companyId)?.name);
    if (party.teamId) values.set('team', rows.find(teamKind, party.teamId)?.name);
  }
  for (const [key, value] of Object.entries(party.custom)) values.set(`custom.${key}`, String(value));
  return values;
}

/** Lists the values of `duplicates` that `merged` does not keep. */
export function listDroppedValues(
  rows: RowReader,
  merged: Contact | Company,
  duplicates: readonly (Contact | Company)[],
): string[] {
  const keptValues = describeSingleValues(rows, merged);
  const droppedValues = duplicates
    .flatMap((duplicate) => [...describeSingleValues(rows, duplicate)])
    .flatMap(([field, value]) => (value && value !== keptValues.get(field) ? value : []));

  return [...new Set(droppedValues)];
}
