import { ApiClient } from '@atrium/sync/api/api-client';
import { fetchJson } from '@atrium/sync/api/http';
import { cleanup, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { once } from 'es-toolkit';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Storage } from 'expo-sqlite/kv-store';

import { createProductionPorts } from '../../../apps/client/adapters/ports.native.ts';
import { features } from '../../../apps/client/src/features.ts';
import { AppContext, createAppServices } from '../../../apps/client/src/platform/app.ts';
import { PASSWORD } from '../../support/settings.ts';

const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL;

configure({ asyncUtilTimeout: 30_000 });

let services;
const featureStops = [];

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
  cleanup();
  for (const stopFeature of featureStops.splice(0)) stopFeature();
  await services?.sessions.store.getState().client?.close('keep');
}

beforeEach(() => {
  // Updates come from a real socket at any moment, so they cannot all be inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Storage.clearSync();
});

afterEach(quitApp);

/** Renders the whole app, with its real routes and phone adapters. */
export function launchApp(location = '/') {
  services = createAppServices(createProductionPorts(), features.map(trackFeature));
  render(
    <AppContext value={services}>
      <ExpoRoot context={getMockContext('apps/client/src/app')} location={location} />
    </AppContext>,
  );
}

/** Returns the workspace's domain, and REST clients for Maya and Jonas. */
export async function createWorkspace() {
  const { domain } = await fetchJson(`${SERVER_URL}/api/test/workspaces`, { body: {} });

  async function signInByRest(name) {
    const api = new ApiClient(SERVER_URL, { writeToken: async () => {} });
    return {
      api,
      ...(await api.signIn({ workspace: domain, email: `${name}@${domain}`, password: PASSWORD })),
    };
  }
  return { domain, signInByRest, maya: await signInByRest('maya'), jonas: await signInByRest('jonas') };
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await findInList(() => screen.getByRole(role, { name, disabled: false })));
}

function reportHeight(element, height) {
  element.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
}

/** Jest has no layout engine, and a virtualised list shows nothing until it is told its size. */
export function findInList(getElement) {
  return waitFor(() => {
    for (const scrollView of screen.UNSAFE_queryAllByType('RCTScrollView')) {
      reportHeight(scrollView, 700);
      for (const row of scrollView.findAllByType('View')) reportHeight(row, 50);
    }
    return getElement();
  });
}

export async function signIn({ email, password = PASSWORD }, location) {
  launchApp(location);
  await typeText('Workspace', email.split('@')[1]);
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressControl('Sign in');
}
