import { createConversation } from '@atrium/domain/chat/conversation-commands';
import { sendMessage } from '@atrium/domain/chat/message-commands';
import { conversationKind, messageKind, readMarkerKind, threadMarkerKind } from '@atrium/domain/chat/rows';
import { getUnreadState } from '@atrium/domain/chat/unread';
import { createId } from '@atrium/domain/engine/ids';

export function createGroup(creator, otherMembers, title = 'Rollout') {
  return creator.createRow(createConversation, {
    type: 'group',
    title,
    memberIds: otherMembers.map((person) => person.id),
  });
}

export function postMessage(person, conversationId, body, fields = {}) {
  return person.createRow(sendMessage, { conversationId, body, ...fields });
}

export function dispatchMessage(device, conversationId, body) {
  return device.dispatch(sendMessage, { id: createId(), conversationId, body });
}

export async function fetchUnreadState(person, conversationId) {
  const [marker] = await person.listRows(readMarkerKind, { conversationId });
  const threadMarkers = await person.listRows(threadMarkerKind, { conversationId });
  return getUnreadState(await person.getRow(conversationKind, conversationId), marker, threadMarkers);
}

/** Oldest first, as the server stores them. */
export async function fetchMessageBodies(person, conversationId) {
  const messages = await person.listRows(messageKind, { conversationId, sort: 'sequence' });
  return messages.map((message) => message.body);
}

/** Oldest first, as the device shows them. */
export function getMessageBodies(device) {
  return device
    .getRows(messageKind)
    .map((message) => message.body)
    .reverse();
}
