import { forwardRuleKind } from '@atrium/domain/calls/rows';
import { screen } from '@testing-library/react-native';

import { createWorkspace, expectRows, pressControl, signIn, typeText } from '../support/app.tsx';
import { testRoute } from '../support/routes.ts';

testRoute('/calls', 'sets up forwarding', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/calls');

  await pressControl('Call forwarding');
  await typeText('Forward to', '+1 202 555 0142');
  await pressControl('Save');

  await expectRows(maya, forwardRuleKind, [{ enabled: true, target: '+12025550142' }]);
});

testRoute('/calls/dialer', 'takes a number from the keypad', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/calls/dialer');

  for (const key of '201') await pressControl(key);

  expect(screen.getByLabelText('Number or name')).toHaveDisplayValue(/201/);
});
