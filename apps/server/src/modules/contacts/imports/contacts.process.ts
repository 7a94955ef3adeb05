import { describeGrid, parseGrid, type TableRequest } from '#platform/imports/parsing/table';
import { serveParser } from '#platform/subprocess';

import { isVCardFile, parseVCards } from './vcard.ts';

serveParser(async (request: TableRequest) =>
  describeGrid(isVCardFile(request.file) ? parseVCards(request.file) : await parseGrid(request)),
);
