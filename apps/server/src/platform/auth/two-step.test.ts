import {
  disableTwoStep,
  enableTwoStep,
  getTwoStepStatus,
  startTwoStepSetup,
} from '@atrium/domain/auth/account-requests';
import { inviteUsers, resetUserTwoStep, setTwoStepRequired } from '@atrium/domain/auth/admin-requests';
import { startTestServer } from '@atrium/test/server';
import { PASSWORD } from '@atrium/test/settings';
import { generateNextCode, postSession, redeemLink, setUpTwoStep } from '@atrium/test/sign-in';
import { expectRefusal } from '@atrium/test/verify-command';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let maya, jonas, administrator, setup;

const signInWithCode = (twoStepCode, person = maya) => postSession(server, person, { twoStepCode });
const expectSession = (promise) => expect(promise).resolves.toHaveProperty('accessToken');

beforeEach(async () => {
  ({ maya, jonas, administrator } = await server.createWorkspace());
  setup = await setUpTwoStep(server, maya);
});

test('the password alone gives no session', async () => {
  await expectRefusal(postSession(server, maya), 'two_step_required');
});

test('a wrong password does not reveal that two-step sign-in is on', async () => {
  await expectRefusal(postSession(server, maya, { password: 'wrong' }), 'invalid_credentials');
});

test('a code works as authenticator apps show it, with a space', async () => {
  await expectSession(signInWithCode(generateNextCode(server, setup.key).replace(/^\d{3}/, '$& ')));
});

test('a code works once', async () => {
  const code = generateNextCode(server, setup.key);
  await signInWithCode(code);

  await expectRefusal(signInWithCode(code), 'invalid_credentials');
});

test('a code expires', async () => {
  const code = generateNextCode(server, setup.key);
  server.clock.advance({ seconds: 61 });

  await expectRefusal(signInWithCode(code), 'invalid_credentials');
});

test('six characters that are not digits are an incorrect code', async () => {
  await expectRefusal(signInWithCode('éèàçéè'), 'invalid_credentials');
});

test('a recovery code works in upper case and without hyphens', async () => {
  await expectSession(signInWithCode(setup.recoveryCodes[0].toUpperCase().replaceAll('-', '')));
});

test('a recovery code works once', async () => {
  await signInWithCode(setup.recoveryCodes[0]);

  await expectRefusal(signInWithCode(setup.recoveryCodes[0]), 'invalid_credentials');
});

test('ten wrong codes block the right one', async () => {
  for (let count = 0; count < 10; count += 1) {
    await expectRefusal(signInWithCode('12345'), 'invalid_credentials');
  }

  await expectRefusal(signInWithCode(generateNextCode(server, setup.key)), 'rate_limited');
});

test('a password link needs the code too, and is not used up without it', async () => {
  const { links } = await administrator.sendRequest(inviteUsers, { userIds: [maya.id], delivery: 'reply' });

  await expectRefusal(redeemLink(server, links[0].url), 'two_step_required');
  await expectSession(redeemLink(server, links[0].url, { twoStepCode: setup.recoveryCodes[0] }));
});

test.each([startTwoStepSetup, disableTwoStep])('$name needs the password', async (request) => {
  await expectRefusal(maya.sendRequest(request, { password: 'wrong' }), 'invalid_credentials');
});

test('an unconfirmed key does not sign in', async () => {
  const { key } = await maya.sendRequest(startTwoStepSetup, { password: PASSWORD });

  await expectRefusal(signInWithCode(generateNextCode(server, key)), 'invalid_credentials');
});

test('a recovery code does not confirm a key', async () => {
  const { recoveryCodes } = await jonas.sendRequest(startTwoStepSetup, { password: PASSWORD });

  await expectRefusal(
    jonas.sendRequest(enableTwoStep, { twoStepCode: recoveryCodes[0] }),
    'invalid_credentials',
  );
});

test('a new key voids the old recovery codes', async () => {
  await setUpTwoStep(server, maya);

  await expectRefusal(signInWithCode(setup.recoveryCodes[0]), 'invalid_credentials');
});

test('the password is enough once it is turned off', async () => {
  await maya.sendRequest(disableTwoStep, { password: PASSWORD });

  await expectSession(postSession(server, maya));
});

test("the password is enough after an administrator's reset", async () => {
  await administrator.sendRequest(resetUserTwoStep, { id: maya.id });

  await expectSession(postSession(server, maya));
});

describe('when the workspace requires it', () => {
  const requestSetup = (person, fields = {}) => postSession(server, person, fields, '/two-step-setup');

  beforeEach(() => administrator.sendRequest(setTwoStepRequired, { isRequired: true }));

  test('only the sessions of people without it expire', async () => {
    await expectRefusal(jonas.sendRequest(getTwoStepStatus, {}), 'session_expired');
    expect(await maya.sendRequest(getTwoStepStatus, {})).toEqual({
      isEnabled: true,
      isRequired: true,
      recoveryCodeCount: 10,
    });
  });

  test('a person without it gets no session', async () => {
    await expectRefusal(postSession(server, jonas), 'two_step_setup_required');
    await expectRefusal(signInWithCode('123456', jonas), 'invalid_credentials');
  });

  test('signing in confirms the new key', async () => {
    const { key } = await requestSetup(jonas);

    await signInWithCode(generateNextCode(server, key), jonas);

    await expectRefusal(postSession(server, jonas), 'two_step_required');
  });

  test('the setup needs the password', async () => {
    await expectRefusal(requestSetup(jonas, { password: 'wrong' }), 'invalid_credentials');
  });

  test('the password alone cannot replace an active key', async () => {
    await expectRefusal(requestSetup(maya), 'conflict');
  });

  test('no one can turn it off', async () => {
    await expectRefusal(maya.sendRequest(disableTwoStep, { password: PASSWORD }), 'conflict');
  });
});
