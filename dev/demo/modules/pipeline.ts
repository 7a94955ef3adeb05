import { contactLogCommands } from '@atrium/domain/crm/log-commands';
import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import { DEFAULT_STAGE_ORDER, LOST_STAGE } from '@atrium/domain/crm/stages';

import type { DemoContext } from '../context.ts';
import { type ContactKey, CONTACTS } from '../customers.ts';
import type { PersonKey } from '../people.ts';
import { getDate, getTime } from '../times.ts';

const DAYS_PER_STAGE = 12;
const FIRST_STAGE_DAY = -40;

type OpportunityEntry = [
  title: string,
  contact: ContactKey,
  owner: PersonKey,
  stage: string,
  amount: number,
  closeDay: number,
  lastContactDay: number,
];

const DEPOT_ROLLOUT: OpportunityEntry = ['Depot rollout', 'dana', 'maya', 'Proposal', 48_000, 21, -2];

const OTHER_OPPORTUNITIES: OpportunityEntry[] = [
  ['Cold store sensors', 'owen', 'tomas', 'Lead', 18_000, 77, -4],
  ['Front desk kiosks', 'lena', 'priya', 'Lead', 26_500, 91, -1],
  ['Stock scanners', 'bram', 'jonas', 'Lead', 7200, 63, -3],
  ['Yard gate pilot', 'hugo', 'maya', 'Lead', 11_800, 112, -21],
  ['Label printers', 'greta', 'tomas', 'Lead', 4600, 70, -5],
  ['Clinic supply rooms', 'felix', 'priya', 'Qualified', 34_000, 49, -6],
  ['Second warehouse', 'amara', 'maya', 'Qualified', 61_000, 56, -2],
  ['Returns desk', 'wei', 'jonas', 'Qualified', 9400, 42, -3],
  ['Three-year renewal', 'ines', 'maya', 'Proposal', 72_000, 28, -7],
  ['Dock scheduling', 'hugo', 'jonas', 'Proposal', 22_500, 35, -21],
  ['Linen tracking', 'lena', 'priya', 'Proposal', 13_900, 42, -1],
  ['Support plan', 'greta', 'tomas', 'Won', 8400, -3, -5],
  ['Crate tagging', 'owen', 'priya', 'Won', 19_750, -4, -4],
  ['Shelf labels', 'wei', 'tomas', LOST_STAGE, 5300, -28, -28],
];

const PRIVATE_TITLES = new Set(['Second warehouse', 'Three-year renewal']);

/** Takes the opportunity through each stage up to its own, so that it has a history. Returns its id. */
async function createOpportunity(
  { users, clock, getId }: DemoContext,
  [title, contact, owner, finalStage, amount, closeDay, lastContactDay]: OpportunityEntry,
): Promise<string> {
  const [contactName, company] = CONTACTS[contact];
  const laterStages =
    finalStage === LOST_STAGE
      ? [LOST_STAGE]
      : DEFAULT_STAGE_ORDER.slice(1, DEFAULT_STAGE_ORDER.indexOf(finalStage) + 1);

  clock.setTime(getTime(FIRST_STAGE_DAY, '10:00'));
  const id = await users[owner].createRow(opportunityCommands.create, {
    title,
    amount: String(amount),
    companyId: getId(company),
    contactIds: [getId(contact)],
    closeDate: getDate(closeDay),
    isPrivate: PRIVATE_TITLES.has(title),
  });

  for (const [index, stage] of laterStages.entries()) {
    clock.setTime(getTime(FIRST_STAGE_DAY + (index + 1) * DAYS_PER_STAGE, '15:20'));
    await users[owner].api.sendCommand(opportunityCommands.update, { id, stage });
  }

  clock.reset();
  await users[owner].api.sendCommand(opportunityCommands.move, { id });
  await users[owner].createRow(contactLogCommands.create, {
    opportunityId: id,
    channel: 'meeting',
    note: `Went through the scope with ${contactName}.`,
    at: getTime(lastContactDay, '11:00'),
  });
  return id;
}

export async function seedPipeline(context: DemoContext): Promise<void> {
  await context.users.maya.api.sendCommand(opportunityCommands.update, {
    id: await createOpportunity(context, DEPOT_ROLLOUT),
    description: 'Scanners and door sensors for the east, north and harbour depots.',
    contactIds: [context.getId('dana'), context.getId('kofi')],
    custom: { region: 'North coast', sites: 3, pilotStart: getDate(31) },
  });
  for (const entry of OTHER_OPPORTUNITIES) await createOpportunity(context, entry);
}
