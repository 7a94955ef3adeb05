import { readdirSync } from 'node:fs';

// Here its hooks apply to every suite.
import './app.tsx';

/** Jest loads the app again for each test file, which takes longer than a suite. So a directory's suites share one. */
export function defineSuites(directoryName) {
  describe.each(readdirSync(`test/native/${directoryName}`))('%s', (fileName) => {
    jest.requireActual(`../${directoryName}/${fileName}`);
  });
}
