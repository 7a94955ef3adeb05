import { formatMinutes } from '@atrium/domain/calendar/reminders';
import type { ReactNode } from 'react';

import { SelectField } from '#ui/select-field.tsx';

import { t } from '../translations.ts';

const PRESET_MINUTES = [0, 5, 10, 15, 30, 60, 24 * 60, 7 * 24 * 60];

export function describeReminder(minutes: number): string {
  return minutes === 0 ? t('atStart') : t('before', { duration: formatMinutes(minutes) });
}

interface ReminderFieldProps {
  minutes: number | null;
  isAllDay: boolean;
  onChange: (minutes: number | null) => void;
}

export function ReminderField({ minutes, isAllDay, onChange }: ReminderFieldProps): ReactNode {
  const options = [...new Set([...PRESET_MINUTES, minutes ?? 0])].map((value) => ({
    value: String(value),
    label: describeReminder(value),
  }));

  return (
    <SelectField
      label={t('reminder')}
      hint={isAllDay && minutes !== null ? t('allDayReminderHint') : undefined}
      options={[{ value: 'none', label: t('noReminder') }, ...options]}
      value={String(minutes ?? 'none')}
      onChange={(value) => onChange(value === 'none' ? null : Number(value))}
    />
  );
}
