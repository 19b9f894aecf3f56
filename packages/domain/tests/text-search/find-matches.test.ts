import { expect, it } from 'vitest';

import { createSeededRandom } from '../../dev/seeded-random';
import { findMatches } from '../../src/text-search';

async function findPassages(text, searchText, options = {}) {
  const matches = await findMatches(text, searchText, options);
  return matches.map(({ startOffset, endOffset }) => text.slice(startOffset, endOffset));
}

it.each([
  ['case', 'The SALT Road', 'salt road', 'SALT Road'],
  ['accents', 'a café in Łódź', 'cafe in lodz', 'café in Łódź'],
  ['decomposed accents', 'the cafe\u0301 door', 'café', 'cafe\u0301'],
  ['letters that fold to two', 'İlk Straße, ﬁrst', 'strasse first', 'Straße, ﬁrst'],
  ['a curled apostrophe', 'I don’t know', "don't know", 'don’t know'],
  ['a straight apostrophe', "I don't know", 'don’t know', "don't know"],
  ['quotation marks', '“Stay,” she said.', '"stay," she said', 'Stay,” she said'],
  ['dashes and ellipses', 'wait—no… stop', 'wait no stop', 'wait—no… stop'],
  ['a paragraph break', 'the end.\nA start', 'end a start', 'end.\nA start'],
  ['a no-break space', 'Mr\u00a0Vane', 'mr vane', 'Mr\u00a0Vane'],
  ['a soft hyphen', 'the har\u00adbour', 'harbour', 'har\u00adbour'],
  ['Arabic vowel points', 'في الطَّرِيق', 'الطريق', 'الطَّرِيق'],
  ['a final sigma', 'ο Οδυσσέας', 'ΟΔΥΣΣΕΑΣ', 'Οδυσσέας'],
  ['half-width kana', '赤いｶﾞﾗｽの', 'ガラス', 'ｶﾞﾗｽ'],
])('ignores %s', async (_name, text, searchText, expected) => {
  expect(await findPassages(text, searchText)).toEqual([expected]);
});

it.each([
  ['Chinese', '他们沿着盐路回家了', '盐路'],
  ['Japanese', '今日はカエルと帰る', 'と帰る'],
  ['a Latin name in Chinese', '关于Kael的故事', 'Kael'],
  ['a character outside the basic plane', '他叫𠮷田', '𠮷'],
  ['an emoji', 'ok🙂then', '🙂'],
  ['punctuation alone', 'one\n* * *\ntwo', '* * *'],
  ['the syntax of a regular expression', 'it was (.*) all along', '(.*)'],
])('finds %s', async (_name, text, searchText) => {
  expect(await findPassages(text, searchText)).toEqual([searchText]);
});

it.each([
  ['inside a word', 'basalt', 'salt'],
  ['words in another order', 'salt road', 'road salt'],
  ['words that are apart', 'salt and road', 'salt road'],
  ['the start of a word, for up to three letters', 'her hello', 'he'],
  ['a kana with another voicing', 'ガラス', 'カラス'],
  ['for blank search text', 'salt road', ' \u200b '],
])('finds no match %s', async (_name, text, searchText) => {
  expect(await findMatches(text, searchText)).toEqual([]);
});

it('completes the last word', async () => {
  expect(await findPassages('the lantern, the lanterns', 'the lant')).toEqual([
    'the lantern',
    'the lanterns',
  ]);
});

it('returns no overlapping matches', async () => {
  expect(await findPassages('no no no', 'no no')).toEqual(['no no']);
});

it('stops at maxCount', async () => {
  expect(await findPassages('No, no, NO', 'no', { maxCount: 2 })).toEqual(['No', 'no']);
});

it('returns exact offsets after any characters that folding resizes', async () => {
  const random = createSeededRandom(1);
  const pieces = ['ß', 'ﬃ', 'e\u0301', '\u00ad', '盐', '𠮷', '🙂', 'ｶﾞ', '…', 'İ', 'a', ' ', '\n'];
  for (let pieceCount = 0; pieceCount < 400; pieceCount += 1) {
    const prefix = Array.from({ length: pieceCount }, () => random.pickItem(pieces)).join('');

    expect(await findMatches(`${prefix} Œuvre家 ${prefix}`, 'oeuvre 家')).toEqual([
      { startOffset: prefix.length + 1, endOffset: prefix.length + 7 },
    ]);
  }
});
