import { expect, test } from './support/fixtures';
import { createStory, generateProse, generateStory, loadFixture } from './support/stories';

const WIDE_TABLE = `<table><tr>${'<td>Quartermaster</td>'.repeat(6)}<td>Lastcolumn</td></tr></table>`;

async function createIllustratedStory(page) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 3_000 });
    return canvas.toDataURL().split(',')[1];
  });
  return generateStory({
    chapters: [{ html: '<p>Before.</p><p><img src="map.png" alt="A map"/></p><p>After.</p>' }],
    files: { 'map.png': Buffer.from(base64, 'base64') },
  });
}

test('emphasis, strike-through, alignment and direction are kept', async ({ reader }) => {
  const html = [
    '<p><em>Slanted</em> <strong>Heavy</strong> <strike>Struck</strike></p>',
    '<p align="center">Centered</p><p dir="rtl">Reversed</p>',
  ];
  await reader.open(await createStory(html.join('')), { isJustified: true });

  await expect(reader.text.getByText('Slanted')).toHaveCSS('font-style', 'italic');
  await expect(reader.text.getByText('Heavy')).toHaveCSS('font-weight', '700');
  await expect(reader.text.getByText('Struck')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(reader.text.getByText('Centered')).toHaveCSS('text-align', 'center');
  await expect(reader.text.getByText('Reversed')).toHaveCSS('direction', 'rtl');
});

test("the theme and font win over the file's own", async ({ reader }) => {
  const story = await generateStory({
    chapters: [{ html: '<p class="grey" style="font-family: Impact">Styled</p><p>Unstyled</p>' }],
    files: { 'stylesheet.css': '.grey { color: #333; font-size: 8px }' },
  });
  await reader.open(story, { theme: 'night' });
  const readStyle = (text) =>
    reader.text.getByText(text, { exact: true }).evaluate((element) => {
      const { color, font } = getComputedStyle(element);
      return { color, font };
    });

  expect(await readStyle('Styled')).toEqual(await readStyle('Unstyled'));
});

test('text that relies on a missing work skin stays visible and in order', async ({ reader }) => {
  const html =
    '<div class="phone"><p class="header"><span class="hide">Chat with</span> Ash</p><p class="reply" style="position: absolute; top: 0">On my way</p></div>';
  await reader.open(await createStory(html));

  expect(await reader.getVisibleText()).toBe('Chat with Ash\nOn my way');
});

test('a swipe scrolls a wide table, and turns the page once it is at its end', async ({
  reader,
}) => {
  await reader.open(await createStory(WIDE_TABLE + generateProse(500)));
  const swipe = { x: 20, y: 150, translationX: -2_000, velocityX: 0 };
  async function swipeOnTable() {
    await reader.text.locator('table').dispatchEvent('pointerdown');
    reader.sendAction({ type: 'moveSwipe', swipe });
    reader.sendAction({ type: 'endSwipe', swipe, isCancelled: false });
  }

  await swipeOnTable();
  await expect(reader.text.getByText('Lastcolumn')).toBeInViewport({ ratio: 0.99 });
  expect(reader.getLocation().page.number).toBe(1);

  expect((await reader.waitForMove('turn', swipeOnTable)).page.number).toBe(2);
});

test('a jump into a wide table scrolls to the column of its target', async ({ reader }) => {
  const story = await createStory(WIDE_TABLE + generateProse(50));
  await reader.open(story);

  const position = story.getPosition(0, story.findRange('Lastcolumn').startOffset);
  reader.sendAction({ type: 'goTo', position });

  await expect(reader.text.getByText('Lastcolumn')).toBeInViewport({ ratio: 0.99 });
});

test('an illustration that has a paragraph to itself is centered', async ({ reader, page }) => {
  await reader.open(await createIllustratedStory(page), { mode: 'scroll' });

  const { x, width } = await page.getByRole('img', { name: 'A map' }).boundingBox();

  expect(x + width / 2).toBeCloseTo(page.viewportSize().width / 2, 0);
});

test('a large illustration fits on one page', async ({ reader, page }) => {
  await reader.open(await createIllustratedStory(page));

  await reader.turnPage();

  await expect(page.getByRole('img', { name: 'A map' })).toBeInViewport({ ratio: 0.99 });
});

test('tapping an illustration passes it to the app', async ({ reader, page }) => {
  await reader.open(await createIllustratedStory(page), { mode: 'scroll' });

  await page.getByRole('img', { name: 'A map' }).tap();

  await expect
    .poll(() => reader.received.images)
    .toEqual([
      {
        uri: expect.stringMatching(/^data:image\/png;base64,/),
        description: 'A map',
        aspectRatio: 0.3,
      },
    ]);
});

test('a tapped SVG image reaches the app as a PNG, which a phone can display', async ({
  reader,
  page,
}) => {
  const story = await generateStory({
    chapters: [{ html: '<p>Before.</p><p><img src="map.svg" alt="A map"/></p>' }],
    files: { 'map.svg': '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 100"/>' },
  });
  await reader.open(story);

  await page.getByRole('img', { name: 'A map' }).tap();

  await expect
    .poll(() => reader.received.images)
    .toMatchObject([{ uri: expect.stringMatching(/^data:image\/png;base64,/), aspectRatio: 2 }]);
});

test('a remote image is marked by a placeholder with its alt text', async ({ reader, page }) => {
  await reader.open(
    await createStory('<p>See <img src="https://example.invalid/a.png" alt="Fan art"/> here.</p>'),
  );

  const label = await page
    .getByRole('img', { name: 'Fan art' })
    .evaluate((element) => getComputedStyle(element, '::before').content);

  expect(label).toContain('Fan art');
  expect(await reader.getVisibleText()).toMatch(/^See +here\.$/);
});

test('an embedded image that cannot be read becomes a placeholder', async ({ reader }) => {
  const story = await loadFixture('images.epub');

  await reader.open({ ...story, readImage: () => Promise.reject(new Error('Read failed')) });

  await expect(reader.text.locator('[data-remote-image][data-image]').first()).toBeVisible();
});
