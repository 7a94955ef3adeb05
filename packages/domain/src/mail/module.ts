import type { DomainModule } from '../engine/registry.ts';
import { deleteMessages, flagMessages, moveMessages, setSignature } from './commands.ts';
import { cancelSend, saveDraft, sendMail } from './draft-commands.ts';
import { MAIL, mailAccountKind, mailFolderKind, mailMessageKind } from './rows.ts';

export const mailDomain: DomainModule = {
  name: MAIL,
  kinds: [mailAccountKind, mailFolderKind, mailMessageKind],
  commands: [flagMessages, moveMessages, deleteMessages, setSignature, saveDraft, sendMail, cancelSend],
};
