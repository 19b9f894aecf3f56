import { expect, it, vi } from 'vitest';

import { NewerSchemaError } from '../../src';
import { createTestContext } from '../support/context';

const INSERT_TAG = "INSERT INTO personal_tag (id, name) VALUES ('a', 'comfort')";
const SELECT_TAGS = 'SELECT name FROM personal_tag';

async function insertAndFail(transaction) {
  await transaction.execute(INSERT_TAG);
  transaction.markChanged('personalTags');
  await new Promise((resolve) => setTimeout(resolve, 5));
  throw new Error('injected failure');
}

it('rolls back a transaction that throws', async () => {
  const { database } = await createTestContext();

  await expect(database.runTransaction(insertAndFail)).rejects.toThrow('injected failure');

  expect(await database.query(SELECT_TAGS)).toEqual([]);
});

it('hides uncommitted rows from a concurrent query', async () => {
  const { database } = await createTestContext();

  const failure = database.runTransaction(insertAndFail).catch(() => undefined);
  await new Promise((resolve) => setTimeout(resolve, 0));
  const rows = await database.query(SELECT_TAGS);
  await failure;

  expect(rows).toEqual([]);
});

it('notifies subscribers of the changed topics after a commit', async () => {
  const { database } = await createTestContext();
  const listener = vi.fn();
  database.subscribe(listener);

  await database.runTransaction(async (transaction) =>
    transaction.markChanged('stories', 'progress'),
  );

  expect(listener).toHaveBeenCalledExactlyOnceWith(new Set(['stories', 'progress']));
});

it('does not notify subscribers after a rollback', async () => {
  const { database } = await createTestContext();
  const listener = vi.fn();
  database.subscribe(listener);

  await database.runTransaction(insertAndFail).catch(() => undefined);

  expect(listener).not.toHaveBeenCalled();
});

it('keeps its rows when it is opened again', async () => {
  const { database, rootDirectory } = await createTestContext();
  await database.runTransaction((transaction) => transaction.execute(INSERT_TAG));

  const reopened = await createTestContext({ rootDirectory });

  expect(await reopened.database.query(SELECT_TAGS)).toEqual([{ name: 'comfort' }]);
});

it('refuses a database from a later release', async () => {
  const { database, rootDirectory } = await createTestContext();
  await database.query('PRAGMA user_version = 9999');

  await expect(createTestContext({ rootDirectory })).rejects.toThrow(NewerSchemaError);
});

it('has an index for every foreign key, so that no cascade scans a table', async () => {
  const { database } = await createTestContext();
  const foreignKeys = await database.query(
    `SELECT name AS tableName, "from" AS columnName FROM sqlite_schema, pragma_foreign_key_list(name)`,
  );

  expect(foreignKeys).not.toEqual([]);
  for (const { tableName, columnName } of foreignKeys) {
    const [step] = await database.query(
      `EXPLAIN QUERY PLAN SELECT 1 FROM ${tableName} WHERE ${columnName} = 'id'`,
    );
    expect(step.detail).toMatch(/^SEARCH/);
  }
});
