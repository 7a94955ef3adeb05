import { readdirSync } from 'node:fs';

import { ConfigurationError } from '@atrium/server/platform/settings';
import { runProgram } from '@atrium/server/process';
import { partition, takeWhile } from 'es-toolkit';
import { execa } from 'execa';

import { IN_NETWORK_NAMESPACE } from './support/namespace.ts';

const DIRECTORY = 'test/interop';

async function runInNetworkNamespace(command) {
  const options = { preferLocal: true, stdio: 'inherit', reject: false };
  const result = await execa(options)`${IN_NETWORK_NAMESPACE} ${command}`;

  if (result.failed) {
    console.error(result.shortMessage);
    process.exitCode = 1;
  }
}

// Usage: npm run test:interop -- [parts of file paths] [options for Vitest or Playwright]
await runProgram(async () => {
  const filters = takeWhile(process.argv.slice(2), (argument) => !argument.startsWith('-'));
  const options = process.argv.slice(2 + filters.length);
  const paths = readdirSync(DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map((name) => `${DIRECTORY}/${name}`)
    .filter((path) => path.endsWith('.test.ts'))
    .filter((path) => filters.length === 0 || filters.some((filter) => path.includes(filter)));
  if (paths.length === 0) throw new ConfigurationError(`No test file matches: ${filters.join(' ')}`);

  const [contractPaths, browserPaths] = partition(paths, (path) => path.endsWith('.contract.test.ts'));
  if (contractPaths.length > 0) {
    await runInNetworkNamespace([
      'vitest',
      'run',
      '--config',
      `${DIRECTORY}/vitest.config.ts`,
      ...contractPaths,
      ...options,
    ]);
  }
  if (browserPaths.length > 0) {
    await runInNetworkNamespace([
      'playwright',
      'test',
      '--config',
      `${DIRECTORY}/playwright.config.ts`,
      ...browserPaths,
      ...options,
    ]);
  }
});
