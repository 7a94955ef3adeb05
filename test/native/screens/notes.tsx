import { noteCommands } from '@atrium/domain/notes/commands';
import { noteBlockKind, noteKind } from '@atrium/domain/notes/rows';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createWorkspace, expectRows, findInList, pressControl, signIn, typeText } from '../support/app.tsx';
import { testRoute } from '../support/routes.ts';

// React Native's Jest mock of TextInput lacks this method.
const setSelection = jest.fn();
Object.assign(TextInput.prototype, { setSelection });

testRoute('/notes/[noteId]', 'splits a block at the caret on the return key', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, `/notes/${await maya.createRow(noteCommands.create)}`);
  const input = await findInList(() => screen.getByLabelText('Text'));

  fireEvent(input, 'focus');
  fireEvent.changeText(input, 'NorthSouth');
  await pressControl('Bulleted list');
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 5, end: 5 } } });
  fireEvent(input, 'submitEditing');

  await findInList(() => screen.getByDisplayValue('South'));
  await waitFor(() => expect(setSelection).toHaveBeenLastCalledWith(0, 0));
  await expectRows(
    maya,
    noteBlockKind,
    [
      { type: 'bullet', text: 'North' },
      { type: 'bullet', text: 'South' },
    ],
    { sort: 'position' },
  );
});

test('blocks that are selected by taps are deleted', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, `/notes/${await maya.createRow(noteCommands.create)}`);
  const input = await findInList(() => screen.getByLabelText('Text'));
  fireEvent.changeText(input, 'North\nEast\nSouth');
  await findInList(() => screen.getByDisplayValue('South'));

  await pressControl('Select several lines');
  await pressControl('Select up to: East');
  await pressControl('Delete');

  await expectRows(maya, noteBlockKind, [{ text: 'North' }, { text: '' }], { sort: 'position' });
});

testRoute('/notes', 'opens a note', async () => {
  const { maya } = await createWorkspace();
  await maya.createRow(noteCommands.create, { title: 'Site visit' });
  await signIn(maya, '/notes');

  await pressControl(/Site visit/, 'link');

  expect(await findInList(() => screen.getByDisplayValue('Site visit'))).toBeOnTheScreen();
});

testRoute('/notes/new', 'creates a note', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/notes/new');

  await typeText('Title', 'Site visit');

  await expectRows(maya, noteKind, [{ title: 'Site visit' }]);
});
