import { getDurationMs } from '@atrium/domain/calendar/rows';
import { joinTimestamp, shiftDate, shiftTimestamp, splitTimestamp } from '@atrium/domain/engine/wall-clock';
import type { ReactNode } from 'react';

import { DateTimeField } from '#ui/date-time-field.ts';
import { Column, Row } from '#ui/stack.tsx';
import { SwitchRow } from '#ui/switch-row.tsx';
import { useClock } from '#ui/use-clock.ts';

import type { Span } from '../dates.ts';
import { t } from '../translations.ts';

/** A browser reports each digit of a year as it is typed, starting with the year 2. */
const COMPLETE_YEAR = /^[12]/;

export type Timing = Span & { readonly isAllDay: boolean };

interface DateTimeRowProps {
  name: 'start' | 'end';
  date: string;
  time: string;
  hasTime: boolean;
  error?: string;
  onChange: (date: string, time: string) => void;
}

function DateTimeRow({ name, date, time, hasTime, error, onChange }: DateTimeRowProps): ReactNode {
  return (
    <Row gap={8} align="flex-start">
      <Column isFlexible>
        <DateTimeField
          mode="date"
          label={t(`${name}Date`)}
          value={date}
          error={error}
          onChange={(value) => value && COMPLETE_YEAR.test(value) && onChange(value, time)}
        />
      </Column>
      {hasTime && (
        <Column isFlexible>
          <DateTimeField
            mode="time"
            label={t(`${name}Time`)}
            value={time}
            onChange={(value) => onChange(date, value ?? time)}
          />
        </Column>
      )}
    </Row>
  );
}

interface TimeFieldsProps {
  timing: Timing;
  error: string | undefined;
  onChange: (timing: Timing) => void;
}

/** Shows times in the device's zone, and the last day of an all-day event in place of its exclusive end. */
export function TimeFields({ timing, error, onChange }: TimeFieldsProps): ReactNode {
  const { isAllDay } = timing;
  const deviceZone = useClock('timeZone');
  const timeZone = isAllDay ? 'UTC' : deviceZone;
  const start = splitTimestamp(timing.start, timeZone);
  const end = splitTimestamp(timing.end, timeZone);
  const lastDate =
    timing.end > timing.start ? splitTimestamp(shiftTimestamp(timing.end, -1), timeZone).date : start.date;
  const endOffset = isAllDay ? 1 : 0;

  function changeAllDay(isOn: boolean): void {
    onChange({
      isAllDay: isOn,
      start: isOn
        ? joinTimestamp(start.date, '00:00', 'UTC')
        : joinTimestamp(start.date, '09:00', deviceZone),
      end: isOn
        ? joinTimestamp(shiftDate(lastDate, 1), '00:00', 'UTC')
        : joinTimestamp(lastDate, '10:00', deviceZone),
    });
  }

  function changeStart(date: string, time: string): void {
    const newStart = joinTimestamp(date, time, timeZone);
    onChange({ isAllDay, start: newStart, end: shiftTimestamp(newStart, getDurationMs(timing)) });
  }

  function changeEnd(date: string, time: string): void {
    onChange({
      isAllDay,
      start: timing.start,
      end: joinTimestamp(shiftDate(date, endOffset), time, timeZone),
    });
  }

  return (
    <>
      <DateTimeRow name="start" {...start} hasTime={!isAllDay} onChange={changeStart} />
      <DateTimeRow
        name="end"
        date={shiftDate(end.date, -endOffset)}
        time={end.time}
        hasTime={!isAllDay}
        error={error}
        onChange={changeEnd}
      />
      <SwitchRow label={t('allDay')} isOn={isAllDay} onChange={changeAllDay} />
    </>
  );
}
