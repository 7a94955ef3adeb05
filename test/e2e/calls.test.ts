import { forwardRuleKind } from '@atrium/domain/calls/rows';

import { configureRelay } from '../../dev/sip-relay/relay.ts';
import { assignNumbers } from '../support/calls.ts';
import { findFreePort } from '../support/loopback.ts';
import { expectAccessible, getButton, getField, openModule } from './support/actions.ts';
import {
  chooseTarget,
  connectCall,
  dialNumber,
  expectCallLog,
  expectToHear,
  getCall,
  getTimer,
  openPhones,
  pressCallButton,
} from './support/calls.ts';
import { expect, test } from './support/fixtures.ts';
import { activateByKeyboard, pressKeys } from './support/keyboard.ts';

test.beforeEach(async ({ server, workspace }) => {
  await assignNumbers(workspace);
  await configureRelay(server.platform, workspace.id, await findFreePort());
});

test('an outgoing call is still active after 90 seconds @check-05', async ({ openBrowser, workspace }) => {
  const [maya, jonas] = await openPhones(openBrowser, workspace.maya, workspace.jonas);
  await maya.clock.install();
  await connectCall(maya, '202', jonas);

  await maya.clock.fastForward(91_000);

  await expect(getTimer(maya)).toHaveText(/^01:[345]\d$/);
  await expectToHear(maya, 'Jonas');
  await expectToHear(jonas, 'Maya');
});

test('a call is answered above an open dialog, which keeps its text', async ({ openBrowser, workspace }) => {
  const [maya, jonas] = await openPhones(openBrowser, workspace.maya, workspace.jonas);
  await getButton(maya, 'Call forwarding').click();
  await getField(maya, 'Forward to').fill('+1 202');
  await dialNumber(jonas, '201');
  await expect(getField(maya, 'Forward to')).not.toBeFocused();

  await maya.keyboard.press('Space');
  await pressCallButton(maya, 'Answer');

  await expect(getTimer(jonas)).toBeVisible();
  await expect(getField(maya, 'Forward to')).toHaveValue('+1 202');
});

test('a transfer by keyboard ends the call here and rings at the colleague @check-07', async ({
  openBrowser,
  workspace,
}) => {
  const [maya, jonas, priya] = await openPhones(
    openBrowser,
    workspace.maya,
    workspace.jonas,
    workspace.priya,
  );
  await connectCall(maya, '202', jonas);

  await activateByKeyboard(getButton(getCall(maya), 'Transfer'));
  await expect(maya.getByRole('searchbox', { name: 'Number or name' })).toBeFocused();
  await activateByKeyboard(
    maya.getByRole('dialog').getByRole('button', { name: 'Priya Raman' }),
    'ArrowDown',
  );

  await expect(getCall(maya)).toBeHidden();
  await expect(getButton(getCall(priya), 'Answer')).toBeVisible();
  await pressKeys(priya, 'F2');
  await expectToHear(priya, 'Jonas');
  await expectToHear(jonas, 'Priya');
  await expect(getCall(jonas)).toContainText('Priya Raman');
});

test('a transfer to a busy colleague returns the call', async ({ openBrowser, workspace }) => {
  const [maya, priya] = await openPhones(openBrowser, workspace.maya, workspace.priya);
  await dialNumber(priya, '600');
  await expectToHear(priya, 'Priya');
  await dialNumber(maya, '600');

  await pressCallButton(maya, 'Transfer');
  await chooseTarget(maya, 'Priya Raman');

  await expect(maya.getByText('Target busy')).toBeVisible();
  await expect(getTimer(maya)).toHaveText(/^\d\d:\d\d$/);
  await expectToHear(maya, 'Maya');
});

test('declining stops the ringing on every device, and the voicemail can be played and found', async ({
  openBrowser,
  workspace,
}) => {
  const [maya, jonas, otherDevice] = await openPhones(
    openBrowser,
    workspace.maya,
    workspace.jonas,
    workspace.jonas,
  );
  await dialNumber(maya, '202');
  await expect(getCall(otherDevice)).toContainText('Maya Okafor');

  await pressCallButton(jonas, 'Decline');
  await expect(getCall(otherDevice)).toBeHidden();
  await expect(getTimer(maya)).toHaveText(/^00:(0[5-9]|[1-5]\d)$/);
  await pressCallButton(maya, 'Hang up');

  await expectCallLog(workspace.jonas, [{ status: 'voicemail', heard: false }]);
  await jonas.getByRole('button', { name: 'New voicemail' }).click();
  await expectCallLog(workspace.jonas, [{ status: 'voicemail', heard: true }]);

  await getButton(jonas, 'Search everything').click();
  await jonas.getByRole('searchbox').fill('voicemail');
  await expect(jonas.getByRole('link', { name: 'Voicemail · Maya Okafor' })).toBeVisible();
});

test('a call from the keypad can be muted, and goes on in another module @phone', async ({
  openBrowser,
  workspace,
}) => {
  const [maya] = await openPhones(openBrowser, workspace.maya);
  await getButton(maya, 'Open the dialer').click();
  for (const name of ['6', '0', '0', 'Call']) await getButton(maya, name).click();
  await expectToHear(maya, 'Maya');

  await pressCallButton(maya, 'Mute');
  await expectToHear(maya);
  await pressCallButton(maya, 'Mute');
  await expectAccessible(maya);
  await pressCallButton(maya, 'Minimise call');
  await openModule(maya, 'Chat');

  await expect(getButton(maya, 'Return to the call')).toBeVisible();
  await expectToHear(maya, 'Maya');
});

test('forwarding takes a number in its national spelling', async ({ openBrowser, workspace }) => {
  const [maya] = await openPhones(openBrowser, workspace.maya);

  await getButton(maya, 'Call forwarding').click();
  await getField(maya, 'Forward to').fill('202.555.0142');
  await getButton(maya, 'Save').click();

  await expect(maya.getByText('Forwarding to (202) 555-0142')).toBeVisible();
  await expect
    .poll(() => workspace.maya.listRows(forwardRuleKind))
    .toMatchObject([{ enabled: true, target: '+12025550142' }]);
});

test('a denied microphone shows how to allow it, and places no call', async ({ openBrowser, workspace }) => {
  const [maya] = await openPhones(openBrowser, workspace.maya);
  await maya.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });

  await dialNumber(maya, '202');

  await expect(maya.getByRole('dialog', { name: 'Allow the microphone' })).toBeVisible();
  await expect(getCall(maya)).toBeHidden();
});

test('calling is disabled while offline', async ({ openBrowser, workspace }) => {
  const [maya] = await openPhones(openBrowser, workspace.maya);

  await maya.context().setOffline(true);

  await expect(maya.getByText("You can't call while offline.")).toBeVisible();
  await expect(getButton(maya, 'Call')).toBeDisabled();
});
