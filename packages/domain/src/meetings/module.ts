import type { DomainModule } from '../engine/registry.ts';
import { meetingCommands } from './commands.ts';
import { meetingKind, MEETINGS } from './rows.ts';

export const meetingsDomain: DomainModule = {
  name: MEETINGS,
  kinds: [meetingKind],
  commands: Object.values(meetingCommands),
};
