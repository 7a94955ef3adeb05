import { screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';

import { createWorkspace, launchApp, quitApp, signIn } from './support/app.tsx';

test('a wrong password is shown on the form', async () => {
  const { maya } = await createWorkspace();

  await signIn({ ...maya, password: 'wrong' });

  expect(await screen.findByText('E-mail or password is incorrect.')).toBeOnTheScreen();
});

test('the refresh token goes to the secure store', async () => {
  const { maya } = await createWorkspace();

  await signIn(maya);
  await screen.findByText('No conversations yet');

  expect(await getItemAsync('refreshToken')).toMatch(/^ey/);
});

test('the session survives a restart', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya);
  await screen.findByText('No conversations yet');

  await quitApp();
  launchApp();

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});
