import { generateShortStory, SHORT_STORY_TITLE } from '../support/short-story';
import { expect, test } from './support/fixtures';
import { ReaderPage } from './support/reader-page';

test('a typed name changes the display, and not what a highlight stores', async ({ app }) => {
  const reader = new ReaderPage(app);
  await app.importFiles(await generateShortStory());
  await reader.openStory(SHORT_STORY_TITLE);
  await reader.goToChapter('Chapter 1: Dusk');

  const sheet = await reader.openSheet('Replace names');
  await sheet.getByLabel('With').first().fill('Robin');
  await app.expectAccessible();
  await reader.getButton('Done').click();
  await expect(sheet).toBeHidden();
  await expect(reader.text).toContainText('Is that you, Robin?');

  await reader.selectText('Rain fell.');
  await app.page
    .getByRole('toolbar', { name: 'Selected text' })
    .getByLabel(/yellow/i)
    .click();
  await expect
    .poll(() => app.queryDatabase('SELECT quote, prefix FROM highlight'))
    .toEqual([{ quote: 'Rain fell.', prefix: expect.stringContaining('Y/N') }]);

  await app.restart();
  await reader.openStory(SHORT_STORY_TITLE);
  await expect(reader.text).toContainText('Is that you, Robin?');
  await expect(reader.text.locator('[data-highlight-id]')).toHaveText('Rain fell.');
});
