import { contactKind } from '@atrium/domain/contacts/rows';
import { createId } from '@atrium/domain/engine/ids';
import { customFieldCommands } from '@atrium/domain/organisation/custom-field-commands';

import { createWorkspace, expectRows, pressControl, signIn, typeText } from '../support/app.tsx';

test('a custom number is entered with a decimal comma', async () => {
  const { maya, administrator } = await createWorkspace();
  await administrator.api.sendCommand(customFieldCommands.create, {
    id: createId(),
    entity: 'contact',
    key: 'discount',
    label: 'Discount',
    type: 'number',
  });
  await signIn(maya, '/contacts/new');

  await typeText('Name', 'Dana Whitfield');
  await typeText('Discount', '12,5');
  await pressControl('Create contact');

  await expectRows(maya, contactKind, [{ custom: { discount: 12.5 } }]);
});
