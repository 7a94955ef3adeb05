import type { DomainModule } from '../engine/registry.ts';
import { dismissRevision, noteCommands, shareNote } from './commands.ts';
import { editNote } from './edit-commands.ts';
import { noteBlockKind, noteKind, noteRevisionKind, NOTES } from './rows.ts';
import { focusSignal } from './signals.ts';

export const notesDomain: DomainModule = {
  name: NOTES,
  kinds: [noteKind, noteBlockKind, noteRevisionKind],
  commands: [...Object.values(noteCommands), shareNote, editNote, dismissRevision],
  signals: [focusSignal],
};
