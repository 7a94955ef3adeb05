import { updateUser } from '@atrium/domain/organisation/commands';
import type { User } from '@atrium/domain/organisation/rows';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactNode } from 'react';

import { useCommand } from '#platform/api.ts';
import { Form } from '#platform/form.tsx';

import { PersonFields } from './person-fields.tsx';
import { t } from './translations.ts';

export function EditPersonForm({ user, onSaved }: { user: User; onSaved: () => void }): ReactNode {
  const { id, name, email, title, phoneExtension, businessNumber, roleIds } = user;
  const form = useForm({
    initialValues: { id, name, email, title, phoneExtension, businessNumber, roleIds },
    validate: schemaResolver(updateUser.input, { sync: true }),
  });
  const update = useCommand(updateUser, form);

  const submitForm = form.onSubmit((values) => {
    // Sending only the edited fields keeps what another administrator changed meanwhile.
    const changes = Object.entries(values).filter(([field]) => form.isDirty(field));
    update.mutate({ ...Object.fromEntries(changes), id }, { onSuccess: onSaved });
  });

  return (
    <Form submitLabel={t('save')} isSubmitting={update.isPending} onSubmit={submitForm}>
      <PersonFields form={form} />
    </Form>
  );
}
