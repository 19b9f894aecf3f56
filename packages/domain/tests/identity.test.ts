import { describe, expect, it } from 'vitest';

import { derivePersonalTagId, deriveStoryId } from '../src';

const work = { sourceWorkId: '101', title: 'Salt Road', authors: ['ink'] };
const book = { ...work, sourceWorkId: null };

describe('deriveStoryId', () => {
  it('gives one id to a work whose title and author changed', () => {
    const renamed = { ...work, title: 'Other', authors: ['orphan_account'] };
    expect(deriveStoryId(renamed, 'b')).toBe(deriveStoryId(work, 'a'));
  });

  it('gives different ids to different works with one title and author', () => {
    expect(deriveStoryId({ ...work, sourceWorkId: '102' }, 'a')).not.toBe(deriveStoryId(work, 'a'));
  });

  it('ignores case, whitespace and Unicode form when there is no work id', () => {
    const composed = { ...book, title: 'Caf\u00e9 Straße' };
    const decomposed = { ...book, title: ' CAFE\u0301   STRASSE', authors: ['INK', 'second'] };
    expect(deriveStoryId(decomposed, 'b')).toBe(deriveStoryId(composed, 'a'));
  });

  it.each([{ title: '' }, { authors: [] }, { authors: ['Unknown'] }])(
    'uses the file hash for a file with %j',
    (fields) => {
      const file = { ...book, ...fields };
      expect(deriveStoryId(file, 'a')).not.toBe(deriveStoryId(file, 'b'));
    },
  );
});

describe('derivePersonalTagId', () => {
  it.each([
    ['Comfort Read', 'comfort  read'],
    ['ΟΔΟΣ', 'οδοσ'],
    ['Любимое', 'ЛЮБИМОЕ'],
  ])('gives %s and %s one id', (firstName, secondName) => {
    expect(derivePersonalTagId(firstName)).toBe(derivePersonalTagId(secondName));
  });
});
