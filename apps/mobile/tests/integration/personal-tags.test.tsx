import { screen } from '@testing-library/react-native';
import { addPersonalTag } from '@tuckleaf/core/personal-tags';

import { failWrites } from '../support/database-faults';
import { renderApp } from '../support/render-app';
import { seedStories } from '../support/seed-stories';

async function renderTaggedLibrary() {
  const { user, context } = await renderApp({
    async seed(context) {
      const storyIds = await seedStories(context, { Anchor: {} });
      await addPersonalTag(context, [storyIds.Anchor], 'cosy');
    },
  });
  const pressControl = async (name) => user.press(await screen.findByLabelText(name));

  async function openTag() {
    await pressControl('Settings');
    await pressControl(/^Personal tags/);
    await pressControl('cosy, 1 story');
  }

  async function renameTag(name) {
    await openTag();
    await user.paste(await screen.findByLabelText('Tag name'), name);
    await pressControl('Rename');
  }

  return { context, pressControl, openTag, renameTag };
}

it('renames a personal tag', async () => {
  const { renameTag } = await renderTaggedLibrary();

  await renameTag('snug');

  expect(await screen.findByLabelText('snug, 1 story')).toBeOnTheScreen();
});

it('keeps the typed name when renaming fails', async () => {
  const { context, renameTag } = await renderTaggedLibrary();
  await failWrites(context, 'personal_tag');

  await renameTag('snug');

  await screen.findByText(/^Not enough storage/);
  expect(screen.getByLabelText('Tag name')).toHaveDisplayValue('snug');
});

it("renames the tag in the Library's filter", async () => {
  const { pressControl, renameTag } = await renderTaggedLibrary();
  await pressControl(/^Anchor, by/);
  await pressControl('Your record');
  await pressControl('cosy, show in library');

  await renameTag('snug');
  await screen.findByLabelText('snug, 1 story');
  await pressControl('Back');
  await pressControl('Library');

  expect(await screen.findByLabelText('snug, remove filter')).toBeOnTheScreen();
});

it('deletes a personal tag and restores it on undo', async () => {
  const { pressControl, openTag } = await renderTaggedLibrary();
  await openTag();
  await pressControl('Delete tag');
  await screen.findByText('No personal tags yet');

  await pressControl('Undo');

  expect(await screen.findByLabelText('cosy, 1 story')).toBeOnTheScreen();
});
