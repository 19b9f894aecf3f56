import { expect, it } from 'vitest';

import { toSpokenText } from '../../src/speech';

it.each([
  ['~*~ Three days later ~*~', 'Three days later'],
  ['I *told* you ♡', 'I told you'],
  ['=== Part two ===', 'Part two'],
  ['A well-known fact: 2 + 2 = 4.', 'A well-known fact: 2 + 2 = 4.'],
])('speaks %s as %s', (text, expected) => {
  expect(toSpokenText(text, [])).toBe(expected);
});

it('replaces a placeholder that is made of symbols before it removes symbols', () => {
  expect(toSpokenText('Hello, ____.', [{ placeholder: '____', name: 'Robin' }])).toBe(
    'Hello, Robin.',
  );
});
