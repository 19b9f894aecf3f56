import fs from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';
import { DATABASE_DIRECTORY } from '@tuckleaf/core/backup';
import { openSqliteConnection } from '@tuckleaf/core/dev/sqlite-connection';

import { renderApp } from '../support/render-app';
import { createTestDevice } from '../support/test-device';
import { readTestFile } from '../support/test-files';

async function writeDatabase(databasePath, statement) {
  const connection = openSqliteConnection(databasePath);
  await connection.execute('PRAGMA journal_mode = WAL', []);
  await connection.execute(statement, []);
  await connection.close();
}

/** Launches with one stored EPUB, and with the database where a phone keeps it. */
async function launchWithDatabase(createDatabase) {
  const device = createTestDevice();
  const databasePath = await device.platform.libraryFiles.getUri(
    `${DATABASE_DIRECTORY}/tuckleaf.sqlite`,
  );
  fs.mkdirSync(path.dirname(databasePath), { recursive: true });
  await createDatabase(databasePath);
  const originalBytes = fs.readFileSync(databasePath);
  device.platform.openSqlConnection = async () => openSqliteConnection(databasePath);
  const app = await renderApp({ device, files: ['one-shot.epub'] });
  return { ...app, databasePath, originalBytes };
}

describe.each([
  ['is damaged', (databasePath) => fs.writeFileSync(databasePath, 'not a database '.repeat(500))],
  [
    'is from a newer release',
    (databasePath) => writeDatabase(databasePath, 'PRAGMA user_version = 999'),
  ],
  ['fails to migrate', (databasePath) => writeDatabase(databasePath, 'CREATE TABLE note (body)')],
])('a database that %s', (_name, createDatabase) => {
  it('is never deleted or replaced', async () => {
    const { user, restart, databasePath, originalBytes } = await launchWithDatabase(createDatabase);

    await user.press(screen.getByRole('button', { name: 'Try again' }));
    await restart();

    expect(screen.getByRole('heading', { name: "Couldn't open your library" })).toBeOnTheScreen();
    expect(fs.readFileSync(databasePath).equals(originalBytes)).toBe(true);
  });

  it('can be saved to a directory with the EPUBs', async () => {
    const { user, device, originalBytes } = await launchWithDatabase(createDatabase);
    const directory = device.answerDirectoryPicker('Rescue');

    await user.press(screen.getByRole('button', { name: 'Save my data to a folder' }));

    await screen.findByRole('heading', { name: 'Data saved' });
    const readSavedFile = (extension) =>
      fs.readFileSync(
        path.join(
          directory,
          fs.readdirSync(directory).find((name) => name.endsWith(extension)),
        ),
      );
    expect(readSavedFile('.sqlite').equals(originalBytes)).toBe(true);
    expect(readSavedFile('.epub').equals(readTestFile('one-shot.epub').buffer)).toBe(true);
  });
});
