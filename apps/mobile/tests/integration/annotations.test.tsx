import { screen, waitFor } from '@testing-library/react-native';
import {
  createHighlight,
  listHighlights,
  listNotes,
  saveHighlights,
  saveNotes,
  writeNote,
} from '@tuckleaf/core/annotations';
import { openStory } from '@tuckleaf/core/reading';

import { renderReader, renderStory, seedPosition } from '../support/render-reader';
import { createTestDevice } from '../support/test-device';

const QUOTE = 'It would have been strange';

async function seedHighlight(context, [storyId]) {
  const { content } = await openStory(context, storyId);
  await createHighlight(context, content, {
    chapterIndex: 1,
    startOffset: 0,
    endOffset: QUOTE.length,
  });
}

const seedNote =
  (fields) =>
  async (context, [storyId]) => {
    const note = await writeNote(context, {
      storyId,
      noteId: null,
      target: { scope: 'story' },
      body: 'Reread',
    });
    await context.database.runTransaction((transaction) =>
      saveNotes(transaction, [{ ...note, ...fields }]),
    );
  };

async function renderRecord(...seeds) {
  const story = await renderStory({
    async seed(context, storyIds) {
      for (const seed of seeds) await seed(context, storyIds);
    },
  });
  await story.pressControl('Your record', 'tab');
  return story;
}

function createSelectionEvent(range) {
  return {
    type: 'selectionChanged',
    selection: { range, text: 'words', bounds: { top: 0, bottom: 20 } },
  };
}

describe('selection', () => {
  it('refuses a highlight over the length limit, and keeps the selection', async () => {
    const { emitEvent, pressControl } = await renderReader();
    await emitEvent(createSelectionEvent({ sectionIndex: 2, startOffset: 0, endOffset: 5_001 }));

    await pressControl(/^Green highlight/);

    expect(await screen.findByText(/^A highlight holds up to 5,000 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add note' })).toBeOnTheScreen();
  });

  it('offers only Copy outside the text of a chapter', async () => {
    const { device, emitEvent, pressControl } = await renderReader();
    await emitEvent(createSelectionEvent({ sectionIndex: 0, startOffset: 0, endOffset: 5 }));
    expect(screen.queryByRole('button', { name: 'Add note' })).toBeNull();

    await pressControl('Copy');

    expect(device.systemLog.copiedTexts).toEqual(['words']);
  });
});

describe('note editor', () => {
  it('refuses pasted text over the limit without cutting it', async () => {
    const { context, storyId, user, pressControl } = await renderRecord();
    const text = 'a'.repeat(10_001);
    await pressControl('Add story note');

    await user.paste(await screen.findByLabelText('Your note'), text);
    await pressControl('Save note');

    expect(await screen.findByText(/^A note holds up to 10,000 characters/)).toBeOnTheScreen();
    expect(screen.getByText('10,001 / 10,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue(text);
    expect(await listNotes(context.database, [storyId])).toEqual([]);
  });

  it('accepts no more text while a save waits for the database', async () => {
    const device = createTestDevice();
    const openConnection = jest.spyOn(device.platform, 'openSqlConnection');
    const { user, pressControl } = await renderStory({ device });
    await pressControl('Your record', 'tab');
    await pressControl('Add story note');
    const field = await screen.findByLabelText('Your note');
    await user.paste(field, 'Reread');
    const connection = await openConnection.mock.results[0].value;
    jest.spyOn(connection, 'execute').mockReturnValue(new Promise(() => undefined));
    await pressControl('Save note');
    await screen.findByRole('button', { name: 'Save note', busy: true });

    await user.type(field, ' twice');

    expect(field).toHaveDisplayValue('Reread');
  });

  it('restores a discarded draft on Undo', async () => {
    const { user, pressControl } = await renderRecord();
    await pressControl('Add story note');
    await user.paste(await screen.findByLabelText('Your note'), 'Half a thought');
    await pressControl('Discard, draft');
    expect(screen.queryByRole('button', { name: /^Draft/ })).toBeNull();

    await pressControl('Undo');

    expect(
      screen.getByRole('button', { name: 'Draft · Story note, Half a thought' }),
    ).toBeOnTheScreen();
  });

  it('restores a deleted note on Undo', async () => {
    const { pressControl } = await renderRecord(seedNote({}));
    await pressControl('Reread, edit note');
    await pressControl('Delete note');
    await screen.findByRole('button', { name: 'Add story note' });

    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: 'Reread, edit note' })).toBeOnTheScreen();
  });
});

describe('list', () => {
  it("lists an orphaned highlight with its quote under Couldn't place", async () => {
    const { openWith } = await renderRecord(seedHighlight);

    await openWith('wip-gutted.epub');

    expect(await screen.findByRole('heading', { name: "Couldn't place" })).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: `${QUOTE}, Was in Chapter 2, Yellow` }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['a conflict copy', { isConflictCopy: true }, 'Conflict copy'],
    [
      'a note whose highlight is missing',
      { scope: 'highlight', highlightId: 'deleted' },
      'Its highlight was deleted',
    ],
  ])('marks %s', async (_name, fields, expectedText) => {
    await renderRecord(seedNote(fields));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('renders only a window of 1,000 highlights', async () => {
    const { pressControl } = await renderRecord(seedHighlight, async ({ database }, storyIds) => {
      const [highlight] = await listHighlights(database, storyIds);
      const copies = Array.from({ length: 999 }, (_, index) => ({
        ...highlight,
        id: `copy-${index}`,
      }));
      await database.runTransaction((transaction) => saveHighlights(transaction, copies));
    });

    await pressControl(/^Show all \(996 more\)/);

    await waitFor(() => expect(screen.getAllByText(QUOTE).length).toBeGreaterThan(4));
    expect(screen.getAllByText(QUOTE).length).toBeLessThan(50);
  });
});

describe('opening a passage', () => {
  async function previewPassage() {
    const story = await renderRecord(seedHighlight, seedPosition);
    await story.openReader(new RegExp(`^${QUOTE}`));
    await story.moveTo(2, 600);
    return story;
  }

  it('does not move the saved position', async () => {
    const { readerHost, setSystem, expectProgress } = await previewPassage();

    await setSystem({ isForeground: false });

    expect(readerHost.getLastCommand('open').position).toEqual({ sectionIndex: 2, textOffset: 0 });
    await expectProgress({ chapterIndex: 2, textOffset: 900 });
  });

  it('moves the saved position when the user reads on from there', async () => {
    const { pressControl, expectProgress } = await previewPassage();

    await pressControl('Read from here');

    await expectProgress({ chapterIndex: 1, textOffset: 600 });
  });

  it('returns from a highlight to the saved position, not to a chapter that was only opened', async () => {
    const { readerHost, openReader, pressControl } = await renderRecord(
      seedPosition,
      seedHighlight,
    );
    await pressControl('Story', 'tab');
    await openReader(/^Chapter 1/);
    await pressControl('Notes');
    await pressControl(new RegExp(`^${QUOTE}`));

    await pressControl('Return to my place');

    expect(readerHost.getLastCommand('goTo').position).toEqual({
      sectionIndex: 3,
      textOffset: 900,
    });
  });
});
