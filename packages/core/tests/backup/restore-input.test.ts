import { expect, test, vi } from 'vitest';

import { describeFile } from '../../dev/node-files';
import { restoreLibrary } from '../../src/backup';
import { MAX_EXPORT_BYTES } from '../../src/export';
import { dumpDatabase, parseRecords, readExport, restoreJson } from '../support/backups';
import { listStoredPaths } from '../support/consistency';
import { createTestContext } from '../support/context';
import { getFixturePath, writeSourceFile } from '../support/imports';
import { editExport, EXPORT_TEXT } from '../support/sample-export';

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

test.each([
  ['a byte order mark', `\ufeff${EXPORT_TEXT}`],
  ['CRLF line endings', EXPORT_TEXT.replaceAll('\n', '\r\n')],
  ['no whitespace', JSON.stringify(JSON.parse(EXPORT_TEXT))],
  ['tabs and reordered keys', JSON.stringify(JSON.parse(EXPORT_TEXT), reverseKeys, '\t')],
])('a file saved with %s gives the same records', async (_name, content) => {
  const context = await createTestContext();

  await restoreJson(context, content);

  expect(await readExport(context)).toEqual(parseRecords(EXPORT_TEXT));
});

test.each([
  ['an empty file', '', { code: 'emptyFile' }],
  ['a truncated file', EXPORT_TEXT.slice(0, -20), { code: 'invalidJson' }],
  ['UTF-16', Buffer.from(`\ufeff${EXPORT_TEXT}`, 'utf16le'), { code: 'notUtf8' }],
  ['Latin-1', Buffer.from(EXPORT_TEXT, 'latin1'), { code: 'notUtf8' }],
  ["another app's JSON", '{"stories":[]}', { code: 'notAnExport' }],
  ['a newer format', '{"format":"tuckleaf-export","formatVersion":2}', { code: 'newerFormat' }],
  [
    'an invalid value in the last story',
    editExport(({ stories }) => (stories[1].status = 'Unread')),
    { code: 'invalidValue', valuePath: 'stories.1.status' },
  ],
  [
    'a repeated story',
    editExport(({ stories }) => stories.push(stories[0])),
    { code: 'duplicateValue', valuePath: 'stories.2' },
  ],
])('%s is refused and changes nothing', async (_name, content, expectedError) => {
  const context = await createTestContext();
  const dump = await dumpDatabase(context);

  await expect(restoreJson(context, content)).rejects.toMatchObject(expectedError);

  expect(await dumpDatabase(context)).toEqual(dump);
});

test('a file that is reported at the size limit is read', async () => {
  const recordsFile = {
    ...describeFile(await writeSourceFile(EXPORT_TEXT)),
    size: MAX_EXPORT_BYTES,
  };

  const result = await restoreLibrary(await createTestContext(), { recordsFile, files: [] });

  expect(result.storyCount).toBe(2);
});

test.each([
  ['reported', MAX_EXPORT_BYTES + 1],
  ['unreported', null],
])('a file whose %s size is over the limit is refused unread', async (_name, size) => {
  const context = await createTestContext();
  vi.spyOn(context.cacheFiles, 'getSize').mockResolvedValue(MAX_EXPORT_BYTES + 1);
  const readBytes = vi.spyOn(context.cacheFiles, 'readBytes');
  const recordsFile = { ...describeFile(await writeSourceFile(EXPORT_TEXT)), size };

  await expect(restoreLibrary(context, { recordsFile, files: [] })).rejects.toMatchObject({
    code: 'tooLarge',
  });

  expect(readBytes).not.toHaveBeenCalled();
});

test('paths and file names in the JSON are never followed', async () => {
  const context = await createTestContext();
  const filePath = getFixturePath('wip-6-chapters.epub');
  const content = editExport(({ stories }) => {
    for (const version of stories.flatMap((story) => story.versions)) {
      Object.assign(version, { filePath, fileName: filePath, coverPath: '../tuckleaf.sqlite' });
    }
  });

  await restoreJson(context, content);

  expect(await listStoredPaths(context.libraryFiles)).toEqual([]);
  expect(await readExport(context)).toEqual(parseRecords(EXPORT_TEXT));
});
