import { createRegistry } from '@atrium/domain/engine/registry';
import { organisationDomain } from '@atrium/domain/organisation/module';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Ports } from '#ports/ports.ts';

import type { Feature } from './feature.ts';
import { SessionManager, type SessionState } from './session/session-manager.ts';

interface AppServices {
  readonly ports: Ports;
  readonly features: readonly Feature[];
  readonly sessions: SessionManager;
}

export const AppContext = createContext<AppServices | undefined>(undefined);

export function createAppServices(ports: Ports, features: readonly Feature[]): AppServices {
  const registry = createRegistry([
    organisationDomain,
    ...features.flatMap((feature) => feature.domain ?? []),
  ]);
  const sessions = new SessionManager(ports, registry, features);
  void sessions.restoreSession();

  return { ports, features, sessions };
}

export function useAppServices(): AppServices {
  const services = use(AppContext);
  if (!services) throw new Error('useAppServices requires the AppContext of createApp');
  return services;
}

export function useSessionState(): SessionState {
  return useStore(useAppServices().sessions.store);
}
