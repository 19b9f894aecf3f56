import { screen, waitFor } from '@testing-library/react-native';
import { addPersonalTag } from '@tuckleaf/core/personal-tags';
import { buildWorkUrl } from '@tuckleaf/domain/archive';

import { createPausableDevice, failWrites } from '../support/database-faults';
import { renderApp } from '../support/render-app';
import { listCardTitles, seedStories } from '../support/seed-stories';

const STORIES = {
  Anchor: {
    authors: ['quietmoth'],
    summary: 'Nobody told the ships.',
    freeformTags: ['Slow Burn'],
    words: 84_210,
    chaptersPublished: 12,
    chaptersTotal: 20,
    isComplete: false,
    publishedAt: '2023-05-01',
    updatedAt: '2024-01-03',
  },
  Beacon: {},
};

async function renderDetails(options = {}) {
  const app = await renderApp({
    ...options,
    async seed(context) {
      const storyIds = await seedStories(context, STORIES);
      await addPersonalTag(context, [storyIds.Beacon], 'comfort read');
    },
  });
  const pressControl = async (name) => app.user.press(await screen.findByLabelText(name));
  await pressControl(/^Anchor, by/);
  await screen.findByText('Nobody told the ships.');
  return { ...app, pressControl };
}

it('shows the chapters, words and dates', async () => {
  await renderDetails();

  for (const text of ['12/20', '84,210', '3 Jan 2024', 'In progress · Published 1 May 2023']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('offers an import instead of Read when the file is not on this device', async () => {
  await renderDetails();

  expect(screen.getByText(/^Import its EPUB/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Read')).toBeNull();
});

it('marks the chapter that an update added', async () => {
  const { user } = await renderApp({ files: ['wip-5-chapters.epub', 'wip-6-chapters.epub'] });

  await user.press(await screen.findByLabelText(/, by .*Updated$/));

  expect(await screen.findByText('Updated · 1 new chapter')).toBeOnTheScreen();
  expect(await screen.findAllByLabelText(/words, New$/)).toHaveLength(1);
});

it.each(['Slow Burn', 'by quietmoth'])('opens the Library filtered by %s', async (label) => {
  const { pressControl } = await renderDetails();

  await pressControl(`${label}, show in library`);

  await waitFor(() => expect(listCardTitles()).toEqual(['Anchor']));
});

it("opens the work's page", async () => {
  const { device, pressControl } = await renderDetails();

  await pressControl('Open the work in your browser');

  expect(device.systemLog.openedUrls).toEqual([buildWorkUrl('1')]);
});

it('keeps a rating of zero apart from no rating', async () => {
  const { pressControl } = await renderDetails();
  await pressControl('Your record');

  await pressControl('0 stars');
  expect(await screen.findByText('0 of 5')).toBeOnTheScreen();

  await pressControl('Clear rating');
  expect(await screen.findByText('Not rated')).toBeOnTheScreen();
});

it("adds a suggestion from another story's personal tags", async () => {
  const { user, pressControl } = await renderDetails();
  await pressControl('Your record');
  await pressControl('Add tag');

  await user.paste(await screen.findByLabelText('Tag name'), 'COM');
  await pressControl('comfort read, add');

  expect(await screen.findByLabelText('comfort read, remove')).toBeOnTheScreen();
});

it('refuses a personal tag of more than 40 characters', async () => {
  const { user, pressControl } = await renderDetails();
  await pressControl('Your record');
  await pressControl('Add tag');

  await user.paste(await screen.findByLabelText('Tag name'), 'x'.repeat(41));
  await pressControl('Add');

  expect(await screen.findByText('Use 40 characters or fewer')).toBeOnTheScreen();
});

it('keeps the typed personal tag when adding it fails', async () => {
  const { user, context, pressControl } = await renderDetails();
  await failWrites(context, 'personal_tag');
  await pressControl('Your record');
  await pressControl('Add tag');

  await user.paste(await screen.findByLabelText('Tag name'), 'for the train');
  await pressControl('Add');

  await screen.findByText(/^Not enough storage/);
  expect(screen.getByLabelText('Tag name')).toHaveDisplayValue('for the train');
});

it('returns to the Library after deleting the story', async () => {
  const { user, pressControl } = await renderDetails();

  await pressControl('More actions');
  await pressControl('Delete story');
  await screen.findByLabelText('Cancel');
  await user.press(screen.getByRole('button', { name: /^Delete/ }));

  await waitFor(() => expect(listCardTitles()).toEqual(['Beacon']));
});

it('leaves another screen open when a slow deletion finishes', async () => {
  const { device, pauseDatabase, resumeDatabase } = createPausableDevice();
  const { pressControl } = await renderDetails({ device });
  await pressControl('More actions');
  await pressControl('Delete story');
  await screen.findByLabelText('Cancel');
  pauseDatabase();
  await pressControl('Delete');
  await pressControl('Back');
  await pressControl(/^Beacon, by/);

  await resumeDatabase();

  await screen.findByLabelText('Undo');
  expect(await screen.findByRole('heading', { name: 'Beacon' })).toBeOnTheScreen();
});
