import { screen } from '@testing-library/react-native';
import { TOTP } from 'otpauth';

import { PASSWORD } from '../../support/settings.ts';
import { createWorkspace, pressControl, signIn, typeText } from '../support/app.tsx';
import { testRoute } from '../support/routes.ts';

testRoute('/settings', 'edits the profile', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/settings');

  await pressControl('Edit profile');
  await typeText('Job title', 'Account manager');
  await pressControl('Save');

  expect(await screen.findByText('Account manager')).toBeOnTheScreen();
});

test('a member sets up two-step sign-in', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/settings');
  await pressControl('Set up');
  await typeText('Password', PASSWORD);
  await pressControl('Continue');
  const key = (await screen.findByText(/^([A-Z2-7]{4} ?){8}$/)).props.children;

  await typeText('6-digit code', new TOTP({ secret: key }).generate());
  await pressControl('Turn on');

  expect(await screen.findByText('On. 10 recovery codes left.')).toBeOnTheScreen();
});
