import { type CssNode, find, generate, parse, walk } from 'css-tree';

const SAFE_FUNCTION = /^(rgba?|hsla?|calc|min|max|clamp|(linear|radial)-gradient)$/i;
/** With the combinators after it, since one for siblings would leave the scope. */
const ROOT_SELECTOR = /^(?:(?:html|body|:root)(?![\w-])|[\s>+~])+/i;

function canLoadResource(node: CssNode): boolean {
  return (
    node.type === 'Url' || node.type === 'Raw' || (node.type === 'Function' && !SAFE_FUNCTION.test(node.name))
  );
}

/** A height in viewport units would grow without end in a frame that is as tall as its content. */
function dependsOnViewportHeight(node: CssNode): boolean {
  return node.type === 'Dimension' && /v(h|b|max)$/i.test(node.unit);
}

function isUnsafe(node: CssNode): boolean {
  switch (node.type) {
    case 'Atrule':
      return node.name.toLowerCase() !== 'media';
    case 'Rule':
      return node.prelude.type === 'Raw';
    case 'Declaration':
      return find(node.value, (child) => canLoadResource(child) || dependsOnViewportHeight(child)) !== null;
    default:
      return node.type === 'Raw';
  }
}

/** `generate` decodes escapes in strings, which could otherwise close the style element. */
function serializeCss(tree: CssNode): string {
  return generate(tree)
    .replaceAll(/<!--|-->/g, ' ')
    .replaceAll('<', String.raw`\3c `);
}

/** Keeps layout, and drops whatever can load a resource or could not be parsed. */
export function sanitizeCss(css: string, context: 'stylesheet' | 'declarationList'): string {
  const tree = parse(css, { context });

  walk(tree, (node, item, list) => {
    if (!list || !isUnsafe(node)) return undefined;

    list.remove(item);
    return walk.skip;
  });
  return serializeCss(tree);
}

/** Makes each rule apply only within the element that `scope` matches, which takes the place of the body. */
export function scopeCss(stylesheet: string, scope: string): string {
  const tree = parse(stylesheet);

  walk(tree, (node) => {
    if (node.type !== 'Rule' || node.prelude.type !== 'SelectorList') return;

    const selectors = node.prelude.children
      .toArray()
      .map((selector) => `${scope} ${generate(selector).replace(ROOT_SELECTOR, '')}`);
    node.prelude = { type: 'Raw', value: selectors.join() };
  });
  return serializeCss(tree);
}
