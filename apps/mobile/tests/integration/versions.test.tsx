import { screen, waitFor } from '@testing-library/react-native';
import { writeNote } from '@tuckleaf/core/annotations';
import { importPaths } from '@tuckleaf/core/dev/import-paths';
import { findCurrentVersion } from '@tuckleaf/core/versions';
import { getFixturePath } from '@tuckleaf/epub/dev/fixtures';

import { renderApp } from '../support/render-app';

/** Opens the details of a story of five chapters with one note, which `updateName` has updated. */
async function renderUpdatedStory({
  updateName = 'wip-6-chapters.epub',
  isFirstFileMissing = false,
} = {}) {
  const { user } = await renderApp({
    files: ['wip-5-chapters.epub'],
    async seed(context, [storyId]) {
      const { filePath } = await findCurrentVersion(context.database, storyId);
      await writeNote(context, { storyId, noteId: null, target: { scope: 'story' }, body: 'Good' });
      await importPaths(context, [getFixturePath(updateName)]);
      if (isFirstFileMissing) await context.libraryFiles.removePath(filePath);
    },
  });
  async function pressControls(...labels) {
    for (const label of labels) await user.press(await screen.findByLabelText(label));
  }
  await pressControls(/^The Distant Harbour, by/);
  return pressControls;
}

async function renderVersions(options) {
  const pressControls = await renderUpdatedStory(options);
  await pressControls('Your record', 'Versions, 2');
  return pressControls;
}

it('lists each version with its size and what it changed', async () => {
  await renderVersions();

  expect(
    await screen.findByText(/^6 chapters · [\d,]+ words · \d+ KB\sStory updated \d/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^1 new chapter/)).toBeOnTheScreen();
  expect(screen.getByText('First import')).toBeOnTheScreen();
});

it('restores a version after confirmation', async () => {
  const pressControls = await renderVersions();
  await pressControls(/^Restore, .* 5 chapters$/, 'Restore');

  expect(await screen.findByLabelText(/^Restore, .* 6 chapters$/)).toBeOnTheScreen();
});

it('says why a version without its file cannot be restored', async () => {
  const pressControls = await renderVersions({ isFirstFileMissing: true });
  await pressControls(/^Restore, /, 'Restore');

  expect(await screen.findByText(/file is not on this device. Import it again/)).toBeOnTheScreen();
});

it('deletes an earlier version after confirmation', async () => {
  const pressControls = await renderVersions();
  await pressControls(/^More actions, .* 5 chapters$/, 'Delete version', 'Delete');

  await waitFor(() => expect(screen.queryByText('First import')).not.toBeOnTheScreen());
});

it('offers no deletion of the current version', async () => {
  const pressControls = await renderVersions();
  await pressControls(/^More actions, .* 6 chapters$/);

  expect(await screen.findByText('Save EPUB')).toBeOnTheScreen();
  expect(screen.queryByText('Delete version')).not.toBeOnTheScreen();
});

it('names what goes with a deleted story', async () => {
  const pressControls = await renderUpdatedStory();
  await pressControls('More actions', 'Delete story');

  expect(
    await screen.findByText(/2 stored versions, 1 note and your reading progress/),
  ).toBeOnTheScreen();
});

it('compares the versions that the user chooses', async () => {
  const pressControls = await renderVersions();
  await pressControls(/^What changed/);
  expect(await screen.findByLabelText(/^Chapter 6.*, Added/)).toBeOnTheScreen();

  await pressControls(/^From \d/, /^\d.*\(current\)/);

  expect(await screen.findByText('Same text')).toBeOnTheScreen();
});

it('tells a screen reader which words were removed and added', async () => {
  const pressControls = await renderVersions({ updateName: 'wip-chapter-edited.epub' });
  await pressControls(/^What changed/, /^Chapter 2.*, Edited/);

  expect(await screen.findByLabelText(/\(removed: recieve\)\(added: receive\)/)).toBeOnTheScreen();
});

it('says why the edits cannot be shown without the earlier file', async () => {
  const pressControls = await renderVersions({
    updateName: 'wip-chapter-edited.epub',
    isFirstFileMissing: true,
  });
  await pressControls(/^What changed/, /^Chapter 2.*, Edited/);

  expect(await screen.findByText('A version is missing')).toBeOnTheScreen();
});
