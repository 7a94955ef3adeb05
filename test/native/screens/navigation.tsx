import { createConversation } from '@atrium/domain/chat/conversation-commands';
import { sendMessage } from '@atrium/domain/chat/message-commands';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createWorkspace, findText, pressControl, signIn, signInByForm } from '../support/app.tsx';
import { IS_ANDROID, pressBackButton, setAppState } from '../support/device.ts';
import { testRoute } from '../support/routes.ts';

testRoute('/more', 'opens a module', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/more');

  await pressControl('Notes', 'link');

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});

testRoute('/+not-found', 'leads to the start', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/no/such/page');

  await pressControl('Go to the start');

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

test("a link's query survives signing in", async () => {
  const { maya } = await createWorkspace();

  await signInByForm(maya, `/contacts/new?name=${encodeURIComponent('Reyes & Lind + Co')}`);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Reyes & Lind + Co');
});

testRoute('/link/[kind]/[id]', "opens a message's link inside the app", async () => {
  const { maya } = await createWorkspace();
  const taskId = await maya.createRow(taskCommands.create, { title: 'Order scanners' });
  const conversationId = await maya.createRow(createConversation, { type: 'group', memberIds: [] });
  await maya.createRow(sendMessage, {
    conversationId,
    body: `See [this](${maya.api.serverUrl}/link/task/${taskId})`,
  });
  await signIn(maya, `/chat/${conversationId}`);

  fireEvent.press(await findText('this'));

  expect(await screen.findByDisplayValue('Order scanners')).toBeOnTheScreen();
});

test('returning to the foreground catches up, although the system cut the socket silently', async () => {
  const { maya } = await createWorkspace();
  const sendSpy = jest.spyOn(WebSocket.prototype, 'send');
  await signIn(maya, '/tasks');
  await screen.findByText('No tasks yet');
  const socket = sendSpy.mock.contexts.at(-1);
  sendSpy.mockRestore();

  setAppState('background');
  socket.removeAllListeners('message');
  await maya.createRow(taskCommands.create, { title: 'Order scanners' });
  setAppState('inactive');
  setAppState('active');

  expect(await findText('Order scanners')).toBeOnTheScreen();
});

if (IS_ANDROID) {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();

  test('the back button leaves the app from its first screen', async () => {
    const { maya } = await createWorkspace();
    await signIn(maya);
    await screen.findByText('No conversations yet');

    pressBackButton();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('the back button leads from a linked row to its list, and then out of the app', async () => {
    const { maya } = await createWorkspace();

    const id = await maya.createRow(createConversation, { type: 'group', memberIds: [] });
    await signIn(maya, `/link/conversation/${id}`);
    await screen.findByLabelText('Message');

    pressBackButton();
    await screen.findByText('Unread');
    pressBackButton();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}
