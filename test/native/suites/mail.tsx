import { createId } from '@atrium/domain/engine/ids';
import { sendMail } from '@atrium/domain/mail/draft-commands';
import { mailMessageKind } from '@atrium/domain/mail/rows';
import { screen, waitFor } from '@testing-library/react-native';

import { connectTestMailbox, saveMailServers, waitForMail } from '../support/mail.ts';
import { createWorkspace, pressControl, signIn, typeText } from './support/app.tsx';

test('a mail is read in a web view and answered', async () => {
  const { maya, jonas, signInByRest } = await createWorkspace();
  await saveMailServers({ administrator: await signInByRest('admin') });
  await Promise.all([maya, jonas].map(connectTestMailbox));
  await jonas.api.sendCommand(sendMail, {
    id: createId(),
    to: [maya.email],
    subject: 'Survey',
    text: '**Done**',
  });
  const [{ id }] = await waitForMail(maya, 'inbox');

  await signIn(maya, `/mail/${id}`);
  expect((await screen.findByLabelText('Mail body')).props.source.html).toContain('<strong>Done</strong>');
  await pressControl('Reply');
  await typeText('Message', 'Thanks');
  await pressControl('Send');

  await screen.findByRole('button', { name: 'Undo' });
  await waitFor(async () =>
    expect(await maya.api.fetchAllRows(mailMessageKind)).toMatchObject([
      { subject: 'Re: Survey', text: 'Thanks' },
      { isRead: true },
    ]),
  );
});
