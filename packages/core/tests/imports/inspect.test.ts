import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { inspectFile } from '../../dev/inspect-file';
import { createTestContext } from '../support/context';
import { getFixturePath } from '../support/imports';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../../..');

test('the command prints one line for each path, relative to the caller', async () => {
  const fileNames = ['wip-5-chapters.epub', 'wip-6-chapters.epub', 'bad-drm-adept.epub'];
  const { stdout } = await promisify(execFile)(
    'npm',
    ['--prefix', ROOT_DIRECTORY, 'run', '--silent', 'inspect', '--', ...fileNames],
    { cwd: path.dirname(getFixturePath(fileNames[0])) },
  );

  const lines = stdout.trimEnd().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { filePath: fileNames[0], outcome: 'New', error: null, chapterCount: 5, versionCount: 1 },
    { filePath: fileNames[1], outcome: 'Updated', error: null, chapterCount: 6, versionCount: 2 },
    { filePath: fileNames[2], outcome: 'Failed', error: 'Protected file', story: null },
  ]);
}, 60_000);

test('a report names the first of several series', async () => {
  const context = await createTestContext();

  const { story } = await inspectFile(context, getFixturePath('two-series.epub'), {});

  expect(story.series).toEqual([
    { name: story.seriesName, part: story.seriesPart },
    expect.anything(),
  ]);
});

test('a report with text has the chapters and no front matter', async () => {
  const context = await createTestContext();

  const { story, chapters } = await inspectFile(context, getFixturePath('one-shot.epub'), {
    includeText: true,
  });

  expect(chapters).toEqual([
    { title: story.title, words: story.words, text: expect.stringMatching(/\w/) },
  ]);
});
