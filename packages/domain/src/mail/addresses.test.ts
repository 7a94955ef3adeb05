import { expect, test } from 'vitest';

import { splitAddressList } from './addresses.ts';

test.each([
  ['a@x.example, b@x.example', ['a@x.example', 'b@x.example']],
  ['a@x.example;b@x.example; ', ['a@x.example', 'b@x.example']],
  [
    'a@x.example\r\nb@x.example\tc@x.example d@x.example',
    ['a@x.example', 'b@x.example', 'c@x.example', 'd@x.example'],
  ],
  ['Dana Reyes <d@x.example>, Owen<o@x.example>', ['Dana Reyes <d@x.example>', 'Owen <o@x.example>']],
  ['"Reyes, Dana" <d@x.example>', ['"Reyes, Dana" <d@x.example>']],
  ['Reyes, Dana <d@x.example>; o@x.example', ['"Reyes, Dana" <d@x.example>', 'o@x.example']],
  ['d@x.example <d@x.example>', ['d@x.example']],
  ['mailto:d@x.example', ['d@x.example']],
  ['dana, o@x.example', ['dana', 'o@x.example']],
  [' , ', []],
])('%j splits into %j', (text, expectedEntries) => {
  expect(splitAddressList(text)).toEqual(expectedEntries);
});
