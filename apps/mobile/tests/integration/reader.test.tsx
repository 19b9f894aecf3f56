import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findProgress } from '@tuckleaf/core/progress';
import { findStory } from '@tuckleaf/core/stories';
import { updateTextIndex } from '@tuckleaf/core/text-search';
import { findCurrentVersion } from '@tuckleaf/core/versions';

import { renderReader, renderStory, seedPosition } from '../support/render-reader';

async function incrementSlider(name) {
  const slider = await screen.findByRole('adjustable', { name });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
}

describe('position', () => {
  it('opens at the saved position, with its chapter title and percent', async () => {
    const { readerHost } = await renderReader({ seed: seedPosition });

    expect(readerHost.getLastCommand('open').position).toEqual({
      sectionIndex: 3,
      textOffset: 900,
    });
    expect(screen.getByRole('heading', { name: 'Chapter 3' })).toBeOnTheScreen();
    expect(screen.getByText('39%')).toBeOnTheScreen();
  });

  it('reloads a terminated WebView at the last position', async () => {
    const { readerHost, moveTo } = await renderReader();
    await moveTo(2, 700);

    await act(async () => readerHost.terminate());

    expect(readerHost.getLastCommand('open').position).toEqual({
      sectionIndex: 2,
      textOffset: 700,
    });
  });

  it('returns to where reading stopped, after several jumps', async () => {
    const { pressControl, emitEvent, expectProgress } = await renderReader({ seed: seedPosition });
    await pressControl(/page controls$/);
    await pressControl('Next chapter');
    await pressControl('Next chapter');
    await emitEvent({ type: 'centerPressed' });
    await expectProgress({ chapterIndex: 4 });

    await pressControl('Return to Chapter 3');

    await expectProgress({ chapterIndex: 2, textOffset: 900 });
    expect(screen.queryByRole('button', { name: /^Return to/ })).toBeNull();
  });

  it('withdraws the way back once the reader has read on', async () => {
    const { openReader, moveTo } = await renderStory({ seed: seedPosition });
    await openReader('From start');
    expect(screen.getByRole('button', { name: 'Return to Chapter 3' })).toBeOnTheScreen();

    await moveTo(2, 3_000);

    expect(screen.queryByRole('button', { name: /^Return to/ })).toBeNull();
  });

  it('counts a turn past the end as reading the last page', async () => {
    const { moveTo, emitEvent, expectProgress } = await renderReader();
    await moveTo(5, 6_000, { cause: 'jump', isAtStoryEnd: true });

    await emitEvent({ type: 'turnedPastEnd' });

    await expectProgress({ overallPercent: 100 });
  });

  it('offers Undo for the status that the end of the story sets', async () => {
    const { context, storyId, moveTo, pressControl } = await renderReader();
    await moveTo(5, 6_900, { isAtStoryEnd: true });
    await screen.findByText('Marked as Caught up');

    await pressControl('Undo');

    await waitFor(async () =>
      expect((await findStory(context.database, storyId)).status).toBe('Reading'),
    );
  });
});

describe('controls', () => {
  it('hides them on a page turn', async () => {
    const { moveTo } = await renderReader();

    await moveTo(1, 0);

    expect(screen.queryByRole('button', { name: 'Contents' })).toBeNull();
  });

  it('shows them again on a tap in the centre', async () => {
    const { moveTo, emitEvent } = await renderReader();
    await moveTo(1, 0);

    await emitEvent({ type: 'centerPressed' });

    expect(screen.getByRole('button', { name: 'Contents' })).toBeOnTheScreen();
  });

  it('moves through the chapter when a screen reader adjusts the scrubber', async () => {
    const { setSystem, moveTo, expectProgress } = await renderReader();
    await setSystem({ isScreenReaderEnabled: true });
    await moveTo(2, 0, { cause: 'scroll' });

    await incrementSlider('Position in chapter');

    await expectProgress({ chapterIndex: 1, offsetRatio: expect.closeTo(0.05) });
  });

  it('sends a changed display setting to the text at once', async () => {
    const { readerHost, pressControl } = await renderReader();
    await pressControl('Display');

    await incrementSlider('Line spacing');
    await pressControl('OpenDyslexic', 'radio');
    await pressControl("Fold author's notes", 'switch');

    expect(readerHost.getLastCommand('setPresentation').presentation).toMatchObject({
      lineSpacing: 1.7,
      font: 'dyslexic',
      foldsAuthorNotes: true,
    });
  });

  it('keeps the screen awake only while the Reader is open', async () => {
    const { device, pressControl } = await renderReader();
    await pressControl('Display');
    await pressControl('Keep screen awake', 'switch');
    expect(device.systemLog.isKeepAwakeEnabled).toBe(true);

    await pressControl('Close');
    await pressControl('Back');

    expect(device.systemLog.isKeepAwakeEnabled).toBe(false);
  });

  it('marks new chapters in the contents', async () => {
    const { pressControl } = await renderReader({
      files: ['wip-5-chapters.epub', 'wip-6-chapters.epub'],
    });

    await pressControl('Contents');

    expect(await screen.findByRole('button', { name: /, New,/ })).toHaveAccessibleName(
      /^Chapter 6/,
    );
  });
});

it('shows an earlier version read-only, and records nothing', async () => {
  const { context, storyId, pressControl, openReader, moveTo } = await renderStory({
    files: ['wip-5-chapters.epub', 'wip-gutted.epub'],
  });
  await pressControl('Your record', 'tab');
  await pressControl(/^Versions/);
  await pressControl(/^What changed/);
  await openReader(/The Northern Compass/);
  expect(screen.getByText(/^Read-only/)).toBeOnTheScreen();

  await moveTo(3, 500);

  expect(await findProgress(context.database, storyId)).toBeNull();
  expect((await findStory(context.database, storyId)).status).toBe('Saved');
});

describe('failures', () => {
  it('says when the stored file is missing', async () => {
    // With the index complete, the indexer cannot notice the missing file first.
    const seed = (seedContext) => updateTextIndex(seedContext);
    const { context, storyId, pressControl } = await renderStory({ seed });
    await context.libraryFiles.removePath(
      (await findCurrentVersion(context.database, storyId)).filePath,
    );

    await pressControl('Read');

    expect(
      await screen.findByRole('heading', { name: 'File not on this device' }),
    ).toBeOnTheScreen();
  });

  it('retries text that failed to load', async () => {
    const { readerHost, emitEvent, pressControl } = await renderReader({ seed: seedPosition });
    await emitEvent({ type: 'failed', message: 'segment unavailable' });

    await pressControl('Try again');

    expect(readerHost.getLastCommand('goTo').position).toEqual({
      sectionIndex: 3,
      textOffset: 900,
    });
    expect(screen.queryByText("Couldn't show this story")).toBeNull();
  });
});
