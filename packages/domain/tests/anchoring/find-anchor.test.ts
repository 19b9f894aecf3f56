import { describe, expect, test } from 'vitest';

import { findAnchor } from '../../src';
import { extractQuote } from '../../src/reading';

const OPENING = 'The ferry was late again, and the harbour smelled of tar.';
const CLOSING = 'Fenna counted the lamps along the pier until it grew dark.';
const OTHER_OPENING = 'Winter came early to the hills above the old mill.';
const OTHER_CLOSING = 'By morning every window in the house had frozen shut.';
const SENTENCE =
  'Gideon had not expected to recieve the cracked compass in teh middle of the night.';

const surroundLine = (line) => `${OPENING}\n${line}\n${CLOSING}`;
const surroundWithOtherContext = (line) => `${OTHER_OPENING}\n${line}\n${OTHER_CLOSING}`;
const removeMarks = (text) => text.replace(/[[\]]/g, '');

/** The highlighted range is the one between `[` and `]`. */
function getMarkedRange(chapters) {
  const chapterIndex = chapters.findIndex((text) => text.includes('['));
  if (chapterIndex < 0) return null;
  const text = chapters[chapterIndex];
  return { chapterIndex, startOffset: text.indexOf('['), endOffset: text.indexOf(']') - 1 };
}

function expectAnchor(original, ...editedChapters) {
  const { startOffset, endOffset } = getMarkedRange([original]);
  const query = { chapterIndex: 0, ...extractQuote(removeMarks(original), startOffset, endOffset) };

  expect(findAnchor(query, editedChapters.map(removeMarks))).toEqual(
    getMarkedRange(editedChapters),
  );
}

describe('an unedited passage', () => {
  test('is found in its own chapter before any other', () => {
    expectAnchor(surroundLine('[I know.]'), surroundLine('[I know.]'), surroundLine('I know.'));
  });

  test('is found in another chapter', () => {
    expectAnchor(
      surroundLine('[I know.]'),
      surroundWithOtherContext('I know.'),
      surroundLine('[I know.]'),
    );
  });

  test('is found without its context if the quote is distinctive', () => {
    expectAnchor(
      surroundLine(`[${SENTENCE}]`),
      surroundLine(''),
      surroundWithOtherContext(`[${SENTENCE}]`),
    );
  });

  test('is found by one side of its context after an insertion', () => {
    expectAnchor(surroundLine('[I know.]'), surroundLine(`${OTHER_OPENING}\n[I know.]`), 'I know.');
  });

  test('is found by one side although a word beside its other side resembles it', () => {
    expectAnchor(
      surroundLine('["What?"]'),
      surroundLine(`["What?"]\n${OTHER_OPENING} She took his hat.`),
    );
  });

  test('is told from an identical one by its previous offset', () => {
    const query = { chapterIndex: 0, prefix: 'la ', quote: 'di', suffix: ' da', startOffset: 12 };

    expect(findAnchor(query, ['la di da la di da'])).toMatchObject({ startOffset: 12 });
  });
});

test.each([
  [
    'fixed typos',
    `[${SENTENCE}]`,
    `[${SENTENCE.replace('recieve', 'receive').replace('teh', 'the')}]`,
  ],
  ['a fixed typo as the whole quote', 'It was [teh] end.', 'It was [the] end.'],
  ['curled quotes', `["I don't know,"] she said.`, '[“I don’t know,”] she said.'],
  ['changed spacing', '[He left. She stayed.] It rained.', '[He left.She\u00a0stayed.]It rained.'],
  ['changed case', '[GET OUT], she said.', '[Get out], she said.'],
  ['an ellipsis character', '["Well..."] He coughed.', '[“Well…”] He coughed.'],
  ['an inserted word', '[She opened the door slowly.]', '[She opened the heavy door slowly.]'],
  [
    'a replaced name',
    'Then [Gideon] left. Gideon ran.',
    'Then [Bartholomew] left. Bartholomew ran.',
  ],
  ['changed Chinese punctuation', '他说,["我知道了."]然后走了.', '他说，[“我知道了。”]然后走了。'],
  ['a corrected Chinese character', '[他慢慢的走回家]。', '[他慢慢地走回家]。'],
  ['a replaced Chinese name', '那天[魏婴]走了。魏婴没回头。', '那天[蓝湛]走了。蓝湛没回头。'],
  ['an emoji at its edge', '"[See you soon 🌊]"', '“[See you soon 🌊]”'],
])('a passage is found after %s', (_edit, original, edited) => {
  expectAnchor(surroundLine(original), surroundLine(edited));
});

test('an edited passage is found many chapters away', () => {
  const edited = SENTENCE.replace('recieve', 'receive');

  expectAnchor(surroundLine(`[${SENTENCE}]`), ...Array(9).fill(OTHER_OPENING), `[${edited}]`);
});

test('a quote of several paragraphs is found after an edit in its middle', () => {
  const paragraphs = [
    OTHER_OPENING,
    SENTENCE,
    'He waited.',
    OTHER_CLOSING,
    'Nobody in the village could remember a colder year, or a quieter one.',
  ];
  const original = surroundLine(`[${paragraphs.join('\n')}]`);

  expectAnchor(original, original.replace('He waited.', 'He waited for hours.'));
});

describe('a highlight is orphaned', () => {
  test.each(['I know.', 'Nobody said anything for a while.'])(
    'when its line "%s" was deleted and occurs once elsewhere',
    (line) => {
      expectAnchor(
        surroundLine(`[${line}]`),
        `${OPENING}\n${CLOSING}\n${surroundWithOtherContext(line)}`,
      );
    },
  );

  test('when its whole scene was deleted and the line occurs once elsewhere', () => {
    expectAnchor(surroundLine('[I know.]'), surroundWithOtherContext('I know.'));
  });

  test('when its line was deleted and a typo at the end of the line before resembles it', () => {
    expectAnchor(surroundLine('It was teh winter.\n["Yes."]'), surroundLine('It was the winter.'));
  });

  test('when the only context that agrees is a line that the story repeats', () => {
    const repeatedLine = 'Nobody said anything for a while.';

    expectAnchor(
      surroundLine(`["Yes."]\n${repeatedLine}`),
      surroundWithOtherContext(`"Yes."\n${repeatedLine}`),
      repeatedLine,
    );
  });

  test('when its line was replaced by another', () => {
    expectAnchor(surroundLine('["I know."]'), surroundLine('"Go away."'));
  });

  test('when a longer Chinese line that resembles it now precedes its suffix', () => {
    const suffix = '他转过身去，望着窗外的雨，很久都没有再开口说一句话。';

    expectAnchor(
      `她把那封信放在桌上，问他能不能留下。\n"[不行]。"\n${suffix}`,
      `"对不起。"\n${suffix}`,
    );
  });

  test('when the next paragraph starts with the same word as its deleted one', () => {
    expectAnchor(
      surroundLine('[Fenna] laughed at the gulls on the roof.'),
      `${OPENING}\n${CLOSING}`,
    );
  });

  test('when its context was removed and the quote occurs twice', () => {
    expectAnchor(surroundLine(`[${SENTENCE}]`), surroundWithOtherContext(SENTENCE), SENTENCE);
  });

  test('when the passage occurs twice with the same context', () => {
    expectAnchor(
      surroundLine('[I know.]'),
      `${surroundLine('I know.')}\n${surroundLine('I know.')}`,
    );
  });

  test('when its context now encloses the line twice', () => {
    expectAnchor(surroundLine('["No."]'), surroundLine('"No."\n"No."'));
  });

  test('when the story has no chapters', () => {
    expectAnchor(surroundLine('[I know.]'));
  });

  test('when its quote is empty', () => {
    expectAnchor(surroundLine('[]'), surroundLine(''));
  });
});
