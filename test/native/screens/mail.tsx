import { createId } from '@atrium/domain/engine/ids';
import { sendMail } from '@atrium/domain/mail/draft-commands';
import { mailMessageKind } from '@atrium/domain/mail/rows';
import { fireEvent, screen } from '@testing-library/react-native';

import { connectTestMailbox, saveMailServers, waitForMail } from '../../support/mail.ts';
import { createWorkspace, expectRows, findText, pressControl, signIn, typeText } from '../support/app.tsx';
import { IS_ANDROID, pressBackButton } from '../support/device.ts';
import { testRoute } from '../support/routes.ts';

/** Maya's inbox holds one mail from Jonas. */
async function createInbox() {
  const { maya, jonas, administrator } = await createWorkspace();
  await saveMailServers({ administrator });
  await Promise.all([maya, jonas].map(connectTestMailbox));
  await jonas.api.sendCommand(sendMail, {
    id: createId(),
    to: [maya.email],
    subject: 'Survey',
    text: '**Done**',
  });
  const [{ id }] = await waitForMail(maya, 'inbox');

  return { maya, jonas, id };
}

testRoute('/mail/[messageId]', 'shows the mail in a web view and answers it', async () => {
  const { maya, id } = await createInbox();

  await signIn(maya, `/mail/${id}`);
  expect((await screen.findByLabelText('Mail body')).props.source.html).toContain('<strong>Done</strong>');
  await pressControl('Reply');
  await typeText('Message', 'Thanks');
  await pressControl('Send');

  await screen.findByRole('button', { name: 'Undo' });
  await expectRows(maya, mailMessageKind, [{ subject: 'Re: Survey', text: 'Thanks' }, { isRead: true }]);
});

testRoute('/mail', 'archives a selection', async () => {
  const { maya } = await createInbox();
  await signIn(maya, '/mail');

  fireEvent(await findText('Survey'), 'longPress');
  await pressControl('Archive');

  expect(await waitForMail(maya, 'archive')).toMatchObject([{ subject: 'Survey' }]);
});

testRoute('/mail/new', 'opens an empty draft', async () => {
  const { maya } = await createInbox();

  await signIn(maya, '/mail/new');

  expect(await screen.findByLabelText('To')).toHaveDisplayValue('');
});

testRoute('/mail/compose/[draftId]', 'sends the draft', async () => {
  const { maya, jonas } = await createInbox();
  await signIn(maya, `/mail/compose/${createId()}?mode=new`);

  await typeText('To', jonas.email);
  await typeText('Subject', 'Rollout');
  await pressControl('Send');

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

if (IS_ANDROID) {
  test('the back button ends a selection', async () => {
    const { maya } = await createInbox();
    await signIn(maya, '/mail');
    fireEvent(await findText('Survey'), 'longPress');
    await screen.findByText('1 selected');

    pressBackButton();

    expect(screen.getByText('Inbox')).toBeOnTheScreen();
  });
}
