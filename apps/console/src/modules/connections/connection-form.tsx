import type { ConnectionSettings } from '@atrium/domain/connections/definition';
import {
  type ConnectionState,
  type ConnectionView,
  deleteConnection,
  saveConnection,
  testConnection,
} from '@atrium/domain/connections/requests';
import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useRequest } from '#platform/api.ts';
import { askForConfirmation } from '#platform/confirm.tsx';
import { formatTimestamp } from '#platform/format.ts';
import type { ConnectionField, ConsoleConnection } from '#platform/module.ts';

import { ConnectionInput } from './connection-input.tsx';
import { t } from './translations.ts';

function getDefaultValue({ definition }: ConsoleConnection, field: ConnectionField): unknown {
  const schema = definition.settings.shape[field.name];
  const emptyValue = field.type === 'switch' ? false : (field.options?.[0]?.value ?? '');

  return (schema && z.safeParse(schema, undefined).data) ?? emptyValue;
}

/** A stored secret is `undefined`. The request's JSON then omits it, and the server keeps it. */
function toFormValues(connection: ConsoleConnection, view?: ConnectionView): ConnectionSettings {
  const values: ConnectionSettings = {};
  for (const field of connection.fields) {
    values[field.name] = view?.settings?.[field.name] ?? getDefaultValue(connection, field);
  }
  for (const name of view?.storedSecretFields ?? []) values[name] = undefined;
  return values;
}

function TestResult({ state }: { state: ConnectionState }): ReactNode {
  return (
    <Alert color={state.isWorking ? 'green' : 'red'} title={t(state.isWorking ? 'testPassed' : 'testFailed')}>
      <Text size="sm" style={{ overflowWrap: 'anywhere' }}>
        {state.detail}
      </Text>
      <Text size="xs" mt={4}>
        {t('testedAt', { time: formatTimestamp(state.checkedAt) })}
      </Text>
    </Alert>
  );
}

export function ConnectionForm({
  connection,
  view,
}: {
  connection: ConsoleConnection;
  view: ConnectionView;
}): ReactNode {
  const { name, secretFields } = connection.definition;
  const form = useForm<ConnectionSettings>({ initialValues: toFormValues(connection, view) });
  const saving = useRequest(saveConnection, form);
  const test = useRequest(testConnection, form);
  const removal = useRequest(deleteConnection);
  const state = test.isIdle ? view.state : test.data;

  function testSettings(): void {
    form.clearErrors();
    test.mutate({ name, settings: form.getValues() });
  }

  function clearForm(): void {
    form.setInitialValues(toFormValues(connection));
    form.reset();
    test.reset();
  }

  function confirmRemoval(): void {
    askForConfirmation({
      title: t('removeTitle'),
      message: t('removeMessage', { name: connection.label }),
      confirmLabel: t('remove'),
      onConfirm: () => removal.mutate({ name }, { onSuccess: clearForm }),
    });
  }

  const submitForm = form.onSubmit((settings) =>
    saving.mutate({ name, settings }, { onSuccess: () => test.mutate({ name }) }),
  );

  return (
    <form noValidate onSubmit={submitForm}>
      <Stack>
        {connection.fields.map((field) => (
          <ConnectionInput
            key={field.name}
            form={form}
            field={field}
            isSecret={secretFields.includes(field.name)}
          />
        ))}
        {state && <TestResult state={state} />}
        <Group gap="xs">
          <Button type="submit" loading={saving.isPending}>
            {t('save')}
          </Button>
          <Button variant="default" loading={test.isPending} onClick={testSettings}>
            {t('test')}
          </Button>
          {view.settings && (
            <Button
              variant="subtle"
              color="red"
              ml="auto"
              loading={removal.isPending}
              onClick={confirmRemoval}
            >
              {t('remove')}
            </Button>
          )}
        </Group>
      </Stack>
    </form>
  );
}
