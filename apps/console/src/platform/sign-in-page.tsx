import { hasProblemCode } from '@atrium/domain/engine/problem';
import { type SignInInput, signInSchema } from '@atrium/domain/organisation/sessions';
import { Alert, Button, Center, PasswordInput, Stack, TextInput, Title } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { api, setSessionUser } from './api.ts';
import { describeError } from './errors.ts';
import logoUrl from './logo.svg';
import { t } from './translations.ts';

export function SignInPage(): ReactNode {
  const form = useForm({
    initialValues: { workspace: '', email: '', password: '' },
    validate: schemaResolver(signInSchema, { sync: true }),
  });
  const signIn = useMutation({
    mutationFn: (input: SignInInput) => api.signIn(input),
    onSuccess: setSessionUser,
  });

  return (
    <Center component="main" mih="100dvh" p="lg">
      <form noValidate style={{ width: 360 }} onSubmit={form.onSubmit((values) => signIn.mutate(values))}>
        <Stack>
          <img src={logoUrl} alt="" width={48} height={48} />
          <Title size="h2">{t('signInTitle')}</Title>
          <TextInput
            label={t('workspace')}
            placeholder={t('workspaceExample')}
            autoCapitalize="none"
            {...form.getInputProps('workspace')}
          />
          <TextInput
            label={t('email')}
            type="email"
            autoComplete="username"
            {...form.getInputProps('email')}
          />
          <PasswordInput
            label={t('password')}
            autoComplete="current-password"
            {...form.getInputProps('password')}
          />
          {signIn.error && (
            <Alert color="red">
              {hasProblemCode(signIn.error, 'unavailable')
                ? t('signInUnreachable')
                : describeError(signIn.error)}
            </Alert>
          )}
          <Button type="submit" loading={signIn.isPending}>
            {t('signIn')}
          </Button>
        </Stack>
      </form>
    </Center>
  );
}
