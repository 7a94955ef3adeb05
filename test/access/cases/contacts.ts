import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { setContactFavourite } from '@atrium/domain/contacts/favourite-commands';
import { partyLogCommands } from '@atrium/domain/contacts/log-commands';
import { partyLogKind } from '@atrium/domain/contacts/log-rows';
import { companyKind, contactKind, favouriteKind, getFavouriteId } from '@atrium/domain/contacts/rows';

function definePartyCase(kind, commands) {
  return {
    kind,
    audience: 'workspace',
    async create({ owner, secret }) {
      const id = await owner.createRow(commands.create, { name: secret });
      return { id, edit: (person) => person.sendCommand(commands.update, { id, notes: 'Edited' }) };
    },
  };
}

export const cases = [
  definePartyCase(contactKind, contactCommands),
  definePartyCase(companyKind, companyCommands),
  {
    kind: partyLogKind,
    audience: 'workspace',
    async create({ owner, secret }) {
      const partyId = await owner.createRow(contactCommands.create, { name: 'Elena Varga' });
      const id = await owner.createRow(partyLogCommands.create, { partyId, channel: 'call', note: secret });
      return { id, edit: (person) => person.sendCommand(partyLogCommands.delete, { id }) };
    },
  },
  {
    kind: favouriteKind,
    audience: 'owner',
    async create({ owner }) {
      const id = await owner.createRow(contactCommands.create, { name: 'Elena Varga' });
      await owner.sendCommand(setContactFavourite, { id, isFavourite: true });
      return { id: getFavouriteId(owner.id, id) };
    },
  },
];
