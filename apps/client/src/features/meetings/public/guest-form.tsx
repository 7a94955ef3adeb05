import { guestNameField, type RoomAddress } from '@atrium/domain/meetings/protocol';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useAppServices, useSessionState } from '#platform/app.ts';
import { useOnlineForm } from '#platform/data/online-form.ts';
import { EntryLayout } from '#platform/session/entry-layout.tsx';
import { Button } from '#ui/button.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';

import { openSession } from '../session/open-session.ts';
import { t } from '../translations.ts';

const NAME_PREFERENCE_KEY = 'meetings.guestName';

const formSchema = z.object({ name: guestNameField });

function generateGuestKey(): string {
  return Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

export function GuestForm(meeting: RoomAddress & { serverUrl: string; title: string }): ReactNode {
  const { ports } = useAppServices();
  const isSignedOut = useSessionState().phase === 'signedOut';
  const pathname = usePathname();

  const { control, submitForm, isSubmitting } = useOnlineForm({
    schema: formSchema,
    defaultValues: { name: ports.preferences.getItem(NAME_PREFERENCE_KEY) ?? '' },
    async onSubmit({ name }) {
      const credentials = { name, guestKey: generateGuestKey() };
      ports.preferences.setItem(NAME_PREFERENCE_KEY, name);
      await openSession(ports, { ...meeting, isGuest: true, getCredentials: async () => credentials });
    },
  });

  return (
    <EntryLayout title={meeting.title} subtitle={t('guestSubtitle')}>
      <FormTextField
        control={control}
        name="name"
        label={t('yourName')}
        autoComplete="name"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button variant="primary" isLarge label={t('continue')} isBusy={isSubmitting} onPress={submitForm} />
      {isSignedOut && (
        <Button
          variant="link"
          label={t('signInInstead')}
          onPress={() => router.navigate({ pathname: '/sign-in', params: { next: pathname } })}
        />
      )}
    </EntryLayout>
  );
}
