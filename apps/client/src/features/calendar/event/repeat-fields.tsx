import {
  formatOrdinalWeekday,
  formatRule,
  parseRule,
  type RuleParts,
  WEEKDAYS,
} from '@atrium/domain/calendar/rule';
import { toWallClock } from '@atrium/domain/engine/wall-clock';
import type { ReactNode } from 'react';

import { Button } from '#ui/button.tsx';
import { DateTimeField } from '#ui/date-time-field.ts';
import { Field } from '#ui/field.tsx';
import { SelectField } from '#ui/select-field.tsx';
import { Row } from '#ui/stack.tsx';

import { describePattern, findUntilDate, formatWeekday, WORKING_DAYS } from '../rule-text.ts';
import { t } from '../translations.ts';

const WEEKDAYS_FROM_MONDAY = [...WEEKDAYS.slice(1), 'SU'];
const DAY_BUTTON_STYLE = { flex: 1, minWidth: 0, paddingHorizontal: 0 };

function listPresets(wallClock: number): string[] {
  return [
    'FREQ=DAILY',
    `FREQ=WEEKLY;BYDAY=${WORKING_DAYS}`,
    'FREQ=WEEKLY',
    'FREQ=WEEKLY;INTERVAL=2',
    'FREQ=MONTHLY',
    `FREQ=MONTHLY;BYDAY=${formatOrdinalWeekday(wallClock)}`,
    `FREQ=MONTHLY;BYDAY=${formatOrdinalWeekday(wallClock, true)}`,
    'FREQ=MONTHLY;INTERVAL=3',
    'FREQ=YEARLY',
  ];
}

function WeekdayPicker({
  days,
  onChange,
}: {
  days: string[];
  onChange: (days: string[]) => void;
}): ReactNode {
  return (
    <Field label={t('repeatDays')}>
      <Row gap={4}>
        {WEEKDAYS_FROM_MONDAY.map((day) => (
          <Button
            key={day}
            role="checkbox"
            aria-checked={days.includes(day)}
            aria-label={formatWeekday(day)}
            label={formatWeekday(day, 'narrow')}
            variant={days.includes(day) ? 'primary' : 'secondary'}
            style={DAY_BUTTON_STYLE}
            onPress={() =>
              onChange(WEEKDAYS_FROM_MONDAY.filter((other) => days.includes(other) !== (other === day)))
            }
          />
        ))}
      </Row>
    </Field>
  );
}

interface RepeatFieldsProps {
  rule: string | null;
  start: string;
  timeZone: string;
  onChange: (rule: string | null) => void;
}

export function RepeatFields({ rule, start, timeZone, onChange }: RepeatFieldsProps): ReactNode {
  const wallClock = toWallClock(start, timeZone);
  const parts = parseRule(rule ?? '');
  const { UNTIL, COUNT, ...patternParts } = parts;
  const pattern = formatRule(patternParts);
  const options = [...new Set([...listPresets(wallClock), pattern])]
    .filter(Boolean)
    .map((value) => ({ value, label: describePattern(parseRule(value)) }));
  const startDays = WEEKDAYS.filter((_day, index) => index === new Date(wallClock).getUTCDay());

  function changeParts(changes: RuleParts): void {
    onChange(formatRule({ ...parts, ...changes }));
  }

  return (
    <>
      <SelectField
        label={t('repeat')}
        options={[{ value: 'never', label: t('never') }, ...options]}
        value={pattern || 'never'}
        onChange={(value) =>
          onChange(value === 'never' ? null : formatRule({ ...parseRule(value), UNTIL, COUNT }))
        }
      />
      {parts.FREQ === 'WEEKLY' && (
        <WeekdayPicker
          days={parts.BYDAY?.split(',') ?? startDays}
          onChange={(days) => changeParts({ BYDAY: days.join(',') || undefined })}
        />
      )}
      {rule !== null && (
        <DateTimeField
          mode="date"
          label={t('repeatUntil')}
          value={findUntilDate(parts, timeZone) ?? null}
          isClearable
          onChange={(date) => changeParts({ COUNT: undefined, UNTIL: date?.replaceAll('-', '') })}
        />
      )}
    </>
  );
}
