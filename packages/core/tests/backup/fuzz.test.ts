import { createSeededRandom } from '@tuckleaf/domain/dev/seeded-random';
import { expect, test } from 'vitest';

import { ExportError, parseExport } from '../../src/export';
import { readExportText, restoreJson } from '../support/backups';
import { expectConsistentLibrary } from '../support/consistency';
import { createTestContext } from '../support/context';
import { importFixture } from '../support/imports';
import { editExport, EXPORT_TEXT } from '../support/sample-export';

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

/** Lists each property of `container` and its descendants as `[owner, key]`. */
function listProperties(container) {
  if (typeof container !== 'object' || container === null) return [];
  return Object.keys(container).flatMap((key) => [
    [container, key],
    ...(key === 'textSketch' ? [] : listProperties(container[key])),
  ]);
}

test('mutated bytes either parse or give an ExportError', async () => {
  const random = createSeededRandom(1);
  for (let trial = 0; trial < 300; trial += 1) {
    const bytes = Buffer.from(EXPORT_TEXT);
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
