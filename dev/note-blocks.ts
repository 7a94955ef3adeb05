import { createId } from '@atrium/domain/engine/ids';
import { parseMarkdown } from '@atrium/domain/notes/markdown';
import { createPositionGenerator } from '@atrium/domain/notes/positions';
import type { BlockContent } from '@atrium/domain/notes/rows';

type NewBlock = BlockContent & { id: string; position: string };

/** The `blocks` input of `note.edit` that fills an empty note with `markdown`. */
export function buildNoteBlocks(markdown: string): NewBlock[] {
  const createPosition = createPositionGenerator();
  const blocks: NewBlock[] = [];

  for (const content of parseMarkdown(markdown)) {
    blocks.push({ ...content, id: createId(), position: createPosition(blocks.at(-1)?.position, undefined) });
  }
  return blocks;
}
