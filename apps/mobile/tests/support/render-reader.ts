import { act, screen, waitFor } from '@testing-library/react-native';
import { findProgress } from '@tuckleaf/core/progress';
import { openStory, savePosition } from '@tuckleaf/core/reading';

import { renderApp } from './render-app';
import { generateShortStory, SHORT_STORY_TITLE } from './short-story';

/** A `seed` that saves a position at offset 900 of the third chapter. */
export async function seedPosition(context, [storyId]) {
  const { content } = await openStory(context, storyId);
  await savePosition(context, content, {
    position: { sectionIndex: 3, textOffset: 900 },
    isReadToEnd: false,
    isArrivalAtEnd: false,
    isOverride: false,
  });
}

/** Opens the details of a story, by default one whose five chapters are sections 1 to 5. */
export async function renderStory({ title = 'The Distant Harbour', ...options } = {}) {
  const app = await renderApp({ files: ['wip-5-chapters.epub'], ...options });
  const { readerHost } = app.device;
  const [storyId] = app.storyIds;
  const pressControl = async (name, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }));
  const openDetails = () => pressControl(new RegExp(`^${title}, by`));
  await openDetails();

  return {
    ...app,
    storyId,
    readerHost,
    pressControl,
    openDetails,
    async openReader(buttonName: string | RegExp = /^(Read|Continue · Chapter \d)$/) {
      await pressControl(buttonName);
      await screen.findByRole('button', { name: 'Contents' });
    },
    emitEvent: (event) => act(async () => readerHost.emitEvent(event)),
    moveTo: (sectionIndex, textOffset, overrides = {}) =>
      act(async () => readerHost.moveTo({ sectionIndex, textOffset }, overrides)),
    expectProgress: (expected) =>
      waitFor(async () =>
        expect(await findProgress(app.context.database, storyId)).toMatchObject(expected),
      ),
  };
}

export async function renderReader(options = {}) {
  const reader = await renderStory(options);
  await reader.openReader();
  return reader;
}

/** Opens the short story, whose two chapters are sections 1 and 2. */
export async function renderShortStory(options = {}) {
  return renderReader({
    title: SHORT_STORY_TITLE,
    files: [await generateShortStory()],
    ...options,
  });
}
