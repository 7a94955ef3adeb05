import { execa } from 'execa';

import setUpTemplateDatabase from '../../support/global-setup.ts';

/** `SKIP_BUILD=1` reuses the last build, for work on the tests or the server alone. */
export default async function setUpBrowserTests() {
  if (!process.env.SKIP_BUILD) await execa({ stderr: 'inherit' })`npm run build`;
  return setUpTemplateDatabase();
}
