import { expect } from '@playwright/test';

import { getButton } from '../../e2e/support/actions.ts';
import {
  chooseTarget,
  connectCall,
  dialNumber,
  expectCallLog,
  expectToHear,
  getCall,
  openPhones,
  pressCallButton,
} from '../../e2e/support/calls.ts';
import { test } from '../support/call-fixtures.ts';
import { OUTSIDE_NUMBER } from '../support/carrier.ts';

test('hold silences the call until it is resumed', async ({ workspace, openBrowser }) => {
  const [maya, jonas] = await openPhones(openBrowser, workspace.maya, workspace.jonas);
  await connectCall(maya, '202', jonas);
  await expectToHear(jonas, 'Maya');

  await pressCallButton(maya, 'Hold');
  await expectToHear(jonas);
  await expectToHear(maya);

  await pressCallButton(maya, 'Hold');
  await expectToHear(jonas, 'Maya');
  await expectToHear(maya, 'Jonas');
});

test('keypad digits reach the carrier', async ({ workspace, carrier, openBrowser }) => {
  const [maya] = await openPhones(openBrowser, workspace.maya);
  await dialNumber(maya, OUTSIDE_NUMBER);
  await expectToHear(maya, 'Maya');

  await pressCallButton(maya, 'Keypad');
  for (const key of '42#') await getButton(maya.getByRole('dialog'), key).click();

  await expect
    .poll(() => carrier.listEvents('CALL_DTMF_START').map((event) => event.param))
    .toEqual(['4', '2', '#']);
});

test('a direct transfer connects the caller with the colleague', async ({ workspace, openBrowser }) => {
  const [maya, jonas, priya] = await openPhones(
    openBrowser,
    workspace.maya,
    workspace.jonas,
    workspace.priya,
  );
  await connectCall(jonas, '201', maya);

  await pressCallButton(maya, 'Transfer');
  await chooseTarget(maya, 'Priya Raman');
  await expect(getCall(maya)).toBeHidden();
  await pressCallButton(priya, 'Answer');

  await expectToHear(priya, 'Jonas');
  await expectToHear(jonas, 'Priya');
  await expect(getCall(priya)).toContainText('Jonas Lind');
  await pressCallButton(jonas, 'Hang up');
  await expectCallLog(workspace.priya, [{ direction: 'in', from: '202', status: 'ended' }]);
  await expectCallLog(workspace.jonas, [{ direction: 'out', status: 'ended' }]);
  await expectCallLog(workspace.maya, [
    { to: '203', status: 'ended' },
    { from: '202', status: 'ended' },
  ]);
});

test('a direct transfer of an outgoing call rings with the name of the person called', async ({
  workspace,
  openBrowser,
}) => {
  const [maya, jonas, priya] = await openPhones(
    openBrowser,
    workspace.maya,
    workspace.jonas,
    workspace.priya,
  );
  await connectCall(maya, '202', jonas);

  await pressCallButton(maya, 'Transfer');
  await chooseTarget(maya, 'Priya Raman');

  await expect(getCall(priya)).toContainText('Jonas Lind');
});

test('a direct transfer to voicemail is not logged as missed while it records', async ({
  asterisk,
  workspace,
  openBrowser,
}) => {
  const [maya, jonas] = await openPhones(openBrowser, workspace.maya, workspace.jonas);
  await connectCall(jonas, '201', maya);

  await pressCallButton(maya, 'Transfer');
  await chooseTarget(maya, 'Priya Raman');
  await expectCallLog(workspace.maya, [{ status: 'ended' }, { status: 'ended' }]);
  await expect.poll(() => asterisk.runCommand('core show channels')).toContain('Record(');

  await expectCallLog(workspace.priya, [{ status: 'ringing' }]);
  await pressCallButton(jonas, 'Hang up');
  await expectCallLog(workspace.priya, [{ from: '202', heard: false }]);
});

test('an attended transfer lets the colleagues speak first', async ({ workspace, openBrowser }) => {
  const [maya, jonas, priya] = await openPhones(
    openBrowser,
    workspace.maya,
    workspace.jonas,
    workspace.priya,
  );
  await connectCall(maya, '202', jonas);

  await pressCallButton(maya, 'Transfer');
  await maya.getByRole('switch', { name: 'Speak to them first' }).click();
  await chooseTarget(maya, 'Priya Raman');
  await pressCallButton(priya, 'Answer');
  await expectToHear(maya, 'Priya');
  await expectToHear(jonas);
  await pressCallButton(maya, 'Complete transfer');

  await expect(getCall(maya)).toBeHidden();
  await expectToHear(priya, 'Jonas');
  await expectToHear(jonas, 'Priya');
  await expect(getCall(priya)).toContainText('Jonas Lind');
});

test('a transfer to a busy colleague returns the call', async ({ workspace, openBrowser }) => {
  const [maya, jonas, priya] = await openPhones(
    openBrowser,
    workspace.maya,
    workspace.jonas,
    workspace.priya,
  );
  await dialNumber(priya, '600');
  await expectToHear(priya, 'Priya');
  await connectCall(jonas, '201', maya);

  await pressCallButton(maya, 'Transfer');
  await chooseTarget(maya, 'Priya Raman');

  await expect(maya.getByText('Target busy')).toBeVisible();
  await expectToHear(maya, 'Jonas');
  await expectToHear(jonas, 'Maya');
  await expectCallLog(workspace.priya, [{ status: 'ended', forwardedTo: '201' }, { status: 'active' }]);
});

test('in a conference each hears the other two, and the last one left is hung up', async ({
  workspace,
  openBrowser,
}) => {
  const [maya, jonas, priya] = await openPhones(
    openBrowser,
    workspace.maya,
    workspace.jonas,
    workspace.priya,
  );
  await connectCall(maya, '202', jonas);

  await pressCallButton(maya, 'Add');
  await chooseTarget(maya, 'Priya Raman');
  await pressCallButton(priya, 'Answer');

  await expect(maya.getByText('Priya Raman joined the call.')).toBeVisible();
  await expectToHear(maya, 'Jonas', 'Priya');
  await expectToHear(jonas, 'Maya', 'Priya');
  await expectToHear(priya, 'Maya', 'Jonas');
  await pressCallButton(maya, 'Hang up');
  await expectToHear(jonas, 'Priya');
  await pressCallButton(priya, 'Hang up');
  await expect(getCall(jonas)).toBeHidden();
});

test('each side can switch to video', async ({ workspace, openBrowser }) => {
  const [maya, jonas] = await openPhones(openBrowser, workspace.maya, workspace.jonas);
  const getRemoteVideo = (page) =>
    page.getByRole('img', { name: "The other person's video" }).locator('video');
  await connectCall(maya, '202', jonas);

  await pressCallButton(maya, 'Video');
  await expect(getRemoteVideo(jonas)).not.toHaveJSProperty('videoWidth', 0);
  await pressCallButton(jonas, 'Video');
  await expect(getRemoteVideo(maya)).not.toHaveJSProperty('videoWidth', 0);

  await pressCallButton(maya, 'Video');
  await expect(getRemoteVideo(jonas)).toBeHidden();
  await expectToHear(jonas, 'Maya');
});
