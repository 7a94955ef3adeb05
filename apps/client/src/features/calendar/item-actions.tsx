import { eventCommands } from '@atrium/domain/calendar/commands';
import { eventKind } from '@atrium/domain/calendar/rows';
import { defineTranslations } from '@atrium/domain/engine/i18n';
import Calendar from '@lucide/icons/icons/calendar';
import type { ReactNode } from 'react';

import { ConvertItemAction } from '#platform/links/convert-item-action.tsx';
import type { SlotProps } from '#platform/slot-props.ts';

const t = defineTranslations('calendarItemAction', { makeEvent: 'Make an event' });

/** The start of the local hour that is `hourCount` after the current one. */
function getHourStart(hourCount: number): string {
  const time = new Date();
  time.setHours(time.getHours() + hourCount, 0, 0, 0);
  return time.toISOString();
}

export function ItemActions(props: SlotProps['item.actions']): ReactNode {
  return (
    <ConvertItemAction
      {...props}
      label={t('makeEvent')}
      icon={Calendar}
      kind={eventKind}
      command={eventCommands.create}
      buildInput={(fields) => ({ ...fields, start: getHourStart(1), end: getHourStart(2) })}
    />
  );
}
