import { expect, test } from './support/fixtures';
import { createStory, generateProse, generateStory } from './support/stories';

for (const [font, family] of [
  ['serif', 'Literata'],
  ['sans', 'Geist'],
  ['dyslexic', 'OpenDyslexic'],
  ['legible', 'Atkinson Hyperlegible'],
] as const) {
  test(`the ${font} font loads with real italic and bold faces`, async ({ reader, page }) => {
    await reader.open(await createStory('<p>Sample text. <b>A</b> <i>b</i></p>'), { font });

    const loadedFaces = await page.evaluate(() =>
      [...document.fonts]
        .filter((face) => face.status === 'loaded' && Number(face.weight.split(' ').pop()) >= 700)
        .map((face) => `${face.family} ${face.style}`),
    );

    await expect(reader.text.getByText('Sample text.')).toHaveCSS(
      'font-family',
      new RegExp(family),
    );
    expect(new Set(loadedFaces)).toEqual(new Set([`${family} normal`, `${family} italic`]));
  });
}

test('Cyrillic text loads the Cyrillic subset of the font', async ({ reader, page }) => {
  const request = page.waitForRequest(/literata-cyrillic-400-normal/);

  await reader.open(await createStory('<p>Привет</p>'));

  expect((await request).failure()).toBeNull();
});

test('size, spacing and justification apply without a reload', async ({ reader }) => {
  await reader.open(await createStory('<p>Sample text.</p>'));

  await reader.restyle({ fontSize: 24, lineSpacing: 2, paragraphSpacing: 1.5, isJustified: true });

  const paragraph = reader.text.getByText('Sample text.');
  await expect(paragraph).toHaveCSS('font-size', '24px');
  await expect(paragraph).toHaveCSS('line-height', '48px');
  await expect(paragraph).toHaveCSS('margin-bottom', '36px');
  await expect(paragraph).toHaveCSS('text-align', 'justify');
});

test('the system text scale multiplies the size once', async ({ reader }) => {
  await reader.open(await createStory('<p>Sample text.</p>'), { fontSize: 20, textScale: 1.5 });

  await expect(reader.text.getByText('Sample text.')).toHaveCSS('font-size', '30px');
});

test('a wider margin narrows the text', async ({ reader }) => {
  await reader.open(await createStory('<p>Sample text.</p>'), { margin: 'small' });
  const { width } = await reader.text.getByText('Sample text.').boundingBox();

  await reader.restyle({ margin: 'large' });

  expect((await reader.text.getByText('Sample text.').boundingBox()).width).toBeLessThan(
    width - 40,
  );
});

test('lines keep a readable length on a wide screen', async ({ reader, page }) => {
  await page.setViewportSize({ width: 1_200, height: 800 });

  await reader.open(await createStory('<p>Sample text.</p>'));

  expect((await reader.text.getByText('Sample text.').boundingBox()).width).toBeLessThan(700);
});

test("author's notes fold by a setting and unfold by a tap", async ({ reader }) => {
  const chapters = [
    { html: generateProse(500), notes: '<p>Mind the tags.</p>' },
    { html: '<p>End.</p>' },
  ];
  await reader.open(await generateStory({ chapters }));
  await expect(reader.text.getByText('Mind the tags.')).toBeInViewport();

  await reader.restyle({ foldsAuthorNotes: true });
  await expect(reader.text.getByText('Mind the tags.')).toBeHidden();

  await reader.text.locator('details', { hasText: 'Mind the tags.' }).locator('summary').tap();
  await expect(reader.text.getByText('Mind the tags.')).toBeInViewport();
});

test('blank paragraphs between real ones can be collapsed', async ({ reader }) => {
  await reader.open(await createStory('<p>Upper line.</p><p>&#160;</p><p>Lower line.</p>'));
  async function measureGap() {
    const upper = await reader.text.getByText('Upper line.').boundingBox();
    return (await reader.text.getByText('Lower line.').boundingBox()).y - upper.y - upper.height;
  }
  const gap = await measureGap();

  await reader.restyle({ collapsesBlankParagraphs: true });

  expect(await measureGap()).toBeLessThan(gap / 2);
});
