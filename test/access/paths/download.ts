import { memoize } from 'es-toolkit';
import { expect } from 'vitest';

import { signDownloadUrl } from '../../support/attachments.ts';

function createDownloadPath(name, urlSuffix) {
  return {
    name,
    appliesTo: ({ kind }) => 'getAttachments' in kind,
    prepare(_server, person) {
      // Each URL is signed once, so a later probe shows that using it checks access again.
      const getUrl = memoize((attachment) => signDownloadUrl(person, attachment));

      return async ({ attachment }) => {
        const response = await fetch(`${await getUrl(attachment)}${urlSuffix}`);
        await response.arrayBuffer();
        expect([200, 404]).toContain(response.status);
        return response.ok;
      };
    },
  };
}

export const paths = [
  createDownloadPath('a download', ''),
  createDownloadPath('a thumbnail', '&thumbnail=small'),
];
