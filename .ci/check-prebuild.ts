/** Generates the Xcode and Gradle projects in a copy of the app, and checks what they declare. Nothing is compiled. */
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { APP_LINK_PATH_PREFIXES } from '@atrium/domain/engine/app-links';
import configPlugins, { type AndroidManifest } from '@expo/config-plugins';
import { execa } from 'execa';
import plist from 'plist';

const APP_ID = 'example.company.atrium';
const SERVER_HOST = 'atrium.company.example';
const APP_GROUPS = { 'com.apple.security.application-groups': [`group.${APP_ID}`] };

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'BLUETOOTH',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PROJECTION',
  'FOREGROUND_SERVICE_PHONE_CALL',
  'INTERNET',
  'MANAGE_OWN_CALLS',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'USE_FULL_SCREEN_INTENT',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

const EXPECTED_ANDROID_COMPONENTS = [
  '.MediaProjectionService',
  'expo.modules.callkittelecom.IncomingCallActivity',
  'expo.modules.callkittelecom.services.ExpoCallKitTelecomMessagingService',
  'expo.modules.callsupport.CallEventReceiver',
  'expo.modules.callsupport.CallTaskService',
];

const EXPECTED_PURPOSE_KEYS = ['Camera', 'LocalNetwork', 'Microphone', 'PhotoLibrary'].map(
  (name) => `NS${name}UsageDescription`,
);

interface ManifestElement {
  readonly $: { readonly 'android:name': string; readonly 'tools:node'?: string };
}

// Inside the repository, so that the copy resolves the same packages.
const projectDirectory = await mkdtemp(resolve('dist-prebuild-'));
const runInProject = execa({
  cwd: projectDirectory,
  preferLocal: true,
  env: {
    APP_ID,
    APPLE_TEAM_ID: 'ABCDE12345',
    EXPO_PUBLIC_SERVER_URL: `https://${SERVER_HOST}`,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    CI: '1',
  },
});

function readProjectFile(path: string): Promise<string> {
  return readFile(join(projectDirectory, path), 'utf8');
}

async function readPropertyList(path: string): Promise<Record<string, unknown>> {
  return { ...(plist.parse(await readProjectFile(path)) as object) };
}

/** The app's manifest, and those that Gradle would merge into it from autolinked packages. */
async function readAndroidManifests(): Promise<AndroidManifest['manifest'][]> {
  const expoResult = await runInProject`expo-modules-autolinking resolve --platform android --json`;
  const otherResult =
    await runInProject`expo-modules-autolinking react-native-config --platform android --json`;
  const { modules } = JSON.parse(expoResult.stdout) as { modules: { projects?: { sourceDir: string }[] }[] };
  const { dependencies } = JSON.parse(otherResult.stdout) as {
    dependencies: Record<string, { root: string }>;
  };

  const paths = [
    join(projectDirectory, 'android/app'),
    ...modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ root }) => join(root, 'android')),
  ].map((directory) => join(directory, 'src/main/AndroidManifest.xml'));
  const documents = await Promise.all(
    paths.filter(existsSync).map(configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  return documents.map(({ manifest }) => manifest);
}

function mergeNames(elements: readonly ManifestElement[]): Set<string> {
  const names = new Set(elements.map(({ $ }) => $['android:name']));
  for (const { $ } of elements) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return names;
}

async function checkAndroidProject(): Promise<void> {
  const appManifest = await readProjectFile('android/app/src/main/AndroidManifest.xml');
  const manifests = await readAndroidManifests();
  const permissions = mergeNames(manifests.flatMap((manifest) => manifest['uses-permission'] ?? []));
  const components = mergeNames(
    manifests
      .flatMap(({ application = [] }) => application)
      .flatMap(({ activity = [], receiver = [], service = [] }) => [...activity, ...receiver, ...service]),
  );

  assert.deepEqual([...permissions].toSorted(), EXPECTED_ANDROID_PERMISSIONS);
  for (const name of EXPECTED_ANDROID_COMPONENTS) assert(components.has(name), `The manifest lacks ${name}`);
  assert.match(appManifest, /supportsPictureInPicture="true"/);
  for (const prefix of APP_LINK_PATH_PREFIXES) {
    assert(
      appManifest.includes(`"${SERVER_HOST}" android:pathPrefix="${prefix}"`),
      `No intent filter for ${prefix}`,
    );
  }
  // Otherwise expo-notifications' service could receive the pushes for calls.
  assert.match(appManifest, /\.ExpoFirebaseMessagingService" tools:node="remove"/);
  assert.match(await readProjectFile('android/gradle.properties'), /^android\.minSdkVersion=26$/m);
  assert((await readProjectFile('android/app/build.gradle')).includes(`applicationId '${APP_ID}'`));
}

async function checkIosProject(): Promise<void> {
  const info = await readPropertyList('ios/Atrium/Info.plist');
  const purposeKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(purposeKeys.toSorted(), EXPECTED_PURPOSE_KEYS);
  for (const key of purposeKeys) assert.match(String(info[key]), /^Atrium /, `${key} is a library's default`);
  assert.deepEqual((info.UIBackgroundModes as string[]).toSorted(), [
    'audio',
    'fetch',
    'remote-notification',
    'voip',
  ]);
  assert.deepEqual(await readPropertyList('ios/Atrium/Atrium.entitlements'), {
    'aps-environment': 'development',
    'com.apple.developer.associated-domains': [`applinks:${SERVER_HOST}`],
    ...APP_GROUPS,
  });
  // With scenes, JavaScript would not start for a call that is answered on the lock screen.
  assert.equal(info.UIApplicationSceneManifest, undefined);

  const { stdout: linkedModules } =
    await runInProject`expo-modules-autolinking resolve --platform apple --json`;
  assert.match(linkedModules, /"CallSupportModule"/);
  assert.match(linkedModules, /"ExpoCallKitTelecomAppDelegateSubscriber"/);
}

async function checkIosExtensions(): Promise<void> {
  const info = await readPropertyList('ios/Atrium/Info.plist');
  const project = await readProjectFile('ios/Atrium.xcodeproj/project.pbxproj');

  assert.equal(info.RTCAppGroupIdentifier, `group.${APP_ID}`);
  assert.equal(info.RTCScreenSharingExtension, `${APP_ID}.broadcast`);
  for (const name of ['broadcast', 'notifications']) {
    assert(project.includes(`PRODUCT_BUNDLE_IDENTIFIER = ${APP_ID}.${name};`), `No target for ${name}`);
    assert.deepEqual(await readPropertyList(`ios/.targets/${name}/generated.entitlements`), APP_GROUPS);
  }
}

try {
  const isGenerated = (path: string): boolean => /^apps\/client\/(android|ios|dist.*|\.e.*)$/.test(path);
  await cp('apps/client', projectDirectory, { recursive: true, filter: (path) => !isGenerated(path) });
  await runInProject`expo prebuild --no-install --template ${resolve('node_modules/expo/template.tgz')}`;

  await checkAndroidProject();
  await checkIosProject();
  await checkIosExtensions();
  console.log('The Android and iOS projects declare what is expected');
} finally {
  await rm(projectDirectory, { recursive: true });
}
