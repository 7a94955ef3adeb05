import { updateProfile } from '@atrium/domain/organisation/profile-commands';
import type { User } from '@atrium/domain/organisation/rows';
import type { ReactNode } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useDraftForm } from '#platform/data/draft-form.ts';
import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { DiscardButton } from '#ui/discard-button.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';
import { Text } from '#ui/text.tsx';

import { t } from './translations.ts';

export function ProfileDialog({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const dispatch = useDispatch();
  const { control, isDirty, saveForm, discardDraft } = useDraftForm({
    draftKey: 'profile',
    schema: updateProfile.input,
    values: { name: user.name, title: user.title },
    onSave: (_values, changes) => dispatch(updateProfile, changes),
    onSaved: onClose,
  });

  return (
    <Dialog
      title={t('editProfile')}
      onClose={onClose}
      footer={
        <>
          {isDirty && <DiscardButton onDiscard={discardDraft} />}
          <Button variant="primary" label={t('save')} onPress={saveForm} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        autoComplete="name"
        onSubmitEditing={saveForm}
      />
      <FormTextField control={control} name="title" label={t('title')} onSubmitEditing={saveForm} />
      <Text variant="label" color="text3">
        {t('profileHint')}
      </Text>
    </Dialog>
  );
}
