import type { SignInInput } from '@atrium/domain/auth/protocol';
import { t } from '@atrium/domain/auth/translations';
import type { Problem } from '@atrium/domain/engine/problem';
import type { SignInStep } from '@atrium/sync/api/sign-in-steps';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '#ui/button.tsx';

import { useAppServices, useSessionState } from '../app.ts';
import { type Account, readAccount } from './account.ts';
import { EntryLayout } from './entry-layout.tsx';
import { getSessionComponent } from './lazy.ts';
import { PasswordForm } from './password-form.tsx';
import { getReturnHref } from './return-address.ts';
import type { SessionState } from './session-manager.ts';

const NewPasswordForm = getSessionComponent('NewPasswordForm');
const TwoStepCodeForm = getSessionComponent('TwoStepCodeForm');
const TwoStepSetupForm = getSessionComponent('TwoStepSetupForm');

/** An invitation or password reset link has `workspace` and `email`, and its code as the fragment. */
type SignInParameters = { next?: string; workspace?: string; email?: string; '#'?: string };

interface FlowState {
  /** What the earlier steps collected. */
  readonly input: SignInInput;
  readonly step: SignInStep | { readonly name: 'password' };
}

function createFlowState(
  { workspace, email, '#': linkCode }: SignInParameters,
  account: Account | undefined,
): FlowState {
  if (workspace && email && linkCode) {
    return { input: { workspace, email, linkCode }, step: { name: 'newPassword' } };
  }

  const lastEmail = account?.status === 'expired' ? account.email : '';
  return {
    input: { workspace: workspace ?? account?.workspace ?? '', email: email ?? lastEmail },
    step: { name: 'password' },
  };
}

function SignInFlow({
  parameters,
  endProblem,
}: {
  parameters: SignInParameters;
  endProblem: Problem | undefined;
}): ReactNode {
  const { sessions, ports } = useAppServices();
  const [{ input, step }, setState] = useState(() =>
    createFlowState(parameters, readAccount(ports.preferences)),
  );
  const accountName = { workspace: input.workspace, email: input.email };

  async function submitStep(values: Partial<SignInInput>): Promise<void> {
    const nextInput = { ...input, ...values };
    const nextStep = await sessions.signIn(nextInput);
    if (nextStep) setState({ input: nextInput, step: nextStep });
  }

  function restartFlow(): void {
    setState({ input: accountName, step: { name: 'password' } });
  }

  switch (step.name) {
    case 'password':
      return <PasswordForm accountName={accountName} endProblem={endProblem} onSubmit={submitStep} />;
    case 'newPassword':
      return <NewPasswordForm accountName={accountName} onSubmit={submitStep} onBack={restartFlow} />;
    case 'twoStepCode':
      return <TwoStepCodeForm onSubmit={submitStep} onBack={restartFlow} />;
    case 'twoStepSetup':
      return <TwoStepSetupForm setup={step.setup} onSubmit={submitStep} onBack={restartFlow} />;
  }
}

function SignInGate({
  session,
  parameters,
}: {
  session: SessionState;
  parameters: SignInParameters;
}): ReactNode {
  const { email, '#': linkCode } = parameters;
  const [wasSignedIn] = useState(session.phase === 'signedIn');

  if (session.phase === 'signedOut') {
    return <SignInFlow parameters={parameters} endProblem={session.endProblem} />;
  }

  if (wasSignedIn && email && linkCode) {
    return (
      <EntryLayout title={t('signedInTitle')} subtitle={t('signedInSubtitle', { email })}>
        <Button
          variant="primary"
          isLarge
          label={t('openSettings')}
          onPress={() => router.replace('/settings')}
        />
      </EntryLayout>
    );
  }

  return <Redirect href={getReturnHref(parameters)} />;
}

export function SignInScreen(): ReactNode {
  const session = useSessionState();
  const parameters = useLocalSearchParams<SignInParameters>();

  return (
    session.phase !== 'starting' && (
      <SignInGate key={parameters['#']} session={session} parameters={parameters} />
    )
  );
}
