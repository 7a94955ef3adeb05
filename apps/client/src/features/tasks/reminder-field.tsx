import { joinTimestamp, splitTimestamp } from '@atrium/domain/engine/wall-clock';
import type { ReactNode } from 'react';

import { DateTimeField } from '#ui/date-time-field.ts';
import { Column, Row } from '#ui/stack.tsx';
import { useClock } from '#ui/use-clock.ts';

import { t } from './translations.ts';

const DEFAULT_TIME = '09:00';

interface ReminderFieldProps {
  reminderAt: string | null;
  isDisabled: boolean;
  onChange: (reminderAt: string | null) => void;
}

export function ReminderField({ reminderAt, isDisabled, onChange }: ReminderFieldProps): ReactNode {
  const timeZone = useClock('timeZone');
  const { date, time } = reminderAt
    ? splitTimestamp(reminderAt, timeZone)
    : { date: null, time: DEFAULT_TIME };

  return (
    <Row gap={8} align="flex-start">
      <Column isFlexible>
        <DateTimeField
          mode="date"
          label={t('reminder')}
          value={date}
          isClearable
          isDisabled={isDisabled}
          onChange={(newDate) => onChange(newDate && joinTimestamp(newDate, time, timeZone))}
        />
      </Column>
      {date !== null && (
        <Column isFlexible>
          <DateTimeField
            mode="time"
            label={t('reminderTime')}
            value={time}
            isDisabled={isDisabled}
            onChange={(newTime) => onChange(joinTimestamp(date, newTime ?? time, timeZone))}
          />
        </Column>
      )}
    </Row>
  );
}
