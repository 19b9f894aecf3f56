import { expect, test } from './support/fixtures';

test('the database has FTS5 and survives a restart', async ({ app }) => {
  await app.queryDatabase('CREATE VIRTUAL TABLE sample USING fts5 (body)');
  await app.queryDatabase("INSERT INTO sample VALUES ('salt road')");

  await app.restart();

  const rows = await app.queryDatabase("SELECT body FROM sample WHERE sample MATCH 'sal*'");
  expect(rows).toEqual([{ body: 'salt road' }]);
});

test('a second device has storage of its own', async ({ app, openDevice }) => {
  await app.writeSharedFile('Downloads/Story.epub', 'one-shot.epub');

  const secondDevice = await openDevice('second');

  expect(await app.listSharedFiles('Downloads')).toEqual(['Downloads/Story.epub']);
  expect(await secondDevice.listSharedFiles('Downloads')).toEqual([]);
});
