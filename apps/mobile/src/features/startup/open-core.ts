import { openDatabase, type CoreContext } from '@tuckleaf/core';

import type { AppPlatform } from '../../platform/app-platform';

const openCores = new WeakMap<AppPlatform, Promise<CoreContext>>();

/** Opens and migrates the database. A database that fails is closed and left as it was. */
async function createCore(platform: AppPlatform): Promise<CoreContext> {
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

/**
 * Returns the one core of `platform`. Android can mount the app again in a running process, and a
 * second connection would compete with the import queue of the first.
 */
export function openCore(platform: AppPlatform): Promise<CoreContext> {
  const core = openCores.get(platform) ?? createCore(platform);
  openCores.set(platform, core);
  core.catch(() => openCores.delete(platform));
  return core;
}
