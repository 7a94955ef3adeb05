import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createProductionPorts } from '../../apps/client/adapters/ports';
import { createApp } from '../../apps/client/src/create-app.tsx';

// The stand-ins sit behind the server, so the app runs its production adapters here too.
registerRootComponent(createApp(createProductionPorts()));
