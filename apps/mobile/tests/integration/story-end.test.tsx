import { screen, waitFor } from '@testing-library/react-native';
import { findStory } from '@tuckleaf/core/stories';

import { renderShortStory } from '../support/render-reader';
import { seedStories } from '../support/seed-stories';
import { generateShortStory } from '../support/short-story';

async function renderStoryEnd(metadata = {}, options = {}) {
  const reader = await renderShortStory({
    files: [await generateShortStory(metadata)],
    ...options,
  });
  await reader.moveTo(2, 0, { isAtStoryEnd: true });
  await reader.pressControl("What's next");
  return reader;
}

it('offers nothing before the end', async () => {
  const { moveTo } = await renderShortStory();

  await moveTo(1, 0);

  expect(screen.queryByRole('button', { name: "What's next" })).toBeNull();
});

it('opens when the user turns past the last page', async () => {
  const { emitEvent } = await renderShortStory();

  await emitEvent({ type: 'turnedPastEnd' });

  expect(await screen.findByRole('heading', { name: 'The end' })).toBeOnTheScreen();
});

it('saves a rating', async () => {
  const { pressControl, context, storyId } = await renderStoryEnd();

  await pressControl('4 stars', 'radio');

  await waitFor(async () =>
    expect((await findStory(context.database, storyId)).userRating).toBe(4),
  );
});

it('links to the work', async () => {
  const { pressControl, device } = await renderStoryEnd();

  await pressControl(/^Leave kudos or a comment/, 'link');

  expect(device.systemLog.openedUrls).toEqual(['https://archiveofourown.org/works/101']);
});

it('does not call an unfinished work ended', async () => {
  await renderStoryEnd({ isComplete: false });

  expect(await screen.findByRole('heading', { name: "You're caught up" })).toBeOnTheScreen();
});

it('opens the details of a next part that has no file on this device', async () => {
  const seed = (context) =>
    seedStories(context, { 'Low Water': { series: [{ name: 'Tides', part: 2 }] } });
  const { pressControl } = await renderStoryEnd({ series: [{ name: 'Tides', part: 1 }] }, { seed });

  await pressControl(/^Low Water, .*File not on this device$/);

  expect(await screen.findByRole('heading', { name: 'Low Water' })).toBeOnTheScreen();
});
