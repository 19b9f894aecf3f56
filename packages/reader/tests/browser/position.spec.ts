import { expect, test } from './support/fixtures';
import { createStory, generateProse, generateStory } from './support/stories';

const PASSAGE = 'Zephyrine';

function createStoryWithPassage() {
  const paragraph = `<p>It was late when the letter finally came for ${PASSAGE} at the inn.</p>`;
  return createStory(generateProse(5_000) + paragraph + generateProse(3_000));
}

for (const mode of ['paged', 'scroll'] as const) {
  test.describe(`in ${mode} mode`, () => {
    test('a story opens at the saved passage', async ({ reader }) => {
      const story = await createStoryWithPassage();
      const position = story.getPosition(0, story.findRange(PASSAGE).startOffset);

      const location = await reader.open(story, { mode, position });

      expect(location.position).toEqual(position);
      expect(await reader.getVisibleText()).toContain(PASSAGE);
    });

    test('the reported range is the visible text', async ({ reader }) => {
      const story = await createStoryWithPassage();
      await reader.open(story, { mode });

      const { position, visibleEnd } = await reader.turnPage();

      const reportedText = story.chapters[0].text.slice(position.textOffset, visibleEnd.textOffset);
      expect(await reader.getVisibleText()).toBe(reportedText.trim());
    });

    test('a reloaded document opens at the last position', async ({ reader, page }) => {
      await reader.open(await createStoryWithPassage(), { mode });
      const { position } = await reader.turnPage();

      const location = await reader.waitForMove('open', () => page.reload());

      expect(location.position).toEqual(position);
    });

    test('revealing a range moves only if it is not visible', async ({ reader }) => {
      const story = await createStoryWithPassage();
      const action = { type: 'revealRange', range: story.findRange(PASSAGE) };
      await reader.open(story, { mode });

      await reader.waitForMove('reveal', () => reader.sendAction(action));
      expect(await reader.getVisibleText()).toContain(PASSAGE);
      reader.sendAction(action);
      await reader.turnPage();

      expect(reader.received.locations.filter(({ cause }) => cause === 'reveal')).toHaveLength(1);
    });

    test('the end is reported when the whole story fits one screen', async ({ reader }) => {
      const location = await reader.open(await createStory('<p>A drabble.</p>'), { mode });

      expect(location.isAtStoryEnd).toBe(true);
    });

    test('the end is reported once the last words are visible', async ({ reader }) => {
      const story = await createStory('<p>One.</p>', `${generateProse(600)}<p>${PASSAGE}</p>`);
      let location = await reader.open(story, { mode });

      while (!location.isAtStoryEnd) {
        expect(await reader.getVisibleText()).not.toContain(PASSAGE);
        location = await reader.turnPage();
      }

      expect(await reader.getVisibleText()).toContain(PASSAGE);
    });

    test('a chapter that fails to load is reported, and can be retried', async ({ reader }) => {
      const story = await generateStory({ chapterCount: 4, wordCount: 12_000 });
      const position = story.getPosition(3);
      const failures = [new Error('Read failed')];
      const loadSection = (index) =>
        index === position.sectionIndex && failures.length > 0
          ? Promise.reject(failures.pop())
          : story.loadSection(index);
      await reader.open({ ...story, loadSection }, { mode });

      reader.sendAction({ type: 'goTo', position });
      await expect.poll(() => reader.received.errors.pop()?.message).toBe('Read failed');
      const retried = await reader.waitForMove('jump', () =>
        reader.sendAction({ type: 'goTo', position }),
      );

      expect(retried.position).toEqual(position);
    });
  });
}

test('the position does not drift through changes of font and mode', async ({ reader }) => {
  const story = await createStoryWithPassage();
  const position = story.getPosition(0, story.findRange(PASSAGE).startOffset);
  await reader.open(story, { position });

  for (const changes of [
    { fontSize: 32 },
    { mode: 'scroll' },
    { font: 'dyslexic', fontSize: 12 },
    { lineSpacing: 2, margin: 'large' },
    { mode: 'paged' },
    { font: 'legible', textScale: 2 },
  ] as const) {
    await reader.restyle(changes);
    await expect.poll(reader.getVisibleText).toContain(PASSAGE);
    expect(reader.getLocation().position).toEqual(position);
  }
});

for (const mode of ['paged', 'scroll'] as const) {
  test(`the position does not drift through rotations in ${mode} mode`, async ({
    reader,
    page,
  }) => {
    const story = await createStoryWithPassage();
    const position = story.getPosition(0, story.findRange(PASSAGE).startOffset);
    await reader.open(story, { position, mode });

    for (let count = 0; count < 4; count++) {
      const { width, height } = page.viewportSize();
      await reader.waitForMove('layout', () =>
        page.setViewportSize({ width: height, height: width }),
      );
      await expect.poll(reader.getVisibleText).toContain(PASSAGE);
    }

    expect(reader.getLocation().position).toEqual(position);
  });
}

test('the passage stays after enlarging, turning pages and reducing', async ({ reader }) => {
  const story = await createStoryWithPassage();
  await reader.open(story, { position: story.getPosition(0, 9_000) });
  await reader.restyle({ fontSize: 30 });
  await reader.turnPage();
  await reader.turnPage();
  const enlargedText = await reader.getVisibleText();

  await reader.restyle({ fontSize: 18 });

  await expect.poll(reader.getVisibleText).toContain(enlargedText);
});
