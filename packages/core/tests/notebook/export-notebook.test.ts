import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, it } from 'vitest';

import { deleteStories } from '../../src/deletion';
import { exportNotebook } from '../../src/notebook';
import { findStory } from '../../src/stories';
import { saveTestStory } from '../support/context';
import { importFixture } from '../support/imports';
import { createAnnotatedLibrary } from './annotated-library';

function exportFile(context, story = null) {
  return exportNotebook(context, story, async (sourceUri) => {
    const markdown = readFileSync(sourceUri, 'utf8');
    return { sourceUri, markdown, titles: markdown.match(/(?<=^# ).+/gm) };
  });
}

it('exports every annotated story in title order', async () => {
  const { context, addHighlight } = await createAnnotatedLibrary();
  const partTitles = Array.from({ length: 25 }, (_, index) => `Part ${index + 1}`);
  await saveTestStory(context, { sourceWorkId: '99', title: 'Without annotations' });
  for (const [index, title] of partTitles.entries()) {
    await addHighlight(await saveTestStory(context, { sourceWorkId: `10${index}`, title }), title);
  }

  expect((await exportFile(context)).titles).toEqual(['Orbit', ...partTitles, 'Salt Road']);
});

it('exports one story to a file with its title', async () => {
  const { context, orbitId } = await createAnnotatedLibrary();

  const file = await exportFile(context, await findStory(context.database, orbitId));

  expect(file.titles).toEqual(['Orbit']);
  expect(path.basename(file.sourceUri)).toBe('Orbit notes 2027-01-08.md');
});

it('omits a deleted story', async () => {
  const { context, orbitId } = await createAnnotatedLibrary();
  await deleteStories(context, [orbitId]);

  expect((await exportFile(context)).titles).toEqual(['Salt Road']);
});

it('names the chapters of a story that has a file', async () => {
  const { context, addHighlight } = await createAnnotatedLibrary();
  const { storyId } = await importFixture(context, 'wip-5-chapters.epub');
  await addHighlight(storyId, 'It would have been strange', { chapterIndex: 1 });

  expect((await exportFile(context)).markdown).toContain(
    '## Chapter 2: The Northern Compass\n\n> It would have been strange',
  );
});

it('removes the temporary file', async () => {
  const { context } = await createAnnotatedLibrary();

  expect(existsSync((await exportFile(context)).sourceUri)).toBe(false);
});
