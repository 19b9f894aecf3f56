import { expect, it } from 'vitest';

import { formatSharedQuote } from '../../src/notebook';

const STORY = { title: 'Salt Road', authors: ['wren', 'moth'], sourceWorkId: '12' };

it('credits the title and authors, and links to the work', () => {
  expect(formatSharedQuote('The tide came in.', STORY)).toBe(
    '“The tide came in.”\n\n— Salt Road by wren, moth\nhttps://archiveofourown.org/works/12',
  );
});

it('omits the authors and link of a story that has none', () => {
  expect(formatSharedQuote('Tide', { ...STORY, authors: [], sourceWorkId: null })).toBe(
    '“Tide”\n\n— Salt Road',
  );
});

it('adds no quotation marks around dialogue', () => {
  expect(formatSharedQuote('“Stay,” she said.', STORY)).toMatch(/^“Stay,” she said\.\n/);
});
