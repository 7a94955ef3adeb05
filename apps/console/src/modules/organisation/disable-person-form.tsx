import { disableUser } from '@atrium/domain/organisation/commands';
import type { User } from '@atrium/domain/organisation/rows';
import { Text } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { ReactNode } from 'react';

import { useCommand } from '#platform/api.ts';
import { Form } from '#platform/form.tsx';
import { PersonSelect } from '#platform/person-select.tsx';

import { t } from './translations.ts';

/** For a `user` who is already disabled, the same command only hands their work over. */
export function DisablePersonForm({ user, onDisabled }: { user: User; onDisabled: () => void }): ReactNode {
  const form = useForm<{ id: string; successorId: string | null }>({
    initialValues: { id: user.id, successorId: null },
    validate: user.isDisabled ? { successorId: isNotEmpty(t('chooseColleague')) } : {},
  });
  const disabling = useCommand(disableUser, form);

  return (
    <Form
      submitLabel={t(user.isDisabled ? 'handOver' : 'disable')}
      isSubmitting={disabling.isPending}
      isDestructive
      onSubmit={form.onSubmit((values) => disabling.mutate(values, { onSuccess: onDisabled }))}
    >
      {!user.isDisabled && <Text size="sm">{t('disableMessage')}</Text>}
      <PersonSelect
        label={t('successor')}
        description={t('successorDescription')}
        placeholder={t('noOne')}
        clearable
        isOffered={(colleague) => colleague.id !== user.id && !colleague.isDisabled}
        {...form.getInputProps('successorId')}
      />
    </Form>
  );
}
