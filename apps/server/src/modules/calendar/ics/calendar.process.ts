import { serveParser } from '#platform/imports/parsing/subprocess';

import { type CalendarFile, parseCalendar } from './parse.ts';

serveParser(async (input: CalendarFile) => parseCalendar(input));
