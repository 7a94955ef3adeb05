import type { DomainModule } from '../engine/registry.ts';
import { eventCommands } from './commands.ts';
import { answerInvitation } from './invitation-commands.ts';
import { CALENDAR, eventKind, invitationKind } from './rows.ts';

export const calendarDomain: DomainModule = {
  name: CALENDAR,
  kinds: [eventKind, invitationKind],
  commands: [...Object.values(eventCommands), answerInvitation],
};
