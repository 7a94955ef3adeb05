import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskKind } from '@atrium/domain/tasks/rows';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createWorkspace, expectRows, pressControl, signIn, typeText } from '../support/app.tsx';
import { IS_ANDROID } from '../support/device.ts';
import { testRoute } from '../support/routes.ts';

async function pickDate(date) {
  if (IS_ANDROID) return act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));

  fireEvent(await waitFor(() => screen.UNSAFE_getByType('DateTimePicker')), 'valueChange', {}, date);
  return pressControl('Done');
}

testRoute('/tasks', 'marks a task as done', async () => {
  const { maya } = await createWorkspace();
  await maya.createRow(taskCommands.create, { title: 'Order scanners' });
  await signIn(maya, '/tasks');

  await pressControl('Done: Order scanners', 'checkbox');

  await expectRows(maya, taskKind, [{ column: 'done' }]);
});

testRoute('/tasks/[taskId]', "creates a task with a date from the system's picker", async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/tasks/new');

  await typeText('Title', 'Order scanners');
  await pressControl('Due date: None');
  await pickDate(new Date('2100-03-16T12:00:00Z'));
  await pressControl('Create task');

  await expectRows(maya, taskKind, [{ title: 'Order scanners', due: '2100-03-16' }]);
});

test("a reminder takes its time from the system's picker, in the phone's time zone", async () => {
  const { maya } = await createWorkspace();
  const reminderAt = new Date('2100-03-16T09:00').toISOString();
  await signIn(
    maya,
    `/tasks/${await maya.createRow(taskCommands.create, { title: 'Call back', reminderAt })}`,
  );

  await pressControl(/^Reminder time: /);
  await pickDate(new Date('2000-01-01T14:30:00Z'));
  await pressControl('Save');

  await expectRows(maya, taskKind, [{ reminderAt: new Date('2100-03-16T14:30').toISOString() }]);
});

test('the return key adds the next item to a checklist', async () => {
  const { maya } = await createWorkspace();
  const checklist = [{ text: 'Count them', isDone: false }];
  await signIn(maya, `/tasks/${await maya.createRow(taskCommands.create, { title: 'Scanners', checklist })}`);

  fireEvent(await screen.findByLabelText('Item 1'), 'submitEditing');
  await typeText('Item 2', 'Order more');
  await pressControl('Save');

  await expectRows(maya, taskKind, [{ checklist: [...checklist, { text: 'Order more' }] }]);
});
