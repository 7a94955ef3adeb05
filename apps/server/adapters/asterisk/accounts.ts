import type { PbxSettings } from '@atrium/domain/calls/connection';

import type { PbxAccount } from '#ports/pbx';

import { requestAri } from './ari.ts';

const ENDPOINT_FIELDS = {
  context: 'atrium-devices',
  set_var: 'CHANNEL(hangup_handler_push)=atrium-replacement-ended,s,1',
  webrtc: 'yes',
  dtls_auto_generate_cert: 'yes',
  direct_media: 'no',
  rewrite_contact: 'yes',
  force_rport: 'yes',
  rtp_symmetric: 'yes',
  allow: '!all,opus,ulaw,vp8',
  // Session timers end dead calls. An RTP timeout would also end those with one-way video.
  rtp_timeout: '0',
  timers: 'always',
  timers_sess_expires: '90',
  // Tells a device who is on the line after a transfer.
  send_pai: 'yes',
  connected_line_method: 'update',
};

export function getObjectPath(type: string, name: string): string {
  return `asterisk/config/dynamic/res_pjsip/${type}/${name}`;
}

export async function putAccount(
  settings: PbxSettings,
  { name, password }: Pick<PbxAccount, 'name' | 'password'>,
): Promise<void> {
  const fieldsByType = {
    auth: { auth_type: 'userpass', username: name, password },
    // The tabs of one browser share a session, and each registers.
    aor: { max_contacts: '10', remove_existing: 'yes' },
    endpoint: { ...ENDPOINT_FIELDS, auth: name, aors: name },
  };

  for (const [type, values] of Object.entries(fieldsByType)) {
    const fields = Object.entries(values).map(([attribute, value]) => ({ attribute, value }));
    const result = await requestAri(settings, 'PUT', getObjectPath(type, name), { fields });
    if (!result) throw new Error(`ARI has no configuration for PJSIP objects of type ${type}`);
  }
}

export async function deleteAccount(settings: PbxSettings, name: string): Promise<void> {
  for (const type of ['endpoint', 'aor', 'auth']) {
    await requestAri(settings, 'DELETE', getObjectPath(type, name));
  }
}
