import Compass from '@lucide/icons/icons/compass';
import Lock from '@lucide/icons/icons/lock';
import WifiOff from '@lucide/icons/icons/wifi-off';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '#ui/button.tsx';
import { EmptyState, LoadingState } from '#ui/empty-state.tsx';
import { Column } from '#ui/stack.tsx';

import { useClientState, useIsOffline } from '../data/client.ts';
import type { LoadState } from '../data/rows.ts';
import { t } from '../translations.ts';

function HomeButton(): ReactNode {
  return <Button label={t('goHome')} onPress={() => router.navigate('/')} />;
}

/** What to show in place of rows when a query has none. `children` shows once there really are none. */
export function EmptyResult({ result, children }: { result: LoadState; children: ReactNode }): ReactNode {
  const isOffline = useIsOffline();

  if (result.isComplete) return children;
  if (!result.isLoaded) return <Column isFlexible />;
  return isOffline ? (
    <EmptyState icon={WifiOff} title={t('notCachedTitle')} message={t('notCachedMessage')} />
  ) : (
    <LoadingState />
  );
}

/** What to show in place of a row that `useRow` did not find. */
export function MissingRow({ result }: { result: LoadState }): ReactNode {
  return (
    <EmptyResult result={result}>
      <EmptyState icon={Lock} title={t('noAccessTitle')} message={t('noItemAccessMessage')} />
    </EmptyResult>
  );
}

/** Shows `children` only to people who may read `module`. */
export function ModuleGate({ module, children }: { module: string; children: ReactNode }): ReactNode {
  const isAccessKnown = useClientState(({ replica }) => replica.state.device.access !== undefined);
  const level = useClientState(({ replica }) => replica.viewer.rights[module]);
  if (level !== undefined && level !== 'none') return children;

  return (
    <EmptyResult result={{ isLoaded: true, isComplete: isAccessKnown }}>
      <EmptyState
        icon={Lock}
        title={t(level === 'none' ? 'noAccessTitle' : 'moduleDisabledTitle')}
        message={t(level === 'none' ? 'noModuleAccessMessage' : 'moduleDisabledMessage')}
        action={<HomeButton />}
      />
    </EmptyResult>
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <EmptyState
      icon={Compass}
      title={t('notFoundTitle')}
      message={t('notFoundMessage')}
      action={<HomeButton />}
    />
  );
}
