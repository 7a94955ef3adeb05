import { addMember, removeMember } from '@atrium/domain/chat/conversation-commands';
import {
  conversationKind,
  getMemberId,
  memberKind,
  messageKind,
  readMarkerKind,
} from '@atrium/domain/chat/rows';

import { createGroup, postMessage } from '../../support/chat.ts';

async function createSharedGroup({ owner, reader, secret }) {
  const id = await createGroup(owner, [reader], secret);
  return {
    id,
    edit: (person) => person.sendCommand(addMember, { id, userId: person.id }),
    revoke: () => owner.sendCommand(removeMember, { id, userId: reader.id }),
  };
}

async function createOwnerMembership(scenario) {
  const group = await createSharedGroup(scenario);
  return { ...group, id: getMemberId(group.id, scenario.owner.id) };
}

export const cases = [
  { kind: conversationKind, audience: 'shared', create: createSharedGroup },
  { kind: memberKind, audience: 'shared', create: createOwnerMembership },
  { kind: readMarkerKind, audience: 'owner', create: createOwnerMembership },
  {
    kind: messageKind,
    audience: 'shared',
    async create(scenario) {
      const group = await createSharedGroup(scenario);
      return {
        ...group,
        id: await postMessage(scenario.owner, group.id, scenario.secret),
        edit: (person) => postMessage(person, group.id, 'Intrusion'),
      };
    },
  },
];
