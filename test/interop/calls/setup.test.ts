import { pbxConnection } from '@atrium/domain/calls/connection';
import { openLine } from '@atrium/domain/calls/requests';
import { testConnection } from '@atrium/domain/connections/requests';
import { endUserSessions } from '@atrium/domain/organisation/requests';
import { expect } from '@playwright/test';

import { PBX_SETTINGS } from '../support/asterisk.ts';
import { test } from '../support/call-fixtures.ts';

async function testSettings({ administrator }, changes) {
  const settings = { ...PBX_SETTINGS, ...changes };
  return (await administrator.sendRequest(testConnection, { name: pbxConnection.name, settings })).detail;
}

test('the connection test names what is missing', async ({ asterisk, pbxServer, workspace }) => {
  expect(await testSettings(workspace)).toContain('are set up');
  expect(await testSettings(workspace, { password: 'incorrect' })).toContain('Check manager.conf');
  expect(await testSettings(workspace, { trunk: 'other' })).toContain('no endpoint named other');
  expect(await testSettings(await pbxServer.createWorkspace())).toContain('serves another workspace');

  await asterisk.runCommand('module unload app_record.so');
  expect(await testSettings(workspace)).toContain('modules.conf: app_record.');

  await asterisk.runCommand('dialplan remove context atrium-devices');
  expect(await testSettings(workspace)).toContain('dialplan is missing');
});

test('a SIP account is deleted with its session', async ({ asterisk, workspace }) => {
  const { administrator, maya } = workspace;
  const listEndpoints = () => asterisk.runCommand('pjsip show endpoints');
  await maya.sendRequest(openLine, {});
  expect(await listEndpoints()).toContain('atrium');

  await administrator.sendRequest(endUserSessions, { id: maya.id });

  await expect.poll(listEndpoints).not.toContain('atrium');
});
