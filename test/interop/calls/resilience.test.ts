import { setTimeout } from 'node:timers/promises';

import { expect } from '@playwright/test';
import { execa } from 'execa';

import {
  connectCall,
  dialNumber,
  expectCallLog,
  expectToHear,
  getTimer,
  openPhones,
  pressCallButton,
} from '../../e2e/support/calls.ts';
import { listCalls, MAYA_NUMBER } from '../../support/calls.ts';
import { test } from '../support/call-fixtures.ts';
import { OUTSIDE_NUMBER } from '../support/carrier.ts';

const OUTAGE_RULES = `table inet outage {
  chain input {
    type filter hook input priority 0
    tcp dport 8088 drop
    tcp sport 8088 drop
    meta l4proto udp drop
  }
}
`;

test('a call survives a 15 second outage, and is logged as one', async ({
  workspace,
  carrier,
  openBrowser,
}) => {
  const [maya] = await openPhones(openBrowser, workspace.maya);
  await dialNumber(maya, OUTSIDE_NUMBER);
  await expectToHear(maya, 'Maya');

  await execa({ input: OUTAGE_RULES })`nft -f -`;
  try {
    await Promise.all([setTimeout(15_000), expect(getTimer(maya)).toHaveText('Reconnecting…')]);
  } finally {
    await execa`nft delete table inet outage`;
  }
  await setTimeout(30_000);

  await expectToHear(maya, 'Maya');
  await pressCallButton(maya, 'Hang up');
  expect(carrier.listEvents('CALL_ESTABLISHED')).toHaveLength(1);
  await expect
    .poll(async () => (await listCalls(workspace.maya)).map((call) => call.durationSec >= 45))
    .toEqual([true]);
});

test('calls go on through a server restart, and are logged afterwards', async ({
  asterisk,
  pbxServer,
  workspace,
  carrier,
  openBrowser,
}) => {
  const [maya] = await openPhones(openBrowser, workspace.maya);
  await dialNumber(maya, '600');
  await expectToHear(maya, 'Maya');

  await pbxServer.stop();
  await expect(maya.getByText("You can't call while offline.")).toBeVisible();
  await expectToHear(maya, 'Maya');
  await pressCallButton(maya, 'Hang up');
  await expect.poll(() => asterisk.runCommand('pjsip show endpoints')).not.toContain('In use');
  carrier.dialNumber(MAYA_NUMBER);
  await pressCallButton(maya, 'Answer');
  await pbxServer.start();

  await expectCallLog(workspace.maya, [
    { from: OUTSIDE_NUMBER, status: 'active' },
    { to: '600', status: 'ended' },
  ]);
  await expectToHear(maya, 'Maya');
});

test('the line reports a PBX that is down, and recovers by itself', async ({
  asterisk,
  workspace,
  openBrowser,
}) => {
  const [maya] = await openPhones(openBrowser, workspace.maya);

  await asterisk.stop();
  await expect(maya.getByText("Can't reach the phone system")).toBeVisible();
  await asterisk.start();

  await dialNumber(maya, '600');
  await expectToHear(maya, 'Maya');
  await expectCallLog(workspace.maya, [{ status: 'active' }]);
});

test('a call is still audible after 90 seconds', async ({ workspace, openBrowser }) => {
  const [maya, jonas] = await openPhones(openBrowser, workspace.maya, workspace.jonas);
  await connectCall(maya, '202', jonas);

  await setTimeout(91_000);

  await expect(getTimer(maya)).toHaveText(/^01:[345]\d$/);
  await expectToHear(maya, 'Jonas');
  await expectToHear(jonas, 'Maya');
});
