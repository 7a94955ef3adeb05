import { serverModules } from '@atrium/server/modules';

import { exportFile } from '../../support/imports.ts';
import { ignoreRefusal } from './rest.ts';

const exporters = serverModules
  .flatMap((module) => module.importers ?? [])
  .filter((importer) => importer.exporter);

export const paths = [
  {
    name: 'an export',
    appliesTo: ({ kind }) => exporters.some((exporter) => exporter.kind === kind),
    prepare:
      (_server, person) =>
      async ({ kind, secret }) =>
        (await exportFile(person, kind).catch(ignoreRefusal))?.includes(secret) ?? false,
  },
];
