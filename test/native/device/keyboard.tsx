import { act, screen, within } from '@testing-library/react-native';

import { createWorkspace, signIn } from '../support/app.tsx';
import { listViews, reportHeight } from '../support/views.ts';

test("a form's buttons follow the keyboard, and the focused field stays clear of them", async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/tasks/new');
  await screen.findByRole('button', { name: 'Create task' });
  const footer = screen.UNSAFE_getByType('KeyboardStickyView');
  const getFieldClearance = () => listViews().find(({ props }) => props.bottomOffset).props.bottomOffset;
  const initialClearance = getFieldClearance();

  act(() => reportHeight(footer, 65));

  expect(within(footer).getByRole('button', { name: 'Create task' })).toBeOnTheScreen();
  expect(getFieldClearance()).toBe(initialClearance + 65);
});
