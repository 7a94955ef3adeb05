import { type AccessLevel, canEdit, hasLevel } from '@atrium/domain/engine/access';
import type { RowKind } from '@atrium/domain/engine/kind';
import { useMemo } from 'react';

import { useAppServices } from '../app.ts';
import type { Destination, Feature } from '../feature.ts';
import { useClient, useClientState } from './client.ts';

export function useUserId(): string {
  return useClient().replica.viewer.userId;
}

export function useHasLevel(module: string, level: AccessLevel): boolean {
  return useClientState(({ replica }) => hasLevel(replica.viewer, module, level));
}

/** For a row that is on screen. */
export function useCanEdit(kind: RowKind, id: string): boolean {
  return useClientState(({ replica }) => {
    const record = replica.store.findRecord(kind.name, id);
    return record !== undefined && canEdit(replica.viewer, kind.module, record);
  });
}

export function useVisibleFeatures(): readonly Feature[] {
  const { features } = useAppServices();
  const rights = useClientState(({ replica }) => replica.viewer.rights);

  return useMemo(
    () => features.filter((feature) => (rights[feature.module] ?? 'none') !== 'none'),
    [features, rights],
  );
}

export function useDestinations(): Destination[] {
  return useVisibleFeatures().flatMap((feature) => feature.destination ?? []);
}
