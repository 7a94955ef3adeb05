import { stopAnswer } from '@atrium/domain/assistant/commands';
import { assistantTurnKind } from '@atrium/domain/assistant/rows';

import { askQuestion, configureLanguageModel } from '../../support/assistant.ts';

export const cases = [
  {
    kind: assistantTurnKind,
    audience: 'owner',
    async create({ server, workspace, owner, secret }) {
      await configureLanguageModel(server.platform, workspace.id);
      const { id } = await askQuestion(owner, secret);
      return { id, edit: (person) => person.sendCommand(stopAnswer, { id }) };
    },
  },
];
