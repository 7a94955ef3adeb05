import type { AddressNormalizer, AddressOwner } from '@atrium/domain/engine/addresses';
import { getOrCreate } from '@atrium/domain/engine/collections';
import { createRowReader } from '@atrium/domain/engine/row-reader';
import { userKind, workspaceKind } from '@atrium/domain/organisation/rows';
import { findUserByAddress } from '@atrium/domain/organisation/user-lookup';
import type { SyncClient } from '@atrium/sync/client';
import type { RecordScope } from '@atrium/sync/store/storage';
import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useClient, useClientState } from '../data/client.ts';
import { showError } from '../errors.ts';

type Normalizer = (address: string, country: string | undefined) => string;

/** The phone number library is too large for the first download, so it is loaded on first use. */
const useNormalizerStore = create<{ normalizeAddress?: Normalizer }>(() => ({}));

function listMissingScopes({ replica }: SyncClient): RecordScope[] {
  return [
    workspaceKind,
    userKind,
    ...replica.registry.modules.flatMap((module) => module.addressBook?.kinds ?? []),
  ]
    .map((kind) => ({ kind: kind.name }))
    .filter((scope) => !replica.isLoaded(scope));
}

async function prepareLookup(client: SyncClient): Promise<Normalizer> {
  const [{ normalizeAddress }] = await Promise.all([
    import('@atrium/domain/engine/normalize-address'),
    ...listMissingScopes(client).map((scope) => client.replica.loadScope(scope)),
  ]);
  useNormalizerStore.setState({ normalizeAddress });
  return normalizeAddress;
}

function memoizeNormalizer(normalizeAddress: Normalizer): Normalizer {
  const results = new Map<string, string>();
  return (address, country) =>
    getOrCreate(results, `${country} ${address}`, () => normalizeAddress(address, country));
}

function bindCountry({ replica }: SyncClient, normalizeAddress: Normalizer): AddressNormalizer {
  const country = createRowReader(replica.store).find(workspaceKind, replica.viewer.workspaceId)?.country;
  return (address) => normalizeAddress(address, country);
}

export async function loadAddressNormalizer(client: SyncClient): Promise<AddressNormalizer> {
  return bindCountry(client, await prepareLookup(client));
}

function findLoadedOwner(
  { replica }: SyncClient,
  address: string,
  normalize: AddressNormalizer,
): AddressOwner | undefined {
  const rows = createRowReader(replica.store);
  const user = findUserByAddress(rows, address, normalize);
  if (user) return { kind: userKind.name, id: user.id, name: user.name };

  return replica.registry.modules.flatMap(
    (module) => module.addressBook?.findOwner(rows, address, normalize) ?? [],
  )[0];
}

/** Finds who has a phone number or e-mail address, by index and also offline. A colleague comes before a contact. */
export function useAddressOwner(address: string | null | undefined): AddressOwner | undefined {
  const client = useClient();
  const normalizeAddress = useNormalizerStore((state) => state.normalizeAddress);
  const hasMissingScopes = useClientState(() => listMissingScopes(client).length > 0);
  const needsPreparation = Boolean(address) && (hasMissingScopes || !normalizeAddress);

  useEffect(() => {
    if (needsPreparation) prepareLookup(client).catch(showError);
  }, [client, needsPreparation]);

  // The selector runs at every change of the store, and parsing a phone number is slow.
  const normalizeOnce = useMemo(
    () => normalizeAddress && memoizeNormalizer(normalizeAddress),
    [normalizeAddress],
  );

  return useClientState(
    useShallow(() =>
      address && normalizeOnce
        ? findLoadedOwner(client, address, bindCountry(client, normalizeOnce))
        : undefined,
    ),
  );
}

/** `useAddressOwner` for code outside React, such as the report of an incoming call. */
export async function findAddressOwner(
  client: SyncClient,
  address: string,
): Promise<AddressOwner | undefined> {
  return findLoadedOwner(client, address, await loadAddressNormalizer(client));
}
