import { type ReactNode, useState } from 'react';

import { Button } from '#ui/button.tsx';
import { Chip } from '#ui/chip.tsx';
import { DateTimeField } from '#ui/date-time-field.ts';
import { Dialog } from '#ui/dialog.tsx';
import { formatShortDate, toLocalNoon } from '#ui/format.ts';
import { Menu } from '#ui/menu.tsx';

import type { FilterProps } from './filters.ts';
import { t } from './translations.ts';

const PRESETS = [
  { label: t('today'), dayCount: 1 },
  { label: t('pastWeek'), dayCount: 7 },
  { label: t('pastMonth'), dayCount: 30 },
];

/** The local midnight that starts the day `dayOffset` days after `date`. */
function getDayStart(date: Date, dayOffset: number): string {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).toISOString();
}

function DateRangeDialog({
  onChange,
  onClose,
}: Pick<FilterProps, 'onChange'> & { onClose: () => void }): ReactNode {
  const [firstDay, setFirstDay] = useState<string | null>(null);
  const [lastDay, setLastDay] = useState<string | null>(null);

  function applyRange(): void {
    const days = firstDay && lastDay && firstDay > lastDay ? [lastDay, firstDay] : [firstDay, lastDay];
    const [first, last] = days.map((day) => (day ? new Date(toLocalNoon(day)) : undefined));

    onChange({
      label: [first, last].map((date) => (date ? formatShortDate(date.toISOString()) : '…')).join(' – '),
      input: { from: first && getDayStart(first, 0), to: last && getDayStart(last, 1) },
    });
    onClose();
  }

  return (
    <Dialog
      title={t('customDates')}
      footer={
        <Button
          variant="primary"
          label={t('apply')}
          isDisabled={!firstDay && !lastDay}
          onPress={applyRange}
        />
      }
      onClose={onClose}
    >
      <DateTimeField mode="date" label={t('firstDay')} value={firstDay} isClearable onChange={setFirstDay} />
      <DateTimeField mode="date" label={t('lastDay')} value={lastDay} isClearable onChange={setLastDay} />
    </Dialog>
  );
}

export function DateFilter({ filter, onChange }: FilterProps): ReactNode {
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const presetItems = PRESETS.map(({ label, dayCount }) => ({
    label,
    onSelect: (): void =>
      onChange({
        label,
        input: { from: getDayStart(new Date(), 1 - dayCount), to: getDayStart(new Date(), 1) },
      }),
  }));

  return (
    <>
      <Menu
        label={t('date')}
        items={[...presetItems, { label: t('customDates'), onSelect: () => setIsChoosingDates(true) }]}
        renderTrigger={(trigger) => (
          <Chip
            {...trigger}
            label={filter?.label ?? t('date')}
            onClear={filter && (() => onChange(undefined))}
          />
        )}
      />
      {isChoosingDates && <DateRangeDialog onChange={onChange} onClose={() => setIsChoosingDates(false)} />}
    </>
  );
}
