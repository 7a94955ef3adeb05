import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { setContactFavourite } from '@atrium/domain/contacts/favourite-commands';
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
    kind: favouriteKind,
    audience: 'owner',
    async create({ owner }) {
      const id = await owner.createRow(contactCommands.create, { name: 'Elena Varga' });
      await owner.sendCommand(setContactFavourite, { id, isFavourite: true });
      return { id: getFavouriteId(owner.id, id) };
    },
  },
];
