import { createOneShot, createWork, getWorkPath, renderOneShotPage } from './support/archive-pages';
import { expectAccessible } from './support/extension';
import { expect, test } from './support/fixtures';

test.use({ hasManualClock: true });

const work = createWork();

test('a visit below the threshold records nothing', async ({ extension, tab, otherDevice }) => {
  await tab.openChapter(work, 0);
  await tab.scrollToParagraph(0);
  await tab.read(29, 20);
  await extension.synchronize();
  expect(await otherDevice.pullRecords()).toEqual([]);
});

test('30 seconds of reading record the work, the position and the time', async ({
  extension,
  tab,
  otherDevice,
}) => {
  await tab.openChapter(work, 1);
  await tab.scrollToParagraph(0);
  await tab.read(30, 20);
  await extension.synchronize();

  const [{ session }] = await otherDevice.pullRecords('session');
  expect(await otherDevice.getStatus(work.metadata)).toBe('Reading');
  expect(await otherDevice.getPosition(work.metadata)).toMatchObject({
    chapterIndex: 1,
    offsetRatio: (await extension.describePage()).position.offsetRatio,
  });
  expect(session.value.endedAt - session.value.startedAt).toBe(29_000);
  expect(session.value.wordsRead).toBeGreaterThan(100);
});

test('reading requests nothing from the archive and sends no story text', async ({
  extension,
  tab,
  otherDevice,
}) => {
  await tab.openChapter(work, 1);
  const passage = await tab.scrollToParagraph(4);
  await tab.read(30);
  await extension.synchronize();
  expect(tab.requestedUrls).toEqual([tab.page.url()]);
  expect(await otherDevice.pullRecords('progress')).toHaveLength(1);
  expect(JSON.stringify(await otherDevice.pullRecords())).not.toContain(passage.slice(0, 30));
});

test('short chapters add up, and one that fits on screen ends without scrolling', async ({
  extension,
  tab,
  page,
  otherDevice,
}) => {
  const drabbles = createWork({
    chapters: [{ html: '<p>The ferry left.</p>' }, { html: '<p>It came back.</p>' }],
  });
  await page.setViewportSize({ width: 900, height: 1_000 });
  for (const index of [0, 1]) {
    await tab.openChapter(drabbles, index);
    await tab.read(15);
    await extension.synchronize();
  }
  expect(await otherDevice.getStatus(drabbles.metadata)).toBe('CaughtUp');
  expect(await otherDevice.getPosition(drabbles.metadata)).toMatchObject({
    chapterIndex: 1,
    offsetRatio: 1,
    overallPercent: 100,
  });
});

test('leaving the page saves the last position', async ({ extension, tab, otherDevice }) => {
  await tab.openChapter(work, 0);
  await tab.scrollToParagraph(0);
  await tab.read(30);
  await tab.scrollToParagraph(6);
  const { offsetRatio } = (await extension.describePage()).position;
  await tab.openChapter(work, 1);
  await expect
    .poll(() => otherDevice.getPosition(work.metadata))
    .toMatchObject({ chapterIndex: 0, offsetRatio });
});

test('reaching the end sets Finished, with Undo', async ({ extension, tab, page, otherDevice }) => {
  const oneShot = createOneShot();
  await tab.openPage(getWorkPath(oneShot), renderOneShotPage(oneShot));
  await tab.scrollToParagraph(0);
  await tab.read(30);
  await tab.read(20, 300);
  await expect(page.getByText('Marked as Finished')).toBeVisible();
  await expectAccessible(page, 'tuckleaf-prompt');
  await extension.synchronize();
  expect(await otherDevice.getStatus(oneShot.metadata)).toBe('Finished');

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => otherDevice.getStatus(oneShot.metadata)).toBe('Reading');
});

test('what is read during a pause is never recorded', async ({ extension, tab, otherDevice }) => {
  await tab.openChapter(work, 0);
  const popup = await extension.openPopup();
  const pauseSwitch = popup.getByRole('switch', { name: 'Pause tracking' });
  await pauseSwitch.click();
  await expect(pauseSwitch).toBeChecked();
  await expectAccessible(popup);

  await tab.read(60, 20);
  await pauseSwitch.click();
  await expect(pauseSwitch).not.toBeChecked();
  await tab.read(10);
  await extension.synchronize();
  expect(await otherDevice.pullRecords()).toEqual([]);
});

test('Stop tracking leaves every record as it is', async ({ extension, tab, otherDevice }) => {
  await otherDevice.addStories(work.metadata);
  await otherDevice.addNote(work.metadata, 'Reread the harbour scene.');
  const records = await otherDevice.pullRecords();
  await tab.openChapter(work, 0);
  const popup = await extension.openPopup();
  await popup.getByRole('button', { name: 'Stop tracking' }).click();
  await expect(popup.getByText('Tracking stopped')).toBeVisible();
  await expectAccessible(popup);

  await tab.read(60, 20);
  await extension.synchronize();
  expect(await otherDevice.pullRecords()).toEqual(records);
});
