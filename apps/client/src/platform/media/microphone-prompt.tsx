import type { ReactNode } from 'react';

import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { Text } from '#ui/text.tsx';

import { useAppServices } from '../app.ts';
import { showError } from '../errors.ts';
import { useMicrophonePrompt } from './capture.ts';
import { t } from './translations.ts';

const closePrompt = (): void => useMicrophonePrompt.setState({ isOpen: false });

/** Opens when `requestTrack` finds the microphone denied. */
export function MicrophonePrompt(): ReactNode {
  const { openSettings } = useAppServices().ports.permissions;
  const { isOpen } = useMicrophonePrompt();
  if (!isOpen) return null;

  function openSystemSettings(): void {
    closePrompt();
    openSettings?.().catch(showError);
  }

  return (
    <Dialog
      title={t('microphoneDeniedTitle')}
      onClose={closePrompt}
      footer={
        <>
          <Button label={t('dismiss')} onPress={closePrompt} />
          {openSettings && (
            <Button variant="primary" label={t('openSettings')} onPress={openSystemSettings} />
          )}
        </>
      }
    >
      <Text color="text2">{t(openSettings ? 'microphoneDeniedOnPhone' : 'microphoneDeniedInBrowser')}</Text>
    </Dialog>
  );
}
