import type { ContactKey } from '../customers.ts';
import type { PersonKey } from '../people.ts';
import { createCsvFile, createPdfFile, createProposal, type SampleFile } from '../sample-files.ts';
import { getRecentTime, getTime } from '../times.ts';

export type Correspondent = PersonKey | ContactKey;

export interface MailEntry {
  readonly sentAt: string;
  readonly from: Correspondent;
  /** Defaults to Maya. */
  readonly to?: readonly Correspondent[];
  /** With the prefix `Re: `, it answers the message that has the rest as its subject. */
  readonly subject: string;
  readonly paragraphs: readonly string[];
  readonly files?: readonly SampleFile[];
  /** The recipients' folder. Defaults to the inbox. */
  readonly folder?: string;
  readonly isUnread?: boolean;
}

export function listMailMessages(): MailEntry[] {
  return [
    {
      sentAt: getTime(-18, '10:12'),
      from: 'amara',
      subject: 'Plans for a second warehouse',
      paragraphs: ['The lease is not public yet, so please keep this between us.'],
      folder: 'Customers',
    },
    {
      sentAt: getTime(-9, '08:30'),
      from: 'dana',
      subject: 'Northwind site access',
      paragraphs: ['Visitors sign in at the east gate. Bring safety shoes.'],
      folder: 'Archive',
    },
    {
      sentAt: getTime(-4, '09:02'),
      from: 'elena',
      subject: 'Crew dates for next month',
      paragraphs: ['Two teams are free in the second week.'],
    },
    {
      sentAt: getTime(-4, '16:40'),
      from: 'yuki',
      to: ['maya', 'sam', 'noor'],
      subject: 'Weekly ticket summary',
      paragraphs: ['A quiet week. One ticket is still waiting for the customer.'],
    },
    {
      sentAt: getTime(-3, '15:18'),
      from: 'greta',
      to: ['maya', 'tomas', 'sam'],
      subject: 'Support plan signed',
      paragraphs: ['We look forward to getting started.'],
      files: [createPdfFile('Support plan', 'One year of support for $8,400.')],
    },
    {
      sentAt: getTime(-1, '13:44'),
      from: 'felix',
      subject: 'Supply room visit',
      paragraphs: ['Tuesday at ten suits our ward managers.'],
    },
    {
      sentAt: getTime(-1, '16:45'),
      from: 'maya',
      to: ['dana'],
      subject: 'Depot rollout proposal',
      paragraphs: ['Here is version 3, now covering all three depots.'],
      files: [createProposal(3)],
    },
    {
      sentAt: getRecentTime(320),
      from: 'noor',
      to: ['maya', 'sam', 'ravi'],
      subject: 'Expense dates',
      paragraphs: ['Please send receipts by the 22nd.'],
    },
    {
      sentAt: getRecentTime(281),
      from: 'ines',
      subject: 'Renewal terms',
      paragraphs: ['Our legal team has two small comments, both on the notice period.'],
      isUnread: true,
    },
    {
      sentAt: getRecentTime(219),
      from: 'priya',
      subject: 'Quote for Pinemoor Hotels',
      paragraphs: ['Could you check the discount on line four?'],
      files: [createPdfFile('Pinemoor quote', 'Linen tracking for two hotels: $13,900.')],
      isUnread: true,
    },
    {
      sentAt: getRecentTime(76),
      from: 'owen',
      to: ['maya', 'sam'],
      subject: 'Sensor count for the cold store',
      paragraphs: ['We counted 42 doors across the two buildings.'],
      isUnread: true,
    },
    {
      sentAt: getRecentTime(30),
      from: 'dana',
      to: ['maya', 'jonas'],
      subject: 'Re: Depot rollout proposal',
      paragraphs: [
        'Hi Maya,',
        'Thanks for the revised proposal. I took it to our finance team this morning, and they are comfortable with $48,000 for the three depots.',
        'Two things before we sign. Could the east depot start on the 8th? And can you add a training session for the night shift?',
        'Our site list and comments are attached. I will ring you to go through them.',
        'Best,<br>Dana',
      ],
      files: [
        createPdfFile('Proposal comments', 'Please add training for the night shift.'),
        createCsvFile('Site list', 'Depot,Bays', 'East,4', 'North,3', 'Harbour,6'),
      ],
    },
  ];
}
