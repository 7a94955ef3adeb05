import { serverModules } from '@atrium/server/modules';
import { runProgram } from '@atrium/server/process';
import { execa } from 'execa';

import { createPushOutbox } from '../../dev/push-outbox.ts';
import setUpTemplateDatabase from '../support/global-setup.ts';
import { openTestServer } from '../support/open-server.ts';
import { callPorts, callTestRoutes } from './call-services.ts';

/** Packages that ship only ES modules, Flow or JSX. */
const TRANSFORMED_PACKAGES = [
  'fractional-indexing',
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@lucide',
  'uuid',
  'p-limit',
  'yocto-queue',
  'nanoevents',
  'otpauth',
  'get-port',
];

const JEST_CONFIG = {
  testTimeout: 180_000,
  // On two cores, Jest's default would run the platforms one after the other.
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: process.cwd(),
    roots: ['<rootDir>/test/native'],
    setupFiles: [
      '<rootDir>/test/native/support/hermes.ts',
      '<rootDir>/test/native/support/native-modules.ts',
    ],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          plugins: ['@babel/plugin-transform-dynamic-import'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
      // Large, and already CommonJS.
      '/node_modules/(expo-router/build|expo/virtual/streams|react-native/Libraries/Renderer/implementations)',
    ],
  })),
};

// The server cannot load inside Jest's React Native environment, so it runs here and the tests reach it by HTTP.
await runProgram(async () => {
  const tearDown = await setUpTemplateDatabase();
  const testRoutes = {
    registerRoutes: (app) =>
      void app.post('/api/test/workspaces', async () => ({
        domain: (await server.createWorkspace()).domain,
      })),
  };
  const server = await openTestServer({
    modules: [...serverModules, testRoutes, callTestRoutes],
    ports: { ...callPorts, push: createPushOutbox({ isExpoEnabled: true, vapidPublicKey: null }) },
  });

  // Expo's own fetch is a native module. Without it, Node's stays in place.
  const env = { EXPO_PUBLIC_SERVER_URL: server.url, EXPO_PUBLIC_USE_RN_FETCH: '1' };
  const options = { preferLocal: true, stdio: 'inherit', reject: false, env };
  const { exitCode = 1 } = await execa(
    options,
  )`jest --config ${JSON.stringify(JEST_CONFIG)} ${process.argv.slice(2)}`;

  await server.close();
  await tearDown();
  process.exitCode = exitCode;
});
