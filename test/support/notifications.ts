import { startSession } from '@atrium/server/platform/auth/sessions';
import { sendNotifications } from '@atrium/server/platform/notify/send-notifications';
import { ApiClient } from '@atrium/sync/api/api-client';

import { createGroup } from './chat.ts';
import { createTokenStore } from './person.ts';

/** The same person, signed in on another device. */
export async function addSession(server, person) {
  const { refreshToken } = await startSession(server.platform, person.workspaceId, person.id);
  const tokenStore = createTokenStore(refreshToken);
  return {
    id: person.id,
    workspaceId: person.workspaceId,
    tokenStore,
    api: new ApiClient(server.url, tokenStore),
  };
}

/** A group of `sender` and `recipient`, and a function that notifies `recipient` about it. */
export async function createTopic(server, sender, recipient) {
  const link = { kind: 'conversation', id: await createGroup(sender, [recipient]) };
  const context = { platform: server.platform, workspaceId: sender.workspaceId };
  const notification = {
    link,
    title: 'Rollout',
    text: 'The crew is booked',
    recipients: [{ userId: recipient.id }],
  };

  return {
    link,
    context,
    notification,
    name: `conversation/${link.id}`,
    sendNotification: (fields) => sendNotifications(context, [{ ...notification, ...fields }]),
  };
}
