import { randomUUID } from 'node:crypto';

import type { PbxSettings } from '@atrium/domain/calls/connection';
import { z } from 'zod';

import { deleteAccount, getObjectPath, putAccount } from './accounts.ts';
import { AmiConnection } from './ami.ts';
import { requestAri } from './ari.ts';
import { assertUnclaimed } from './astdb.ts';

/** Those that the other checks do not exercise. */
const REQUIRED_MODULES = [
  'app_confbridge',
  'app_dial',
  'app_exec',
  'app_playback',
  'app_record',
  'app_stack',
  'app_userevent',
  'app_while',
  'format_wav',
  'func_cut',
  'func_db',
  'func_devstate',
  'func_dialplan',
  'func_groupcount',
  'res_ari_recordings',
  'res_pjsip_dtmf_info',
  'res_pjsip_header_funcs',
  'res_pjsip_refer',
  'res_pjsip_transport_websocket',
  'res_srtp',
];

const moduleListSchema = z.array(z.object({ name: z.string() }));

async function explainFailure<TResult>(step: Promise<TResult>, explanation: string): Promise<TResult> {
  try {
    return await step;
  } catch (cause) {
    throw new Error(explanation, { cause });
  }
}

async function checkAmi(workspaceId: string, settings: PbxSettings): Promise<void> {
  const ami = new AmiConnection(settings);
  try {
    await explainFailure(ami.logIn(), "Can't log in to AMI. Check manager.conf");
    await explainFailure(
      ami.sendAction('ShowDialPlan', { Context: 'atrium-devices' }),
      "Atrium's dialplan is missing. Check extensions.conf",
    );
    await assertUnclaimed(ami, workspaceId);
  } finally {
    ami.close();
  }
}

async function checkAri(settings: PbxSettings): Promise<void> {
  const body = await explainFailure(
    requestAri(settings, 'GET', 'asterisk/modules'),
    "Can't log in to ARI. Check ari.conf and http.conf",
  );
  if (!body) throw new Error('ARI is not enabled at this address. Check ari.conf.');

  const loadedNames = moduleListSchema.parse(JSON.parse(body.toString())).map((module) => module.name);
  const missingNames = REQUIRED_MODULES.filter((name) => !loadedNames.includes(`${name}.so`));
  if (missingNames.length > 0) {
    throw new Error(`Load these modules in modules.conf: ${missingNames.join(', ')}.`);
  }

  const probeAccount = { name: 'atrium-probe', password: randomUUID() };
  await explainFailure(putAccount(settings, probeAccount), "Can't create SIP accounts. Check sorcery.conf");
  await deleteAccount(settings, probeAccount.name);
}

export async function testSettings(workspaceId: string, settings: PbxSettings): Promise<string> {
  await checkAmi(workspaceId, settings);
  await checkAri(settings);

  if (!settings.trunk) return 'Colleagues can call each other. Outside and emergency calls need a trunk.';
  if (!(await requestAri(settings, 'GET', getObjectPath('endpoint', settings.trunk)))) {
    throw new Error(`The trunk is missing: pjsip.conf has no endpoint named ${settings.trunk}.`);
  }
  return 'AMI, ARI, the dialplan, SIP accounts and the trunk are set up.';
}
