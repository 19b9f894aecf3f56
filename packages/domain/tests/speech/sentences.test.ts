import { describe, expect, it } from 'vitest';

import { findSentenceBefore, findSentenceFrom, MAX_SENTENCE_LENGTH } from '../../src/speech';

function listSentences(text) {
  const sentences = [];
  for (let range = findSentenceFrom(text, 0); range;) {
    sentences.push(text.slice(range.startOffset, range.endOffset));
    range = findSentenceFrom(text, range.endOffset);
  }
  return sentences;
}

describe('findSentenceFrom', () => {
  it.each([
    ['final punctuation', ['It rained.', 'Did it?!', 'Yes!']],
    ['a closing quote', ['“Go home.”', 'She stayed.']],
    ['a lower-case dialogue tag', ['"Really?" she asked.', '"Yes."']],
    ['a dialogue tag with a name', ['"Really?" Aunt Fenna asked.', 'He nodded.']],
    ['an action after a question', ['"Really?"', 'Fenna stood up.']],
    ['dialogue with dashes', ['—¿Vienes? —preguntó ella.', 'Él no contestó.']],
    ['French quotes', ['« Tu viens ? »', 'Il partit.']],
    ['titles', ['Mr. Ash met Dr. Grey on St. Mark’s Day.', 'They talked.']],
    ['initials', ['J. R. Ashgrove wrote it.', 'So did I.', 'Nobody read it.']],
    ['a placeholder', ['He looked at Y/N.', 'She smiled.']],
    ['decimals and times', ['It cost 3.50 at 9 a.m. that day.', 'Fine.']],
    ['a pause', ['Well... maybe… I don’t . . . know.']],
    ['a final ellipsis', ['She trailed off…', 'Nobody spoke.']],
    ['a leading ellipsis', ['“…Fine.”', 'He left.']],
    ['emphasis markers', ['*Not again.*', 'He ran.']],
  ])('handles %s', (_name, expected) => {
    expect(listSentences(expected.join(' '))).toEqual(expected);
  });

  it.each([
    ['Chinese', ['下雨了。', '“你来吗？”', '他没有回答……然后走了！']],
    ['Japanese', ['「行くの？」と彼女は聞いた。', '「うん。」', '雨だった!', '寒い。']],
  ])('splits %s without spaces', (_name, expected) => {
    expect(listSentences(expected.join(''))).toEqual(expected);
  });

  it('ends a sentence at the end of its paragraph', () => {
    expect(listSentences('"But I—"\n\n  "No"  ')).toEqual(['"But I—"', '"No"']);
  });

  it.each(['* * *', '~~~', '-----', '. . .', '◇◆◇', '🌸🌸🌸', 'oOoOo', '-x-x-', '88888', '???'])(
    'skips the row %s',
    (row) => {
      expect(listSentences(`Before.\n${row}\nAfter.`)).toEqual(['Before.', 'After.']);
    },
  );

  it.each(['"Ooo!"', 'No no no', '1999', '~ Three days later ~'])('keeps the row %s', (row) => {
    expect(listSentences(row)).toEqual([row]);
  });

  it('returns the whole sentence that contains the offset', () => {
    expect(findSentenceFrom('One. Two words. Three.', 9)).toEqual({
      startOffset: 5,
      endOffset: 15,
    });
  });

  it('divides a very long sentence after a comma, and loses no word', () => {
    const text = `${'and on it went, '.repeat(100)}forever.`;

    const parts = listSentences(text);

    expect(parts[0]).toMatch(/went,$/);
    expect(Math.max(...parts.map((part) => part.length))).toBeLessThanOrEqual(MAX_SENTENCE_LENGTH);
    expect(parts.join(' ')).toBe(text);
  });

  it('never divides a surrogate pair', () => {
    const [firstPart] = listSentences(`a${'𠮷'.repeat(MAX_SENTENCE_LENGTH)}`);

    expect(firstPart).toMatch(/𠮷$/);
  });
});

describe('findSentenceBefore', () => {
  it('goes back across a scene break', () => {
    const text = 'One. Two.\n***\nThree.';

    expect(findSentenceBefore(text, text.indexOf('Three'))).toEqual({
      startOffset: 5,
      endOffset: 9,
    });
  });

  it('returns null in the first sentence', () => {
    expect(findSentenceBefore('\nOne. Two.', 2)).toBeNull();
  });
});
