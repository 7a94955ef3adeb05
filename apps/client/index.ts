import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createProductionPorts } from './adapters/ports';
import { createApp } from './src/create-app.tsx';

registerRootComponent(createApp(createProductionPorts()));
