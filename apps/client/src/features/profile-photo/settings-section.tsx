import { setAvatar } from '@atrium/domain/organisation/profile-commands';
import { type ReactNode, useState } from 'react';

import { useAppServices } from '#platform/app.ts';
import { UploadProgress } from '#platform/attachments/upload-progress.tsx';
import { useClient, useDispatch } from '#platform/data/client.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { showError } from '#platform/errors.ts';
import { useUserPhoto } from '#platform/people/directory.ts';
import { Button } from '#ui/button.tsx';
import { ConfirmDialog } from '#ui/confirm-dialog.tsx';
import { Section } from '#ui/section.tsx';
import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';

import { t } from './translations.ts';

export function PhotoSection(): ReactNode {
  const client = useClient();
  const dispatch = useDispatch();
  const { userFiles } = useAppServices().ports;
  const photo = useUserPhoto(useUserId());
  const [isConfirming, setIsConfirming] = useState(false);

  async function pickPhoto(): Promise<void> {
    const [file] = await userFiles.pickPhotos({ isMultiple: false });
    if (!file) return;

    const avatar = await client.stageFile(file.uri, file);
    if (!(await dispatch(setAvatar, { avatar }))) client.releaseFile(avatar.id);
  }

  return (
    <Section title={t('title')}>
      <Text variant="label" color="text3">
        {t('visibility')}
      </Text>
      <Row gap={8}>
        <Button label={t(photo ? 'change' : 'add')} onPress={() => void pickPhoto().catch(showError)} />
        {photo && <Button variant="quiet" label={t('remove')} onPress={() => setIsConfirming(true)} />}
      </Row>
      {photo && <UploadProgress attachment={photo} />}
      {isConfirming && (
        <ConfirmDialog
          title={t('removeTitle')}
          message={t('removeMessage')}
          confirmLabel={t('remove')}
          onConfirm={() => void dispatch(setAvatar, { avatar: null })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
