import { createId } from '@atrium/domain/engine/ids';
import { customFieldCommands } from '@atrium/domain/organisation/custom-field-commands';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { expect, test } from 'vitest';

const server = await startTestServer();
const { administrator, maya } = await server.createWorkspace();
const { administrator: outsider } = await server.createWorkspace();
const people = { sender: administrator, reader: maya, outsider };

const buildField = (key, fields) => ({
  entity: 'company',
  key,
  label: key,
  type: 'select',
  options: ['North', 'South'],
  ...fields,
});
const createField = (key, fields) =>
  administrator.createRow(customFieldCommands.create, buildField(key, fields));

await createField('tier');

test('customField.create reaches every member', async () => {
  const input = buildField('region', { id: createId() });

  const { customField } = await verifyCommand(server, people, customFieldCommands.create, input);

  expect(customField).toContainEqual({ ...input, optionLabels: {}, isArchived: false });
});

test('customField.update keeps the label of an option that it removes', async () => {
  const id = await createField('area');
  await administrator.sendCommand(customFieldCommands.update, { id, optionLabels: { North: 'Nordics' } });

  const { customField } = await verifyCommand(server, people, customFieldCommands.update, {
    id,
    options: ['South'],
    optionLabels: {},
  });

  expect(customField).toContainEqual(
    expect.objectContaining({ id, options: ['South'], optionLabels: { North: 'Nordics' } }),
  );
});

test.each([
  ['a select field without options', { options: [] }, 'options'],
  ['options that differ only in letter case', { options: ['North', 'north'] }, 'options'],
  ['options on a text field', { type: 'text' }, 'options'],
  ['a taken label', { label: 'TIER' }, 'label'],
  ['a key with a space', { key: 'two words' }, 'key'],
])('%s is refused at its field', async (_name, fields, field) => {
  await expect(createField('other', fields)).rejects.toMatchObject({ problem: { errors: [{ field }] } });
});

test('the key of an archived field cannot be reused, since its values remain', async () => {
  const id = await createField('zone');
  await administrator.sendCommand(customFieldCommands.update, { id, isArchived: true });

  await expectRefusal(createField('zone'), 'conflict');
});

test('the type of a field cannot change', async () => {
  const id = await createField('segment');

  await expectRefusal(
    administrator.sendCommand(customFieldCommands.update, { id, type: 'number' }),
    'invalid_input',
  );
});
