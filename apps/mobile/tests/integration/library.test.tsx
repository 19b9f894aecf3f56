import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { failWrites } from '../support/database-faults';
import { renderApp } from '../support/render-app';
import { listCardTitles, seedStories } from '../support/seed-stories';

const STORIES = {
  Anchor: { fandoms: ['Harbour', 'Starfall'], rating: 'Mature', words: 60_000 },
  Beacon: { fandoms: ['Harbour'], rating: 'Explicit', words: 2_000 },
  Comet: { rating: 'General Audiences', words: 500 },
};

async function renderLibrary(stories = STORIES) {
  const { user, context } = await renderApp({ seed: (core) => seedStories(core, stories) });
  await screen.findAllByLabelText(/^.+, by /);
  const pressControl = async (name) => user.press(await screen.findByLabelText(name));
  return { user, context, pressControl };
}

const expectTitles = (titles) => waitFor(() => expect(listCardTitles()).toEqual(titles));

it('shows the fandom, status, progress and missing file on a card', async () => {
  await renderLibrary();

  expect(screen.getByLabelText(/^Beacon, by/)).toHaveTextContent(
    /wren.*Harbour.*File not on this device.*Saved.*0%/,
  );
});

it('matches either of two included ratings', async () => {
  const { pressControl } = await renderLibrary();

  await pressControl('Filter');
  await pressControl('Mature 1');
  await screen.findByLabelText('Apply · 1 story');
  await pressControl('Explicit 1');
  await pressControl('Apply · 2 stories');

  await expectTitles(['Anchor', 'Beacon']);
});

it('explains a minimum above the maximum and does not apply it', async () => {
  const { user, pressControl } = await renderLibrary();
  await pressControl('Filter');

  await user.paste(await screen.findByLabelText('Minimum words'), '50k');
  await user.paste(screen.getByLabelText('Maximum words'), '1,000');
  await screen.findByText('The minimum is above the maximum');
  await pressControl(/^Apply/);

  expect(screen.queryByLabelText(/remove filter$/)).toBeNull();
});

it('clears the filter being edited', async () => {
  const { pressControl } = await renderLibrary();
  await pressControl('Filter');
  await pressControl('Starfall 1');
  await screen.findByLabelText('Apply · 1 story');

  await pressControl('Clear');

  expect(await screen.findByLabelText('Apply · 3 stories')).toBeOnTheScreen();
});

it("takes the keyboard from the search field that a facet's list covers", async () => {
  const freeformTags = Array.from({ length: 20 }, (_, index) => `Trope ${index}`);
  const { pressControl } = await renderLibrary({ Anchor: { freeformTags } });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await pressControl('Filter');

  await pressControl(/^All 20/);

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('speaks the number of matches to a screen reader', async () => {
  const { user } = await renderLibrary();

  await user.paste(screen.getByLabelText('Search library'), 'harbour');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 stories'),
  );
});

it('offers every story again when a search matches none', async () => {
  const { user, pressControl } = await renderLibrary();
  await user.paste(screen.getByLabelText('Search library'), 'zebra');

  await pressControl('Show all stories');

  await expectTitles(['Anchor', 'Beacon', 'Comet']);
});

it('shows a story in each of its groups', async () => {
  const { pressControl } = await renderLibrary();
  await pressControl('Group by');
  await pressControl('Fandom');

  await pressControl('Starfall, 1 story');

  await expectTitles(['Anchor', 'Anchor', 'Beacon']);
});

it('collapses a group', async () => {
  const { pressControl } = await renderLibrary();
  await pressControl('Group by');
  await pressControl('Fandom');

  await pressControl('Harbour, 2 stories');

  await expectTitles([]);
});

it('starts selecting on a long press', async () => {
  const { user } = await renderLibrary();

  await user.longPress(screen.getByLabelText(/^Beacon, by/));

  expect(await screen.findByText('1 selected')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Beacon, by/)).toBeChecked();
});

it('hides the tab bar only while selecting', async () => {
  const { pressControl } = await renderLibrary();

  await pressControl('Select stories');
  await waitFor(() => expect(screen.queryByLabelText('Settings')).toBeNull());

  await pressControl('Stop selecting');
  expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
});

it('empties the selection when the search changes', async () => {
  const { user, pressControl } = await renderLibrary();
  await pressControl('Select stories');
  await pressControl('Select all');
  await screen.findByText('3 selected');

  await user.paste(screen.getByLabelText('Search library'), 'comet');

  expect(await screen.findByText('0 selected')).toBeOnTheScreen();
});

it('tags the selected stories', async () => {
  const { user, pressControl } = await renderLibrary();
  await pressControl('Select stories');
  await pressControl(/^Anchor, by/);
  await pressControl(/^Comet, by/);

  await pressControl('Tags');
  await user.paste(await screen.findByLabelText('Tag name'), 'holiday');
  await pressControl('Add');
  await screen.findByText('Added “holiday” to 2 stories');

  await user.paste(screen.getByLabelText('Search library'), 'holiday');
  await expectTitles(['Anchor', 'Comet']);
});

it('keeps the selection when an edit of it fails', async () => {
  const { context, pressControl } = await renderLibrary();
  await failWrites(context, 'story');
  await pressControl('Select stories');
  await pressControl(/^Anchor, by/);

  await pressControl('Status');
  await pressControl('Paused');

  await screen.findByText(/^Not enough storage/);
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

it('deletes every story and restores them on undo', async () => {
  const { user, pressControl } = await renderLibrary();
  await pressControl('Select stories');
  await pressControl('Select all');
  await screen.findByText('3 selected');
  await pressControl('Delete');
  await screen.findByLabelText('Cancel');
  await user.press(screen.getAllByLabelText('Delete').at(-1));
  await screen.findByText('No stories yet');

  await pressControl('Undo');

  await expectTitles(['Anchor', 'Beacon', 'Comet']);
});

it('offers a retry when the stories cannot be read', async () => {
  const { user, context } = await renderApp({
    async seed(seedContext) {
      await seedStories(seedContext, STORIES);
      await seedContext.database.query('ALTER TABLE progress RENAME TO unavailable');
    },
  });
  await screen.findByText("Couldn't load your library");
  await context.database.query('ALTER TABLE unavailable RENAME TO progress');

  await user.press(screen.getByLabelText('Try again'));

  await expectTitles(['Anchor', 'Beacon', 'Comet']);
});
