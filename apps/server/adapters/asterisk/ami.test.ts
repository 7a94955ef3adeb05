import { expect, test } from 'vitest';

import { serializeAction } from './ami.ts';

test.each(['a\rb', 'a\nb'])('an AMI value with a line break is refused', (value) => {
  expect(() => serializeAction({ Val: value })).toThrow('AMI field Val contains a line break');
});
