import { CALENDAR, eventKind } from '@atrium/domain/calendar/rows';
import { shiftDate } from '@atrium/domain/engine/wall-clock';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import Plus from '@lucide/icons/icons/plus';
import { type ReactNode, useDeferredValue, useState } from 'react';

import { useHasLevel } from '#platform/data/viewer.ts';
import { useHotkeys } from '#platform/hotkeys/use-hotkeys.ts';
import { ImportExportMenu } from '#platform/imports/import-export-menu.tsx';
import { useRememberedView } from '#platform/shell/address-state.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { Button, HeaderButton, IconButton } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { PANE_PROPS } from '#ui/focus/markers.ts';
import { Header } from '#ui/header.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { SegmentedControl } from '#ui/segmented-control.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { createStyleHook, useTheme } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';
import { useClock } from '#ui/use-clock.ts';

import { Agenda } from './agenda.tsx';
import { DAYS_PER_WEEK, formatDateRange, getWeekStart } from './dates.ts';
import { DueTasks } from './due-tasks.tsx';
import { TimeGrid } from './grid/time-grid.tsx';
import { MonthPicker } from './month-picker.tsx';
import { useDateParameter, openNewEvent, showDate } from './navigation.ts';
import { t } from './translations.ts';
import { useDays } from './use-days.ts';

const DAY_COUNTS = { day: 1, week: DAYS_PER_WEEK, agenda: 4 * DAYS_PER_WEEK };
const VIEWS = ['day', 'week', 'agenda'] as const;
const VIEW_OPTIONS = VIEWS.map((value) => ({ value, label: t(value) }));
const NEW_EVENT_BUTTON = {
  variant: 'primary',
  icon: Plus,
  label: t('newEvent'),
  onPress: (): void => openNewEvent(),
} as const;

function MonthButton({ date }: { date: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function chooseDate(chosenDate: string): void {
    setIsOpen(false);
    showDate(chosenDate);
  }

  return (
    <>
      <IconButton icon={CalendarDays} label={t('goToDate')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={t('goToDate')} onClose={() => setIsOpen(false)}>
          <MonthPicker date={date} onSelect={chooseDate} />
        </Dialog>
      )}
    </>
  );
}

export function CalendarScreen(): ReactNode {
  const { isPhone, layout } = useTheme();
  const styles = useStyles();
  const canCreate = useHasLevel(CALENDAR, 'write');
  const today = useClock('date');
  const date = useDateParameter() ?? today;
  const [view, setView] = useRememberedView(CALENDAR, VIEWS, isPhone ? 'agenda' : 'week');
  const dayCount = DAY_COUNTS[view];
  const firstDate = view === 'week' ? getWeekStart(date) : date;
  const { getPage, ...loadState } = useDays(firstDate, dayCount);
  const hasSidebar = layout === 'desktop';
  // The days paint first.
  const sidebarDate = useDeferredValue(date);
  const rangeText = formatDateRange(
    firstDate,
    shiftDate(firstDate, dayCount - 1),
    hasSidebar ? 'long' : 'short',
  );

  const showPrevious = (): void => showDate(shiftDate(date, -dayCount));
  const showNext = (): void => showDate(shiftDate(date, dayCount));
  const showToday = (): void => showDate(undefined);

  useHotkeys([
    { keys: ['t'], label: t('today'), run: showToday },
    { keys: ['j'], label: t('next'), run: showNext },
    { keys: ['k'], label: t('previous'), run: showPrevious },
    { keys: ['d'], label: t('day'), run: () => setView('day') },
    { keys: ['w'], label: t('week'), run: () => setView('week') },
    { keys: ['a'], label: t('agenda'), run: () => setView('agenda') },
  ]);

  const controls = (
    <Row gap={hasSidebar ? 12 : 0} justify="space-between" style={!hasSidebar && styles.toolbar}>
      <Row gap={isPhone ? 0 : 4} style={!hasSidebar && styles.stepper}>
        <IconButton icon={ChevronLeft} label={t('previous')} onPress={showPrevious} />
        <Button
          variant={isPhone ? 'quiet' : 'secondary'}
          label={t('today')}
          style={isPhone && styles.today}
          onPress={showToday}
        />
        <IconButton icon={ChevronRight} label={t('next')} onPress={showNext} />
      </Row>
      <SegmentedControl
        label={t('view')}
        options={VIEW_OPTIONS}
        value={view}
        isWide={isPhone}
        onChange={setView}
      />
    </Row>
  );

  return (
    <Row align="stretch" isFlexible>
      {hasSidebar && (
        <Column {...PANE_PROPS} style={styles.sidebar}>
          <Header title={t('calendar')} isLarge />
          <ScrollView contentContainerStyle={styles.sidebarContent}>
            {canCreate && <Button {...NEW_EVENT_BUTTON} />}
            <MonthPicker
              key={sidebarDate.slice(0, 7)}
              date={sidebarDate}
              isWeekMarked={view === 'week'}
              onSelect={showDate}
            />
            <DueTasks />
          </ScrollView>
        </Column>
      )}
      <Screen
        title={hasSidebar ? rangeText : t('calendar')}
        subtitle={hasSidebar ? undefined : rangeText}
        isLarge
        parentHref="/more"
        actions={
          <>
            {hasSidebar ? controls : <MonthButton date={date} />}
            <ImportExportMenu
              kind={eventKind}
              importLabel={t('importEvents')}
              exportLabel={t('exportEvents')}
              exportMime="text/calendar"
              formatsHint={t('formats')}
            />
            {!hasSidebar && canCreate && <HeaderButton {...NEW_EVENT_BUTTON} />}
          </>
        }
      >
        {!hasSidebar && controls}
        {view === 'agenda' ? (
          <Agenda
            key={firstDate}
            days={getPage(0)}
            loadState={loadState}
            emptyAction={canCreate && <Button {...NEW_EVENT_BUTTON} isLarge />}
          />
        ) : (
          <TimeGrid getPage={getPage} />
        )}
      </Screen>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sidebar: { width: 240, borderEndWidth: 1, borderColor: colors.line, backgroundColor: colors.panel },
  sidebarContent: { gap: 12, padding: 12 },
  toolbar: {
    flexWrap: 'wrap',
    paddingVertical: 4,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  stepper: { marginStart: 2 - GUTTER },
  today: { paddingHorizontal: 2 },
}));
