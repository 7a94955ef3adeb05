import { fetchJson } from '@atrium/sync/api/http';
import { cleanupAsync, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { mapValues, once } from 'es-toolkit';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { deleteItemAsync } from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';

import { createProductionPorts } from '../../../apps/client/adapters/ports.native.ts';
import { features } from '../../../apps/client/src/features.ts';
import { AppContext, createAppServices } from '../../../apps/client/src/platform/app.ts';
import { hideToast } from '../../../apps/client/src/ui/toast.tsx';
import { createPerson, createTokenStore } from '../../support/person.ts';
import { PASSWORD } from '../../support/settings.ts';
import { callKitModule, phoneSystem } from './callkit.ts';
import { resetAppState } from './device.ts';
import { resetNotifications } from './notifications.ts';
import { RouteRecorder, ROUTES_DIRECTORY } from './routes.ts';
import { verifyScreen } from './screen-rules.ts';
import { listViews, reportHeight } from './views.ts';

const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL;

configure({ asyncUtilTimeout: 30_000 });

let services;
const featureStops = [];
const testCleanups = [];

/** A phone ends the process, and with it the features' timers. Here `quitApp` has to stop them. */
function trackFeature(feature) {
  if (!feature.start) return feature;

  function start(client, ports) {
    const stopFeature = once(feature.start(client, ports));
    featureStops.push(stopFeature);
    return stopFeature;
  }
  return { ...feature, start };
}

export async function quitApp() {
  await cleanupAsync();
  hideToast();
  for (const stopFeature of featureStops.splice(0)) stopFeature();
  callKitModule.removeAllListeners();
  await services?.sessions.store.getState().client?.close('keep');
}

beforeEach(async () => {
  // Updates come from a real socket at any moment, so they cannot all be inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Storage.clearSync();
  await deleteItemAsync('refreshToken');
  resetNotifications();
  resetAppState();
  phoneSystem.reset();
});

afterEach(async () => {
  for (const cleanUp of testCleanups.splice(0)) cleanUp();
  await quitApp();
});

export function onTestFinished(cleanUp) {
  testCleanups.push(cleanUp);
}

function createServices() {
  services = createAppServices(createProductionPorts(), features.map(trackFeature));
}

function renderApp(location = '/') {
  render(
    <AppContext value={services}>
      <ExpoRoot context={getMockContext(ROUTES_DIRECTORY)} location={location} wrapper={RouteRecorder} />
    </AppContext>,
  );
}

/** Renders the whole app, with its real routes and phone adapters. */
export function launchApp(location) {
  createServices();
  renderApp(location);
}

function connectPerson({ refreshToken, ...user }) {
  return createPerson({ url: SERVER_URL }, user, createTokenStore(refreshToken));
}

/** Returns the workspace's domain, and REST clients for `administrator`, `maya` and `jonas`. */
export async function createWorkspace() {
  const { domain, ...people } = await fetchJson(`${SERVER_URL}/api/test/workspaces`, { body: {} });
  return { domain, ...mapValues(people, connectPerson) };
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pressControl(name, role = 'button') {
  const control = await findInList(() => screen.getByRole(role, { name, disabled: false }));
  verifyScreen();
  fireEvent.press(control);
}

/** Jest has no layout engine, and a virtualised list shows nothing until it is told its size. */
function reportListSizes() {
  for (const scrollView of listViews().filter(({ type }) => type === 'RCTScrollView')) {
    reportHeight(scrollView, 700);
    for (const row of listViews(scrollView).filter(({ type }) => type === 'View')) reportHeight(row, 50);
  }
}

export function findInList(getElement) {
  return waitFor(() => {
    reportListSizes();
    return getElement();
  });
}

export function findText(text) {
  return findInList(() => screen.getByText(text));
}

/** Waits until the server has rows of `kind` that match `expectedRows`. */
export function expectRows(person, kind, expectedRows, query) {
  return waitFor(async () => expect(await person.api.fetchAllRows(kind, query)).toMatchObject(expectedRows));
}

/** Opens the app at `location` with a session, as a link does. */
export async function signIn({ email }, location) {
  createServices();
  await services.sessions.signIn({ workspace: email.split('@')[1], email, password: PASSWORD });
  renderApp(location);
}

export async function signInByForm({ email, password = PASSWORD }, location) {
  launchApp(location);
  await typeText('Workspace', email.split('@')[1]);
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressControl('Sign in');
}
