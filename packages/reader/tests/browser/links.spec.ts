import { expect, test } from './support/fixtures';
import { createFootnoteStory, createStory } from './support/stories';

for (const mode of ['paged', 'scroll'] as const) {
  test(`a footnote link to the work's URL stays in the story in ${mode} mode`, async ({
    reader,
    page,
  }) => {
    const story = await createFootnoteStory();
    await reader.open(story, { mode });

    await reader.waitForMove('jump', () => page.getByRole('link', { name: '[1]' }).tap());

    expect(await reader.getVisibleText()).toContain('The footnote.');
    expect(reader.received.linkOrigins).toEqual([story.getPosition(0)]);
    expect(reader.received.externalUrls).toEqual([]);
  });
}

test('an external link is reported and not followed', async ({ reader, page, documentUrl }) => {
  await reader.open(
    await createStory('<p><a href="https://example.invalid/songs">Playlist</a></p>'),
  );

  await page.getByRole('link', { name: 'Playlist' }).tap();

  await expect.poll(() => reader.received.externalUrls).toEqual(['https://example.invalid/songs']);
  expect(page.url()).toBe(documentUrl);
});
