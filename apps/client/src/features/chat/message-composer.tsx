import { sendMessage } from '@atrium/domain/chat/message-commands';
import { conversationKind } from '@atrium/domain/chat/rows';
import { createId } from '@atrium/domain/engine/ids';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useDispatch, useDraftText } from '#platform/data/client.ts';
import { useCanEdit } from '#platform/data/viewer.ts';
import { Banner } from '#ui/banner.tsx';
import { Composer } from '#ui/composer/composer.tsx';
import { useTheme } from '#ui/theme.tsx';

import { t } from './translations.ts';

interface MessageComposerProps {
  conversationId: string;
  title: string;
  onSent: () => void;
}

export function MessageComposer({ conversationId, title, onSent }: MessageComposerProps): ReactNode {
  const { layout, isPhone } = useTheme();
  const dispatch = useDispatch();
  const [body, setBody] = useDraftText(`chat/${conversationId}`);
  if (!useCanEdit(conversationKind, conversationId))
    return <Banner tone="accent" icon={Lock} title={t('readOnly')} />;

  async function sendDraft(): Promise<void> {
    if (!(await dispatch(sendMessage, { id: createId(), conversationId, body }))) return;
    setBody('');
    onSent();
  }

  return (
    <Composer
      label={t('message')}
      placeholder={isPhone ? t('message') : t('messageTo', { title })}
      autoFocus={layout === 'desktop'}
      value={body}
      onChangeText={setBody}
      onSend={() => void sendDraft()}
    />
  );
}
