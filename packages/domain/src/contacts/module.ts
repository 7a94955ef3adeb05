import type { DomainModule } from '../engine/registry.ts';
import { findPartyByAddress } from './address-owner.ts';
import { companyCommands, contactCommands } from './commands.ts';
import { setColleagueFavourite, setContactFavourite } from './favourite-commands.ts';
import { partyLogCommands } from './log-commands.ts';
import { partyLogKind } from './log-rows.ts';
import { mergeCompanies, mergeContacts } from './merge-commands.ts';
import { companyKind, contactKind, CONTACTS, favouriteKind } from './rows.ts';

export const contactsDomain: DomainModule = {
  name: CONTACTS,
  kinds: [favouriteKind, companyKind, contactKind, partyLogKind],
  addressBook: { kinds: [contactKind, companyKind], findOwner: findPartyByAddress },
  commands: [
    ...Object.values(contactCommands),
    ...Object.values(companyCommands),
    ...Object.values(partyLogCommands),
    mergeContacts,
    mergeCompanies,
    setContactFavourite,
    setColleagueFavourite,
  ],
};
