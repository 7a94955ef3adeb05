import { previewPrompt } from '../../support/assistant.ts';

export const paths = [
  {
    name: "the assistant's prompt",
    appliesTo: ({ kind }) => 'getSearchText' in kind,
    prepare:
      (server, person) =>
      async ({ kind, id, secret }) => {
        const { sources } = await previewPrompt(server, person, `What do we know about ${secret}?`);
        return sources.some((source) => source.kind === kind.name && source.id === id);
      },
  },
];
