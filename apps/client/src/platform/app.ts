import { createRegistry } from '@atrium/domain/engine/registry';
import { organisationDomain } from '@atrium/domain/organisation/module';
import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Ports, ThemePreference } from '#ports/ports.ts';

import type { Feature } from './feature.ts';
import { SessionManager, type SessionState } from './session/session-manager.ts';
import { createThemeStore } from './theme-preference.ts';

interface AppServices {
  readonly ports: Ports;
  readonly features: readonly Feature[];
  readonly sessions: SessionManager;
  readonly themeStore: StoreApi<ThemePreference>;
}

export const AppContext = createContext<AppServices | undefined>(undefined);

export function createAppServices(ports: Ports, features: readonly Feature[]): AppServices {
  const registry = createRegistry([
    organisationDomain,
    ...features.flatMap((feature) => feature.domain ?? []),
  ]);
  const sessions = new SessionManager(ports, registry, features);
  void sessions.restoreSession();

  return { ports, features, sessions, themeStore: createThemeStore(ports) };
}

export function useAppServices(): AppServices {
  const services = use(AppContext);
  if (!services) throw new Error('useAppServices requires the AppContext of createApp');
  return services;
}

export function useSessionState(): SessionState {
  return useStore(useAppServices().sessions.store);
}

export function useThemePreference(): ThemePreference {
  return useStore(useAppServices().themeStore);
}
