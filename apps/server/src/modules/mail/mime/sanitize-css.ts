import { type CssNode, find, generate, parse, walk } from 'css-tree';

const SAFE_FUNCTION = /^(rgba?|hsla?|calc|min|max|clamp|(linear|radial)-gradient)$/i;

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

/** Keeps layout, and drops whatever can load a resource or could not be parsed. */
export function sanitizeCss(css: string, context: 'stylesheet' | 'declarationList'): string {
  const tree = parse(css, { context });

  walk(tree, (node, item, list) => {
    if (!list || !isUnsafe(node)) return undefined;

    list.remove(item);
    return walk.skip;
  });
  // `generate` decodes escapes in strings, which could otherwise close the style element.
  return generate(tree)
    .replaceAll(/<!--|-->/g, ' ')
    .replaceAll('<', String.raw`\3c `);
}
