import { getAddressKey } from '@atrium/domain/mail/addresses';
import { type MailAccount, mailAccountKind } from '@atrium/domain/mail/rows';

import { useRow } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';

export function useAccount(): MailAccount | undefined {
  return useRow(mailAccountKind, useUserId()).row;
}

export function useIsOwnAddress(): (address: string) => boolean {
  const account = useAccount();
  return (address) => getAddressKey(address) === account?.address.toLowerCase();
}
