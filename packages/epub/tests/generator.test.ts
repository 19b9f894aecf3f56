import { expect, it } from 'vitest';

import { generateEpub } from '../dev/generate-epub';
import { generateMetadata } from '../dev/generate-metadata';
import { listChapterTexts, parseGeneratedEpub } from './support/books';

it('writes every field of the metadata', async () => {
  const metadata = { ...generateMetadata(7), series: [{ name: 'Salt & Ink, 2', part: 3 }] };
  expect((await parseGeneratedEpub({ metadata })).metadata).toEqual(metadata);
});

it('divides exactly wordCount words among the chapters', async () => {
  const { chapters } = await parseGeneratedEpub({ wordCount: 1_001, chapterCount: 2 });
  expect(chapters.map(({ words }) => words)).toEqual([501, 500]);
});

it('keeps the earlier chapters when chapterCount grows', async () => {
  const longerTexts = listChapterTexts(await parseGeneratedEpub({ chapterCount: 3 }));
  expect(listChapterTexts(await parseGeneratedEpub({ chapterCount: 2 }))).toEqual(
    longerTexts.slice(0, 2),
  );
});

it('gives equal bytes for equal options', async () => {
  expect(await generateEpub({ seed: 4 })).toEqual(await generateEpub({ seed: 4 }));
});

it('gives different bytes for another buildNumber', async () => {
  expect(await generateEpub({ buildNumber: 2 })).not.toEqual(await generateEpub());
});
