import type { SyncClient } from '@atrium/sync/client';

import { findAddressOwner } from '#platform/people/address-lookup.ts';
import type { NativeCallParty } from '#ports/native-calls.ts';

import { t } from '../translations.ts';

export async function getNativeParty(client: SyncClient, number: string): Promise<NativeCallParty> {
  if (number === '') return { id: 'withheld', displayName: t('withheldNumber') };

  const owner = await findAddressOwner(client, number);
  return { id: number, displayName: owner?.name ?? number };
}
