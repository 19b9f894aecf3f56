/** Invented prose whose word frequencies are skewed as in real text, with short lines that repeat. */

const COMMON_WORDS =
  `the and to a of she he was in it her his that had with you not at for but on as
  said they Gideon what didn't Fenna from like back were into could there then out been would I'm
  over just down know eyes hand door looked never again before something nothing`.split(/\s+/);
const SYLLABLES = `an ber cal den er fol gar hem ing jor kel lan mer nor ow per qui ren sal ter un
  ver wen yar ly ed st ton ish com`.split(/\s+/);
const ENGLISH_LINES = [
  '"I know."',
  'She nodded.',
  '"No."',
  '"What?"',
  '"Yes."',
  '"I\'m sorry."',
  'Silence.',
  'Nobody said anything for a while.',
];

const CHINESE_CHARACTERS = Array.from({ length: 1500 }, (_, index) =>
  String.fromCharCode(0x4e00 + index * 7),
);
const CHINESE_LINES = [
  '"我知道。"',
  '"好。"',
  '"为什么？"',
  '"对不起。"',
  '她点了点头。',
  '"不行。"',
  '沉默。',
  '一时间谁也没有说话。',
];

/** Picks the item of rank `n` with a probability proportional to about `1 / n`. */
function pickSkewed(random, items) {
  return items[Math.floor(3 * (items.length / 3 + 1) ** random.nextFloat()) - 3];
}

const repeatCall = (count, createItem) => Array.from({ length: count }, createItem);

function createParagraphWriter(random, { createClause, lines, comma, fullStop, space }) {
  const createSentence = () => {
    const sentence = repeatCall(random.nextInteger(1, 2), createClause).join(comma);
    const text = sentence[0].toUpperCase() + sentence.slice(1) + fullStop;
    return random.nextBoolean(0.3) ? `"${text}"` : text;
  };
  // No line follows itself, because deleting either of the two would give the same text.
  let previousLine;
  const pickLine = () =>
    (previousLine = random.pickItem(lines.filter((line) => line !== previousLine)));
  return () =>
    random.nextBoolean(0.12)
      ? pickLine()
      : repeatCall(random.nextInteger(1, 4), createSentence).join(space);
}

export function createEnglishProse(random) {
  const createWord = () =>
    repeatCall(random.nextInteger(1, 3), () => random.pickItem(SYLLABLES)).join('');
  const words = [...COMMON_WORDS, ...repeatCall(2000, createWord)];
  return {
    renamedTokens: new Map([['Gideon', random.pickItem(['Marcus', 'Tam', 'Bartholomew'])]]),
    writeParagraph: createParagraphWriter(random, {
      createClause: () =>
        repeatCall(random.nextInteger(4, 10), () => pickSkewed(random, words)).join(' '),
      lines: ENGLISH_LINES,
      comma: ', ',
      fullStop: '.',
      space: ' ',
    }),
  };
}

export function createChineseProse(random) {
  const pickWord = () =>
    random.nextBoolean(0.02) ? '魏婴' : pickSkewed(random, CHINESE_CHARACTERS);
  return {
    renamedTokens: new Map([
      ['魏', '蓝'],
      ['婴', '湛'],
    ]),
    writeParagraph: createParagraphWriter(random, {
      createClause: () => repeatCall(random.nextInteger(6, 14), pickWord).join(''),
      lines: CHINESE_LINES,
      comma: '，',
      fullStop: '。',
      space: '',
    }),
  };
}
