import { getCalendarComponent } from '#features/calendar/lazy.ts';

export default getCalendarComponent('EventScreen');
