import { AxeBuilder } from '@axe-core/playwright';
import { HIGHLIGHT_COLORS } from '@tuckleaf/domain';
import { READER_THEME_NAMES } from '@tuckleaf/theme';

import { expect, test } from './support/fixtures';
import { createFootnoteStory, createStory, generateStory } from './support/stories';

const SAMPLE_HTML = [
  '<p>yellow green blue pink marked <a href="https://example.invalid/">link</a></p><hr/>',
  '<blockquote><p>Quoted.</p></blockquote><ul><li>Item</li></ul>',
  '<table><tr><th>Name</th></tr><tr><td>Value</td></tr></table>',
  '<p><img src="https://example.invalid/a.png" alt="Fan art"/></p>',
].join('');

for (const theme of READER_THEME_NAMES) {
  test(`axe finds no violation in the ${theme} theme`, async ({ reader, page }) => {
    const story = await generateStory({
      chapters: [{ html: SAMPLE_HTML, notes: '<p>A note.</p>' }, { html: '<p>End.</p>' }],
    });
    const highlights = HIGHLIGHT_COLORS.map((color) => ({
      id: color,
      color,
      ...story.findRange(color),
    }));
    await reader.open(story, { theme });
    reader.setState({ type: 'setHighlights', highlights });
    reader.setState({ type: 'setTransientMark', range: story.findRange('marked') });

    for (const mode of ['scroll', 'paged'] as const) {
      await reader.restyle({ mode });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect(violations, `in ${mode} mode`).toEqual([]);
    }
  });

  test(`a thin grey scene break is as visible as muted text in the ${theme} theme`, async ({
    reader,
    page,
  }) => {
    const html = '<p>One.</p><hr style="border: 1px solid #eee"/><p><img src="missing.png"/></p>';
    await reader.open(await createStory(html), { theme });

    const mutedColor = await page
      .getByRole('img')
      .evaluate((image) => getComputedStyle(image).color);

    await expect(reader.text.locator('p + hr')).toHaveCSS('border-top', `2px solid ${mutedColor}`);
  });
}

test.describe('with a screen reader', () => {
  const options = { isScreenReaderEnabled: true, mode: 'paged' } as const;

  test('chapters are one scrolling document with headings', async ({ reader, page }) => {
    const story = await createStory('<p>One.</p>', '<p>Two.</p>');

    const location = await reader.open(story, options);

    expect(location.page).toBeNull();
    for (const { title } of story.chapters) {
      await expect(page.getByRole('heading', { name: title })).toBeInViewport();
    }
  });

  test('the next screen is in the document before it is scrolled to', async ({ reader, page }) => {
    const story = await generateStory({ chapterCount: 2, wordCount: 600 });

    await reader.open(story, options);

    const nextHeading = page.getByRole('heading', { name: story.chapters[1].title });
    await expect(nextHeading).toBeAttached();
    await expect(nextHeading).not.toBeInViewport();
  });

  test('focus moves to the heading of a chosen chapter', async ({ reader, page }) => {
    const story = await generateStory({ chapterCount: 5 });
    await reader.open(story, options);

    reader.sendAction({ type: 'goTo', position: story.getPosition(3) });

    await expect(page.getByRole('heading', { name: story.chapters[3].title })).toBeFocused();
  });

  test('focus moves to the target of a footnote link', async ({ reader, page }) => {
    await reader.open(await createFootnoteStory(), options);

    await page.getByRole('link', { name: '[1]' }).press('Enter');

    await expect(reader.text.locator('p', { hasText: 'The footnote.' })).toBeFocused();
  });

  test('focus resumes at the passage that it left', async ({ reader, page }) => {
    await reader.open(await createFootnoteStory(), options);
    const link = page.getByRole('link', { name: '[1]' });
    await link.focus();
    await link.blur();

    reader.sendAction({ type: 'focusText' });

    await expect(link).toBeFocused();
  });

  test('focus resumes on the current screen after a scroll', async ({ reader }) => {
    await reader.open(await createFootnoteStory(), options);
    await reader.turnPage();

    reader.sendAction({ type: 'focusText' });

    await expect(reader.text.locator('p:focus')).toBeInViewport();
  });
});
