import type { DomainModule } from '../engine/registry.ts';
import { dismissRevision, noteCommands, shareNote } from './commands.ts';
import { editNote } from './edit-command.ts';
import { focusSignal } from './presence.ts';
import { noteBlockKind, noteKind, noteRevisionKind, NOTES } from './rows.ts';

export const notesDomain: DomainModule = {
  name: NOTES,
  kinds: [noteKind, noteBlockKind, noteRevisionKind],
  commands: [...Object.values(noteCommands), shareNote, editNote, dismissRevision],
  signals: [focusSignal],
};
