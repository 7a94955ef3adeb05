import { createProductionPorts } from '@atrium/server/adapters/ports';
import { parseSettings } from '@atrium/server/platform/settings';
import { stopOnSignal } from '@atrium/server/process';
import { createServer } from '@atrium/server/server';

// The production server without the web apps, which would need a build.
const settings = parseSettings(process.env);
const server = await createServer({ settings, ports: createProductionPorts(settings) });
stopOnSignal(server.close);

process.on('disconnect', () => process.exit(1));
process.send('listening');
