import { generateSeries, SHORT_STORY_TITLE } from '../support/short-story';
import { expect, test } from './support/fixtures';
import { ReaderPage } from './support/reader-page';

test('the end offers a rating, the work and the next part', async ({ app, page }) => {
  const reader = new ReaderPage(app);
  await app.importFiles(...(await generateSeries()));
  await reader.openStory(SHORT_STORY_TITLE);
  await reader.goToChapter('Chapter 1: Dusk');
  await reader.turnPages(1);

  await reader.getButton("What's next").click();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('link', { name: 'Leave kudos or a comment' }).click();
  await app.expectAccessible();
  await reader.getButton(/^Low Water, /).click();

  await expect
    .poll(() => app.queryDatabase('SELECT title, status, user_rating FROM story ORDER BY title'))
    .toEqual([
      { title: 'Low Water', status: 'Reading', user_rating: null },
      { title: SHORT_STORY_TITLE, status: 'Finished', user_rating: 5 },
    ]);
  expect((await app.getSystemLog()).openedUrls).toEqual(['https://archiveofourown.org/works/101']);
});
