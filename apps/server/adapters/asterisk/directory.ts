import { hash } from 'node:crypto';

import type { PbxSettings } from '@atrium/domain/calls/connection';
import { listUserNumbers } from '@atrium/domain/calls/numbers';

import type { PbxDirectory, PbxUser } from '#ports/pbx';

import { deleteAccount, putAccount } from './accounts.ts';
import type { AmiConnection } from './ami.ts';
import { readFamily } from './astdb.ts';

/** deploy/asterisk/extensions.conf reads these keys. */
const FAMILY = 'atrium/directory';
const ACCOUNT_PREFIX = 'accounts/';

/** A key with an empty value is not stored. */
type Entry = readonly [key: string, value: string | null];

function listUserEntries(user: PbxUser): Entry[] {
  const { id, accounts, forwardRule, allowedCallers } = user;
  const ownEntries: Entry[] = [
    ['internalNumber', user.phoneExtension ?? user.businessNumber],
    ['businessNumber', user.businessNumber],
    ['canCallOutside', user.canCallOutside ? '1' : null],
    ['accounts', accounts.map((account) => account.name).join('&')],
    [`forward/${forwardRule?.mode}`, forwardRule?.target ?? null],
    ['doNotDisturb', allowedCallers ? '1' : null],
    ...(allowedCallers ?? []).map((number): Entry => [`allowedCallers/${number}`, '1']),
  ];

  return [
    ...accounts.flatMap(({ name, password, isWokenByPush }): Entry[] => [
      // The hash makes a changed password a changed entry.
      [`${ACCOUNT_PREFIX}${name}`, `${id}&${hash('sha256', password)}`],
      [`wokenByPush/${name}`, isWokenByPush ? '1' : null],
    ]),
    ...ownEntries.map(([key, value]): Entry => [`users/${id}/${key}`, value]),
    ...listUserNumbers(user).map((number): Entry => [`numbers/${number}`, id]),
  ];
}

function buildEntries(settings: PbxSettings, directory: PbxDirectory): Map<string, string> {
  const entries: Entry[] = [
    ['trunk', settings.trunk],
    ['ringSeconds', String(settings.ringSeconds)],
    ...directory.emergencyNumbers.map((number): Entry => [`emergency/${number}`, '1']),
    ...directory.users.flatMap(listUserEntries),
  ];
  return new Map(entries.flatMap(([key, value]) => (value ? [[key, value]] : [])));
}

/** Writes only the difference. An account's entry changes last, so an interrupted run is completed by the next. */
export async function writeDirectory(
  ami: AmiConnection,
  settings: PbxSettings,
  directory: PbxDirectory,
): Promise<void> {
  const storedEntries = await readFamily(ami, FAMILY);
  const entries = buildEntries(settings, directory);
  const accounts = directory.users.flatMap((user) => user.accounts);
  const accountsByKey = new Map(accounts.map((account) => [`${ACCOUNT_PREFIX}${account.name}`, account]));

  for (const key of storedEntries.keys()) {
    if (entries.has(key)) continue;

    if (key.startsWith(ACCOUNT_PREFIX)) {
      const name = key.slice(ACCOUNT_PREFIX.length);
      await ami.sendAction('Hangup', { Channel: `/^PJSIP.${name}-/` });
      await deleteAccount(settings, name);
    }
    await ami.sendAction('DBDel', { Family: FAMILY, Key: key });
  }

  for (const [key, value] of entries) {
    if (storedEntries.get(key) === value) continue;

    const account = accountsByKey.get(key);
    if (account) await putAccount(settings, account);
    await ami.sendAction('DBPut', { Family: FAMILY, Key: key, Val: value });
  }
}
