import { openDatabase, type CoreContext } from '@tuckleaf/core';

import type { AppPlatform } from '../../platform/app-platform';

/** Opens and migrates the database. A database that fails is closed and left as it was. */
export async function openCore(platform: AppPlatform): Promise<CoreContext> {
  const { clock, libraryFiles, cacheFiles } = platform;
  const [deviceId, connection] = await Promise.all([
    platform.getDeviceId(),
    platform.openSqlConnection(),
  ]);
  try {
    const database = await openDatabase(connection, clock);
    return { database, clock, deviceId, libraryFiles, cacheFiles };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
