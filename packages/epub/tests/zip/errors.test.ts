import { expect, it } from 'vitest';

import { readFixture } from '../../dev/fixtures';
import { generateEpub, generateEpubFiles } from '../../dev/generate-epub';
import { parseWholeEpub } from '../../dev/parse-whole-epub';
import { openEpub } from '../../src';
import { omitFiles, parseEditedFixture, parseFiles } from '../support/books';
import { setHeaderField } from '../support/zip-headers';

const CHAPTER_PATH = 'Work_split_003.xhtml';

it.each([
  ['bad-empty.epub', 'unreadable'],
  ['bad-truncated.epub', 'unreadable'],
  ['bad-html-error-page.epub', 'unreadable'],
  ['bad-no-container.epub', 'unreadable'],
  ['bad-drm-adept.epub', 'protected'],
])('rejects %s as %s', async (name, code) => {
  await expect(openEpub(readFixture(name))).rejects.toMatchObject({ name: 'EpubError', code });
});

it('accepts fonts obfuscated with the Adobe algorithm', async () => {
  const { chapters } = await parseEditedFixture(
    'obfuscated-font.epub',
    'http://www.idpf.org/2008/embedding',
    'http://ns.adobe.com/pdf/enc#RC',
  );
  expect(chapters).toHaveLength(3);
});

it('rejects a zip with a password as protected', async () => {
  const bytes = setHeaderField(await generateEpub(), CHAPTER_PATH, 'flags', 1);
  await expect(openEpub(bytes)).rejects.toMatchObject({ code: 'protected' });
});

it.each(['checksum', 'size', 'compressedSize', 'localHeaderOffset'])(
  'rejects a chapter with the wrong %s as unreadable',
  async (field) => {
    const bytes = setHeaderField(await generateEpub(), CHAPTER_PATH, field, 123);
    await expect(parseWholeEpub(bytes)).rejects.toMatchObject({ code: 'unreadable' });
  },
);

it('rejects a file that lacks one of its chapters as unreadable', async () => {
  const files = omitFiles(generateEpubFiles(), /split_003/);
  await expect(parseFiles(files)).rejects.toMatchObject({ code: 'unreadable' });
});

it('does not report an error of the section listener as a bad file', async () => {
  const error = new Error('ENOSPC');
  const epub = await openEpub(await generateEpub());
  await expect(epub.readSections(() => Promise.reject(error))).rejects.toBe(error);
});
