import { serveParser } from '#platform/subprocess';

import { parseMessages } from './parse.ts';

serveParser(parseMessages);
