import { expect, test } from './support/fixtures';
import { KETTLE, SALT_ROAD } from './support/sample-library';

const NOTICE_TITLE = "Some changes haven't synced";

// The sample library fills the account.
test.use({ recordLimit: 6 });

test.beforeEach(async ({ library, page }) => {
  await library.openStory(KETTLE.title);
  await library.addStoryNote('One note too many');
  await page.getByRole('link', { name: 'Not all synced' }).click();
});

test('Settings explains a change that a full account refused', async ({ library, page }) => {
  await expect(page.getByRole('status').filter({ hasText: NOTICE_TITLE })).toContainText(
    "The server didn't accept 1 change",
  );
  await library.expectAccessible();
});

test('Try again sends the change once the account has room', async ({ library, remote }) => {
  await remote.sync.deleteStory(SALT_ROAD.id, Date.now());

  await library.getButton('Try again').click();

  await library.waitUntilSynced();
  await expect(library.getText(NOTICE_TITLE)).toBeHidden();
  expect(await remote.pullRecords('note')).toMatchObject([
    { body: { value: 'One note too many' } },
  ]);
});
