import { noteCommands, shareNote } from '@atrium/domain/notes/commands';
import { editNote } from '@atrium/domain/notes/edit-commands';

import { buildNoteBlocks } from '../../note-blocks.ts';
import type { DemoContext, TeamKey } from '../context.ts';
import type { PersonKey } from '../people.ts';
import { getTime } from '../times.ts';

const NOTES: { title: string; owner: PersonKey; teams: TeamKey[]; day: number; lines: string[] }[] = [
  {
    title: 'Northwind discovery call',
    owner: 'jonas',
    teams: ['sales'],
    day: -24,
    lines: [
      'Dana runs three depots with paper pick lists. Stock counts take a full weekend.',
      '> We lose an hour a day looking for pallets.',
      '## What they need',
      '- Scanners that work with gloves',
      '- An alert when a bay door stays open',
    ],
  },
  {
    title: 'Rollout plan',
    owner: 'maya',
    teams: ['sales', 'operations'],
    day: -1,
    lines: [
      'One depot at a time, so that Northwind never has more than one site in transition.',
      '## Order',
      '1. East depot, with the pilot crew',
      '2. North depot, two weeks later',
      '3. Harbour, once the new gate is in',
      '## Before we start',
      '- [x] Survey the east depot',
      '- [x] Book the install crew',
      '- [ ] Confirm the start date with Dana',
      '- [ ] Plan the night shift training',
      '## Risks',
      '- Wi-Fi is weak at bay 4',
      '- Bays 3 and 4 stay in use until noon',
    ],
  },
  {
    title: 'Resetting a door sensor',
    owner: 'sam',
    teams: ['support', 'operations'],
    day: -5,
    lines: [
      '1. Hold the button until the light turns amber',
      '2. Wait for two green flashes',
      '3. Check on the gateway that it has joined',
      '```',
      'gateway sensors list --recent',
      '```',
    ],
  },
  {
    title: 'Ideas for the logistics fair',
    owner: 'maya',
    teams: [],
    day: -3,
    lines: ['- A live door sensor on the stand', '- Invite Amara to the Thursday talk'],
  },
];

export async function seedNotes({ users, clock, getId }: DemoContext): Promise<void> {
  for (const { title, owner, teams, day, lines } of NOTES) {
    const { api, createRow } = users[owner];

    clock.setTime(getTime(day, '13:25'));
    const id = await createRow(noteCommands.create, { title });
    await createRow(editNote, { noteId: id, blocks: buildNoteBlocks(lines.join('\n')) });
    for (const team of teams) await api.sendCommand(shareNote, { id, granteeId: getId(team), level: 'edit' });
  }
}
