import { open } from '@op-engineering/op-sqlite';
import { isStorageFullError } from '@tuckleaf/core';

import { createNativeKeyValueStore } from '../../../src/native/key-value-store';
import { openNativeSqlConnection } from '../../../src/native/sql-connection';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
// MMKV substitutes an in-memory store under Jest, but still imports its native runtime.
jest.mock('react-native-nitro-modules', () => ({}));

describe('SQL connection', () => {
  const execute = jest.fn();
  const closeAsync = jest.fn();
  jest.mocked(open).mockReturnValue({ execute, closeAsync });

  test('returns the rows of a statement', async () => {
    const connection = await openNativeSqlConnection('/library/database');
    execute.mockResolvedValueOnce({ rowsAffected: 0, rows: [{ id: 'a' }] });

    expect(await connection.execute('SELECT ? AS id', ['a'])).toEqual([{ id: 'a' }]);
    expect(execute).toHaveBeenLastCalledWith('SELECT ? AS id', ['a']);
  });

  test('flushes each commit to the disk', async () => {
    await openNativeSqlConnection('/library/database');

    expect(execute).toHaveBeenCalledWith('PRAGMA synchronous = FULL');
    expect(execute).toHaveBeenCalledWith('PRAGMA fullfsync = ON');
  });

  test('closes a database that is too damaged to configure', async () => {
    execute.mockRejectedValueOnce(new Error('file is not a database'));

    await expect(openNativeSqlConnection('/library/database')).rejects.toThrow('not a database');
    expect(closeAsync).toHaveBeenCalled();
  });

  test('rejects on a full disk with an error that core recognises', async () => {
    const connection = await openNativeSqlConnection('/library/database');
    execute.mockRejectedValueOnce(
      new Error('[op-sqlite] statement execution error: database or disk is full'),
    );

    expect(await connection.execute('COMMIT', []).catch(isStorageFullError)).toBe(true);
  });
});

test('the key-value store returns a value until its key is removed', () => {
  const store = createNativeKeyValueStore();

  store.setString('theme', 'night');
  expect(store.getString('theme')).toBe('night');

  store.removeKey('theme');
  expect(store.getString('theme')).toBeUndefined();
});
