import { serveParser } from '#platform/imports/parsing/subprocess';

import { parseMessages } from './parse.ts';

serveParser(parseMessages);
