import fs from 'node:fs';

import { createSeededRandom } from '@tuckleaf/domain/dev/seeded-random';
import { expect, test, vi } from 'vitest';

import { describeFile } from '../../dev/node-files';
import { restoreLibrary } from '../../src/backup';
import { ExportError, MAX_EXPORT_BYTES, parseExport } from '../../src/export';
import {
  dumpDatabase,
  parseRecords,
  readExport,
  readExportText,
  restoreJson,
} from '../support/backups';
import { expectConsistentLibrary, listStoredPaths } from '../support/consistency';
import { createTestContext } from '../support/context';
import { getFixturePath, importFixture, writeSourceFile } from '../support/imports';

const TEXT = fs.readFileSync(
  new URL('../releases/fixtures/1.0.0/export.json', import.meta.url),
  'utf8',
);
const FUZZ_VALUES = [
  null,
  true,
  -1,
  0,
  0.5,
  7,
  2 ** 40,
  1e300,
  '',
  '\ud800\0',
  '../x',
  [],
  {},
  undefined,
];

function editExport(edit) {
  const document = JSON.parse(TEXT);
  edit(document);
  return JSON.stringify(document);
}

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

/** Lists each property of `container` and its descendants as `[owner, key]`. */
function listProperties(container) {
  if (typeof container !== 'object' || container === null) return [];
  return Object.keys(container).flatMap((key) => [
    [container, key],
    ...(key === 'textSketch' ? [] : listProperties(container[key])),
  ]);
}

test.each([
  ['a byte order mark', `\ufeff${TEXT}`],
  ['CRLF line endings', TEXT.replaceAll('\n', '\r\n')],
  ['no whitespace', JSON.stringify(JSON.parse(TEXT))],
  ['tabs and reordered keys', JSON.stringify(JSON.parse(TEXT), reverseKeys, '\t')],
])('a file saved with %s gives the same records', async (_name, content) => {
  const context = await createTestContext();

  await restoreJson(context, content);

  expect(await readExport(context)).toEqual(parseRecords(TEXT));
});

test.each([
  ['an empty file', '', { code: 'emptyFile' }],
  ['a truncated file', TEXT.slice(0, -20), { code: 'invalidJson' }],
  ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le'), { code: 'notUtf8' }],
  ['Latin-1', Buffer.from(TEXT, 'latin1'), { code: 'notUtf8' }],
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
  const recordsFile = { ...describeFile(await writeSourceFile(TEXT)), size: MAX_EXPORT_BYTES };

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
  const recordsFile = { ...describeFile(await writeSourceFile(TEXT)), size };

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
  expect(await readExport(context)).toEqual(parseRecords(TEXT));
});

test('mutated bytes either parse or give an ExportError', async () => {
  const random = createSeededRandom(1);
  for (let trial = 0; trial < 300; trial += 1) {
    const bytes = Buffer.from(TEXT);
    const offset = random.nextInteger(0, bytes.length - 1);
    bytes[offset] = random.nextInteger(0, 255);
    const input = random.nextBoolean(0.2) ? bytes.subarray(0, offset) : bytes;

    await parseExport(input).catch((error) => expect(error).toBeInstanceOf(ExportError));
  }
});

test('mutated values either restore to a library that exports again, or give an ExportError', async () => {
  const random = createSeededRandom(2);
  const context = await createTestContext();
  await importFixture(context, 'wip-chapter-inserted.epub');

  for (let trial = 0; trial < 200; trial += 1) {
    for (const table of ['highlight', 'note', 'progress', 'detached_version']) {
      await context.database.query(`DELETE FROM ${table}`);
    }
    const content = editExport((document) => {
      const [owner, key] = random.pickItem(listProperties(document));
      owner[key] = FUZZ_VALUES[random.nextInteger(0, FUZZ_VALUES.length - 1)];
    });

    await restoreJson(context, content).catch((error) => expect(error).toBeInstanceOf(ExportError));

    await expect(parseExport(Buffer.from(await readExportText(context)))).resolves.toBeDefined();
  }
  await expectConsistentLibrary(context);
}, 60_000);
