import { joinTimestamp } from '@atrium/domain/engine/wall-clock';
import { splitDue } from '@atrium/domain/tasks/due';
import type { ReactNode } from 'react';

import { DateTimeField } from '#ui/date-time-field.ts';
import { Column, Row } from '#ui/stack.tsx';
import { useClock } from '#ui/use-clock.ts';

interface DueFieldProps {
  dateLabel: string;
  timeLabel: string;
  /** A date or an instant. */
  value: string | null;
  /** With it, the value is always an instant. */
  defaultTime?: string;
  isDisabled: boolean;
  onChange: (value: string | null) => void;
}

/** When a task or its reminder is due. */
export function DueField({
  dateLabel,
  timeLabel,
  value,
  defaultTime,
  isDisabled,
  onChange,
}: DueFieldProps): ReactNode {
  const timeZone = useClock('timeZone');
  const { date, time } = splitDue(value, timeZone);

  function changeValue(newDate: string | null, newTime: string | null): void {
    const dueTime = newTime ?? defaultTime;
    onChange(newDate && dueTime ? joinTimestamp(newDate, dueTime, timeZone) : newDate);
  }

  return (
    <Row gap={8} align="flex-start">
      <Column isFlexible>
        <DateTimeField
          mode="date"
          label={dateLabel}
          value={date}
          isClearable
          isDisabled={isDisabled}
          onChange={(newDate) => changeValue(newDate, time)}
        />
      </Column>
      {date !== null && (
        <Column isFlexible>
          <DateTimeField
            mode="time"
            label={timeLabel}
            value={time}
            isClearable={defaultTime === undefined}
            isDisabled={isDisabled}
            onChange={(newTime) => changeValue(date, newTime)}
          />
        </Column>
      )}
    </Row>
  );
}
