import { expect, test } from './support/fixtures';
import { SALT_ROAD } from './support/sample-library';

test('removing a filter chip moves the focus to the next chip', async ({ library }) => {
  await library.openPath('/?relationship=Kael/Irin&not.warning=Major+Character+Death');
  const chips = library.getButton(/^Remove filter/);

  await chips.first().press('Enter');

  await expect(chips).toHaveCount(1);
  await expect(chips).toBeFocused();
});

test('deleting a note keeps the focus in its section', async ({ library, page }) => {
  await library.openStory(SALT_ROAD.title);
  await library.addStoryNote('Reread in winter');
  const section = page.getByRole('group', { name: 'Story note' });

  await section.getByRole('button', { name: 'Delete note' }).press('Enter');

  await expect(library.getText('Reread in winter')).toBeHidden();
  await expect(section.locator(':focus')).toHaveCount(1);
});

test('dismissing the last toast keeps the focus in the notifications', async ({
  library,
  page,
}) => {
  await library.openStory(SALT_ROAD.title);
  await library.setStatus('Paused');

  await library.getButton('Dismiss').press('Enter');

  await expect(page.getByRole('region', { name: 'Notifications' })).toBeFocused();
});

test('deleting a story moves the focus to the Library heading', async ({ library }) => {
  await library.openPath(`/story/${SALT_ROAD.id}`);
  await library.getButton('Delete story').press('Enter');

  await library.dialog.getByRole('button', { name: /^Delete/ }).press('Enter');

  await expect(library.getHeading('Library')).toBeFocused();
});
