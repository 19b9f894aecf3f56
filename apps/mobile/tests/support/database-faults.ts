import { act } from '@testing-library/react-native';

import { createTestDevice } from './test-device';

/** Makes every insert into and update of `tableName` fail as a full disk does. */
export async function failWrites({ database }, tableName: string) {
  for (const operation of ['INSERT', 'UPDATE']) {
    await database.query(`CREATE TRIGGER fail_${operation} BEFORE ${operation} ON ${tableName}
      BEGIN SELECT raise(ABORT, 'database or disk is full'); END`);
  }
}

/** Builds a phone whose SQL statements wait between `pauseDatabase` and `resumeDatabase`. */
export function createPausableDevice() {
  const device = createTestDevice();
  const { openSqlConnection } = device.platform;
  let resumption = Promise.resolve();
  let resume;

  device.platform.openSqlConnection = async () => {
    const connection = await openSqlConnection();
    return {
      ...connection,
      execute: (sql, parameters) => resumption.then(() => connection.execute(sql, parameters)),
    };
  };
  return {
    device,
    pauseDatabase() {
      resumption = new Promise((resolve) => (resume = resolve));
    },
    resumeDatabase: () => act(async () => resume()),
  };
}
