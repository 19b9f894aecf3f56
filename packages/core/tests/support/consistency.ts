import { expect } from 'vitest';

/** Lists the files of `store` recursively, as sorted relative paths. */
export async function listStoredPaths(store, prefix = '') {
  const paths = [];
  for (const { name, isDirectory } of await store.listEntries(prefix)) {
    paths.push(isDirectory ? await listStoredPaths(store, `${prefix}${name}/`) : prefix + name);
  }
  return paths.flat().sort();
}

/** Asserts that the database is sound, and that the library's files and rows agree. */
export async function expectConsistentLibrary({ database, libraryFiles }) {
  expect(await database.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await database.query('PRAGMA foreign_key_check')).toEqual([]);

  const versions = await database.query('SELECT * FROM epub_version');
  const storedVersions = versions.filter((version) => version.is_file_missing === 0);
  const referencedPaths = [
    ...storedVersions.map((version) => version.file_path),
    ...versions.flatMap((version) => version.cover_path ?? []),
  ];
  expect(await listStoredPaths(libraryFiles)).toEqual(referencedPaths.sort());
  for (const version of storedVersions) {
    expect(await libraryFiles.computeSha256(version.file_path)).toBe(version.file_hash);
  }

  const storiesWithoutCurrentVersion = await database.query(
    `SELECT story.id FROM story JOIN epub_version ON story_id = story.id
     GROUP BY story.id HAVING NOT max(epub_version.id IS current_version_id)`,
  );
  expect(storiesWithoutCurrentVersion).toEqual([]);
}
