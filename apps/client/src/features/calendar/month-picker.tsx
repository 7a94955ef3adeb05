import { shiftDate } from '@atrium/domain/engine/wall-clock';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { memo, type ReactNode, useState } from 'react';

import { IconButton } from '#ui/button.tsx';
import { ROW_PROPS } from '#ui/focus/markers.ts';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';
import { useClock } from '#ui/use-clock.ts';

import { DAYS_PER_WEEK, formatPlainDate, FULL_DATE, getWeekStart, listDates } from './dates.ts';
import { DayNumber } from './day-number.tsx';
import { t } from './translations.ts';

const MAX_DAYS_PER_MONTH = 31;

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

interface DayButtonProps {
  date: string;
  isToday: boolean;
  isMuted: boolean;
  isSelected: boolean;
  isMarked: boolean;
  onSelect: (date: string) => void;
}

const DayButton = memo(function DayButton({
  date,
  isToday,
  isMuted,
  isSelected,
  isMarked,
  onSelect,
}: DayButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={formatPlainDate(date, FULL_DATE)}
      aria-current={isSelected}
      style={[styles.day, isMarked && styles.marked]}
      onPress={() => onSelect(date)}
    >
      <DayNumber date={date} isToday={isToday} isMuted={isMuted} />
    </Touchable>
  );
});

interface MonthPickerProps {
  date: string;
  isWeekMarked?: boolean;
  onSelect: (date: string) => void;
}

export const MonthPicker = memo(function MonthPicker({
  date: selectedDate,
  isWeekMarked,
  onSelect,
}: MonthPickerProps): ReactNode {
  const styles = useStyles();
  const today = useClock('date');
  const [month, setMonth] = useState(getMonthStart(selectedDate));
  const nextMonth = getMonthStart(shiftDate(month, MAX_DAYS_PER_MONTH));
  const weeks: string[][] = [];
  for (let date = getWeekStart(month); date < nextMonth; date = shiftDate(date, DAYS_PER_WEEK)) {
    weeks.push(listDates(date, DAYS_PER_WEEK));
  }

  return (
    <Column>
      <Row>
        <Text variant="label" weight={600} style={styles.title}>
          {formatPlainDate(month, { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('previousMonth')}
          onPress={() => setMonth(getMonthStart(shiftDate(month, -1)))}
        />
        <IconButton icon={ChevronRight} label={t('nextMonth')} onPress={() => setMonth(nextMonth)} />
      </Row>
      <Row aria-hidden>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="micro" color="text3" style={styles.weekday}>
            {formatPlainDate(date, { weekday: 'narrow' })}
          </Text>
        ))}
      </Row>
      {weeks.map((dates) => (
        <Row
          key={dates[0]}
          {...ROW_PROPS}
          style={isWeekMarked && dates.includes(selectedDate) && styles.marked}
        >
          {dates.map((date) => (
            <DayButton
              key={date}
              date={date}
              isToday={date === today}
              isMuted={getMonthStart(date) !== month}
              isSelected={date === selectedDate}
              isMarked={!isWeekMarked && date === selectedDate}
              onSelect={onSelect}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
});

const useStyles = createStyleHook(({ colors, targetSize }) => ({
  title: { flex: 1, paddingStart: 8 },
  weekday: { flex: 1, paddingVertical: 6, textAlign: 'center' },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: targetSize,
    borderRadius: RADIUS.row,
  },
  marked: { borderRadius: RADIUS.row, backgroundColor: colors.fill },
}));
