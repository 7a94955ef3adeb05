import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';

/** Lists `[relative path, content]` for each such file under `SAMPLES_DIR`. Throws when there is none. */
export function listSampleFiles(extension) {
  const directory = process.env.SAMPLES_DIR;
  if (!directory) throw new Error('SAMPLES_DIR is not set. It must name a directory of sample files.');

  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter(
    (path) => extname(path).toLowerCase() === extension,
  );
  if (paths.length === 0) throw new Error(`SAMPLES_DIR (${directory}) holds no ${extension} file.`);

  return paths.map((path) => [path, readFileSync(join(directory, path))]);
}
