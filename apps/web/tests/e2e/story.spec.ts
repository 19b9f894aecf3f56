import { stampValue } from '@tuckleaf/api-client/dev/signed-in-client';

import { expect, test } from './support/fixtures';
import {
  ALL_TITLES,
  createHighlightChange,
  createNoteChange,
  createStoryChange,
  KETTLE,
  ORBIT,
  QUOTE,
  SALT_ROAD,
} from './support/sample-library';

test.describe('a story page', () => {
  test.beforeEach(({ library }) => library.openStory(SALT_ROAD.title));

  test('shows the tags, the progress, the quotes and a link to the work', async ({
    library,
    page,
  }) => {
    await expect(page.getByRole('link', { name: 'Mara & Tobin' })).toBeVisible();
    await expect(library.getText(/^Chapter 8 · 62%/)).toBeVisible();
    await expect(page.getByRole('blockquote')).toHaveText(QUOTE);
    await expect(page.getByRole('link', { name: 'Read on the archive' })).toHaveAttribute(
      'href',
      'https://archiveofourown.org/works/900001',
    );
  });

  test('undoes a status change', async ({ library }) => {
    await library.setStatus('Dropped');
    await library.getButton('Undo').click();

    await expect(library.getRadio('Reading')).toBeChecked();
  });

  test('undoes a rating from the keyboard', async ({ library, page }) => {
    await library.getRadio('4 stars').check();
    await expect(library.getText('Rated 4 stars')).toBeVisible();

    await page.keyboard.press('ControlOrMeta+z');

    await expect(library.getText('Your rating · Not rated')).toBeVisible();
  });

  test('refuses a personal tag of more than 40 characters, and keeps the text', async ({
    library,
  }) => {
    await library.getField('New tag').fill('x'.repeat(41));
    await library.getButton('Add tag').click();

    await expect(library.getField('New tag')).toHaveAccessibleDescription(
      'Use 40 characters or fewer',
    );
    await expect(library.getField('New tag')).toHaveValue('x'.repeat(41));
  });

  test('sends notes on the story, a chapter and a highlight without being asked', async ({
    library,
    page,
    remote,
  }) => {
    await library.addStoryNote('On the story');
    await page.getByLabel('Chapter for a new note').selectOption('Chapter 3');
    await library.getButton('Add chapter note').click();
    await library.saveNote('Chapter 3 note', 'On the chapter');
    await library.getButton('Add note').click();
    await library.saveNote('Highlight note', 'On the highlight');

    const pullTargets = async () =>
      Object.fromEntries(
        (await remote.pullRecords('note')).map(({ body, target }) => [body.value, target.value]),
      );
    await expect.poll(pullTargets).toMatchObject({
      'On the story': { scope: 'story' },
      'On the chapter': { scope: 'chapter', chapterIndex: 2 },
      'On the highlight': { scope: 'highlight' },
    });
  });

  test('restores a deleted note', async ({ library }) => {
    await library.addStoryNote('Reread in winter');
    await library.getButton('Delete note').click();
    await expect(library.getText('Reread in winter')).toBeHidden();

    await library.getButton('Undo').click();

    await expect(library.getText('Reread in winter')).toBeVisible();
  });

  test('keeps an unsaved note through a reload', async ({ library, page }) => {
    await library.getButton('Add story note').click();
    await page.keyboard.type('Half a thought');

    await page.reload();

    await expect(library.getField('Story note')).toHaveValue('Half a thought');
  });

  test('keeps both texts when another device changes a note during an edit', async ({
    library,
    remote,
  }) => {
    const note = createNoteChange(SALT_ROAD.id, 'First text');
    await remote.sync.pushChanges([note]);
    await library.syncNow();
    await library.getButton('Edit note').click();
    await library.getField('Story note').fill('From the');
    const [{ revision }] = await remote.pullRecords('note');
    await remote.sync.pushChanges([
      { ...note, body: stampValue('From the phone'), baseRevision: revision },
    ]);
    await library.syncNow();

    await library.saveNote('Story note', 'From the browser');

    await expect(library.getText(/^From the (browser|phone)$/)).toHaveCount(2);
    await expect(library.getText('Conflict copy')).toBeVisible();
  });

  test('restores a deleted story', async ({ library }) => {
    await library.getButton('Delete story').click();
    await library.confirmDialog('Delete');
    await expect(library.storyLinks).toHaveText([KETTLE.title, ORBIT.title]);

    await library.getButton('Undo').click();

    await expect(library.storyLinks).toHaveText(ALL_TITLES);
  });

  test('deletes an unsaved note with its story, and restores it on Undo', async ({
    library,
    page,
  }) => {
    await library.getButton('Add story note').click();
    await library.getField('Story note').fill('Half a thought');
    await library.getButton('Delete story').click();
    await library.confirmDialog('Delete');
    await expect(library.getText('Story deleted')).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Half a thought');

    await library.getButton('Undo').click();
    await library.openStory(SALT_ROAD.title);

    await expect(library.getField('Story note')).toHaveValue('Half a thought');
  });

  test('sends a deletion whose Undo was ended by a reload', async ({ library, page, remote }) => {
    await library.getButton('Delete story').click();
    await library.confirmDialog('Delete');
    await expect(library.getText('Story deleted')).toBeVisible();

    await page.reload();

    await expect.poll(() => remote.pullRecords('story')).toHaveLength(2);
  });
});

test('markup in a title, a tag, a summary, a quote and a note is shown as text', async ({
  library,
  page,
  remote,
}) => {
  const createMarkup = (name) => `<b>${name}</b><img src=x onerror=f()>`;
  const story = createStoryChange({
    title: createMarkup('title'),
    authors: [createMarkup('author')],
    fandoms: [createMarkup('fandom')],
    summary: createMarkup('summary'),
  });
  await remote.sync.pushChanges([
    story,
    createHighlightChange(story.id, createMarkup('quote')),
    createNoteChange(story.id, createMarkup('note')),
  ]);
  await library.syncNow();
  await expect(library.getButton(`Exclude ${createMarkup('fandom')}`)).toBeVisible();
  await expect(page.locator('b, img[src=x]')).toHaveCount(0);

  await library.openStory(createMarkup('title'));
  await library.addPersonalTag(createMarkup('tag'));

  for (const name of ['title', 'author', 'fandom', 'summary', 'quote', 'note', 'tag']) {
    await expect(library.getText(createMarkup(name))).toBeVisible();
  }
  await expect(page.locator('b, img[src=x]')).toHaveCount(0);
});
