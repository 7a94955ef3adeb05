import { parseCode } from '@atrium/domain/meetings/codes';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import { useAppServices } from '#platform/app.ts';
import { useClient, useIsOffline } from '#platform/data/client.ts';
import { useOnlineForm } from '#platform/data/online-form.ts';
import { ProblemBanner } from '#platform/session/problem-banner.tsx';
import { returnTo, Screen } from '#platform/shell/screen.tsx';
import { Button } from '#ui/button.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';
import { FormScrollView } from '#ui/keyboard.ts';
import { Column } from '#ui/stack.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { createMemberTarget, fetchMeetingTitle, openSession } from '../session/open-session.ts';
import { t } from '../translations.ts';

const formSchema = z.object({
  code: z
    .string()
    .transform(parseCode)
    .pipe(z.string(t('invalidCode'))),
});

/** A meeting's link leads a signed-in colleague here, with the `code` parameter. */
export function JoinByCodeScreen(): ReactNode {
  const { code: linkedCode = '' } = useLocalSearchParams<{ code?: string }>();
  const client = useClient();
  const { ports } = useAppServices();
  const isOffline = useIsOffline();

  const { control, submitForm, isSubmitting, problem } = useOnlineForm({
    schema: formSchema,
    defaultValues: { code: linkedCode },
    async onSubmit({ code }) {
      const title = await fetchMeetingTitle(client.api.serverUrl, {
        workspaceId: client.replica.viewer.workspaceId,
        code,
      });
      await openSession(ports, createMemberTarget(client, title, code));
      returnTo('/meetings');
    },
  });

  const submitLinkedCode = useEffectEvent(submitForm);
  useEffect(() => {
    if (linkedCode) submitLinkedCode();
  }, [linkedCode]);

  return (
    <Screen title={t('joinByCode')} parentHref="/meetings" isDetailPane>
      <FormScrollView>
        <Column gap={GUTTER} padding={GUTTER}>
          {problem && <ProblemBanner problem={problem} />}
          <FormTextField
            control={control}
            name="code"
            label={t('codeOrLink')}
            hint={t('codeHint')}
            autoFocus={!linkedCode}
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={submitForm}
          />
          <Button
            variant="primary"
            isLarge
            label={t('continue')}
            isBusy={isSubmitting}
            isDisabled={isOffline}
            onPress={submitForm}
          />
        </Column>
      </FormScrollView>
    </Screen>
  );
}
