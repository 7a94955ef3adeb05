import { act, fireEvent, screen } from '@testing-library/react-native';

import { showToast } from '../../../apps/client/src/ui/toast.tsx';
import { createWorkspace, pressControl, signIn, typeText } from '../support/app.tsx';
import { IS_ANDROID, pressBackButton } from '../support/device.ts';

beforeEach(async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/files');
  await pressControl('Add');
  await pressControl('New folder', 'menuitem');
  await screen.findByLabelText('Name');
});

/** Android's back button, or VoiceOver's escape gesture. */
function requestClose() {
  if (IS_ANDROID) pressBackButton();
  else fireEvent(screen.getByLabelText('Close'), 'accessibilityEscape');
}

test('an unchanged dialog closes at once', () => {
  requestClose();

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('a dialog asks before it drops typed text', async () => {
  await typeText('Name', 'Contracts');

  requestClose();
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Contracts');
});

test('a toast shows inside the modal, which covers the rest of the app', () => {
  act(() => showToast({ message: 'This is too large to save.' }));

  expect(screen.getByTestId('modal')).toContainElement(screen.getByText('This is too large to save.'));
});
