import { runProgram, stopOnSignal } from '@atrium/server/process';

import { DEMO_DOMAIN, getEmail } from './people.ts';
import { startDemoServer } from './server.ts';

await runProgram(async () => {
  const startup = startDemoServer(process.env.PORT);
  stopOnSignal(() => startup.then((server) => server.close()));
  const { url, password } = await startup;

  console.log(`
Atrium is running with Larkspur, a fictional company. Press Ctrl-C to stop it and delete its data.

  App            ${url}
  Console        ${url}/admin

  Workspace      ${DEMO_DOMAIN}
  Sales          ${getEmail('maya')} (start here)
  Support        ${getEmail('sam')}
  Administrator  ${getEmail('noor')}
  Read only      ${getEmail('ravi')}
  Password       ${password}
`);
});
