import { changePassword } from '@atrium/domain/auth/account-requests';
import { inviteUsers, setUserPassword } from '@atrium/domain/auth/admin-requests';
import { disableUser } from '@atrium/domain/organisation/commands';
import { userKind } from '@atrium/domain/organisation/rows';
import { waitForJobs } from '@atrium/test/jobs';
import { startTestServer } from '@atrium/test/server';
import { PASSWORD } from '@atrium/test/settings';
import {
  connectMailer,
  createAccount,
  findLink,
  NEW_PASSWORD,
  postSession,
  redeemLink,
} from '@atrium/test/sign-in';
import { expectRefusal } from '@atrium/test/verify-command';
import { beforeEach, describe, expect, test } from 'vitest';

import { resetPasswordAsOperator } from './operator-resets.ts';
import { refreshSession } from './sessions.ts';

const server = await startTestServer();
const { mailer } = server.platform.ports;
let workspace, maya, administrator;

beforeEach(async () => {
  workspace = await server.createWorkspace();
  ({ maya, administrator } = workspace);
});

describe('a first password', () => {
  const createTomas = (fields) => createAccount(workspace, 'Tomas Berg', { password: PASSWORD, ...fields });

  test('signs in unless a change is required', async () => {
    const tomas = await createTomas({});

    expect((await postSession(server, tomas)).user.id).toBe(tomas.id);
  });

  test('gives no session when a change is required', async () => {
    await expectRefusal(
      postSession(server, await createTomas({ mustChangePassword: true })),
      'password_change_required',
    );
  });

  test('cannot be chosen as the new one', async () => {
    const tomas = await createTomas({ mustChangePassword: true });

    await expectRefusal(postSession(server, tomas, { newPassword: PASSWORD }), 'invalid_input');
  });

  test('has to be changed only once', async () => {
    const tomas = await createTomas({ mustChangePassword: true });

    await postSession(server, tomas, { newPassword: NEW_PASSWORD });

    expect((await postSession(server, tomas, { password: NEW_PASSWORD })).user.id).toBe(tomas.id);
  });
});

describe('changing the password', () => {
  const submitChange = (password = PASSWORD) =>
    maya.sendRequest(changePassword, { password, newPassword: NEW_PASSWORD });

  test('voids the old one', async () => {
    await submitChange();

    await expectRefusal(postSession(server, maya), 'invalid_credentials');
  });

  test('revokes every session but the current one', async () => {
    const { refreshToken } = await postSession(server, maya);

    await submitChange();

    await expectRefusal(refreshSession(server.platform, refreshToken), 'session_revoked');
    expect(await maya.listRows(userKind)).toHaveLength(4);
  });

  test('is blocked after ten wrong current passwords', async () => {
    for (let count = 0; count < 10; count += 1) {
      await expectRefusal(submitChange('wrong'), 'invalid_credentials');
    }

    await expectRefusal(submitChange(), 'rate_limited');
  });
});

describe('a reset request', () => {
  async function requestReset(person) {
    const reply = await postSession(server, person, { password: undefined }, '/password-reset');
    await waitForJobs(server);
    return reply;
  }

  async function receiveLink() {
    await requestReset(maya);
    return findLink(mailer.listMails(maya)[0]);
  }

  beforeEach(() => connectMailer(workspace));

  test('mails a link that replaces the password', async () => {
    await redeemLink(server, await receiveLink());

    await expectRefusal(postSession(server, maya), 'invalid_credentials');
  });

  test('revokes the old sessions once its link is used', async () => {
    await redeemLink(server, await receiveLink());

    await expectRefusal(maya.listRows(userKind), 'session_revoked');
  });

  test('mails a link that expires after an hour', async () => {
    const link = await receiveLink();
    server.clock.advance({ minutes: 61 });

    await expectRefusal(redeemLink(server, link), 'invalid_credentials');
  });

  test('gets the same reply for an unknown account', async () => {
    expect(await requestReset({ email: `nobody@${workspace.domain}` })).toEqual(await requestReset(maya));
  });

  test('mails nothing to a disabled account', async () => {
    await administrator.sendCommand(disableUser, { id: maya.id });

    await requestReset(maya);

    expect(mailer.listMails(maya)).toEqual([]);
  });

  test("does not void an administrator's link", async () => {
    const { links } = await administrator.sendRequest(inviteUsers, { userIds: [maya.id], delivery: 'reply' });

    await requestReset(maya);

    expect((await redeemLink(server, links[0].url)).user.id).toBe(maya.id);
  });

  test('is limited to five an hour for one account', async () => {
    for (let count = 0; count < 5; count += 1) await requestReset(maya);

    await expectRefusal(requestReset(maya), 'rate_limited');
  });
});

test("an administrator's new password revokes the person's sessions", async () => {
  await administrator.sendRequest(setUserPassword, { id: maya.id, password: NEW_PASSWORD });

  await expectRefusal(maya.listRows(userKind), 'session_revoked');
});

test("an administrator's new password can require a change", async () => {
  await administrator.sendRequest(setUserPassword, {
    id: maya.id,
    password: NEW_PASSWORD,
    mustChangePassword: true,
  });

  await expectRefusal(postSession(server, maya, { password: NEW_PASSWORD }), 'password_change_required');
});

test("the operator's reset refuses an unknown account", async () => {
  const accountName = { workspace: workspace.domain, email: 'nobody@nowhere.example' };

  await expectRefusal(resetPasswordAsOperator(server.platform, accountName, NEW_PASSWORD), 'not_found');
});
