import { PERSON_KEYS, type PersonKey } from '../people.ts';
import { createDepotLayout, createProposal, createVoiceClip, type SampleFile } from '../sample-files.ts';
import { getRecentTime, getTime } from '../times.ts';

interface MessageOptions {
  readonly file?: SampleFile;
  readonly reactions?: Readonly<Record<string, readonly PersonKey[]>>;
  readonly replies?: readonly MessageEntry[];
  readonly isPinned?: boolean;
}

export type MessageEntry = [sentAt: string, author: PersonKey, body: string, options?: MessageOptions];

interface ConversationEntry {
  /** A conversation without a title is a direct one. */
  readonly title?: string;
  readonly members: readonly [creator: PersonKey, ...others: PersonKey[]];
  readonly isOpen?: boolean;
  readonly unreadCount?: number;
  readonly messages: readonly MessageEntry[];
}

export async function listConversations(): Promise<ConversationEntry[]> {
  const layout: MessageOptions = {
    file: await createDepotLayout(),
    reactions: { '👍': ['maya', 'priya', 'elena'], '🎉': ['tomas', 'sam'] },
  };
  const replies: MessageEntry[] = [
    [getRecentTime(9), 'jonas', 'The east depot is clear from the 8th. Bays 3 and 4 stay in use until noon.'],
    [
      getRecentTime(7),
      'priya',
      'Hardware arrives on the 3rd, so that leaves us a few days to test.',
      { reactions: { '👍': ['jonas', 'elena'] } },
    ],
    [getRecentTime(4), 'tomas', 'I can run the training that same week.'],
  ];

  return [
    {
      title: 'Northwind rollout',
      members: ['maya', 'jonas', 'priya', 'elena', 'tomas', 'sam'],
      unreadCount: 2,
      messages: [
        [getTime(-2, '10:20'), 'maya', 'Dana wants to add the harbour depot. That makes **three sites**.'],
        [getTime(-2, '10:24'), 'priya', 'Good news. Keep the price per depot as it is.'],
        [
          getTime(-1, '16:48'),
          'maya',
          'Revised proposal is with Dana. It now covers all three depots.',
          { file: createProposal(3), isPinned: true },
        ],
        [getRecentTime(100), 'jonas', 'Back from the east depot. Here is the layout we agreed on.', layout],
        [getRecentTime(62), 'priya', '', { file: createVoiceClip(12) }],
        [getRecentTime(12), 'elena', 'The install crew is booked.'],
        [getRecentTime(11), 'elena', '@Maya can you confirm the start date?', { replies }],
      ],
    },
    {
      members: ['priya', 'maya'],
      unreadCount: 1,
      messages: [
        [getTime(-1, '11:05'), 'maya', 'Do you need anything from me for Pinemoor?'],
        [getTime(-1, '11:12'), 'priya', 'Only a second pair of eyes on the discount.'],
        [getRecentTime(18), 'priya', 'Quote is ready for your review'],
      ],
    },
    {
      title: 'Support desk',
      members: ['sam', 'yuki', 'maya', 'jonas'],
      unreadCount: 3,
      messages: [
        [getTime(-1, '09:50'), 'sam', 'Bluefen has a door sensor down. I am on it.'],
        [getRecentTime(140), 'yuki', 'Who knows the weekly report? Marrow & Finch are missing a store.'],
        [getRecentTime(131), 'jonas', 'Check that the store has a `region`. Without one it is left out.'],
        [getRecentTime(52), 'sam', 'The Quillby printer ticket is solved', { reactions: { '🙌': ['yuki'] } }],
      ],
    },
    {
      members: ['jonas', 'maya'],
      messages: [
        [getRecentTime(156), 'jonas', 'Shall we take the van to the north depot next week?'],
        [getRecentTime(150), 'maya', 'Thanks, that works'],
      ],
    },
    {
      members: ['tomas', 'maya'],
      messages: [[getRecentTime(235), 'tomas', '', { file: createVoiceClip(8) }]],
    },
    {
      title: 'Sales team',
      members: ['priya', 'maya', 'jonas', 'tomas'],
      messages: [
        [
          getTime(-3, '15:30'),
          'tomas',
          'Quillby signed the support plan!',
          { reactions: { '🎉': ['maya'] } },
        ],
        [getRecentTime(300), 'priya', 'This quarter’s targets are in Files'],
      ],
    },
    { members: ['elena', 'maya'], messages: [[getTime(-1, '08:41'), 'elena', 'See you at the site visit']] },
    {
      members: ['noor', 'maya'],
      messages: [
        [getTime(-2, '13:02'), 'noor', 'Could you sign the travel policy when you have a minute?'],
        [getTime(-2, '14:16'), 'maya', 'Sent the signed copy'],
      ],
    },
    {
      title: 'Office news',
      members: ['noor', ...PERSON_KEYS],
      isOpen: true,
      messages: [[getTime(-3, '09:15'), 'noor', 'New badges on Monday']],
    },
    { members: ['sam', 'maya'], messages: [[getTime(-4, '16:05'), 'sam', 'I can cover Friday morning']] },
    {
      title: 'Lunch run',
      members: ['yuki', 'tomas', 'noor'],
      isOpen: true,
      messages: [[getTime(-1, '11:45'), 'yuki', 'Noodles today? Leaving at noon.']],
    },
  ];
}
