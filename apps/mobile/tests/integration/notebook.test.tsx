import { screen, waitFor } from '@testing-library/react-native';
import { createHighlight, writeNote } from '@tuckleaf/core/annotations';
import { openStory } from '@tuckleaf/core/reading';

import { renderApp } from '../support/render-app';
import { seedStories } from '../support/seed-stories';

const QUOTE = 'It would have been strange';
const NOTE = 'Reread in *winter*';

async function seedEntries(context, [storyId]) {
  const { content } = await openStory(context, storyId);
  const range = { chapterIndex: 1, startOffset: 0, endOffset: QUOTE.length };
  await createHighlight(context, content, range, 'green');
  const { Orbit: orbitId } = await seedStories(context, { Orbit: { fandoms: ['Glass Court'] } });
  await writeNote(context, {
    storyId: orbitId,
    noteId: null,
    target: { scope: 'story' },
    body: NOTE,
  });
}

async function renderNotebook(options = { files: ['wip-5-chapters.epub'], seed: seedEntries }) {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole('tab', { name: 'Notebook' }));
  return {
    ...app,
    pressButton: async (name) => app.user.press(await screen.findByRole('button', { name })),
  };
}

function expectEntries(expected) {
  return waitFor(() =>
    expect([QUOTE, NOTE].filter((text) => screen.queryByText(text))).toEqual(expected),
  );
}

it('says how to fill an empty Notebook', async () => {
  await renderNotebook({});

  expect(await screen.findByText(/^Select text as you read/)).toBeOnTheScreen();
});

it.each([
  ['Story', /^Orbit, 1/, NOTE],
  ['Fandom', /^Glass Court, 1/, NOTE],
  ['Colour', /^Green, 1/, QUOTE],
])('filters by %s', async (facetLabel, optionName, expected) => {
  const { pressButton } = await renderNotebook();

  await pressButton(`${facetLabel}, filter`);
  await pressButton(optionName);

  await expectEntries([expected]);
});

it('offers to show everything when a search matches nothing', async () => {
  const { user, pressButton } = await renderNotebook();
  await user.paste(await screen.findByLabelText('Search notebook'), 'zebra');

  await pressButton('Show everything');

  await expectEntries([QUOTE, NOTE]);
});

it('edits the note of a story without a file', async () => {
  const { user, pressButton } = await renderNotebook();
  await pressButton(/edit note$/);

  await user.paste(await screen.findByLabelText('Your note'), 'Reread in spring');
  await pressButton('Save note');

  expect(await screen.findByRole('button', { name: /Reread in spring/ })).toBeOnTheScreen();
});

it('deletes a highlight, with Undo', async () => {
  const { pressButton } = await renderNotebook();
  await pressButton(/^Edit highlight/);

  await pressButton('Delete highlight');
  await expectEntries([NOTE]);

  await pressButton('Undo');
  await expectEntries([QUOTE, NOTE]);
});

it('shows a change that was made on another tab', async () => {
  const { user, pressButton } = await renderNotebook();
  await expectEntries([QUOTE, NOTE]);
  await user.press(screen.getByRole('tab', { name: 'Library' }));
  await user.longPress(await screen.findByLabelText(/^Orbit, by/));
  await pressButton('Delete');
  await screen.findByLabelText('Cancel');
  await user.press(screen.getAllByLabelText('Delete').at(-1));
  await screen.findByText('Story deleted');

  await user.press(await screen.findByRole('tab', { name: 'Notebook' }));

  await expectEntries([QUOTE]);
});

it('shares a quote with its title, author and link', async () => {
  const { device, pressButton } = await renderNotebook();
  await pressButton(/^Edit highlight/);

  await pressButton('Share quote');

  await waitFor(() =>
    expect(device.systemLog.sharedTexts).toEqual([
      expect.stringMatching(/^“It would have been strange”\n\n— The Distant Harbour by .+\nhttps:/),
    ]),
  );
});

it("exports one story's entries as Markdown", async () => {
  const { device, pressButton } = await renderNotebook();
  await pressButton('Actions for Orbit');

  await pressButton(/^Export as Markdown/);

  await screen.findByText('Markdown saved');
  const [{ mimeType, bytes }] = device.savedFiles;
  expect(mimeType).toBe('text/markdown');
  expect(bytes.toString().match(/^# .+/gm)).toEqual(['# Orbit']);
});

it('says when the export could not be saved', async () => {
  const { device, pressButton } = await renderNotebook();
  device.documentPicker.saveFile.mockRejectedValueOnce(new Error('write failed'));

  await pressButton('Export all as Markdown');

  expect(await screen.findByText("Couldn't save the file. Try again.")).toBeOnTheScreen();
});
