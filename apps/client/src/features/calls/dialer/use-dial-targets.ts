import { listUserNumbers } from '@atrium/domain/calls/numbers';
import { companyKind, contactKind, listCallableNumbers } from '@atrium/domain/contacts/rows';
import type { AddressOwner } from '@atrium/domain/engine/addresses';
import { userKind } from '@atrium/domain/organisation/rows';

import { filterEntries } from '#platform/data/filter-index.ts';
import { useFilterIndex } from '#platform/data/use-filter-index.ts';
import { useUserId } from '#platform/data/viewer.ts';

import { usePhoneNumbers } from '../phone-numbers.ts';

const MAX_MATCHES_PER_KIND = 20;

export interface DialTarget {
  readonly owner: AddressOwner;
  readonly number: string;
}

/** The numbers of the colleagues, contacts and companies that match `query`. An empty one lists colleagues. */
export function useDialTargets(query: string): DialTarget[] {
  const userId = useUserId();
  const { parseNumber } = usePhoneNumbers();
  const colleagues = filterEntries(useFilterIndex(userKind).entries, query).filter(
    (user) => user.id !== userId && !user.isDisabled && listUserNumbers(user).length > 0,
  );
  const partiesByKind = {
    [contactKind.name]: filterEntries(useFilterIndex(contactKind).entries, query),
    [companyKind.name]: filterEntries(useFilterIndex(companyKind).entries, query),
  };

  const listTargets = (
    kind: string,
    { id, name }: Omit<AddressOwner, 'kind'>,
    texts: string[],
  ): DialTarget[] =>
    texts.flatMap((text) => parseNumber(text) ?? []).map((number) => ({ owner: { kind, id, name }, number }));

  const colleagueTargets = colleagues
    .slice(0, MAX_MATCHES_PER_KIND)
    .flatMap((user) => listTargets(userKind.name, user, listUserNumbers(user).slice(0, 1)));
  if (query === '') return colleagueTargets;

  const partyTargets = Object.entries(partiesByKind).flatMap(([kind, parties]) =>
    parties
      .filter((party) => party.phones.length > 0)
      .slice(0, MAX_MATCHES_PER_KIND)
      .flatMap((party) => listTargets(kind, party, listCallableNumbers(party))),
  );
  return [...colleagueTargets, ...partyTargets];
}
