import { screen, waitFor } from '@testing-library/react-native';
import { openStory } from '@tuckleaf/core/reading';
import { updateTextIndex } from '@tuckleaf/core/text-search';
import { findCurrentVersion } from '@tuckleaf/core/versions';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../support/render-app';
import { generateSearchableStories } from '../support/searchable-stories';

async function renderLibrary(seed = (context, _storyIds) => updateTextIndex(context)) {
  const app = await renderApp({ files: await generateSearchableStories(), seed });
  return {
    ...app,
    pressButton: async (name) => app.user.press(await screen.findByRole('button', { name })),
    fillField: async (label, text) => app.user.paste(await screen.findByLabelText(label), text),
  };
}

async function removeFirstFile(context, [storyId]) {
  const { filePath } = await findCurrentVersion(context.database, storyId);
  await context.libraryFiles.removePath(filePath);
}

describe('in the library', () => {
  async function searchLibrary(searchText, seed?) {
    const app = await renderLibrary(seed);
    await app.fillField('Search library', searchText);
    await app.pressButton('Search inside stories');
    return app;
  }

  it('says what to try when nothing is found', async () => {
    await searchLibrary('zebra marzipan');

    expect(await screen.findByText(/^The words must follow each other/)).toBeOnTheScreen();
  });

  it('says that results are incomplete until indexing has finished', async () => {
    const { context, pressButton } = await searchLibrary('marzipan', ({ database }) =>
      database.query(`CREATE TRIGGER fail_write BEFORE INSERT ON indexed_text
        BEGIN SELECT raise(ABORT, 'database or disk is full'); END`),
    );
    await screen.findByText("Couldn't prepare the rest");
    expect(screen.getByText('0 of 2 stories prepared for search so far.')).toBeOnTheScreen();

    await context.database.query('DROP TRIGGER fail_write');
    await pressButton(/^Couldn't prepare the rest/);

    expect(await screen.findByText('Found in 2 stories')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Results are incomplete')).not.toBeOnTheScreen());
  });

  it('counts the stories that could not be searched', async () => {
    await searchLibrary('marzipan', removeFirstFile);

    expect(await screen.findByText(/^Not searched: 1 story without/)).toBeOnTheScreen();
  });

  it('names a matching story whose file was deleted after indexing', async () => {
    await searchLibrary('zebra', async (context, storyIds) => {
      await updateTextIndex(context);
      await removeFirstFile(context, storyIds);
    });

    expect(
      await screen.findByRole('button', { name: /^File not on this device, Found in 4 chapters/ }),
    ).toBeOnTheScreen();
  });
});

describe('in a story', () => {
  /** With every section in the cache, only the search reads the file. */
  async function cacheSections(context, [storyId]) {
    const { content } = await openStory(context, storyId);
    for (const sectionIndex of content.sections.keys()) await content.loadSection(sectionIndex);
  }

  async function openStorySearch() {
    const app = await renderLibrary(cacheSections);
    await app.pressButton(/^Salt Road, by/);
    await app.pressButton('Read');
    await app.pressButton('Search');
    return app;
  }

  it('goes from the first hit back to the last', async () => {
    const { device, fillField, pressButton } = await openStorySearch();
    await fillField('Search this story', 'zebra');
    await screen.findByText('4 matches');
    await pressButton(/^A zebra came/);

    await pressButton('Previous match');

    expect(screen.getByText('4 of 4')).toBeOnTheScreen();
    expect(device.readerHost.getLastCommand('goTo').position).toMatchObject({ sectionIndex: 4 });
  });

  it('speaks each hit to a screen reader', async () => {
    const { fillField, pressButton } = await openStorySearch();
    await fillField('Search this story', 'zebra');
    await screen.findByText('4 matches');
    await pressButton(/^The zebra sulked/);

    await pressButton('Next match');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Match 4, Nobody missed the zebra., Chapter 4',
    );
  });

  it('says when the text is not in the story', async () => {
    const { fillField } = await openStorySearch();

    await fillField('Search this story', 'giraffe');

    expect(await screen.findByText('Not in this story')).toBeOnTheScreen();
  });

  it('offers a retry after a read error', async () => {
    const { device, fillField, pressButton } = await openStorySearch();
    const readBytes = jest.spyOn(device.platform.libraryFiles, 'readBytes');
    readBytes.mockRejectedValue(new Error('read failed'));
    await fillField('Search this story', 'zebra');
    await screen.findByText("Couldn't search this story");
    readBytes.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByText('4 matches')).toBeOnTheScreen();
  });
});
