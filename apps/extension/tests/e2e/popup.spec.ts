import { createWorks } from '../support/other-device';
import { createWork } from './support/archive-pages';
import { expectAccessible } from './support/extension';
import { expect, test } from './support/fixtures';

const work = createWork();

test('status and rating reach the library', async ({ extension, tab, otherDevice }) => {
  await tab.openChapter(work, 1);
  const popup = await extension.trackWork();
  await popup.getByRole('radio', { name: 'Paused' }).click();
  await popup.getByRole('radio', { name: '4 stars' }).click();

  await expect(popup.getByRole('radio', { name: '4 stars' })).toBeChecked();
  await expect.poll(() => otherDevice.getRating(work.metadata)).toBe(4);
  expect(await otherDevice.getStatus(work.metadata)).toBe('Paused');
  await expectAccessible(popup);
});

test('Save for later adds the work without a position', async ({ extension, tab, otherDevice }) => {
  await tab.openChapter(work, 0);
  const popup = await extension.openPopup();
  await expect(popup.getByText('Not in your library yet')).toBeVisible();
  await expectAccessible(popup);
  await popup.getByRole('button', { name: 'Save for later' }).click();
  await expect.poll(() => otherDevice.getStatus(work.metadata)).toBe('Saved');
  expect(await otherDevice.getPosition(work.metadata)).toBeUndefined();
});

test('markup in a title, author, tag or summary stays text', async ({
  extension,
  tab,
  otherDevice,
}) => {
  const markup = '<img src=x onerror="alert(1)"> <b>&amp;</b>';
  const metadata = { title: markup, authors: [markup], freeformTags: [markup], summary: markup };
  await tab.openChapter(createWork({ metadata }), 0);
  const popup = await extension.trackWork();
  await expect(popup.getByRole('heading')).toHaveText(markup);
  await expect(popup.getByText(`by ${markup}`)).toBeVisible();
  await expect.poll(() => otherDevice.getMetadata(work.metadata)).toMatchObject(metadata);
});

test('at the free limit, the work waits in the browser until a slot is free', async ({
  extension,
  tab,
  otherDevice,
}) => {
  const otherWorks = createWorks(100);
  await otherDevice.addStories(...otherWorks);
  await tab.openChapter(work, 1);
  const popup = await extension.trackWork();
  await expect(popup.getByText('Free sync covers 100 stories')).toBeVisible();
  await expect(tab.page.locator('tuckleaf-prompt')).toHaveCount(0);
  await expectAccessible(popup);

  await otherDevice.deleteStory(otherWorks[0]);
  await popup.getByRole('button', { name: 'Retry' }).click();
  await expect
    .poll(() => otherDevice.getPosition(work.metadata))
    .toMatchObject({ chapterIndex: 1 });
  await expect(popup.getByText('Free sync covers 100 stories')).toBeHidden();
});

test('the outbox survives the service worker stopping while offline', async ({
  context,
  extension,
  tab,
  server,
  otherDevice,
}) => {
  await tab.openChapter(work, 1);
  await context.route(`${server.url}/**`, (route) => route.abort('internetdisconnected'));
  const popup = await extension.trackWork();
  await expect(popup.getByText('Offline · 1 story waiting')).toBeVisible();
  await expectAccessible(popup);
  await popup.getByRole('button', { name: 'Sign out' }).click();
  await expect(popup.getByRole('dialog')).toContainText('Your changes to 1 story haven’t synced');
  await expectAccessible(popup);
  await popup.close();

  await extension.stopServiceWorker();
  await context.unroute(`${server.url}/**`);
  await extension.synchronize();
  expect(await otherDevice.getPosition(work.metadata)).toMatchObject({ chapterIndex: 1 });
});
