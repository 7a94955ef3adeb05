import Calendar from '@lucide/icons/icons/calendar';
import Clock from '@lucide/icons/icons/clock';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { Button } from '../button.tsx';
import { Dialog } from '../dialog.tsx';
import { formatDate } from '../format.ts';
import { PickerField } from '../select-field.tsx';
import { Column } from '../stack.tsx';
import { useTheme } from '../theme.tsx';
import { t } from '../translations.ts';
import type { DateTimeFieldProps } from './types.ts';

// The picker works in UTC, where wall-clock text and dates convert without daylight-saving gaps.
const MODES = {
  date: {
    icon: Calendar,
    format: { dateStyle: 'medium', timeZone: 'UTC' },
    toTimestamp: (value: string): string => `${value}T12:00:00Z`,
    toValue: (date: Date): string => date.toISOString().slice(0, 10),
  },
  time: {
    icon: Clock,
    format: { timeStyle: 'short', timeZone: 'UTC' },
    toTimestamp: (value: string): string => `2000-01-01T${value}:00Z`,
    toValue: (date: Date): string => date.toISOString().slice(11, 16),
  },
} as const;

function getWallClockAsUtc(): Date {
  const now = new Date();
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000);
}

export function DateTimeField({
  mode,
  value,
  isClearable,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const { icon, format, toTimestamp, toValue } = MODES[mode];
  const pickerProps = {
    mode,
    timeZoneName: 'UTC',
    value: value === null ? getWallClockAsUtc() : new Date(toTimestamp(value)),
    onValueChange: (_event: unknown, date: Date): void => onChange(toValue(date)),
  };

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(pickerProps);

    // The inline picker reports only changes, so its initial value could not be chosen otherwise.
    if (value === null) onChange(toValue(pickerProps.value));
    setIsSheetOpen(true);
  }

  return (
    <Column>
      <PickerField
        {...fieldProps}
        icon={icon}
        valueLabel={value === null ? undefined : formatDate(toTimestamp(value), format)}
        onPress={openPicker}
      />
      {isSheetOpen && (
        <Dialog
          title={fieldProps.label}
          footer={<Button variant="primary" label={t('done')} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <Column align="center">
            <DateTimePicker
              {...pickerProps}
              display={mode === 'date' ? 'inline' : 'spinner'}
              accentColor={colors.accent}
              themeVariant={scheme}
            />
          </Column>
        </Dialog>
      )}
      {isClearable && value !== null && !fieldProps.isDisabled && (
        <Button
          variant="link"
          label={t('clear', { label: fieldProps.label })}
          onPress={() => onChange(null)}
        />
      )}
    </Column>
  );
}
