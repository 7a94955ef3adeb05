import { expect, test } from 'vitest';

import { layOutDay } from './day-layout.ts';

const buildSpan = (start, end) => ({ start: `2024-05-06T${start}:00Z`, end: `2024-05-06T${end}:00Z` });

test('overlapping spans share the width, and a later one has it all', () => {
  const spans = [
    buildSpan('09:00', '12:00'),
    buildSpan('09:30', '10:00'),
    buildSpan('10:00', '11:00'),
    buildSpan('12:00', '13:00'),
  ];

  const blocks = layOutDay(spans, '2024-05-06', 'UTC');

  expect(blocks.map((block) => `${block.columnIndex}/${block.columnCount}`)).toEqual([
    '0/2',
    '1/2',
    '1/2',
    '0/1',
  ]);
});

test('a span widens over the columns that are free beside it', () => {
  const spans = [
    buildSpan('09:00', '12:00'),
    buildSpan('09:00', '10:00'),
    buildSpan('09:00', '10:00'),
    buildSpan('10:00', '11:00'),
  ];

  const blocks = layOutDay(spans, '2024-05-06', 'UTC');

  expect(blocks.map((block) => block.columnSpan)).toEqual([1, 1, 1, 2]);
});

test("a span is cut at the viewer's midnight", () => {
  expect(layOutDay([buildSpan('14:00', '17:00')], '2024-05-07', 'Asia/Tokyo')).toMatchObject([
    { startMinute: 0, endMinute: 120 },
  ]);
});
