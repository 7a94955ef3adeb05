import { cp, mkdir, readFile, rm } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';

import { execa } from 'execa';

const DECLARATIONS = new Set(['ARG', 'EXPOSE', 'VOLUME']);

/** Outside a container, this would empty the machine's own cache. */
const CACHE_CLEANUP = ' && npm cache clean --force';

/** As in a container, no variable or program of the calling npm script is visible. */
const BASE_ENVIRONMENT = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^(npm_config_local_prefix|npm_package_|PG)/.test(name)),
  ),
  npm_config_prefer_offline: 'true',
  PATH: process.env.PATH.replaceAll(/[^:]*node_modules\/\.bin:/g, ''),
};

const parseCommand = (text) => JSON.parse(text.slice(text.indexOf('[')));

async function copyFiles(text, stages, contextDirectory) {
  const [, stageName, pathList] = /^(?:--from=(\S+) )?(.+)$/.exec(text);
  const sourceRoot = stageName ? stages.find((stage) => stage.name === stageName).root : contextDirectory;
  const sources = pathList.split(' ');
  const target = sources.pop();

  for (const source of sources) {
    const targetPath = resolve(stages.at(-1).cwd, target, target.endsWith('/') ? basename(source) : '');
    await cp(join(sourceRoot, source), targetPath, { recursive: true });
  }
}

/**
 * Runs a Dockerfile's instructions without Docker, each stage in a directory under `outputDirectory`.
 * Deletes every stage but the last, and returns that one.
 */
export async function buildImage({ context, dockerfile }, outputDirectory) {
  const stages = [];
  const updateStage = (fields) => Object.assign(stages.at(-1), fields);

  const instructions = {
    FROM(text) {
      const name = text.split(' AS ')[1];
      stages.push({ name, root: join(outputDirectory, name), env: BASE_ENVIRONMENT });
    },
    async WORKDIR(path, { root }) {
      await mkdir(join(root, path), { recursive: true });
      updateStage({ cwd: join(root, path) });
    },
    ENV: (text, { env }) =>
      updateStage({ env: { ...env, ...Object.fromEntries(text.split(' ').map((pair) => pair.split('='))) } }),
    COPY: (text) => copyFiles(text, stages, context),
    RUN: (text, { cwd, env }) =>
      execa({ cwd, env, extendEnv: false })`sh -c ${text.replace(CACHE_CLEANUP, '')}`,
    USER(text) {
      const [uid, gid] = text.split(':').map(Number);
      updateStage({ uid, gid });
    },
    HEALTHCHECK: (text) => updateStage({ healthCheck: parseCommand(text) }),
    CMD: (text) => updateStage({ command: parseCommand(text) }),
  };

  const source = await readFile(join(context, dockerfile), 'utf8');
  for (const line of source.match(/^[^#\n].*/gm)) {
    const [, name, text] = /^([A-Z]+) (.+)$/.exec(line);
    if (!DECLARATIONS.has(name)) await instructions[name](text, stages.at(-1));
  }

  const image = stages.pop();
  for (const { root } of stages) await rm(root, { recursive: true });
  return image;
}
