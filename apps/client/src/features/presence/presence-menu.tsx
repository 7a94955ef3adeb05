import { setPresence } from '@atrium/domain/presence/commands';
import { presenceField } from '@atrium/domain/presence/rows';
import type { ReactNode } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { getPresenceLabel } from '#platform/presence/presence-labels.ts';
import { useOwnPresence } from '#platform/presence/use-presence.ts';
import { Button } from '#ui/button.tsx';
import { Chip } from '#ui/chip.tsx';
import { Menu } from '#ui/menu.tsx';
import { useTheme } from '#ui/theme.tsx';

import { t } from './translations.ts';

export function PresenceMenu(): ReactNode {
  const { isPhone } = useTheme();
  const dispatch = useDispatch();
  const ownPresence = useOwnPresence();
  const label = getPresenceLabel(ownPresence);
  const labels = { label, 'aria-label': t('currentPresence', { presence: label }) };

  return (
    <Menu
      label={t('presence')}
      items={presenceField.options.map((presence) => ({
        label: getPresenceLabel(presence),
        isChecked: presence === ownPresence,
        onSelect: () => void dispatch(setPresence, { presence }),
      }))}
      renderTrigger={(trigger) =>
        isPhone ? <Chip {...trigger} {...labels} /> : <Button {...trigger} {...labels} variant="quiet" />
      }
    />
  );
}
