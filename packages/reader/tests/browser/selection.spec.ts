import { expect, test } from './support/fixtures';
import { createStory, generateProse, generateStory } from './support/stories';

test('a selection spans paragraphs and inline markup', async ({ reader }) => {
  const story = await createStory('<p>One <em>lantern</em> lit.</p><p>Two <b>went</b> out.</p>');
  await reader.open(story);

  const selection = await reader.selectText('lantern', 'went');

  expect(selection.range).toEqual(story.findRange('lantern lit.\nTwo went'));
});

for (const [description, selectedPart, grapheme] of [
  ['a surrogate pair', '\ud83e', '🦊'],
  ['a combining sequence', '\u0301', 'e\u0301'],
  ['a joined emoji', '👩', '👩‍🚀'],
]) {
  test(`a selection never splits ${description}`, async ({ reader }) => {
    const story = await createStory(`<p>Look: ${grapheme} there.</p>`);
    await reader.open(story);

    const selection = await reader.selectText(selectedPart);

    expect(selection.range).toEqual(story.findRange(grapheme));
  });
}

test('a selection excludes the whitespace around it', async ({ reader }) => {
  const story = await createStory('<p>One lantern lit.</p>');
  await reader.open(story);

  expect((await reader.selectText(' lantern ')).range).toEqual(story.findRange('lantern'));
});

test("a selection in an author's note has text but no range", async ({ reader }) => {
  const chapters = [
    { html: '<p>Story.</p>', notes: '<p>Thanks, beta!</p>' },
    { html: '<p>More.</p>' },
  ];
  await reader.open(await generateStory({ chapters }));

  expect(await reader.selectText('Thanks')).toMatchObject({ range: null, text: 'Thanks' });
});

test('a selection spans segments', async ({ reader, page }) => {
  const story = await createStory(generateProse(10_000));
  const boundary = story.chapters[0].segments[1].startOffset;
  const paragraphOffset = story.chapters[0].text.lastIndexOf('\n', boundary - 2) + 1;
  await reader.open(story, { position: story.getPosition(0, paragraphOffset) });

  await page.evaluate(() => {
    const [first, second] = document.querySelectorAll('main .segment[style*="top"]');
    const lastParagraph = [...first.querySelectorAll('p')].at(-1);
    getSelection().setBaseAndExtent(lastParagraph, 0, second.querySelector('p'), 1);
  });

  await expect.poll(() => reader.received.selections).toHaveLength(1);
  const [{ range, text }] = reader.received.selections;
  expect(story.chapters[0].text.slice(range.startOffset, range.endOffset)).toBe(text);
  expect(range.startOffset < boundary && boundary < range.endOffset).toBe(true);
});

test('extending a selection past the page turns it and keeps the selection', async ({ reader }) => {
  const story = await createStory(`<p>Firstword.</p>${generateProse(200)}<p>Lastword.</p>`);
  await reader.open(story);
  await reader.selectText('Firstword');

  const location = await reader.waitForMove('turn', () =>
    reader.selectText('Firstword', 'Lastword'),
  );

  expect(location.page.number).toBe(2);
  expect(reader.received.selections.at(-1).range).toEqual({
    ...story.findRange('Lastword'),
    startOffset: 0,
  });
});

test('a selection that is dragged above the page stops at its first line', async ({
  reader,
  page,
}) => {
  await reader.open(await createStory(generateProse(600)));
  const { position } = await reader.turnPage();

  await page.mouse.move(60, 75);
  await page.mouse.down();
  await page.mouse.move(60, 10);

  await expect
    .poll(() => reader.received.selections.at(-1)?.range.startOffset)
    .toBe(position.textOffset);
});

test('Select all leaves out the hidden end of the previous chapter', async ({ reader, page }) => {
  const story = await createStory('<p>Earlier.</p>', '<p>Displayed.</p>');
  await reader.open(story, { position: story.getPosition(1) });
  await expect(reader.text).toContainText('Earlier.');

  await page.keyboard.press('ControlOrMeta+A');

  await expect
    .poll(() => reader.received.selections.at(-1)?.range)
    .toEqual(story.findRange('Displayed.', 1));
});

test('a tap that dismisses a selection does not turn the page', async ({ reader, page }) => {
  await reader.open(await createStory(`<p>Firstword.</p>${generateProse(600)}`));
  await reader.selectText('Firstword');

  await page.touchscreen.tap(370, 600);

  await expect.poll(() => reader.received.selections.at(-1)).toBeNull();
  expect(reader.getLocation().page.number).toBe(1);
});
