import { enableTwoStep, startTwoStepSetup } from '@atrium/domain/auth/account-requests';
import { SESSIONS_PATH } from '@atrium/domain/auth/protocol';
import { saveConnection } from '@atrium/domain/connections/requests';
import { createId } from '@atrium/domain/engine/ids';
import { mailerConnection } from '@atrium/domain/mailer/connection';
import { createUser } from '@atrium/domain/organisation/requests';
import { fetchJson } from '@atrium/sync/api/http';
import { TOTP } from 'otpauth';

import { PASSWORD } from './settings.ts';

export const NEW_PASSWORD = 'a different passphrase';

export const getAccountName = ({ email }) => ({ workspace: email.split('@')[1], email });
export const findLink = (mail) => /http\S+/.exec(mail.text)[0];

export function postSession(server, person, fields = {}, path = '') {
  return fetchJson(`${server.url}${SESSIONS_PATH}${path}`, {
    body: { ...getAccountName(person), password: PASSWORD, ...fields },
  });
}

/** Signs in with what `url` holds, and `NEW_PASSWORD`. */
export function redeemLink(server, url, fields = {}) {
  const { searchParams, hash } = new URL(url);
  const body = {
    ...Object.fromEntries(searchParams),
    linkCode: hash.slice(1),
    newPassword: NEW_PASSWORD,
    ...fields,
  };
  return fetchJson(`${server.url}${SESSIONS_PATH}`, { body });
}

export function createAccount({ administrator, domain }, name, fields = {}) {
  return administrator.sendRequest(createUser, {
    id: createId(),
    name,
    email: `${name.split(' ')[0].toLowerCase()}@${domain}`,
    ...fields,
  });
}

export function connectMailer({ administrator, domain }, settings = {}) {
  return administrator.sendRequest(saveConnection, {
    name: mailerConnection.name,
    settings: { host: '127.0.0.1', senderAddress: `atrium@${domain}`, ...settings },
  });
}

export function createRecordingMailer() {
  const mails = [];
  return {
    sendMail: async (_smtp, mail) => void mails.push(mail),
    listMails: ({ email }) => mails.filter((mail) => mail.to === email),
  };
}

/** Advances the server's clock by one time step, since each code works once. */
export function generateNextCode({ clock }, key) {
  clock.advance({ seconds: 30 });
  return new TOTP({ secret: key }).generate({ timestamp: clock.getCurrentTime().getTime() });
}

export async function setUpTwoStep(server, person) {
  const setup = await person.sendRequest(startTwoStepSetup, { password: PASSWORD });
  await person.sendRequest(enableTwoStep, { twoStepCode: generateNextCode(server, setup.key) });
  return setup;
}
