import {
  MIN_PASSWORD_LENGTH,
  newPasswordStepSchema,
  passwordSignInSchema,
  type SignInInput,
  twoStepCodeSchema,
} from '@atrium/domain/auth/protocol';
import { t } from '@atrium/domain/auth/translations';
import { resolveSignInStep, type SignInStep } from '@atrium/sync/api/sign-in-steps';
import { Anchor, Button, Center, PasswordInput, Stack, TextInput } from '@mantine/core';
import { type ReactNode, useState } from 'react';

import { api, setSessionUser } from '../api.ts';
import logoUrl from '../logo.svg';
import { t as translateConsole } from '../translations.ts';
import { StepForm, type SubmitStep } from './step-form.tsx';
import { TwoStepInstructions } from './two-step-instructions.tsx';

interface StepProps {
  /** What the earlier steps collected. */
  input: SignInInput;
  onSubmit: SubmitStep;
}

function PasswordStep({ input: { workspace, email }, onSubmit }: StepProps): ReactNode {
  return (
    <StepForm
      title={translateConsole('signInTitle')}
      submitLabel={t('signIn')}
      schema={passwordSignInSchema}
      initialValues={{ workspace, email, password: '' }}
      onSubmit={onSubmit}
    >
      {(form) => (
        <>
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
        </>
      )}
    </StepForm>
  );
}

function FurtherStep({ step, input, onSubmit }: StepProps & { step: SignInStep }): ReactNode {
  if (step.name === 'newPassword') {
    return (
      <StepForm
        title={t('newPasswordTitle')}
        subtitle={t('newPasswordSubtitle', { workspace: input.workspace, email: input.email })}
        schema={newPasswordStepSchema}
        initialValues={{ newPassword: '' }}
        onSubmit={onSubmit}
      >
        {(form) => (
          <PasswordInput
            label={t('newPassword')}
            description={t('newPasswordHint', { count: MIN_PASSWORD_LENGTH })}
            autoComplete="new-password"
            autoFocus
            {...form.getInputProps('newPassword')}
          />
        )}
      </StepForm>
    );
  }

  const isSetup = step.name === 'twoStepSetup';
  return (
    <StepForm
      title={t(isSetup ? 'setupTitle' : 'codeTitle')}
      subtitle={t(isSetup ? 'setupSubtitle' : 'codeSubtitle')}
      schema={twoStepCodeSchema}
      initialValues={{ twoStepCode: '' }}
      onSubmit={onSubmit}
    >
      {(form) => (
        <>
          {isSetup && <TwoStepInstructions setup={step.setup} />}
          <TextInput
            label={t('code')}
            description={!isSetup && t('recoveryCodeAlsoWorks')}
            autoComplete="one-time-code"
            autoFocus={!isSetup}
            {...form.getInputProps('twoStepCode')}
          />
        </>
      )}
    </StepForm>
  );
}

export function SignInPage(): ReactNode {
  const [{ input, step }, setState] = useState<{ input: SignInInput; step?: SignInStep }>({
    input: { workspace: '', email: '' },
  });

  async function submitStep(values: Partial<SignInInput>): Promise<void> {
    const nextInput = { ...input, ...values };
    try {
      setSessionUser(await api.signIn(nextInput));
    } catch (error) {
      setState({ input: nextInput, step: await resolveSignInStep(api.serverUrl, nextInput, error) });
    }
  }

  return (
    <Center component="main" mih="100dvh" p="lg">
      <Stack w={360}>
        <img src={logoUrl} alt="" width={48} height={48} />
        {step ? (
          <>
            <FurtherStep key={step.name} step={step} input={input} onSubmit={submitStep} />
            <Button
              variant="default"
              onClick={() => setState({ input: { workspace: input.workspace, email: input.email } })}
            >
              {t('backToSignIn')}
            </Button>
          </>
        ) : (
          <>
            <PasswordStep input={input} onSubmit={submitStep} />
            <Anchor href="/password-reset" size="sm" ta="center">
              {t('forgotPassword')}
            </Anchor>
          </>
        )}
      </Stack>
    </Center>
  );
}
