import { expect, test } from 'vitest';

import { findNameMatches, replaceNames } from '../../src/name-replacement';

const REPLACEMENTS = [{ placeholder: 'Y/N', name: 'Robin' }];

test.each([
  ['every occurrence', 'Y/N? Y/N!', 'Robin? Robin!'],
  ['any letter case', 'y/n and Y/n', 'Robin and Robin'],
  ['a possessive', 'Y/N’s coat', 'Robin’s coat'],
  ['nothing inside other words', 'Tony/Natasha, day/night', 'Tony/Natasha, day/night'],
  ['a placeholder between Chinese characters', '你好Y/N同学', '你好Robin同学'],
])('replaces %s', (_, text, expected) => {
  expect(replaceNames(text, REPLACEMENTS)).toBe(expected);
});

test('reports offsets into the original text', () => {
  expect(findNameMatches('Y/N met Y/N', REPLACEMENTS)).toEqual([
    { startOffset: 0, endOffset: 3, name: 'Robin' },
    { startOffset: 8, endOffset: 11, name: 'Robin' },
  ]);
});

test('prefers the longest of overlapping placeholders', () => {
  const replacements = [
    { placeholder: 'L/N', name: 'Short' },
    { placeholder: 'Y/L', name: 'Short' },
    { placeholder: 'Y/L/N', name: 'Okafor' },
  ];

  expect(replaceNames('Dr Y/L/N', replacements)).toBe('Dr Okafor');
});

test('treats pattern characters in a placeholder and a name as text', () => {
  expect(replaceNames('[Name] met N', [{ placeholder: '[Name]', name: '$&' }])).toBe('$& met N');
});

test('ignores a replacement with an empty field', () => {
  const replacements = [
    { placeholder: '', name: 'Robin' },
    { placeholder: 'Y/N', name: '' },
  ];

  expect(replaceNames('Hello, Y/N', replacements)).toBe('Hello, Y/N');
});
