import MarkdownIt, { type Token } from 'markdown-it';

const ALLOWED_URL = /^(?:https?:\/\/|mailto:)/i;

const MAX_NODE_COUNT = 5000;
const MAX_DEPTH = 20;

// No HTML and no images, so text can neither run script nor cause a request. Without `escape`, \\server\share survives.
const parser = new MarkdownIt('zero', { linkify: true, maxNesting: 2 * MAX_DEPTH }).enable([
  'autolink',
  'backticks',
  'blockquote',
  'emphasis',
  'fence',
  'heading',
  'link',
  'linkify',
  'list',
  'strikethrough',
]);
parser.validateLink = (url) => ALLOWED_URL.test(url);
// Otherwise a file name such as README.md would be a link.
parser.linkify.set({ fuzzyLink: false });

export interface MarkdownNode {
  /** markdown-it's token type, without `_open`. */
  readonly type: string;
  readonly token: Token;
  readonly children: MarkdownNode[];
}

function nestTokens(tokens: readonly Token[]): MarkdownNode[] {
  const roots: MarkdownNode[] = [];
  const openNodes: MarkdownNode[] = [];

  for (const token of tokens) {
    if (token.nesting === -1) {
      openNodes.pop();
      continue;
    }

    const node = {
      type: token.type.replace(/_open$/, ''),
      token,
      children: nestTokens(token.children ?? []),
    };
    (openNodes.at(-1)?.children ?? roots).push(node);
    if (token.nesting === 1) openNodes.push(node);
  }
  return roots;
}

/** Infinite for a tree that is deeper than `MAX_DEPTH`. */
function countNodes(nodes: readonly MarkdownNode[], depth = 0): number {
  if (depth > MAX_DEPTH) return Infinity;
  return nodes.reduce((count, node) => count + 1 + countNodes(node.children, depth + 1), 0);
}

/** Returns `undefined` for markup whose rendering would overflow the stack or stall its readers' screens. */
export function parseMarkdown(text: string): MarkdownNode[] | undefined {
  const roots = nestTokens(parser.parse(text, {}));
  return countNodes(roots) <= MAX_NODE_COUNT ? roots : undefined;
}
