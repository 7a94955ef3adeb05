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

/** Babel would take longer to compile the app and React Native than the tests take to run. */
function configureSwc(platform, parser) {
  const transform = {
    react: { runtime: 'automatic' },
    optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
  };
  return ['@swc/jest', { jsc: { parser, transform, target: 'es2022' } }];
}

export const JEST_CONFIG = {
  testTimeout: 180_000,
  // One per test file and platform, also on two cores, since a test often waits for the server.
  maxWorkers: 4,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: process.cwd(),
    roots: ['<rootDir>/test/native'],
    clearMocks: true,
    setupFiles: [
      '<rootDir>/test/native/support/hermes.ts',
      '<rootDir>/test/native/support/native-modules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/render-cost.ts'],
    // Reading a global is slow in Jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Object'],
    transform: {
      '\\.tsx?$': configureSwc(platform, { syntax: 'typescript' }),
      '\\.m?js$': configureSwc(platform, { syntax: 'flow', jsx: true, components: true, enums: true }),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      // Large, and already CommonJS.
      '/node_modules/(expo-router/build|expo/virtual/streams|react-native/Libraries/Renderer/implementations)',
    ],
  })),
};
