import type { Preferences } from '#ports/ports.ts';

const ACCOUNT_KEY = 'atrium.account';

/** The account that was last used on this device. */
export interface Account {
  readonly serverUrl: string;
  /** As it was typed at sign-in. */
  readonly workspace: string;
  readonly email: string;
  readonly userId: string;
  readonly workspaceId: string;
  /** `expired` keeps the account's data for its next sign-in. `revoking` has yet to tell the server of a sign-out. */
  readonly status: 'active' | 'expired' | 'revoking' | 'signedOut';
}

export function readAccount(preferences: Preferences): Account | undefined {
  const json = preferences.getItem(ACCOUNT_KEY);
  return json === null ? undefined : (JSON.parse(json) as Account);
}

export function writeAccount(preferences: Preferences, account: Account): void {
  preferences.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export function getStorageName(account: Account): string {
  return `atrium-${account.userId}`;
}
