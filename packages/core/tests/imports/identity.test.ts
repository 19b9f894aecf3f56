import { generateEpub } from '@tuckleaf/epub/dev/generate-epub';
import { expect, test } from 'vitest';

import { findStory } from '../../src/stories';
import { createTestContext, saveTestStory } from '../support/context';
import { importBytes, importFixture } from '../support/imports';
import { createPlainEpub } from './plain-epub';

async function importWork(context, sourceWorkId, title = 'Salt Road') {
  const metadata = { sourceWorkId, title, authors: ['quietmoth'] };
  return importBytes(context, await generateEpub({ metadata }));
}

async function importPlainEpub(context, options) {
  return importBytes(context, await createPlainEpub(options));
}

test.each([
  'wip-5-chapters-redownloaded.epub',
  'wip-renamed.epub',
  'wip-layout-pre-2019.epub',
  'wip-layout-fanficfare.epub',
  'wip-layout-fichub.epub',
])('%s joins the story with the same work id', async (name) => {
  const context = await createTestContext();
  const { storyId } = await importFixture(context, 'wip-5-chapters.epub');

  expect(await importFixture(context, name)).toMatchObject({ outcome: 'Updated', storyId });
});

test('different work ids stay apart although title and author are equal', async () => {
  const context = await createTestContext();
  await importWork(context, '1');

  expect((await importWork(context, '2')).outcome).toBe('New');
});

test('without a work id, title and author match in any case and spacing', async () => {
  const context = await createTestContext();
  const { storyId } = await importPlainEpub(context, { title: 'Café Road' });

  const job = await importPlainEpub(context, { title: 'CAFE\u0301  road', author: 'QuietMoth' });

  expect(job).toMatchObject({ outcome: 'Updated', storyId });
});

test.each([{ title: '' }, { author: '' }, { author: 'Unknown' }])(
  'files with %o and the same file name stay apart',
  async (fields) => {
    const context = await createTestContext();
    await importPlainEpub(context, fields);

    const job = await importPlainEpub(context, { ...fields, text: 'Another story.' });

    expect(job.outcome).toBe('New');
  },
);

test('a file without a work id joins the work of its title and author, which keeps its id', async () => {
  const context = await createTestContext();
  const { storyId } = await importWork(context, '7');

  const job = await importPlainEpub(context);

  expect(job.storyId).toBe(storyId);
  expect((await findStory(context.database, storyId)).sourceWorkId).toBe('7');
});

test('a story without a work id takes that of a file with its title and author', async () => {
  const context = await createTestContext();
  const { storyId } = await importPlainEpub(context);
  await importWork(context, '7');

  expect((await importWork(context, '7', 'A New Title')).storyId).toBe(storyId);
});

test('a story that has taken a work id does not take a second one', async () => {
  const context = await createTestContext();
  await importPlainEpub(context);
  await importWork(context, '7');

  expect((await importWork(context, '8')).outcome).toBe('New');
});

test('a file without a work id that could be either of two works joins neither', async () => {
  const context = await createTestContext();
  await importWork(context, '1');
  await importWork(context, '2');

  expect((await importPlainEpub(context)).outcome).toBe('New');
});

test('a file attaches to the records of its story', async () => {
  const context = await createTestContext();
  const storyId = await saveTestStory(context, { sourceWorkId: '7' });

  expect(await importWork(context, '7')).toMatchObject({ storyId, details: { type: 'attached' } });
});
