import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { setColleagueFavourite, setContactFavourite } from '@atrium/domain/contacts/favourite-commands';

import type { DemoContext } from '../context.ts';
import { COMPANIES, type CompanyKey, type ContactKey, CONTACTS, getContactEmail } from '../customers.ts';

export async function seedContacts({ users, getId }: DemoContext): Promise<void> {
  const { api } = users.maya;

  for (const key of Object.keys(COMPANIES) as CompanyKey[]) {
    const { name, industry } = COMPANIES[key];
    await api.sendCommand(companyCommands.create, {
      id: getId(key),
      name,
      website: `${key}.example`,
      custom: { industry },
    });
  }

  for (const key of Object.keys(CONTACTS) as ContactKey[]) {
    const [name, company, jobTitle, phone] = CONTACTS[key];
    await api.sendCommand(contactCommands.create, {
      id: getId(key),
      name,
      jobTitle,
      phone,
      email: getContactEmail(key),
      companyId: getId(company),
      teamId: getId('sales'),
    });
  }

  await api.sendCommand(setContactFavourite, { id: getId('dana'), isFavourite: true });
  await api.sendCommand(setColleagueFavourite, { id: users.priya.id, isFavourite: true });
}
