import { expect, test } from './support/fixtures';
import { openSecondChapter, SECOND_CHAPTER } from './support/reader-page';

test('the bars and sheets have no violations in any reader theme', async ({ app }) => {
  test.slow();
  const reader = await openSecondChapter(app);
  await reader.showControls();

  for (const name of ['Paper', 'Sepia', 'Night', 'High Contrast']) {
    await (await reader.openSheet('Display')).getByRole('radio', { name }).click();
    await app.expectAccessible();
    await reader.closeSheet();
    await app.expectAccessible();
    await reader.openSheet('Contents');
    await app.expectAccessible();
    await reader.closeSheet();
  }
});

test('the More menu holds the actions that do not fit at 320 points and 200% text', async ({
  app,
  page,
}) => {
  const reader = await openSecondChapter(app);
  await page.setViewportSize({ width: 320, height: 568 });
  await app.setSystem({ fontScale: 2 });

  const menu = await reader.openSheet('More');

  for (const name of ['Search', 'Notes', 'Display', 'Read aloud', 'Replace names']) {
    await expect(menu.getByRole('button', { name })).toBeVisible();
  }
  await app.expectAccessible();
});

test.describe('with a screen reader', () => {
  test.beforeEach(({ app }) => app.setSystem({ isScreenReaderEnabled: true }));

  test('the text and every control stay reachable after a page turn', async ({ app }) => {
    const reader = await openSecondChapter(app);

    await reader.turnPages(1);

    await expect(reader.frame.locator('html')).toHaveAttribute('data-mode', 'scroll');
    await expect(reader.text.getByRole('heading', { name: SECOND_CHAPTER.title })).toBeAttached();
    for (const name of ['Back', 'Contents', 'Notes', 'Display', 'Previous page', 'Next chapter']) {
      await expect(reader.getButton(name)).toBeVisible();
    }
  });

  test('the text keeps over half the height in landscape at 200% text', async ({ app, page }) => {
    const reader = await openSecondChapter(app);

    await page.setViewportSize({ width: 844, height: 390 });
    await app.setSystem({ fontScale: 2 });
    await app.waitForStableScreen();

    expect((await reader.frame.owner().boundingBox()).height).toBeGreaterThan(390 / 2);
    await expect(reader.getButton('Next chapter')).toBeInViewport({ ratio: 1 });
  });

  test('focus moves to the chapter picked from the contents', async ({ app }) => {
    const reader = await openSecondChapter(app);

    await expect(reader.text.getByRole('heading', { name: SECOND_CHAPTER.title })).toBeFocused();
  });

  test('focus returns to the passage after a visit to a sheet', async ({ app }) => {
    const reader = await openSecondChapter(app);
    await reader.turnPages(2);

    await reader.openSheet('Display');
    await reader.closeSheet();

    await expect(reader.text.locator(':focus')).toBeInViewport();
  });
});
