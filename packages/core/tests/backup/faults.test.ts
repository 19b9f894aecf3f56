import fs from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import { describeFile } from '../../dev/node-files';
import { backUpLibrary } from '../../src/backup';
import { parseExport } from '../../src/export';
import {
  createBackup,
  createSampleLibrary,
  createTarget,
  listFilePaths,
  readDirectory,
  readExport,
  restoreLatestBackup,
} from '../support/backups';
import { createTestContext } from '../support/context';
import { FAULT_KINDS, injectFaultAtEveryWrite } from '../support/faults';
import { importFixture } from '../support/imports';

const TIMEOUT_MS = 120_000;

const getBackupDirectory = (context) => path.join(context.rootDirectory, 'picked');

/** Writes to the backup directory through `cacheFiles`, so that those writes get faults too. */
function createFaultyTarget(context) {
  const { cacheFiles } = context;
  return createTarget(getBackupDirectory(context), {
    createFile: (_directoryUri, fileName, sourceUri) =>
      cacheFiles.copyExternalFile(describeFile(sourceUri), `../picked/${fileName}`),
    removeFile: (file) => cacheFiles.removePath(`../picked/${file.name}`),
  });
}

test.each(FAULT_KINDS)(
  'after %s at any write of a backup, the earlier one is whole and the next run completes',
  (kind) =>
    injectFaultAtEveryWrite(kind, {
      async arrange(context) {
        const directory = getBackupDirectory(context);
        await fs.mkdir(directory);
        await importFixture(context, 'wip-5-chapters.epub');
        await backUpLibrary(context, createTarget(directory));
        await importFixture(context, 'wip-6-chapters.epub');
        return { earlierFiles: await readDirectory(directory), records: await readExport(context) };
      },
      act: (context) => backUpLibrary(context, createFaultyTarget(context)),
      async verify(context, { earlierFiles, records }) {
        const directory = getBackupDirectory(context);
        expect(await readDirectory(directory)).toMatchObject(earlierFiles);

        await backUpLibrary(context, createTarget(directory));

        expect(await listFilePaths(directory)).toHaveLength(4);
        for (const filePath of await listFilePaths(directory, /\.json$/)) {
          await expect(parseExport(await fs.readFile(filePath))).resolves.toBeDefined();
        }
        const otherContext = await createTestContext();
        const result = await restoreLatestBackup(otherContext, directory);
        expect(result.fileCount).toBe(2);
        expect(await readExport(otherContext)).toEqual(records);
      },
    }),
  TIMEOUT_MS,
);

test.each(FAULT_KINDS)(
  'after %s at any write of a restore, the library is unchanged or fully restored',
  async (kind) => {
    const { context: source } = await createSampleLibrary();
    const directory = await createBackup(source);
    const countRecords = ({ stories, savedFilters }) => [
      savedFilters.length,
      ...stories.map(({ versions, notes, sessions, nameReplacements, status }) => [
        versions.length,
        notes.length,
        sessions.length,
        nameReplacements.length,
        status,
      ]),
    ];
    const restoredCounts = countRecords(await readExport(source));
    let isRestored = false;

    await injectFaultAtEveryWrite(kind, {
      async arrange(context) {
        await importFixture(context, 'wip-5-chapters.epub');
        return readExport(context);
      },
      async act(context) {
        isRestored = false;
        await restoreLatestBackup(context, directory);
        isRestored = true;
      },
      async verify(context, initialRecords) {
        const records = await readExport(context);
        if (isRestored) expect(countRecords(records)).toEqual(restoredCounts);
        else expect(records).toEqual(initialRecords);
      },
    });
  },
  TIMEOUT_MS,
);
