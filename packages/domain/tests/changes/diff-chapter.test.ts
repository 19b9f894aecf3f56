import { expect, test } from 'vitest';

import { diffChapterTexts } from '../../src/changes';
import { writeChapterText } from '../anchoring/support/fingerprints';

const PART_MARKS = { same: ['', ''], removed: ['[-', '-]'], added: ['{+', '+}'] };

async function formatDiff(fromText, toText) {
  const blocks = await diffChapterTexts(fromText, toText);
  return blocks.map((block) =>
    block.kind === 'unchanged'
      ? block.paragraphCount
      : block.parts.map(({ kind, text }) => PART_MARKS[kind].join(text)).join(''),
  );
}

/** Rebuilds one side of a diff that has no unchanged paragraph. */
function rebuildText(blocks, omittedKind) {
  return blocks
    .filter((block) => block.kind !== omittedKind)
    .map((block) =>
      block.parts.flatMap((part) => (part.kind === omittedKind ? [] : part.text)).join(''),
    )
    .join('\n');
}

test('unchanged paragraphs are counted around an edited one', async () => {
  expect(
    await formatDiff('One.\nTwo.\nIt was teh end.\nFour.', 'One.\nTwo.\nIt was the end.\nFour.'),
  ).toEqual([2, 'It was [-teh-]{+the+} end.', 1]);
});

test('neighbouring changed words form one replacement', async () => {
  expect(
    await formatDiff('She wore the red scarf to the pier.', 'She wore the blue coat to the pier.'),
  ).toEqual(['She wore the [-red scarf-]{+blue coat+} to the pier.']);
});

test('Chinese text is compared by character', async () => {
  expect(await formatDiff('他慢慢的走回家。', '他慢慢地走回家。')).toEqual([
    '他慢慢[-的-]{+地+}走回家。',
  ]);
});

test('curled quotation marks are not an edit', async () => {
  expect(await formatDiff(`"Don't."`, '“Don’t.”')).toEqual([1]);
});

test('an emoji is never split', async () => {
  expect(await formatDiff('See you soon 🌊', 'See you soon 🌙')).toEqual([
    'See you soon [-🌊-]{+🌙+}',
  ]);
});

test('an edited paragraph is recognised after an added one', async () => {
  expect(
    await formatDiff(
      'The ferry was late again.',
      'Winter came early that year!\nThe ferry was late.',
    ),
  ).toEqual(['{+Winter came early that year!+}', 'The ferry was late[- again-].']);
});

test('a removed paragraph is shown whole', async () => {
  expect(await formatDiff('One.\nThe ferry was late.\nThree.', 'One.\nThree.')).toEqual([
    1,
    '[-The ferry was late.-]',
    1,
  ]);
});

test('one word is found in a paragraph of 20,000 words', async () => {
  const text = writeChapterText(1, 900).replaceAll('\n', ' ');
  const [{ parts }] = await diffChapterTexts(`${text} It was teh end.`, `${text} It was the end.`);

  expect(parts.filter((part) => part.kind !== 'same').map((part) => part.text)).toEqual([
    'teh',
    'the',
  ]);
});

test('the diff of a wholly rewritten chapter contains both texts', async () => {
  const fromText = writeChapterText(1, 300);
  const toText = writeChapterText(2, 340).replace(/$/gm, '!');
  const blocks = await diffChapterTexts(fromText, toText);

  expect([rebuildText(blocks, 'added'), rebuildText(blocks, 'removed')]).toEqual([
    fromText,
    toText,
  ]);
});
