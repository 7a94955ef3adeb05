import { markCallHeard, setForwardRule } from '@atrium/domain/calls/commands';
import { callKind, forwardRuleKind } from '@atrium/domain/calls/rows';

import { insertCall } from '../../support/calls.ts';

export const cases = [
  {
    kind: callKind,
    audience: 'owner',
    async create({ workspace, owner, secret, attachment }) {
      const id = await insertCall(workspace, owner, {
        from: secret,
        status: 'voicemail',
        voicemail: attachment,
      });
      return { id, edit: (person) => person.sendCommand(markCallHeard, { id }) };
    },
  },
  {
    kind: forwardRuleKind,
    audience: 'owner',
    async create({ owner }) {
      await owner.sendCommand(setForwardRule, { enabled: true, mode: 'busy', target: '202' });
      return { id: owner.id };
    },
  },
];
