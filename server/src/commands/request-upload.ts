import { listUserIds } from '../account/repository';
import { DatabaseConfigSchema, parseVariables } from '../config';
import { openDatabase } from '../database/connection';
import { exitWithError } from '../lifecycle';
import { requestUpload } from '../sync/service';

try {
  const database = openDatabase(parseVariables(DatabaseConfigSchema, process.env).DATABASE_URL);
  const userIds = await listUserIds(database);
  for (const userId of userIds) await requestUpload(database, userId, Date.now());
  await database.$client.end();
  console.log(`Accounts whose devices will upload their stories again: ${userIds.length}`);
} catch (error) {
  exitWithError(error);
}
