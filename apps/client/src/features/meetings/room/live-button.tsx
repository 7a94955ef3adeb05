import Radio from '@lucide/icons/icons/radio';
import { type ReactNode, useState } from 'react';

import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { TextField } from '#ui/text-field.tsx';
import { Text } from '#ui/text.tsx';

import { copyLink } from '../copy-link.ts';
import { t } from '../translations.ts';
import { useMeetingSession, useMeetingState } from './session-context.ts';

export function LiveButton({ audienceUrl }: { audienceUrl: string | null }): ReactNode {
  const session = useMeetingSession();
  const isDisconnected = useMeetingState(({ connection }) => connection !== 'joined');
  const [isOpen, setIsOpen] = useState(false);

  const footer = audienceUrl ? (
    <>
      <Button
        variant="hangUp"
        label={t('stopLive')}
        isDisabled={isDisconnected}
        onPress={() => session.runHostAction({ type: 'stopLive' })}
      />
      <Button variant="primary" label={t('copyLink')} onPress={() => copyLink(audienceUrl)} />
    </>
  ) : (
    <Button
      variant="primary"
      label={t('goLive')}
      isDisabled={isDisconnected}
      onPress={() => session.runHostAction({ type: 'startLive' })}
    />
  );

  return (
    <>
      <Button
        icon={Radio}
        label={t(audienceUrl ? 'live' : 'goLive')}
        variant={audienceUrl ? 'hangUp' : 'secondary'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('liveStream')} footer={footer} onClose={() => setIsOpen(false)}>
          <Text color="text2">{t('goLiveMessage')}</Text>
          {audienceUrl !== null && (
            <TextField label={t('audienceLink')} value={audienceUrl} readOnly selectTextOnFocus />
          )}
        </Dialog>
      )}
    </>
  );
}
