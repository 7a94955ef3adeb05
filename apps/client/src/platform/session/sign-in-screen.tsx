import { translateMessage } from '@atrium/domain/engine/i18n';
import { type Problem, toProblem } from '@atrium/domain/engine/problem';
import { signInSchema } from '@atrium/domain/organisation/sessions';
import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '#ui/banner.tsx';
import { Button } from '#ui/button.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';

import { useAppServices, useSessionState } from '../app.ts';
import { t } from '../translations.ts';
import { readAccount } from './account.ts';
import { EntryLayout } from './entry-layout.tsx';

// The field also takes a server's address, which `parseWorkspaceAddress` reduces to a domain.
const formSchema = signInSchema.extend({ workspace: z.string().trim().min(1, t('workspaceRequired')) });

const PLAIN_TEXT_INPUT = { autoCapitalize: 'none', autoCorrect: false, submitBehavior: 'submit' } as const;

function ProblemBanner({ problem }: { problem: Problem }): ReactNode {
  const isSessionEnd = problem.code === 'session_expired' || problem.code === 'session_revoked';

  return (
    <Banner
      isInset
      tone={isSessionEnd ? 'accent' : 'danger'}
      icon={CircleAlert}
      title={
        problem.code === 'unavailable'
          ? t('signInUnreachable')
          : translateMessage(problem.errors?.[0]?.detail ?? problem.detail)
      }
      message={problem.code === 'invalid_credentials' ? t('checkCredentials') : undefined}
    />
  );
}

function SignInForm({ endProblem }: { endProblem: Problem | undefined }): ReactNode {
  const { sessions, ports } = useAppServices();
  const [problem, setProblem] = useState(endProblem);
  const [account] = useState(() => readAccount(ports.preferences));
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      workspace: account?.workspace ?? '',
      email: account?.status === 'expired' ? account.email : '',
      password: '',
    },
  });

  const submitForm = handleSubmit(async (values) => {
    setProblem(undefined);
    await sessions.signIn(values).catch((error: unknown) => setProblem(toProblem(error)));
  });

  return (
    <EntryLayout title={t('signInTitle')} subtitle={t('signInSubtitle')} footnote={t('signInHelp')}>
      <FormTextField
        {...PLAIN_TEXT_INPUT}
        control={control}
        name="workspace"
        label={t('workspace')}
        placeholder={t('workspaceExample')}
        inputMode="url"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        {...PLAIN_TEXT_INPUT}
        control={control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...PLAIN_TEXT_INPUT}
        control={control}
        name="password"
        label={t('password')}
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      {problem && <ProblemBanner problem={problem} />}
      <Button
        variant="primary"
        isLarge
        label={t('signIn')}
        isBusy={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
    </EntryLayout>
  );
}

export function SignInScreen(): ReactNode {
  const session = useSessionState();
  const { next = '' } = useLocalSearchParams<{ next?: string }>();

  // Only a path within the app, so that a crafted link cannot lead to another site.
  if (session.phase === 'signedIn') return <Redirect href={/^\/\w/.test(next) ? next : '/'} />;
  return session.phase === 'signedOut' && <SignInForm endProblem={session.endProblem} />;
}
