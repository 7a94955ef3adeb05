import { Button } from '@mantine/core';
import { Send } from 'lucide-react';
import type { ReactNode } from 'react';

import { openInviteDialog } from './invite-dialog.tsx';
import { t } from './translations.ts';

export function InviteButton(): ReactNode {
  return (
    <Button
      variant="default"
      leftSection={<Send size={16} />}
      onClick={() => openInviteDialog(t('invitePeople'))}
    >
      {t('invite')}
    </Button>
  );
}
