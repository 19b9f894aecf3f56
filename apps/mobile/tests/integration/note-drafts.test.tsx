import { screen, waitFor } from '@testing-library/react-native';

import { renderStory } from '../support/render-reader';

async function deleteStoryWithDraft() {
  const { user, pressControl, device } = await renderStory();
  await pressControl('Your record', 'tab');
  await pressControl('Add story note');
  await user.paste(await screen.findByLabelText('Your note'), 'Half a thought');
  for (const name of ['Close', 'More actions', 'Delete story', 'Delete']) await pressControl(name);
  await screen.findAllByText('Story deleted');
  return {
    pressControl,
    readStoredDrafts: () => device.platform.keyValueStore.getString('noteDrafts'),
  };
}

it('removes the drafts of a deleted story', async () => {
  const { readStoredDrafts } = await deleteStoryWithDraft();

  expect(readStoredDrafts()).toBe('{}');
});

it('brings the drafts back when the deletion is undone', async () => {
  const { pressControl, readStoredDrafts } = await deleteStoryWithDraft();

  await pressControl('Undo');

  await waitFor(() => expect(readStoredDrafts()).toContain('Half a thought'));
});
