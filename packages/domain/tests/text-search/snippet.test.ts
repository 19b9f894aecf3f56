import { expect, it } from 'vitest';

import { extractSnippet } from '../../src/text-search';

function extractAround(text, passage) {
  const startOffset = text.indexOf(passage);
  return extractSnippet(text, { startOffset, endOffset: startOffset + passage.length });
}

it('keeps to the paragraph of the match', () => {
  expect(extractAround('Before.\nThe salt road.\nAfter.', 'salt')).toEqual({
    prefix: 'The ',
    match: 'salt',
    suffix: ' road.',
  });
});

it('cuts a long paragraph between words, with an ellipsis', () => {
  const { prefix, suffix } = extractAround(
    `${'harbour '.repeat(20)}salt${' lanterns'.repeat(20)}`,
    'salt',
  );

  expect(prefix).toMatch(/^…(harbour )+$/);
  expect(suffix).toMatch(/^( lanterns)+…$/);
});

it('never splits a surrogate pair', () => {
  const { prefix, suffix } = extractAround(`${'𠮷'.repeat(50)}、盐、${'𠮷'.repeat(50)}`, '盐');

  expect(prefix).toMatch(/^…𠮷+、$/u);
  expect(suffix).toMatch(/^、𠮷+…$/u);
});

it('puts a match across paragraphs on one line', () => {
  expect(extractAround('The end.\nA start.', 'end.\nA').match).toBe('end. A');
});
