import { createConversation } from '@atrium/domain/chat/conversation-commands';
import { sendMessage } from '@atrium/domain/chat/message-commands';
import { messageKind } from '@atrium/domain/chat/rows';
import { createId } from '@atrium/domain/engine/ids';
import { setModuleNotifications } from '@atrium/domain/notifications/commands';
import { fireEvent, screen } from '@testing-library/react-native';

import { createWorkspace, findInList, pressControl, signIn, typeText } from '../support/app.tsx';
import { testRoute } from '../support/routes.ts';

/** An alert would repeat a message's text on the screen. */
async function createWorkspaceWithoutAlerts() {
  const workspace = await createWorkspace();
  await workspace.maya.sendCommand(setModuleNotifications, { module: 'chat', isEnabled: false });
  return workspace;
}

testRoute('/chat', 'starts a conversation', async () => {
  const { maya, jonas } = await createWorkspace();
  await signIn(maya);

  await pressControl('New');
  await pressControl(/Jonas Lind/, 'checkbox');
  await pressControl('Start conversation');
  await typeText('Message', 'Hello from the phone');
  await pressControl('Send');

  expect(await findInList(() => screen.getByText('Sent'))).toBeOnTheScreen();
  expect(await jonas.api.fetchAllRows(messageKind)).toMatchObject([{ body: 'Hello from the phone' }]);
});

test('an incoming message shows in the conversation list', async () => {
  const { maya, jonas } = await createWorkspaceWithoutAlerts();
  await signIn(maya);
  await screen.findByText('No conversations yet');

  const conversationId = createId();
  await jonas.api.sendCommand(createConversation, {
    id: conversationId,
    type: 'direct',
    memberIds: [maya.id],
  });
  await jonas.api.sendCommand(sendMessage, { id: createId(), conversationId, body: 'Are you there?' });

  expect(await findInList(() => screen.getByText('Are you there?'))).toBeOnTheScreen();
});

testRoute('/chat/[conversationId]', 'replies in a thread after a long press', async () => {
  const { maya, jonas } = await createWorkspaceWithoutAlerts();
  const [conversationId, parentId] = [createId(), createId()];
  await jonas.api.sendCommand(createConversation, {
    id: conversationId,
    type: 'group',
    memberIds: [maya.id],
  });
  await jonas.api.sendCommand(sendMessage, { id: parentId, conversationId, body: 'When do we start?' });
  await signIn(maya);
  await pressControl(/When do we start/, 'link');

  fireEvent(await findInList(() => screen.getByText('When do we start?')), 'longPress');
  await pressControl('Reply in thread', 'menuitem');
  await typeText('Reply', 'Monday, @jo');
  await pressControl(/Jonas Lind/, 'menuitem');
  await pressControl('Send');

  expect(await findInList(() => screen.getByText('Sent'))).toBeOnTheScreen();
  expect(await jonas.api.fetchAllRows(messageKind, { parentId })).toMatchObject([
    { body: 'Monday, @Jonas', mentions: [jonas.id] },
  ]);
});

test("a screen reader opens a message's menu", async () => {
  const { maya, jonas } = await createWorkspaceWithoutAlerts();
  const conversationId = await jonas.createRow(createConversation, { type: 'group', memberIds: [maya.id] });
  await jonas.createRow(sendMessage, { conversationId, body: 'When do we start?' });
  await signIn(maya, `/chat/${conversationId}`);

  fireEvent(await findInList(() => screen.getByLabelText('Message options')), 'accessibilityAction');

  expect(await screen.findByText('Copy text')).toBeOnTheScreen();
});
