import { inviteUsers, listSignInStates } from '@atrium/domain/auth/admin-requests';
import { updateRow } from '@atrium/domain/engine/writes';
import { disableUser, enableUser } from '@atrium/domain/organisation/commands';
import { userKind } from '@atrium/domain/organisation/rows';
import { startTestServer } from '@atrium/test/server';
import {
  connectMailer,
  createAccount,
  findLink,
  NEW_PASSWORD,
  postSession,
  redeemLink,
} from '@atrium/test/sign-in';
import { expectRefusal } from '@atrium/test/verify-command';
import { waitUntil } from '@atrium/test/wait';
import { beforeEach, expect, test, vi } from 'vitest';

import { sendInvitationJob } from './link-mail.ts';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const { mailer } = server.platform.ports;
let workspace, tomas;

const invitePeople = (people, delivery, sender = workspace.administrator) =>
  sender.sendRequest(inviteUsers, { userIds: people.map((person) => person.id), delivery });
const createLink = async () => (await invitePeople([tomas], 'reply')).links[0].url;

async function getSignInState() {
  const { states } = await workspace.administrator.sendRequest(listSignInStates, {});
  return states.find((state) => state.userId === tomas.id);
}

async function failDelivery() {
  await connectMailer(workspace);
  vi.spyOn(mailer, 'sendMail').mockRejectedValue(new Error('The server refused the recipient.'));
  await invitePeople([tomas], 'mail');
  return waitUntil(async () => (await getSignInState()).mailError);
}

beforeEach(async () => {
  vi.restoreAllMocks();
  server.clock.reset();
  workspace = await server.createWorkspace();
  tomas = await createAccount(workspace, 'Tomas Berg');
});

test('an account without a password cannot sign in', async () => {
  await expectRefusal(postSession(server, tomas), 'invalid_credentials');
});

test('a link sets the password', async () => {
  await redeemLink(server, await createLink());

  expect((await postSession(server, tomas, { password: NEW_PASSWORD })).user.id).toBe(tomas.id);
});

test('a link gives no session without a new password', async () => {
  await expectRefusal(
    redeemLink(server, await createLink(), { newPassword: undefined }),
    'password_change_required',
  );
});

test('a link works once, even when it is used twice at the same time', async () => {
  const link = await createLink();

  const results = await Promise.allSettled([redeemLink(server, link), redeemLink(server, link)]);

  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
});

test('a link expires after 7 days', async () => {
  const link = await createLink();
  server.clock.advance({ days: 7, seconds: 1 });

  await expectRefusal(redeemLink(server, link), 'invalid_credentials');
});

test('a new invitation voids the earlier link', async () => {
  const link = await createLink();
  await createLink();

  await expectRefusal(redeemLink(server, link), 'invalid_credentials');
});

test("a link does not open a colleague's account", async () => {
  await expectRefusal(
    redeemLink(server, await createLink(), { email: workspace.maya.email }),
    'invalid_credentials',
  );
});

test('a link does not open the same address in another workspace', async () => {
  const otherWorkspace = await server.createWorkspace();
  const namesake = await createAccount(otherWorkspace, 'Tomas Berg', { email: tomas.email });
  await invitePeople([namesake], 'reply', otherWorkspace.administrator);

  await expectRefusal(
    redeemLink(server, await createLink(), { workspace: otherWorkspace.domain }),
    'invalid_credentials',
  );
});

test('correcting the address voids the link that went to the old one', async () => {
  const link = await createLink();
  const email = `tomas.berg@${workspace.domain}`;

  await workspace.runTransaction('organisation', (transaction) =>
    transaction.write([updateRow(userKind, tomas.id, { email })]),
  );

  await expectRefusal(redeemLink(server, link, { email }), 'invalid_credentials');
});

test('enabling a disabled person revives no link', async () => {
  const link = await createLink();

  await workspace.administrator.sendCommand(disableUser, { id: tomas.id });
  await workspace.administrator.sendCommand(enableUser, { id: tomas.id });

  await expectRefusal(redeemLink(server, link), 'invalid_credentials');
});

test('each of several people is mailed their own link', async () => {
  await connectMailer(workspace);
  const people = [tomas, await createAccount(workspace, 'Ines Duarte')];

  await invitePeople(people, 'mail');

  for (const person of people) {
    const mail = await waitUntil(() => mailer.listMails(person)[0]);
    expect((await redeemLink(server, findLink(mail))).user.id).toBe(person.id);
  }
});

test('the reply holds no link that is mailed', async () => {
  await connectMailer(workspace);

  expect(await invitePeople([tomas], 'mail')).toEqual({ links: [] });
});

test('mail delivery is refused without an SMTP server', async () => {
  await expectRefusal(invitePeople([tomas], 'mail'), 'conflict');
});

test('the administrator is told why an invitation was not sent', async () => {
  expect(await failDelivery()).toBe('The server refused the recipient.');
});

test('the retry of a failed mail does not void a link that was copied meanwhile', async () => {
  await failDelivery();
  const link = await createLink();

  await sendInvitationJob.run({ platform: server.platform, workspaceId: workspace.id }, { userId: tomas.id });

  expect((await redeemLink(server, link)).user.id).toBe(tomas.id);
});
