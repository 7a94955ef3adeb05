import { CALENDAR } from '@atrium/domain/calendar/rows';
import type { ReactNode } from 'react';

import { getCalendarComponent } from '#features/calendar/lazy.ts';
import { ModuleLayout } from '#platform/shell/module-layout.tsx';

const CalendarScreen = getCalendarComponent('CalendarScreen');

export default function CalendarLayout(): ReactNode {
  return <ModuleLayout module={CALENDAR} main={<CalendarScreen />} />;
}
