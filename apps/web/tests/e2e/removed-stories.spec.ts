import { expect, test } from './support/fixtures';
import { createStoryChange, EMAIL, SALT_ROAD } from './support/sample-library';

test.describe('when another device deletes the open story', () => {
  test.beforeEach(({ library }) => library.openStory(SALT_ROAD.title));

  test.describe('with an unsent note', () => {
    test.beforeEach(async ({ library, context, remote }) => {
      await context.setOffline(true);
      await library.addStoryNote('Written offline');
      await remote.sync.deleteStory(SALT_ROAD.id, Date.now());
      await context.setOffline(false);
      await expect(library.getText("This story isn't syncing")).toBeVisible();
    });

    test('the note is sent once the story is included again', async ({ library, remote }) => {
      await library.getButton('Include in sync').click();

      await expect
        .poll(() => remote.pullRecords('note'))
        .toMatchObject([{ body: { value: 'Written offline' } }]);
    });

    test('Sign out warns that the note would be lost', async ({ library }) => {
      await library.openPage('Settings');

      await library.getButton('Sign out').click();

      await expect(library.dialog).toContainText('any changes to 1 story outside sync');
    });
  });

  test('a note that is being typed can still be copied', async ({ library, remote }) => {
    await library.getButton('Add story note').click();
    await library.getField('Story note').fill('Half a thought');

    await remote.sync.deleteStory(SALT_ROAD.id, Date.now());
    await library.syncNow();

    await expect(library.getField('Story note that you were writing')).toHaveValue(
      'Half a thought',
    );
    await expect(library.page.getByRole('heading', { name: 'Story not found' })).toBeVisible();
    await library.expectAccessible();
  });
});

test('a story beyond the free limit takes no edit that could not be sent', async ({
  visitor,
  server,
  remote,
}) => {
  await server.setTier(EMAIL, 'unlimited');
  await remote.sync.pushChanges(
    Array.from({ length: 100 }, () => createStoryChange({ title: 'Filler' })),
  );
  await server.setTier(EMAIL, 'free');
  const { id } = (await remote.pullRecords('story')).find((story) => story.isSuspended);

  await visitor.signIn(EMAIL, `/story/${id}`);
  await visitor.getButton('Include in sync').click();

  await expect(visitor.getText('Free sync covers 100 stories')).toBeVisible();
  await expect(visitor.getRadio('Finished')).toBeDisabled();
  await expect(visitor.getButton('Add story note')).toBeDisabled();
  await visitor.expectAccessible();
});
