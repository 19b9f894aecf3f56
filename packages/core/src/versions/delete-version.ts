import type { CoreContext } from '../context';
import { removeUnreferencedFiles } from '../stored-files';
import { VersionError } from './version-error';
import { removeVersionCaches } from './version-files';
import { findVersion, removeVersion } from './version-repository';

/** Deletes a version that is not the current one, with its files. */
export async function deleteVersion(context: CoreContext, versionId: string): Promise<void> {
  await removeVersionCaches(context, [versionId]);
  await context.database.runTransaction(async (transaction) => {
    const version = await findVersion(transaction, versionId);
    if (version?.isCurrent) throw new VersionError('isCurrent', versionId);
    await removeVersion(transaction, versionId);
  });
  await removeUnreferencedFiles(context);
}
