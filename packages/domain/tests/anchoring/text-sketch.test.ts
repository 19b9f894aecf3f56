import { expect, test } from 'vitest';

import { createTextSketch } from '../../src';

test('a text has the sketch that earlier releases stored for it', () => {
  const text = [
    '“The tide came in,” said Zoë. It covered the salt flats, the road and the last of the lanterns.',
    '* * *',
    'ΟΔΟΣ ΠΡΟΣ İstanbul 😀',
    '晚舟归途，灯火渐远。',
    '晚舟归途，灯火渐远。',
  ].join('\n');

  expect(createTextSketch(text)).toEqual([
    -1021834552, -654537930, 1207826282, 1302741466, 2012991744,
  ]);
});

test('a long text keeps the 32 smallest distinct hashes', () => {
  // The opening of 1,000 characters ends with a whole line.
  const lines = Array.from({ length: 100 }, (_, index) => `Paragraph ${index}`.padEnd(19));
  const hashes = lines.flatMap((line) => createTextSketch(line)).sort((a, b) => a - b);

  expect(createTextSketch([...lines, ...lines].join('\n'))).toEqual(hashes.slice(0, 32));
});
