import { noteBlockKind } from '@atrium/domain/notes/rows';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createWorkspace, findInList, pressControl, signIn } from './support/app.tsx';

// React Native's Jest mock of TextInput lacks this method.
const setSelection = jest.fn();
Object.assign(TextInput.prototype, { setSelection });

test('the return key splits a block at the caret', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/notes');
  await screen.findByText('No notes yet');
  fireEvent.press(screen.getAllByRole('button', { name: 'New note' })[0]);
  const input = await findInList(() => screen.getByLabelText('Text'));

  fireEvent(input, 'focus');
  fireEvent.changeText(input, 'NorthSouth');
  await pressControl('Bulleted list');
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 5, end: 5 } } });
  fireEvent(input, 'submitEditing');

  await findInList(() => screen.getByDisplayValue('South'));
  await waitFor(() => expect(setSelection).toHaveBeenLastCalledWith(0, 0));
  await waitFor(async () =>
    expect(await maya.api.fetchAllRows(noteBlockKind, { sort: 'position' })).toMatchObject([
      { type: 'bullet', text: 'North' },
      { type: 'bullet', text: 'South' },
    ]),
  );
});
