import { hasProblemCode } from '@atrium/domain/engine/problem';
import { resolveLinks } from '@atrium/domain/search/requests';

export function ignoreRefusal(error) {
  if (!hasProblemCode(error, 'no_access', 'not_found', 'module_disabled')) throw error;
}

export const paths = [
  {
    name: 'a REST list',
    prepare:
      (_server, person) =>
      async ({ kind, id }) => {
        const rows = await person.listRows(kind).catch(ignoreRefusal);
        return rows?.some((row) => row.id === id) ?? false;
      },
  },
  {
    name: 'a REST read by id',
    prepare:
      (_server, person) =>
      async ({ kind, id }) =>
        (await person.getRow(kind, id).catch(ignoreRefusal))?.id === id,
  },
  {
    name: 'search',
    appliesTo: ({ kind }) => 'getSearchText' in kind,
    prepare:
      (_server, person) =>
      async ({ kind, id, secret }) => {
        const { groups } = await person.api.fetchAuthorized(`/search?q=${secret}`);
        return groups.some((group) => group.items.some((item) => item.kind === kind.name && item.id === id));
      },
  },
  {
    name: 'a link',
    appliesTo: ({ kind }) => 'getSearchText' in kind,
    prepare:
      (_server, person) =>
      async ({ kind, id }) => {
        const { links } = await person.sendRequest(resolveLinks, { links: [{ kind: kind.name, id }] });
        return links.length > 0;
      },
  },
];
