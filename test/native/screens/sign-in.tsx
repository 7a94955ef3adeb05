import { screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';

import {
  createWorkspace,
  launchApp,
  pressControl,
  quitApp,
  signInByForm,
  typeText,
} from '../support/app.tsx';
import { testRoute } from '../support/routes.ts';

test('a wrong password is shown on the form', async () => {
  const { maya } = await createWorkspace();

  await signInByForm({ ...maya, password: 'wrong' });

  expect(await screen.findByText('E-mail or password is incorrect.')).toBeOnTheScreen();
});

testRoute('/sign-in', 'puts the refresh token in the secure store', async () => {
  const { maya } = await createWorkspace();

  await signInByForm(maya);
  await screen.findByText('No conversations yet');

  expect(await getItemAsync('refreshToken')).toMatch(/^ey/);
});

testRoute('/', 'opens the first module after a restart', async () => {
  const { maya } = await createWorkspace();
  await signInByForm(maya);
  await screen.findByText('No conversations yet');

  await quitApp();
  launchApp();

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

testRoute('/password-reset', 'asks for a link', async () => {
  const { domain, maya } = await createWorkspace();
  launchApp('/password-reset');

  await typeText('Workspace', domain);
  await typeText('E-mail', maya.email);
  await pressControl('Send link');

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
});
