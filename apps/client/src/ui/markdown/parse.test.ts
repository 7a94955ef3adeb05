import { expect, test } from 'vitest';

import { parseMarkdown } from './parse.ts';

const flattenNodes = (nodes) => nodes.flatMap((node) => [node, ...flattenNodes(node.children)]);
const listTokens = (text, type) =>
  flattenNodes(parseMarkdown(text))
    .filter((node) => node.type === type)
    .map((node) => node.token);

test.each([
  ['See https://company.example/a_b_c.', ['https://company.example/a_b_c']],
  ['[Plan](HTTP://company.example)', ['HTTP://company.example']],
  ['maya@company.com', ['mailto:maya@company.com']],
  ['[a](javascript:alert(1)) <javascript:alert(1)> [b](java&#115;cript:1)', []],
  ['[a](data:text/html,x) [b](/settings) [c](//company.example) [d](tel:1) ftp://company.example', []],
  ['README.md and `https://company.example`', []],
])('the links of %j are %j', (text, expectedUrls) => {
  expect(listTokens(text, 'link').map((token) => token.attrGet('href'))).toEqual(expectedUrls);
});

test('an image is never produced', () => {
  expect(listTokens('![Chart](https://company.example/a.png)', 'image')).toEqual([]);
});

test.each(['<b onclick="x">bold</b>', String.raw`\\server\share`, 'snake_case_name', '2 * 3 * 4', '&amp;'])(
  '%j stays as typed',
  (text) => {
    expect(listTokens(text, 'text').map((token) => token.content)).toEqual([text]);
  },
);

test.each([
  ['deep emphasis', `${'*'.repeat(19_000)}a${'*'.repeat(19_000)}`],
  ['deep quotes', `${'>'.repeat(39_000)} a`],
  ['a huge list', '- a\n'.repeat(10_000)],
])('%s is left unformatted', (_name, text) => {
  expect(parseMarkdown(text)).toBeUndefined();
});
