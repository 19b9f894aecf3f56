import fs from 'node:fs/promises';
import path from 'node:path';

import { describeFile, nodeDirectoryScanner, nodeDirectoryWriter } from '../../dev/node-files';
import { seedSampleLibrary } from '../../dev/sample-library';
import { backUpLibrary, listBackups, restoreLibrary } from '../../src/backup';
import { writeExport } from '../../src/export';
import { createTestContext } from './context';
import { createSourceDirectory, writeSourceFile } from './imports';

export async function createSampleLibrary() {
  const context = await createTestContext();
  return { context, storyId: await seedSampleLibrary(context) };
}

export async function readExportText(context) {
  const chunks = [];
  await writeExport(context, (text) => void chunks.push(text));
  return chunks.join('');
}

/** Leaves out `lastEditedAt`, which a restore advances. */
export function parseRecords(text) {
  const { lastEditedAt, ...records } = JSON.parse(text);
  return records;
}

export const readExport = async (context) => parseRecords(await readExportText(context));

export function createTarget(directory, directoryWriter = nodeDirectoryWriter) {
  return { directoryUri: directory, directoryScanner: nodeDirectoryScanner, directoryWriter };
}

/** Backs up to a new directory, and returns its path. */
export async function createBackup(context) {
  const directory = await createSourceDirectory();
  await backUpLibrary(context, createTarget(directory));
  return directory;
}

export async function restoreLatestBackup(context, directory, options) {
  const [source] = await listBackups(nodeDirectoryScanner, directory);
  return restoreLibrary(context, source, options);
}

export async function restoreJson(context, content) {
  const recordsFile = describeFile(await writeSourceFile(content, 'export.json'));
  return restoreLibrary(context, { recordsFile, files: [] });
}

/** Returns the sorted paths of the files whose name matches `pattern`. */
export async function listFilePaths(directory, pattern = /./) {
  const names = (await fs.readdir(directory)).filter((name) => pattern.test(name));
  return names.sort().map((name) => path.join(directory, name));
}

/** Returns the base64 content of each file, keyed by name. */
export async function readDirectory(directory) {
  const contents = {};
  for (const filePath of await listFilePaths(directory)) {
    contents[path.basename(filePath)] = await fs.readFile(filePath, 'base64');
  }
  return contents;
}

/** Returns every row of every ordinary table. */
export async function dumpDatabase({ database }) {
  const tables = await database.query(`SELECT name FROM pragma_table_list WHERE type = 'table'`);
  const rowsByTable = {};
  for (const { name } of tables) rowsByTable[name] = await database.query(`SELECT * FROM ${name}`);
  return rowsByTable;
}
