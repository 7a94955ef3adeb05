import { serveParser } from '#platform/subprocess';

import { type CalendarFile, parseCalendar } from './parse.ts';

serveParser(async (input: CalendarFile) => parseCalendar(input));
