import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { AppContext, createAppServices } from '#platform/app.ts';
import type { Ports } from '#ports/ports.ts';

import { features } from './features.ts';

const routeContext = require.context('./app', true, /\.tsx$/);

export function createApp(ports: Ports): ComponentType {
  const services = createAppServices(ports, features);

  return function App(): ReactNode {
    return (
      <AppContext value={services}>
        <ExpoRoot context={routeContext} />
      </AppContext>
    );
  };
}
