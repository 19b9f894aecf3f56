import {
  createWork,
  getWorkPath,
  renderBlurb,
  renderChapterPage,
  renderPage,
} from './support/archive-pages';
import { expectAccessible } from './support/extension';
import { expect, test } from './support/fixtures';

test.use({ hasManualClock: true });

const work = createWork();

const PAGES = [
  {
    name: 'an adult-content warning',
    html: renderPage(
      'works-show',
      `<p class="caution notice">For adults.</p><a href="?view_adult=true">Go on</a><ol>${renderBlurb(work)}</ol>`,
    ),
    heading: 'This work isn’t open yet',
  },
  {
    name: 'an unrevealed work',
    html: renderPage('works-show', '<p class="notice">Not revealed yet.</p>'),
    heading: 'This work hasn’t been revealed',
  },
  {
    name: 'the login page of a restricted work',
    path: `/users/login?restricted=true&return_to=${getWorkPath(work)}`,
    html: renderPage('sessions-new', '<h3 class="heading">Members only</h3>'),
    heading: 'This work is restricted',
  },
  {
    name: 'the redirect from a hidden work',
    path: '/users/tide',
    html: renderPage('users-show', '<div class="flash error">No access.</div>'),
    heading: 'This page isn’t available',
  },
  {
    name: 'a deleted work',
    status: 404,
    html: renderPage('system errors error-404', '<h2 class="heading">Not found</h2>'),
    heading: 'This page isn’t available',
  },
  {
    name: 'a maintenance page with status 200',
    html: renderPage('system errors error-503-maintenance', '<h2 class="title">Back soon</h2>'),
    heading: 'This page isn’t available',
  },
  {
    name: 'a work without a posted chapter',
    html: renderChapterPage(createWork({ metadata: { chaptersPublished: 0 } }), 0),
    heading: 'This page isn’t available',
  },
  {
    name: "a proxy's challenge",
    status: 403,
    html: '<!doctype html><title>Wait</title><h1>Checking your browser</h1>',
    heading: 'No work on this page',
  },
];

for (const { name, path = getWorkPath(work), html, status, heading } of PAGES) {
  test(`${name} records nothing`, async ({ extension, tab, otherDevice }) => {
    await otherDevice.addStories(work.metadata);
    const records = await otherDevice.pullRecords();
    await tab.openPage(path, html, status);

    const popup = await extension.openPopup();
    await expect(popup.getByRole('heading')).toHaveText(heading);
    await expect(popup.getByText('Synced', { exact: true })).toBeVisible();
    await expectAccessible(popup);
    expect(await tab.isTrackerRunning()).toBe(false);
    expect(await otherDevice.pullRecords()).toEqual(records);
  });
}

test('a prerendered chapter is read only once the user opens it', async ({
  extension,
  tab,
  page,
  otherDevice,
}) => {
  await otherDevice.addStories({ ...work.metadata, chaptersPublished: 2 });
  await tab.openPage(
    '/chapters/1',
    renderChapterPage(work, 2).replace('<html', '<html data-prerendering'),
  );
  await extension.synchronize();
  expect(await tab.isTrackerRunning()).toBe(false);
  expect(await otherDevice.getMetadata(work.metadata)).toMatchObject({ chaptersPublished: 2 });

  await page.evaluate(() => {
    document.documentElement.removeAttribute('data-prerendering');
    document.dispatchEvent(new Event('prerenderingchange'));
  });
  await expect
    .poll(() => otherDevice.getMetadata(work.metadata))
    .toMatchObject({ chaptersPublished: 3 });
});
