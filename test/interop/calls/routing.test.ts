import { setForwardRule } from '@atrium/domain/calls/commands';
import { registerVoipToken, reportAwake } from '@atrium/domain/calls/requests';
import { setColleagueFavourite } from '@atrium/domain/contacts/favourite-commands';
import { updateUser } from '@atrium/domain/organisation/commands';
import { roleCommands } from '@atrium/domain/organisation/role-commands';
import { setPresence } from '@atrium/domain/presence/commands';
import { expect } from '@playwright/test';

import {
  connectCall,
  dialNumber,
  expectCallLog,
  expectToHear,
  getCall,
  getTimer,
  openPhones,
  pressCallButton,
} from '../../e2e/support/calls.ts';
import { listCalls, MAYA_NUMBER } from '../../support/calls.ts';
import { waitForJobs } from '../../support/jobs.ts';
import { savePbxSettings, test } from '../support/call-fixtures.ts';
import { OUTSIDE_NUMBER } from '../support/carrier.ts';

test('an outside call presents the business number', async ({ workspace, carrier, openBrowser }) => {
  const [maya] = await openPhones(openBrowser, workspace.maya);

  await dialNumber(maya, '(202) 555-0142');

  await expectToHear(maya, 'Maya');
  expect(carrier.listEvents('CALL_ESTABLISHED')).toMatchObject([
    { peeruri: expect.stringContaining(MAYA_NUMBER) },
  ]);
});

test('a call to the business number rings every device until one answers', async ({
  workspace,
  carrier,
  openBrowser,
}) => {
  const [maya, otherDevice] = await openPhones(openBrowser, workspace.maya, workspace.maya);

  carrier.dialNumber(MAYA_NUMBER);
  await expect(getCall(otherDevice)).toContainText('(202) 555-0142');
  await pressCallButton(maya, 'Answer');

  await expectToHear(maya, 'Maya');
  await expect(getCall(otherDevice)).toBeHidden();
  await expectCallLog(workspace.maya, [{ direction: 'in', from: OUTSIDE_NUMBER, status: 'active' }]);
});

test('without the right, only emergency numbers reach the carrier', async ({
  pbxServer,
  workspace,
  carrier,
  openBrowser,
}) => {
  const { administrator } = workspace;
  const roleId = await administrator.createRow(roleCommands.create, {
    name: 'Internal',
    rights: { calls: 'read' },
  });
  await administrator.sendCommand(updateUser, { id: workspace.maya.id, roleIds: [roleId] });
  await waitForJobs(pbxServer);
  const [maya] = await openPhones(openBrowser, workspace.maya);

  await dialNumber(maya, OUTSIDE_NUMBER);
  await expect(maya.getByText('colleagues and emergency numbers only')).toBeVisible();
  await dialNumber(maya, '911');

  await expectToHear(maya, 'Maya');
  expect(carrier.listEvents('CALL_ESTABLISHED')).toMatchObject([
    { accountaor: expect.stringContaining('sip:911@') },
  ]);
});

test('forwarding always rings the target, and stops before a loop', async ({
  pbxServer,
  workspace,
  openBrowser,
}) => {
  const [maya, priya] = await openPhones(openBrowser, workspace.maya, workspace.priya);
  await workspace.jonas.sendCommand(setForwardRule, { enabled: true, mode: 'always', target: '203' });
  await workspace.priya.sendCommand(setForwardRule, { enabled: true, mode: 'always', target: '202' });
  await waitForJobs(pbxServer);

  await connectCall(maya, '202', priya);

  await expectToHear(maya, 'Priya');
  await expectCallLog(workspace.jonas, [{ status: 'ended', forwardedTo: '203' }]);
});

test('a second call follows the busy rule and is logged as missed', async ({
  workspace,
  carrier,
  openBrowser,
}) => {
  await workspace.maya.sendCommand(setForwardRule, { enabled: true, mode: 'busy', target: OUTSIDE_NUMBER });
  const [maya, jonas] = await openPhones(openBrowser, workspace.maya, workspace.jonas);
  await dialNumber(maya, '600');
  await expectToHear(maya, 'Maya');

  await dialNumber(jonas, '201');

  await expectToHear(jonas, 'Jonas');
  expect(carrier.listEvents('CALL_ESTABLISHED')).toHaveLength(1);
  await expectCallLog(workspace.maya, [
    { status: 'missed', forwardedTo: OUTSIDE_NUMBER },
    { status: 'active' },
  ]);
});

test('an unanswered call is forwarded after the ring time', async ({ workspace, openBrowser }) => {
  await savePbxSettings(workspace, { ringSeconds: 5 });
  await workspace.jonas.sendCommand(setForwardRule, { enabled: true, mode: 'noAnswer', target: '600' });
  const [maya, jonas] = await openPhones(openBrowser, workspace.maya, workspace.jonas);

  await dialNumber(maya, '202');
  await expect(getTimer(jonas)).toHaveText('Incoming call');

  await expectToHear(maya, 'Maya');
  await expectCallLog(workspace.jonas, [{ status: 'missed', forwardedTo: '600' }]);
});

test('do-not-disturb sends a caller to voicemail unless they are a favourite', async ({
  asterisk,
  pbxServer,
  workspace,
  openBrowser,
}) => {
  await workspace.jonas.sendCommand(setPresence, { presence: 'doNotDisturb' });
  const [maya, jonas] = await openPhones(openBrowser, workspace.maya, workspace.jonas);

  await dialNumber(maya, '202');
  await expect.poll(() => asterisk.runCommand('core show channels')).toContain('Record(');
  await maya.waitForTimeout(3000);
  await pressCallButton(maya, 'Hang up');
  await expectCallLog(workspace.jonas, [{ status: 'voicemail', heard: false }]);
  expect((await listCalls(workspace.jonas))[0].voicemail.waveform).toContain(100);

  await workspace.jonas.sendCommand(setColleagueFavourite, { id: workspace.maya.id, isFavourite: true });
  await waitForJobs(pbxServer);
  await dialNumber(maya, '202');
  await expect(getTimer(jonas)).toHaveText('Incoming call');
});

test('a phone with a VoIP token rings after its push', async ({ pbxServer, workspace, openBrowser }) => {
  const [maya, jonas] = await openPhones(openBrowser, workspace.maya, workspace.jonas);
  const [lineRequest] = await Promise.all([jonas.waitForRequest(/line\.open/), jonas.reload()]);
  const headers = { authorization: lineRequest.headers().authorization };
  const sendAsDevice = ({ name }, data) =>
    jonas.request.post(`/api/v1/commands/${name}`, { headers, data, failOnStatusCode: true });
  await expect(jonas.getByText('Your line Ext. 202')).toBeVisible();
  await sendAsDevice(registerVoipToken, { service: 'apns', address: 'a1b2' });

  await dialNumber(maya, '202');
  await expect.poll(() => pbxServer.pushes).toMatchObject([{ caller: { displayName: 'Maya Okafor' } }]);
  await expect(getCall(jonas)).toBeHidden();
  const response = await sendAsDevice(reportAwake, { wakeKey: pbxServer.pushes[0].serverCallId });
  await pressCallButton(jonas, 'Answer');

  expect(await response.json()).toEqual({ isRinging: true });
  await expectToHear(maya, 'Jonas');
  await expectCallLog(workspace.jonas, [{ status: 'active' }]);
});
