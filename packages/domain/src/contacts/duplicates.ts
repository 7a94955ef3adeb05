import { isEmailAddress } from '../engine/addresses.ts';
import { getOrCreate } from '../engine/collections.ts';
import { foldText } from '../search/fold.ts';
import type { Company, Contact } from './rows.ts';

const NAME_SEPARATOR = /[\s,&+()"/-]+/;
const IGNORED_PUNCTUATION = /[.'’]/g;
const HONORIFICS = new Set(['mr', 'mrs', 'ms', 'mx', 'dr', 'prof']);
const LEGAL_FORMS = new Set(
  'ab ag as bv co corp corporation gmbh inc incorporated kg limited llc llp ltd nv oy plc pty sa sarl sas spa srl'.split(
    ' ',
  ),
);

function listNameWords(name: string): string[] {
  return foldText(name).replace(IGNORED_PUNCTUATION, '').split(NAME_SEPARATOR).filter(Boolean);
}

/** Sorted, so that "Reyes, Dana" equals "Dana Reyes". */
function getPersonKey(name: string): string {
  const words = listNameWords(name).filter((word) => !HONORIFICS.has(word));
  return words.sort().join(' ') || name;
}

function getCompanyKey(name: string): string {
  const words = listNameWords(name).filter((word, index) => index === 0 || !LEGAL_FORMS.has(word));
  return words.join(' ') || name;
}

/** Returns the groups of two or more items that are connected by shared keys, keeping the order of `items`. */
function groupBySharedKeys<TItem>(items: readonly TItem[], listKeys: (item: TItem) => string[]): TItem[][] {
  const parentIndexes = items.map((_item, index) => index);

  /** Union-find with path halving. */
  function findRootIndex(startIndex: number): number {
    let index = startIndex;
    while (parentIndexes[index] !== index) {
      const grandparentIndex = parentIndexes[parentIndexes[index] ?? index] ?? index;
      parentIndexes[index] = grandparentIndex;
      index = grandparentIndex;
    }
    return index;
  }

  const firstIndexByKey = new Map<string, number>();
  for (const [index, item] of items.entries()) {
    for (const key of listKeys(item)) {
      const firstIndex = firstIndexByKey.get(key);
      if (firstIndex === undefined) firstIndexByKey.set(key, index);
      else parentIndexes[findRootIndex(index)] = findRootIndex(firstIndex);
    }
  }

  const groups = new Map<number, TItem[]>();
  for (const [index, item] of items.entries()) getOrCreate(groups, findRootIndex(index), () => []).push(item);
  return [...groups.values()].filter((group) => group.length > 1);
}

/**
 * Contacts are likely duplicates if they share an e-mail address, or a name and either a number or a company.
 * One without a company counts as being at its namesakes' company, if they have only one.
 */
export function findDuplicateContacts(contacts: readonly Contact[]): Contact[][] {
  const namesakesByKey = new Map<string, Contact[]>();
  for (const contact of contacts) {
    getOrCreate(namesakesByKey, getPersonKey(contact.name), () => []).push(contact);
  }

  const nameKeysByContact = new Map<Contact, string[]>();
  for (const [nameKey, namesakes] of namesakesByKey) {
    if (namesakes.length === 1) continue;

    const companyIds = [...new Set(namesakes.flatMap((contact) => contact.companyId ?? []))];
    const defaultCompanyId = companyIds.length === 1 ? companyIds[0] : 'none';
    for (const contact of namesakes) {
      const details = [contact.companyId ?? defaultCompanyId, ...contact.lookupKeys];
      nameKeysByContact.set(
        contact,
        details.map((detail) => `${nameKey}\n${detail}`),
      );
    }
  }

  return groupBySharedKeys(contacts, (contact) =>
    contact.lookupKeys.filter(isEmailAddress).concat(nameKeysByContact.get(contact) ?? []),
  );
}

/** Companies are likely duplicates if they share a name, ignoring its legal form, a website or an e-mail address. */
export function findDuplicateCompanies(companies: readonly Company[]): Company[][] {
  return groupBySharedKeys(companies, (company) => [
    getCompanyKey(company.name),
    ...company.lookupKeys.filter(isEmailAddress),
  ]);
}
