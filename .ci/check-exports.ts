/** Exports the app for every platform, and checks from the source maps that no module comes from dev/ or test/. */
import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { execa } from 'execa';

const DEVELOPMENT_SOURCE = /^\/?(\.\.\/)*(dev|test)\//;

interface SourceMap {
  readonly sources?: string[];
  readonly sections?: { map: SourceMap }[];
}

function listSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap((section) => listSources(section.map))];
}

async function exportSources(projectDirectory: string, platform: string): Promise<string[]> {
  const outputDirectory = await mkdtemp(join(process.cwd(), projectDirectory, 'dist-'));
  try {
    const options = { cwd: projectDirectory, preferLocal: true, stderr: 'inherit' } as const;
    await execa(
      options,
    )`expo export --platform ${platform} --source-maps --no-bytecode --output-dir ${outputDirectory}`;

    const mapNames = (await readdir(outputDirectory, { recursive: true })).filter((name) =>
      name.endsWith('.map'),
    );
    const mapTexts = await Promise.all(mapNames.map((name) => readFile(join(outputDirectory, name), 'utf8')));
    return mapTexts.flatMap((text) => listSources(JSON.parse(text) as SourceMap));
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

for (const platform of ['web', 'ios', 'android']) {
  const sources = await exportSources('apps/client', platform);

  assert(
    sources.some((source) => source.endsWith('sign-in-screen.tsx')),
    `The ${platform} export lacks the app's screens`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

const controlSources = await exportSources('dev/client', 'web');
assert(
  controlSources.some((source) => DEVELOPMENT_SOURCE.test(source)),
  'DEVELOPMENT_SOURCE matches nothing in the development export',
);
