import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { ticketCommands, ticketCommentCommands } from '@atrium/domain/crm/ticket-commands';
import { meetingCommands } from '@atrium/domain/meetings/commands';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { faker } from '@faker-js/faker/locale/en';

import { uploadAttachment } from '../support/attachments.ts';
import { createGroup, postMessage } from '../support/chat.ts';
import { createOpportunity } from '../support/crm.ts';
import { waitForJobs } from '../support/jobs.ts';

const DAY_COUNT = 20;
const FILLER_MESSAGES_PER_DAY = 25;

/** A Friday, which the workspace's history ends on. */
export const TODAY = Date.parse('2027-01-08T09:00:00Z');
export const MS_PER_DAY = 86_400_000;

/** Name, days before `TODAY`, author, text and the text of an attached file. */
const MESSAGES = [
  ['promise', 9, 'jonas', 'I promised Northwind free training for all three sites.'],
  ['forklift', 1, 'jonas', 'The forklift is back from repair.'],
  ['holiday', 12, 'priya', 'I am on holiday from 8 to 19 February.'],
  ['wifi', 18, 'jonas', 'The guest Wi-Fi is now named Larkspur-Visitors.'],
  ['carrier', 15, 'maya', 'We chose Bluefen as our carrier, since they are the cheapest.'],
  ['delay', 6, 'priya', 'The Tidemere shipment is late because customs held the batteries.'],
  ['discountRule', 17, 'priya', 'Discounts above 10% must be approved by Noor.'],
  ['priceRise', 16, 'priya', 'Decision: list prices go up by 4% in April.'],
  ['party', 19, 'maya', 'Our winter party is at the Old Boathouse.'],
  ['newHire', 3, 'jonas', 'Sam joins the engineering team on 1 March.'],
  ['outage', 4, 'priya', 'The server was down for an hour after a disk filled up.'],
  ['zurich', 2, 'maya', 'The Zürich workshop is in room 4 at the Technopark.'],
  ['warrantyFile', 14, 'jonas', 'From the supplier', 'Each scanner carries a warranty of five years.'],
  [
    'contractFile',
    13,
    'maya',
    'Signed copy',
    'Agreement with Haldwick Tools. Either party may terminate with 90 days of notice.',
  ],
  [
    'travelFile',
    11,
    'priya',
    'The new policy',
    'Travel by train where possible. Hotels are reimbursed up to 140 euros a night.',
  ],
];

/** The filler shares the customers and nouns of the questions, so that one matching word is not enough. */
function generateSentence() {
  const pickOne = (text) => faker.helpers.arrayElement(text.split(', '));

  return [
    pickOne('Checked, Sent, Waiting for, Updated, Please review, Discussed, Who has, Reported'),
    pickOne(
      'the invoice, the delivery, the contract, the scanner order, the discount, the depot plan, the office key, the warehouse list, the pricing, the server',
    ),
    pickOne(
      'for Northwind, for Haldwick, for Tidemere, for Quillby, for Pinemoor, with the team, as planned',
    ),
  ].join(' ');
}

async function createCustomers({ maya, jonas }) {
  const createCompany = (name, notes) => maya.createRow(companyCommands.create, { name, notes });
  const createContact = (name, jobTitle, companyId) =>
    maya.createRow(contactCommands.create, { name, jobTitle, companyId });
  const createTicket = (subject, requesterId) =>
    jonas.createRow(ticketCommands.create, { subject, requesterId });
  const createComment = (ticketId, body) => jonas.createRow(ticketCommentCommands.create, { ticketId, body });
  const ids = {};

  ids.northwind = await createCompany('Northwind', 'Three depots on the north coast.');
  ids.haldwick = await createCompany('Haldwick Tools', 'Warehouse at 12 Foundry Lane, Leeds.');
  ids.tidemere = await createCompany('Tidemere Marine', 'Pays within 45 days.');
  ids.dana = await createContact('Dana Whitfield', 'Head of operations', ids.northwind);
  ids.oskar = await createContact('Oskar Brandt', 'Accountant', ids.haldwick);
  ids.ines = await createContact('Inês Carvalho', 'Purchasing manager', ids.tidemere);
  ids.rollout = await createOpportunity(maya, { companyId: ids.northwind, amount: 48_000 });
  ids.renewal = await createOpportunity(maya, {
    title: 'Three-year renewal',
    description: 'The competitor is Stockwise.',
    companyId: ids.haldwick,
  });
  ids.scheduling = await createOpportunity(jonas, { title: 'Dock scheduling', companyId: ids.tidemere });
  ids.scannerTicket = await createTicket('Scanner is offline', ids.dana);
  ids.invoiceTicket = await createTicket('Invoice charged twice', ids.oskar);
  ids.loginTicket = await createTicket('Cannot sign in to the portal', ids.ines);
  ids.scannerFix = await createComment(ids.scannerTicket, 'A firmware update solved it.');
  ids.refund = await createComment(ids.invoiceTicket, 'Refunded the second charge.');
  return ids;
}

async function createPlans({ maya }) {
  const createTask = (title) => maya.createRow(taskCommands.create, { title });
  const createMeeting = (title, dayOffset) =>
    maya.createRow(meetingCommands.create, {
      title,
      startsAt: new Date(TODAY + dayOffset * MS_PER_DAY).toISOString(),
    });

  return {
    insuranceTask: await createTask('Renew the van insurance by 20 January'),
    auditTask: await createTask('Collect receipts for the auditors'),
    fairTask: await createTask('Book a stand at the Hamburg trade fair'),
    reviewMeeting: await createMeeting('Quarterly review', 0),
    kickoffMeeting: await createMeeting('Tidemere kick-off', 1),
    budgetMeeting: await createMeeting('Budget', 5),
  };
}

/** Fills `workspace` day by day through `setDaysAgo`, and returns the ids of the labelled items by name. */
export async function generateWorkspace(server, workspace, setDaysAgo) {
  faker.seed(1);
  setDaysAgo(DAY_COUNT);
  const { maya, jonas, priya } = workspace;
  const conversationId = await createGroup(maya, [jonas, priya], 'General');
  const ids = { ...(await createCustomers(workspace)), ...(await createPlans(workspace)) };

  for (let daysAgo = DAY_COUNT - 1; daysAgo >= 0; daysAgo -= 1) {
    setDaysAgo(daysAgo);
    for (const [name, , author, body, fileText] of MESSAGES.filter((message) => message[1] === daysAgo)) {
      const attachments = fileText
        ? [await uploadAttachment(workspace[author], { bytes: Buffer.from(fileText) })]
        : [];
      ids[name] = await postMessage(workspace[author], conversationId, body, { attachments });
    }
    for (let index = 0; index < FILLER_MESSAGES_PER_DAY; index += 1) {
      await postMessage(faker.helpers.arrayElement([maya, jonas, priya]), conversationId, generateSentence());
    }
    await priya.createRow(contactCommands.create, {
      name: faker.person.fullName(),
      jobTitle: faker.person.jobTitle(),
    });
    await priya.createRow(ticketCommands.create, { subject: generateSentence() });
    await createOpportunity(priya, { title: faker.commerce.productName() });
  }

  await waitForJobs(server);
  return ids;
}
