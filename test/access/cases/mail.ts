import { flagMessages, setSignature } from '@atrium/domain/mail/commands';
import { saveDraft } from '@atrium/domain/mail/draft-commands';
import {
  getRoleFolderId,
  MAIL,
  mailAccountKind,
  mailFolderKind,
  mailMessageKind,
} from '@atrium/domain/mail/rows';
import { writeAccount } from '@atrium/server/modules/mail/accounts';

function createAccount({ workspace, owner }) {
  return workspace.runTransaction(MAIL, (transaction) => writeAccount(transaction, owner.id, owner.email));
}

export const cases = [
  {
    kind: mailAccountKind,
    audience: 'owner',
    async create(scenario) {
      await createAccount(scenario);
      const { id } = scenario.owner;
      return { id, edit: (person) => person.sendCommand(setSignature, { id, signature: 'Maya' }) };
    },
  },
  {
    kind: mailFolderKind,
    audience: 'owner',
    async create(scenario) {
      await createAccount(scenario);
      return { id: getRoleFolderId(scenario.owner.id, 'inbox') };
    },
  },
  {
    kind: mailMessageKind,
    audience: 'owner',
    async create(scenario) {
      await createAccount(scenario);
      const { owner, secret, attachment } = scenario;
      const id = await owner.createRow(saveDraft, { subject: secret, attachments: [attachment] });
      return { id, edit: (person) => person.sendCommand(flagMessages, { ids: [id], isStarred: true }) };
    },
  },
];
