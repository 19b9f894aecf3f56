import { describe, expect, it } from 'vitest';

import { extractQuote, groupAnnotations, noteBodySchema } from '../../src/reading';

describe('extractQuote', () => {
  it('takes 32 code units of context on each side', () => {
    const text = `${'a'.repeat(40)}quote${'b'.repeat(40)}`;

    expect(extractQuote(text, 40, 45)).toEqual({
      quote: 'quote',
      prefix: 'a'.repeat(32),
      suffix: 'b'.repeat(32),
    });
  });

  it('takes less context at the edges of the text', () => {
    expect(extractQuote('a quote.', 2, 7)).toEqual({ quote: 'quote', prefix: 'a ', suffix: '.' });
  });

  it('never splits an emoji at the edge of the context', () => {
    const text = `${'🌊'.repeat(20)} quote ${'🌊'.repeat(20)}`;

    expect(extractQuote(text, 41, 46)).toMatchObject({
      prefix: `${'🌊'.repeat(15)} `,
      suffix: ` ${'🌊'.repeat(15)}`,
    });
  });
});

describe('noteBodySchema', () => {
  it.each([
    ['accepts 10,000 characters', 'a'.repeat(10_000), true],
    ['counts an emoji as one character', '🌊'.repeat(10_000), true],
    ['refuses 10,001 characters', 'a'.repeat(10_001), false],
    ['refuses a blank body', ' \n', false],
  ])('%s', (_name, body, isValid) => {
    expect(noteBodySchema.safeParse(body).success).toBe(isValid);
  });
});

describe('groupAnnotations', () => {
  const highlight = { id: 'first', orphaned: false };
  const highlightNote = { scope: 'highlight', highlightId: 'first', orphaned: false };

  it('attaches a note to its highlight', () => {
    const groups = groupAnnotations({ highlights: [highlight], notes: [highlightNote] });

    expect(groups.highlights).toEqual([{ highlight, notes: [highlightNote] }]);
  });

  it('keeps a note with its orphaned highlight', () => {
    const orphan = { ...highlight, orphaned: true };

    expect(groupAnnotations({ highlights: [orphan], notes: [highlightNote] })).toMatchObject({
      highlights: [],
      orphanedHighlights: [{ highlight: orphan, notes: [highlightNote] }],
    });
  });

  it('lists notes whose highlight or chapter is missing as orphans', () => {
    const notes = [highlightNote, { scope: 'chapter', chapterIndex: 4, orphaned: true }];

    expect(groupAnnotations({ highlights: [], notes }).orphanedNotes).toEqual(notes);
  });
});
