import { serveParser } from '../../subprocess.ts';
import { describeGrid, parseGrid, type TableRequest } from './table.ts';

serveParser(async (request: TableRequest) => describeGrid(await parseGrid(request)));
