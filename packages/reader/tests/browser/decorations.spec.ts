import { expect, test } from './support/fixtures';
import { createStory, generateProse } from './support/stories';

const REPLACEMENTS = [{ placeholder: 'Y/N', name: 'Wilhelmina' }];

function readMarkedText(page, selector: string) {
  return async () => (await page.locator(`main ${selector}`).allTextContents()).join('');
}

test('each highlight colour has its own underline', async ({ reader }) => {
  const underlines = { yellow: 'solid', green: 'double', blue: 'dashed', pink: 'wavy' };
  const story = await createStory('<p>yellow green blue pink</p>');
  await reader.open(story);

  const highlights = Object.keys(underlines).map((color) => ({
    id: color,
    color,
    ...story.findRange(color),
  }));
  reader.setState({ type: 'setHighlights', highlights });

  for (const [color, underline] of Object.entries(underlines)) {
    await expect(reader.text.locator('mark', { hasText: color })).toHaveCSS(
      'text-decoration-style',
      underline,
    );
  }
});

test('a highlight spans paragraphs and segments', async ({ reader, page }) => {
  const story = await createStory(generateProse(10_000));
  const { text, segments } = story.chapters[0];
  const quote = text.slice(segments[1].startOffset - 400, segments[1].startOffset + 400);
  await reader.open(story, { position: story.getPosition(0, segments[1].startOffset - 100) });

  reader.setState({
    type: 'setHighlights',
    highlights: [{ id: 'a', color: 'blue', ...story.findRange(quote) }],
  });

  await expect.poll(readMarkedText(page, 'mark')).toBe(quote);
});

test('a highlight inside a later, longer one can still be tapped', async ({ reader }) => {
  const story = await createStory('<p>One <em>lantern</em> lit the whole quay.</p>');
  await reader.open(story);
  const highlights = [
    { id: 'inner', color: 'pink', ...story.findRange('lantern lit') },
    { id: 'outer', color: 'green', ...story.findRange('One lantern lit the whole') },
  ];
  reader.setState({ type: 'setHighlights', highlights });

  await reader.text.getByText('lantern', { exact: true }).tap();
  await reader.text.getByText('One', { exact: true }).tap();

  await expect.poll(() => reader.received.highlightIds).toEqual(['inner', 'outer']);
});

test('removing decorations restores the markup', async ({ reader, page }) => {
  const story = await createStory('<p>One <em>lantern</em> lit, Y/N.</p>');
  await reader.open(story);
  const paragraph = reader.text.locator('p', { hasText: 'lantern lit' });
  const markup = await paragraph.innerHTML();
  reader.setState({ type: 'setNameReplacements', replacements: REPLACEMENTS });
  reader.setState({ type: 'setTransientMark', range: story.findRange('tern lit') });
  await expect.poll(readMarkedText(page, '[data-transient]')).toBe('tern lit');

  reader.setState({ type: 'setNameReplacements', replacements: [] });
  reader.setState({ type: 'setTransientMark', range: null });

  await expect.poll(() => paragraph.innerHTML()).toBe(markup);
});
