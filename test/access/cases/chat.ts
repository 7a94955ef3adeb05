import { addMember, removeMember, updateConversation } from '@atrium/domain/chat/conversation-commands';
import { setReaction } from '@atrium/domain/chat/message-commands';
import {
  conversationKind,
  getMemberId,
  getThreadMarkerId,
  memberKind,
  messageKind,
  openGroupKind,
  reactionKind,
  readMarkerKind,
  threadMarkerKind,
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

async function createSharedMessage(scenario) {
  const group = await createSharedGroup(scenario);
  const id = await postMessage(scenario.owner, group.id, scenario.secret, {
    attachments: scenario.attachment ? [scenario.attachment] : [],
  });
  return {
    ...group,
    id,
    conversationId: group.id,
    edit: (person) => postMessage(person, group.id, 'Intrusion'),
  };
}

async function createSharedReaction(scenario) {
  const message = await createSharedMessage(scenario);
  const addReaction = (person) =>
    person.sendCommand(setReaction, { id: message.id, emoji: '👍', isOn: true });
  await addReaction(scenario.owner);

  const [reaction] = await scenario.owner.listRows(reactionKind, { messageId: message.id });
  return { ...message, id: reaction.id, edit: addReaction };
}

async function createOwnerThreadMarker(scenario) {
  const { id: parentId, conversationId } = await createSharedMessage(scenario);
  await postMessage(scenario.reader, conversationId, 'Reply', { parentId });
  return { id: getThreadMarkerId(parentId, scenario.owner.id) };
}

async function createOpenGroup(scenario) {
  const { id } = await createSharedGroup(scenario);
  const openGroup = (person) => person.sendCommand(updateConversation, { id, isOpen: true });
  await openGroup(scenario.owner);
  return { id, edit: openGroup };
}

export const cases = [
  { kind: conversationKind, audience: 'shared', create: createSharedGroup },
  { kind: openGroupKind, audience: 'workspace', create: createOpenGroup },
  { kind: memberKind, audience: 'shared', create: createOwnerMembership },
  { kind: readMarkerKind, audience: 'owner', create: createOwnerMembership },
  { kind: threadMarkerKind, audience: 'owner', create: createOwnerThreadMarker },
  { kind: messageKind, audience: 'shared', create: createSharedMessage },
  { kind: reactionKind, audience: 'shared', create: createSharedReaction },
];
